import {useAccount} from './session.js';
import {useObservable} from './useObservable.js';

export function useOutbox() {
  const {outbox} = useAccount();
  const entries = useObservable(outbox.entries);

  return {
    pendingEntries: entries.filter((entry) => !entry.rejection),
    rejectedEntries: entries.filter((entry) => entry.rejection),
    lastError: useObservable(outbox.lastError),
    flushOutbox: outbox.flush,
    discardEntry: outbox.discardEntry,
  };
}
