import {ANSWER_MAX_LENGTH} from '@threefold/rules/plans/enrollmentSchemas.js';
import {
  applyJournalEdit,
  createJournalEntry,
} from '@threefold/rules/plans/journal.js';
import {and, eq, gt, max} from 'drizzle-orm';
import {HttpError} from '../http/errors.js';
import {createList} from '../http/lists.js';
import {
  clampToNow,
  requireEnrolledPlanId,
  requirePlanLesson,
  runMemberTransaction,
} from './enrollmentRecords.js';
import {journalEntrySchema} from './responseSchemas.js';
import {journalEntries} from './tables.js';

export const JOURNAL_PAGE_SIZE = 200;
const RECENT_EDIT_COUNT = 50;

function serializeEntry(row) {
  return journalEntrySchema.parse({
    ...row,
    writtenAt: row.writtenAt.toISOString(),
  });
}

function selectChangedEntries(db, userId, changeNumber) {
  return db
    .select()
    .from(journalEntries)
    .where(
      and(
        eq(journalEntries.userId, userId),
        gt(journalEntries.changeNumber, changeNumber),
      ),
    )
    .orderBy(journalEntries.changeNumber);
}

/** Returns one page of the entries changed after `changeNumber`, oldest first. */
export async function listJournalChanges(db, userId, changeNumber) {
  const rows = await selectChangedEntries(db, userId, changeNumber).limit(
    JOURNAL_PAGE_SIZE + 1,
  );
  const items = rows.slice(0, JOURNAL_PAGE_SIZE).map(serializeEntry);
  return createList(items, {
    cursor: String(items.at(-1)?.changeNumber ?? changeNumber),
    hasMore: rows.length > JOURNAL_PAGE_SIZE,
  });
}

export async function listJournalEntries(db, userId) {
  return (await selectChangedEntries(db, userId, 0)).map(serializeEntry);
}

// At least `nowMs`, so numbers pass phones' cursors after a restore from backup.
async function getNextChangeNumber(transaction, userId, nowMs) {
  const [{lastNumber}] = await transaction
    .select({lastNumber: max(journalEntries.changeNumber)})
    .from(journalEntries)
    .where(eq(journalEntries.userId, userId));
  return Math.max((lastNumber ?? 0) + 1, nowMs);
}

/** Applies `edit` once per `editId` to a lesson's entry, and returns the entry. */
export function saveJournalEdit(
  {db, clock},
  {userId, enrollmentId, lessonId},
  edit,
) {
  return runMemberTransaction(db, userId, async (transaction) => {
    const planId = await requireEnrolledPlanId(
      transaction,
      userId,
      enrollmentId,
    );
    const lesson = await requirePlanLesson(transaction, planId, lessonId);
    const [stored] = await transaction
      .select()
      .from(journalEntries)
      .where(
        and(
          eq(journalEntries.enrollmentId, enrollmentId),
          eq(journalEntries.lessonId, lessonId),
        ),
      );
    const recentEditIds = stored?.recentEditIds ?? [];
    if (recentEditIds.includes(edit.editId)) {
      return serializeEntry(stored);
    }

    const entry = applyJournalEdit(
      stored ?? createJournalEntry(enrollmentId, lesson),
      {
        ...edit,
        updatedAt: clampToNow(edit.updatedAt, clock),
      },
    );
    if (entry.answer.length > ANSWER_MAX_LENGTH) {
      throw new HttpError(
        409,
        'answer_conflict',
        'You also answered this on another phone, and the two answers are too long to keep together.',
      );
    }
    const row = {
      ...entry,
      userId,
      writtenAt: new Date(entry.writtenAt),
      recentEditIds: [...recentEditIds, edit.editId].slice(-RECENT_EDIT_COUNT),
      changeNumber: await getNextChangeNumber(transaction, userId, clock.now()),
    };
    await transaction
      .insert(journalEntries)
      .values(row)
      .onConflictDoUpdate({
        target: [journalEntries.enrollmentId, journalEntries.lessonId],
        set: row,
      });
    return serializeEntry(row);
  });
}
