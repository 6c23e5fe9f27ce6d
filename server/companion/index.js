import {createConversationRoutes} from './conversationRoutes.js';
import {exportMemberData} from './memberData.js';
import {createMessageRoutes} from './messageRoutes.js';
import {dismissReport, listReportedReplies} from './reports.js';

/** `dependencies` is `{scripture, plans}`. */
export function createCompanionFeature(context, dependencies) {
  const {db} = context;
  return {
    routes: [
      ...createConversationRoutes(context, dependencies),
      ...createMessageRoutes(context, dependencies),
    ],
    exportMemberData: (userId) => exportMemberData(db, userId),
    listReportedReplies: () => listReportedReplies(db),
    dismissReport: (id) => dismissReport(db, id),
  };
}
