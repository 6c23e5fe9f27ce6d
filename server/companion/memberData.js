import {eq} from 'drizzle-orm';
import {serializeConversation, serializeMessages} from './serializers.js';
import {conversations, replyReports, turns} from './tables.js';

export async function exportMemberData(db, userId) {
  const selectRows = (table, orderColumn) =>
    db
      .select()
      .from(table)
      .where(eq(table.userId, userId))
      .orderBy(orderColumn);
  const conversationRows = await selectRows(
    conversations,
    conversations.createdAt,
  );
  const turnRows = await selectRows(turns, turns.sequence);
  const reportRows = await selectRows(replyReports, replyReports.reportedAt);

  return {
    conversations: conversationRows.map(serializeConversation),
    messages: turnRows.flatMap(serializeMessages),
    reportedReplies: reportRows.map(({text, reason, reportedAt}) => ({
      text,
      reason,
      reportedAt,
    })),
  };
}
