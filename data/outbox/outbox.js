import {ApiError} from '../api/ApiError.js';
import {createObservable} from '../observable.js';
import {loadOutboxEntries} from './outboxEntries.js';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60000;

function isRejection(error) {
  return (
    error instanceof ApiError && !error.isRetryable && error.status !== 401
  );
}

/**
 * One account's durable queue of writes, sent in order. A change is
 * `{kind, request, title, text?, mergeKey?, data?}`: `request` must be
 * idempotent, a later change replaces a pending one with the same `mergeKey`,
 * and `title` and `text` are shown to the member if the server rejects it.
 */
export async function loadOutbox({namespace, api}) {
  const entries = await loadOutboxEntries(namespace);
  const lastError = createObservable(null);
  const deliveryListeners = new Set();
  let isRunning = false;
  let activeFlush = null;
  let retryTimer = null;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;

  const findNextEntry = () =>
    isRunning && entries.getValue().find((entry) => !entry.rejection);

  async function deliverEntry(entry) {
    let response;
    try {
      response = await api.sendRequest(entry.request);
    } catch (error) {
      if (!isRejection(error)) {
        throw error;
      }
      const {code, message} = error;
      await entries.markRejected(entry, {code, message});
      return;
    }
    // Listeners store the response first, so the change is always queued or cached.
    for (const {kind, listener} of deliveryListeners) {
      if (isRunning && kind === entry.kind) {
        await listener(response, entry);
      }
    }
    // After `stop`, a newer outbox of this account may own the stored rows.
    if (isRunning) {
      await entries.removeEntry(entry);
    }
  }

  function scheduleRetry() {
    if (isRunning) {
      retryTimer = setTimeout(flush, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  async function deliverPendingEntries() {
    try {
      for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
        await deliverEntry(entry);
        retryDelayMs = INITIAL_RETRY_DELAY_MS;
      }
      lastError.setValue(null);
    } catch (error) {
      lastError.setValue(error);
      scheduleRetry();
    } finally {
      activeFlush = null;
    }
  }

  /** Sends pending entries now. Resolves when they are sent or one fails. */
  async function flush() {
    if (!activeFlush && findNextEntry()) {
      clearTimeout(retryTimer);
      activeFlush = deliverPendingEntries();
    }
    await activeFlush;
  }

  return {
    entries: {getValue: entries.getValue, subscribe: entries.subscribe},
    /** Why the last attempt stopped, or null if it emptied the queue. */
    lastError,
    flush,
    discardEntry: entries.removeEntry,
    /** Resolves once `change` is on disk; sending continues afterwards. */
    async enqueue(change) {
      const entry = await entries.appendEntry(change);
      flush();
      return entry;
    },
    addDeliveryListener(kind, listener) {
      const registration = {kind, listener};
      deliveryListeners.add(registration);
      return () => {
        deliveryListeners.delete(registration);
      };
    },
    start() {
      isRunning = true;
      flush();
    },
    stop() {
      isRunning = false;
      clearTimeout(retryTimer);
    },
  };
}
