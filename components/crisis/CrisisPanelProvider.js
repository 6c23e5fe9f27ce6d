import {useMemo, useRef, useState} from 'react';
import {CrisisPanelContext} from '../../logic/crisis/crisisPanelContext.js';
import {CrisisPanel} from './CrisisPanel.js';

export function CrisisPanelProvider({children}) {
  const [request, setRequest] = useState(null);
  const quickExitCountRef = useRef(0);
  const actions = useMemo(
    () => ({
      openCrisisPanel: ({kind = null} = {}) => setRequest({kind}),
      getQuickExitCount: () => quickExitCountRef.current,
    }),
    [],
  );

  function finishQuickExit() {
    quickExitCountRef.current += 1;
    setRequest(null);
  }

  return (
    <CrisisPanelContext value={actions}>
      {children}
      {request && (
        <CrisisPanel
          kind={request.kind}
          onClose={() => setRequest(null)}
          onQuickExit={finishQuickExit}
        />
      )}
    </CrisisPanelContext>
  );
}
