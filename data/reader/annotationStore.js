import {
  createEditTimestamp,
  isWinningEdit,
} from '@threefold/rules/annotations/lastWriteWins.js';
import {ANNOTATION_KINDS} from '@threefold/rules/annotations/schemas.js';
import {createObservable} from '../observable.js';
import {createTaskQueue} from '../taskQueue.js';
import {loadAnnotationCache} from './annotationCache.js';

const OUTBOX_KIND = 'annotation';

function getAnnotationPath(kind, {book, chapter, verse}) {
  return `/${kind}s/${book}/${chapter}/${verse}`;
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

  function createSnapshot() {
    const queuedEdits = outbox.entries
      .getValue()
      .filter((entry) => entry.kind === OUTBOX_KIND && !entry.rejection)
      .map((entry) => entry.data);
    const winningEdits = new Map(
      [...queuedEdits, ...enqueuingEdits]
        .filter((edit) =>
          isWinningEdit(edit, serverState.findVersion(edit.kind, edit)),
        )
        .map((edit) => [getAnnotationPath(edit.kind, edit), edit]),
    );
    const findVersion = (kind, location) =>
      winningEdits.get(getAnnotationPath(kind, location)) ??
      serverState.findVersion(kind, location);

    return {
      findVersion,
      findAnnotation(kind, location) {
        const version = findVersion(kind, location);
        return version?.isDeleted ? null : version;
      },
      listAnnotations: () =>
        serverState
          .listVersions()
          .filter(
            (version) =>
              !winningEdits.has(getAnnotationPath(version.kind, version)),
          )
          .concat([...winningEdits.values()])
          .filter((version) => !version.isDeleted),
    };
  }

  const snapshot = createObservable(createSnapshot());
  const publishSnapshot = () => snapshot.setValue(createSnapshot());

  async function storeServerRows(kind, serverRows, cursor) {
    serverState.mergeServerRows(kind, serverRows, cursor);
    publishSnapshot();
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
    publishSnapshot();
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
      publishSnapshot();
    }
  }

  outbox.entries.subscribe(publishSnapshot);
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
