import {useQuery} from '@tanstack/react-query';
import {useResumeEffect} from './connectivity.js';
import {useDataLayer} from './dataLayerContext.js';
import {useAccount} from './session.js';

/** Refreshes the profile and sends queued changes while signed in. */
export function useAccountSync() {
  const {session} = useDataLayer();
  const {api, outbox} = useAccount();

  async function refreshProfile() {
    const userBeforeRequest = session.state.getValue().user;
    const user = await api.get('/me');
    // A profile edit that finished meanwhile is newer than this response.
    if (session.state.getValue().user === userBeforeRequest) {
      await session.updateUser(user);
    }
    return user;
  }

  useQuery({queryKey: ['profile'], queryFn: refreshProfile, staleTime: 0});
  useResumeEffect(outbox.flush);
}
