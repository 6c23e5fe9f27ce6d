import {createObservable} from '../observable.js';
import {createTaskQueue} from '../taskQueue.js';

const KEY_PREFIX = 'outbox/';

/** The outbox's ordered list. Each change is stored before it is published. */
export async function loadOutboxEntries(namespace) {
  const storedEntries = Object.values(await namespace.readAll(KEY_PREFIX)).sort(
    (first, second) => first.sequence - second.sequence,
  );
  const entries = createObservable(storedEntries);
  const runTask = createTaskQueue();
  let lastSequence = storedEntries.at(-1)?.sequence ?? 0;

  const getKey = (entry) => KEY_PREFIX + entry.sequence;

  async function appendEntry(change) {
    lastSequence += 1;
    const entry = {...change, sequence: lastSequence};
    await namespace.write(getKey(entry), entry);

    const isSuperseded = (other) =>
      Boolean(entry.mergeKey) &&
      other.mergeKey === entry.mergeKey &&
      !other.rejection;
    for (const superseded of entries.getValue().filter(isSuperseded)) {
      await namespace.remove(getKey(superseded));
    }
    entries.setValue([
      ...entries.getValue().filter((other) => !isSuperseded(other)),
      entry,
    ]);
    return entry;
  }

  async function removeEntry(entry) {
    await namespace.remove(getKey(entry));
    entries.setValue(entries.getValue().filter((other) => other !== entry));
  }

  async function markRejected(entry, rejection) {
    // A newer edit can supersede `entry` while its request is in flight.
    if (!entries.getValue().includes(entry)) {
      return;
    }
    const rejectedEntry = {...entry, rejection};
    await namespace.write(getKey(entry), rejectedEntry);
    entries.setValue(
      entries
        .getValue()
        .map((other) => (other === entry ? rejectedEntry : other)),
    );
  }

  return {
    getValue: entries.getValue,
    subscribe: entries.subscribe,
    appendEntry: (change) => runTask(() => appendEntry(change)),
    removeEntry: (entry) => runTask(() => removeEntry(entry)),
    markRejected: (entry, rejection) =>
      runTask(() => markRejected(entry, rejection)),
  };
}
