// The choice of translation goes through the outbox, so it also works offline.

const OUTBOX_KIND = 'translation';

export function enqueueTranslationChoice(outbox, translation, title) {
  return outbox.enqueue({
    kind: OUTBOX_KIND,
    request: {method: 'PUT', path: '/me', body: {translation}},
    title,
    mergeKey: OUTBOX_KIND,
  });
}

/** Returns the id of the translation that is waiting to be sent, or null. */
export function getPendingTranslationId(outboxEntries) {
  const pendingEntry = outboxEntries.find(
    (entry) => entry.kind === OUTBOX_KIND && !entry.rejection,
  );
  return pendingEntry?.request.body.translation ?? null;
}

/** Calls `listener(user)` when a choice is saved. Returns the unsubscriber. */
export function addTranslationDeliveryListener(outbox, listener) {
  return outbox.addDeliveryListener(OUTBOX_KIND, listener);
}
