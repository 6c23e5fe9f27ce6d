import {useMemo, useState} from 'react';
import {CrisisPanelContext} from '../../logic/crisis/crisisPanelContext.js';
import {CrisisPanel} from './CrisisPanel.js';

export function CrisisPanelProvider({children}) {
  const [request, setRequest] = useState(null);
  const actions = useMemo(
    () => ({openCrisisPanel: ({kind = null} = {}) => setRequest({kind})}),
    [],
  );

  return (
    <CrisisPanelContext value={actions}>
      {children}
      {request && (
        <CrisisPanel kind={request.kind} onClose={() => setRequest(null)} />
      )}
    </CrisisPanelContext>
  );
}
