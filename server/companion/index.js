import {warmUpCrisisDetection} from '@threefold/rules/companion/crisisWarmUp.js';
import {createBackgroundTasks} from '../backgroundTasks.js';
import {createConversationRoutes} from './conversationRoutes.js';
import {exportMemberData} from './memberData.js';
import {createMessageRoutes} from './messageRoutes.js';
import {
  countReportedReplies,
  dismissReport,
  listReportedReplies,
} from './reports.js';

/** `dependencies` is `{scripture, plans}`. */
export function createCompanionFeature(context, dependencies) {
  const {db, logger} = context;
  const backgroundTasks = createBackgroundTasks(logger);
  return {
    routes: [
      ...createConversationRoutes(context, dependencies),
      ...createMessageRoutes(context, {...dependencies, backgroundTasks}),
    ],
    start: warmUpCrisisDetection,
    stop: backgroundTasks.drain,
    exportMemberData: (userId) => exportMemberData(db, userId),
    countReportedReplies: () => countReportedReplies(db),
    listReportedReplies: (range) => listReportedReplies(db, range),
    dismissReport: (id) => dismissReport(db, id),
  };
}
