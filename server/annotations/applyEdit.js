import {randomUUID} from 'node:crypto';

import {
  clampEditTime,
  isWinningEdit,
} from '@threefold/rules/annotations/lastWriteWins.js';
import {and, eq, sql} from 'drizzle-orm';

import {annotationCounters, annotationEdits, annotations} from './tables.js';

/**
 * The counter row stays locked until commit, so a member's changes commit in
 * number order and a cursor cannot pass an uncommitted one. Numbers are at least
 * `nowMs`, so they stay ahead of phones' cursors after a restore from backup.
 */
async function reserveChangeNumber(transaction, userId, nowMs) {
  const [counter] = await transaction
    .insert(annotationCounters)
    .values({userId, changeNumber: nowMs})
    .onConflictDoUpdate({
      target: annotationCounters.userId,
      set: {
        changeNumber: sql`greatest(${annotationCounters.changeNumber} + 1, ${nowMs})`,
      },
    })
    .returning();
  return counter.changeNumber;
}

function createKeyCondition({userId, kind, book, chapter, verse}) {
  return and(
    eq(annotations.userId, userId),
    eq(annotations.kind, kind),
    eq(annotations.book, book),
    eq(annotations.chapter, chapter),
    eq(annotations.verse, verse),
  );
}

/** Records `editId` and returns false if it was already recorded. */
async function claimEditId(transaction, userId, annotationId, editId) {
  const {rowCount} = await transaction
    .insert(annotationEdits)
    .values({userId, annotationId, editId})
    .onConflictDoNothing();
  return rowCount > 0;
}

function createVersion(edit, current, nowMs) {
  const updatedAt = clampEditTime(edit, current, nowMs);
  return {
    id: current?.id ?? randomUUID(),
    colour: edit.colour ?? null,
    text: edit.text ?? null,
    editId: edit.editId ?? null,
    createdAt: current && !current.deletedAt ? current.createdAt : updatedAt,
    updatedAt,
    deletedAt: edit.isDeletion ? updatedAt : null,
  };
}

/**
 * Applies `edit`, `{updatedAt, editId?, colour?, text?, isDeletion?}`, to the row
 * at `key`, `{userId, kind, book, chapter, verse}`. Returns the row that won.
 */
export function applyEdit({db, clock}, key, edit) {
  return db.transaction(async (transaction) => {
    const changeNumber = await reserveChangeNumber(
      transaction,
      key.userId,
      clock.now(),
    );
    const [current] = await transaction
      .select()
      .from(annotations)
      .where(createKeyCondition(key));
    const version = {
      ...createVersion(edit, current, clock.now()),
      changeNumber,
    };

    const isReplay =
      version.editId !== null &&
      !(await claimEditId(transaction, key.userId, version.id, version.editId));
    if (isReplay || !isWinningEdit(version, current)) {
      return current;
    }
    if (current) {
      await transaction
        .update(annotations)
        .set(version)
        .where(createKeyCondition(key));
    } else {
      await transaction.insert(annotations).values({...key, ...version});
    }
    return {...key, ...version};
  });
}
