import {loadQuestions} from './content.js';
import {listGameSessions} from './gameSessions.js';
import {getPlayerStats} from './playerStats.js';
import {createQuestionEditing} from './questionEditing.js';
import {createQuestionSearch} from './questionSearch.js';
import {createTriviaRoutes} from './routes.js';

export function createTriviaFeature(context) {
  return {
    ...createQuestionEditing(context),
    ...createQuestionSearch(context),
    routes: createTriviaRoutes(context),
    loadContent: () => loadQuestions(context.db),
    exportMemberData: async (userId) => ({
      gameSessions: await listGameSessions(context.db, userId),
      playerStats: await getPlayerStats(context, userId),
    }),
  };
}
