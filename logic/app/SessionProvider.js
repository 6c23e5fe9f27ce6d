import {QueryClientProvider} from '@tanstack/react-query';
import {useConnectivityTracking} from './connectivity.js';
import {useDataLayer} from './dataLayerContext.js';
import {SessionContext} from './session.js';
import {useObservable} from './useObservable.js';

export function SessionProvider({children}) {
  const {session, signedOutQueryClient} = useDataLayer();
  const state = useObservable(session.state);
  useConnectivityTracking();

  return (
    <SessionContext value={state}>
      <QueryClientProvider
        client={state.account?.queryClient ?? signedOutQueryClient}>
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}
