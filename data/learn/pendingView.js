import {replaceEqualDeep} from '@tanstack/react-query';
import {createObservable} from '../observable.js';

/**
 * An observable array of `storedRows` with the outbox's pending changes of `kind`
 * applied. `applyChange(rowsByKey, entry)` returns the rows that it changes.
 */
export function createPendingView({storedRows, outbox, kind, applyChange}) {
  function computeRows() {
    const rowsByKey = {...storedRows.getValue()};
    for (const entry of outbox.entries.getValue()) {
      if (entry.kind === kind && !entry.rejection) {
        Object.assign(rowsByKey, applyChange(rowsByKey, entry));
      }
    }
    return Object.values(rowsByKey);
  }

  const view = createObservable(computeRows());
  // Unchanged rows keep their identity, so screens do not render again for them.
  const updateView = () =>
    view.setValue(replaceEqualDeep(view.getValue(), computeRows()));
  storedRows.subscribe(updateView);
  outbox.entries.subscribe(updateView);

  return {getValue: view.getValue, subscribe: view.subscribe};
}
