import {createObservable} from '../observable.js';
import {getChapterKey} from './chapterCache.js';

// A book's manifest, `{revision, keys}`, is written together with its chapters.
function getManifestKey(translation, book) {
  return `${translation.id}/${book}/manifest`;
}

/** Returns the books whose current revision is fully stored on the device. */
export async function listDownloadedBooks(store, translation) {
  const storedKeys = new Set(
    await store.chapters.listKeys(`${translation.id}/`),
  );
  const manifests = await store.chapters.readMany(
    translation.books.map((book) => getManifestKey(translation, book)),
  );
  return translation.books.filter((book) => {
    const manifest = manifests[getManifestKey(translation, book)];
    return (
      manifest?.revision === translation.revision &&
      manifest.keys.every((key) => storedKeys.has(key))
    );
  });
}

/**
 * Downloads translations book by book. `statuses` maps a translation id to
 * `{bookCount, isRunning, error}`, once `refreshStatus` has run for it.
 */
export function createDownloads({api, store}) {
  const statuses = createObservable({});
  const controllersById = new Map();

  function updateStatus({id}, changes) {
    const current = statuses.getValue();
    statuses.setValue({...current, [id]: {...current[id], ...changes}});
  }

  function storeBook(translation, book, records) {
    const rows = Object.fromEntries(
      records.map((record) => [getChapterKey(record), record]),
    );
    const manifest = {revision: translation.revision, keys: Object.keys(rows)};
    return store.chapters.writeMany({
      ...rows,
      [getManifestKey(translation, book)]: manifest,
    });
  }

  async function downloadMissingBooks(translation, signal) {
    const downloadedBooks = await listDownloadedBooks(store, translation);
    const missingBooks = translation.books.filter(
      (book) => !downloadedBooks.includes(book),
    );
    for (const [index, book] of missingBooks.entries()) {
      const {items} = await api.get(`/scripture/${translation.id}/${book}`);
      if (signal.aborted) {
        return;
      }
      await storeBook(translation, book, items);
      updateStatus(translation, {
        bookCount: downloadedBooks.length + index + 1,
      });
    }
  }

  async function refreshStatus(translation) {
    const books = await listDownloadedBooks(store, translation);
    updateStatus(translation, {bookCount: books.length});
  }

  function pauseDownload(translation) {
    controllersById.get(translation.id)?.abort();
    updateStatus(translation, {isRunning: false, error: null});
  }

  /** Starts or resumes. A failure is reported in `statuses`, not thrown. */
  async function startDownload(translation) {
    const controller = new AbortController();
    controllersById.get(translation.id)?.abort();
    controllersById.set(translation.id, controller);
    updateStatus(translation, {isRunning: true, error: null});
    let error = null;
    try {
      await downloadMissingBooks(translation, controller.signal);
      // Chapters can be evicted or removed while the download runs.
      await refreshStatus(translation);
    } catch (downloadError) {
      error = downloadError;
    }
    if (!controller.signal.aborted) {
      updateStatus(translation, {isRunning: false, error});
    }
  }

  return {
    statuses,
    refreshStatus,
    startDownload,
    pauseDownload,
    async removeDownload(translation) {
      pauseDownload(translation);
      await store.chapters.removeAll(`${translation.id}/`);
      await refreshStatus(translation);
    },
    close: () => controllersById.forEach((controller) => controller.abort()),
  };
}
