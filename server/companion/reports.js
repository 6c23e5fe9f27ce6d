import {and, desc, eq, isNotNull} from 'drizzle-orm';
import {createNotFoundError} from '../http/errors.js';
import {replyReports, turns} from './tables.js';

/** Copies one reply for the editors. Reporting it again changes nothing. */
export function reportReply(
  {db, clock},
  {userId, conversationId, replyId, reason},
) {
  const condition = and(
    eq(turns.userId, userId),
    eq(turns.conversationId, conversationId),
    eq(turns.replyId, replyId),
    isNotNull(turns.reply),
  );
  return db.transaction(async (transaction) => {
    const [turn] = await transaction
      .select()
      .from(turns)
      .where(condition)
      .for('update');
    if (!turn) {
      throw createNotFoundError('We could not find that reply.');
    }
    if (turn.isReported) {
      return;
    }
    const {text, citations} = turn.reply;
    await transaction.update(turns).set({isReported: true}).where(condition);
    await transaction.insert(replyReports).values({
      userId,
      text,
      citations,
      reason,
      reportedAt: new Date(clock.now()),
    });
  });
}

export function countReportedReplies(db) {
  return db.$count(replyReports);
}

/** Returns the open reports, newest first, with nothing that leads to a member. */
export function listReportedReplies(db, {limit, offset} = {}) {
  const {id, text, citations, reason, reportedAt} = replyReports;
  return db
    .select({id, text, citations, reason, reportedAt})
    .from(replyReports)
    .orderBy(desc(reportedAt), id)
    .limit(limit)
    .offset(offset);
}

export async function dismissReport(db, id) {
  await db.delete(replyReports).where(eq(replyReports.id, id));
}
