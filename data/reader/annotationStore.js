import {createEditTimestamp} from '@threefold/rules/annotations/lastWriteWins.js';
import {ANNOTATION_KINDS} from '@threefold/rules/annotations/schemas.js';
import {createObservable} from '../observable.js';
import {createTaskQueue} from '../taskQueue.js';
import {loadAnnotationCache} from './annotationCache.js';
import {
  createAnnotationSnapshot,
  getAnnotationPath,
} from './annotationSnapshot.js';

const OUTBOX_KIND = 'annotation';

function areSameEdits(first, second) {
  return (
    first.length === second.length &&
    first.every((edit, index) => edit === second[index])
  );
}

function createRequest(edit) {
  const {kind, colour, text, updatedAt, editId} = edit;
  const path = getAnnotationPath(kind, edit);
  return edit.isDeleted
    ? {method: 'DELETE', path, query: {updatedAt, editId}}
    : {method: 'PUT', path, body: {colour, text, updatedAt, editId}};
}

/**
 * A member's highlights, notes and bookmarks: the server's versions, overlaid
 * with unsent edits. An annotation is
 * `{kind, book, chapter, verse, colour?, text?, updatedAt, editId}`.
 */
export async function loadAnnotationStore({
  api,
  cache,
  outbox,
  serverClock,
  services,
}) {
  const serverState = await loadAnnotationCache(cache);
  // Edits on their way into the outbox. They show before the write finishes.
  const enqueuingEdits = new Set();
  const runPull = createTaskQueue();

  function listUnsentEdits() {
    const queuedEdits = outbox.entries
      .getValue()
      .filter((entry) => entry.kind === OUTBOX_KIND && !entry.rejection)
      .map((entry) => entry.data);
    return [...new Set([...queuedEdits, ...enqueuingEdits])];
  }

  const createSnapshot = () =>
    createAnnotationSnapshot(serverState, listUnsentEdits());
  const snapshot = createObservable(createSnapshot());

  // Every verse on screen checks each snapshot, so an equal one is skipped.
  function publishUnsentEdits() {
    if (!areSameEdits(listUnsentEdits(), snapshot.getValue().unsentEdits)) {
      snapshot.setValue(createSnapshot());
    }
  }

  async function storeServerRows(kind, serverRows, cursor) {
    serverState.mergeServerRows(kind, serverRows, cursor);
    snapshot.setValue(createSnapshot());
    await serverState.saveChanges();
  }

  function pullKind(kind) {
    return runPull(async () => {
      let page;
      do {
        page = await api.get(`/${kind}s`, {
          cursor: serverState.getCursor(kind),
        });
        if (page.items.length > 0) {
          await storeServerRows(kind, page.items, page.cursor);
        }
      } while (page.hasMore);
    });
  }

  /** Resolves once `change` is on disk. `title` names it among unsent changes. */
  async function saveChange(change, title) {
    const {kind, book, chapter, verse, isDeleted = false} = change;
    const current = snapshot.getValue().findVersion(kind, change);
    const edit = {
      kind,
      book,
      chapter,
      verse,
      ...(!isDeleted && {colour: change.colour, text: change.text}),
      editId: services.createId(),
      updatedAt: createEditTimestamp(serverClock.now(), current),
      isDeleted,
    };
    const request = createRequest(edit);
    enqueuingEdits.add(edit);
    publishUnsentEdits();
    try {
      await outbox.enqueue({
        kind: OUTBOX_KIND,
        request,
        title,
        text: edit.text,
        mergeKey: request.path,
        data: edit,
      });
      return edit;
    } finally {
      enqueuingEdits.delete(edit);
      publishUnsentEdits();
    }
  }

  outbox.entries.subscribe(publishUnsentEdits);
  // A DELETE has no response body, so its outcome comes from a pull.
  outbox.addDeliveryListener(OUTBOX_KIND, (serverRow, {data: edit}) =>
    edit.isDeleted
      ? pullKind(edit.kind)
      : storeServerRows(edit.kind, [serverRow]),
  );

  return {
    snapshot,
    saveChange,
    async pullChanges() {
      for (const kind of ANNOTATION_KINDS) {
        await pullKind(kind);
      }
    },
  };
}
