import {and, eq, gt, isNull} from 'drizzle-orm';

import {annotations} from './tables.js';

export const CHANGES_PAGE_SIZE = 500;

/** Returns `{rows, hasMore}`: one page of changes after `changeNumber`, oldest first. */
export async function listChanges(db, {userId, kind, changeNumber}) {
  const rows = await db
    .select()
    .from(annotations)
    .where(
      and(
        eq(annotations.userId, userId),
        eq(annotations.kind, kind),
        gt(annotations.changeNumber, changeNumber),
      ),
    )
    .orderBy(annotations.changeNumber)
    .limit(CHANGES_PAGE_SIZE + 1);
  return {
    rows: rows.slice(0, CHANGES_PAGE_SIZE),
    hasMore: rows.length > CHANGES_PAGE_SIZE,
  };
}

export function listUndeletedAnnotations(db, userId) {
  return db
    .select()
    .from(annotations)
    .where(and(eq(annotations.userId, userId), isNull(annotations.deletedAt)));
}
