import {and, eq, gt, lt, ne, or, sql} from 'drizzle-orm';
import {dailyUsage} from './tables.js';

/** Counts each member's replies per UTC day. */
export function createDailyLimit({db, clock, settings}) {
  const {day, replyCount} = dailyUsage;
  const getToday = () => new Date(clock.now()).toISOString().slice(0, 10);

  return {
    /** Returns false if the member has no reply left today. */
    async reserveReply(userId) {
      const today = getToday();
      const {rowCount} = await db
        .insert(dailyUsage)
        .values({userId, day: today, replyCount: 1})
        .onConflictDoUpdate({
          target: dailyUsage.userId,
          set: {
            day: today,
            replyCount: sql`case when ${day} = ${today} then ${replyCount} + 1 else 1 end`,
          },
          setWhere: or(
            ne(day, today),
            lt(replyCount, settings.companionDailyLimit),
          ),
        });
      return rowCount > 0;
    },

    async refundReply(userId) {
      await db
        .update(dailyUsage)
        .set({replyCount: sql`${replyCount} - 1`})
        .where(
          and(
            eq(dailyUsage.userId, userId),
            eq(day, getToday()),
            gt(replyCount, 0),
          ),
        );
    },
  };
}
