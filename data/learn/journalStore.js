import {answerSchema} from '@threefold/rules/plans/enrollmentSchemas.js';
import {applyJournalEdit} from '@threefold/rules/plans/journal.js';
import {ignoreCacheWriteError} from '../store/errors.js';
import {createTaskQueue} from '../taskQueue.js';
import {createPendingView} from './pendingView.js';
import {loadStoredRows} from './storedRows.js';

const OUTBOX_KIND = 'journal';
const CURSOR_KEY = 'journalCursor';

export function getEntryKey({enrollmentId, lessonId}) {
  return `${enrollmentId}/${lessonId}`;
}

function applyPendingEdit(entriesByKey, {data, request}) {
  const key = getEntryKey(data.entry);
  const entry = entriesByKey[key] ?? data.entry;
  const isDelivered = entry.recentEditIds?.includes(request.body.editId);
  return isDelivered ? {} : {[key]: applyJournalEdit(entry, request.body)};
}

/** Journal entries, and the drafts of answers that are still being typed. */
export async function loadJournalStore({
  api,
  cache,
  localData,
  outbox,
  serverClock,
  services,
}) {
  const [storedRows, drafts] = await Promise.all([
    loadStoredRows(cache, 'journal/'),
    loadStoredRows(localData, 'answerDrafts/'),
  ]);
  const entries = createPendingView({
    storedRows,
    outbox,
    kind: OUTBOX_KIND,
    applyChange: applyPendingEdit,
  });
  const runTask = createTaskQueue();

  function storeNewerEntries(fetchedEntries) {
    const getStoredNumber = (entry) =>
      storedRows.getValue()[getEntryKey(entry)]?.changeNumber ?? 0;
    return storedRows.putRows(
      fetchedEntries
        .filter((entry) => entry.changeNumber >= getStoredNumber(entry))
        .map((entry) => [getEntryKey(entry), entry]),
    );
  }

  /** Fetches the entries changed since the last call, and resolves to the cursor. */
  async function refreshJournal() {
    let page = {cursor: await cache.read(CURSOR_KEY), hasMore: true};
    while (page.hasMore) {
      page = await api.get('/journal', {cursor: page.cursor});
      await storeNewerEntries(page.items);
      await cache.write(CURSOR_KEY, page.cursor);
    }
    return page.cursor;
  }

  function queueEdit({entry, title, editId = services.createId(), ...fields}) {
    return outbox.enqueue({
      kind: OUTBOX_KIND,
      request: {
        method: 'PUT',
        path: `/enrollments/${entry.enrollmentId}/journal/${entry.lessonId}`,
        body: {
          ...fields,
          editId,
          updatedAt: new Date(serverClock.now()).toISOString(),
        },
      },
      title,
      text: fields.answer,
      data: {entry},
    });
  }

  function updateDraft({entry, title, answer}) {
    const key = getEntryKey(entry);
    const previousAnswer =
      drafts.getValue()[key]?.previousAnswer ?? entry.answer;
    // The id is stored, so a draft that is queued twice around a crash counts once.
    const editId = services.createId();
    return drafts.putRows([
      [key, {entry, title, answer, previousAnswer, editId}],
    ]);
  }

  async function saveDraft(key, draft) {
    const {success, data: answer} = answerSchema.safeParse(draft.answer);
    if (!success) {
      return;
    }
    if (answer !== draft.previousAnswer) {
      await queueEdit({...draft, answer});
    }
    const latestDraft = drafts.getValue()[key];
    if (latestDraft === draft) {
      await drafts.removeRow(key);
    } else {
      await drafts.putRows([[key, {...latestDraft, previousAnswer: answer}]]);
    }
  }

  outbox.addDeliveryListener(OUTBOX_KIND, (entry) =>
    storeNewerEntries([entry]).catch(ignoreCacheWriteError),
  );

  return {
    entries,
    drafts: {getValue: drafts.getValue, subscribe: drafts.subscribe},
    refreshJournal,
    queueEdit,
    updateDraft,
    /** Moves each draft to the outbox. One that is too long stays a draft. */
    saveDrafts: () =>
      runTask(async () => {
        for (const [key, draft] of Object.entries(drafts.getValue())) {
          await saveDraft(key, draft);
        }
      }),
  };
}
