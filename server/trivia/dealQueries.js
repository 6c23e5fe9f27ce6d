import {and, eq, gte, isNull, lt, notInArray} from 'drizzle-orm';
import {CARD_ID_COLUMN} from './cards.js';
import {latestAnswers, triviaQuestions} from './tables.js';

const DEALT_COLUMNS = {
  id: CARD_ID_COLUMN,
  category: triviaQuestions.category,
  statement: triviaQuestions.statement,
  isTrue: triviaQuestions.isTrue,
  reference: triviaQuestions.reference,
  explanation: triviaQuestions.explanation,
  difficulty: triviaQuestions.difficulty,
};

function matchActiveQuestions(category) {
  return and(
    eq(triviaQuestions.category, category),
    isNull(triviaQuestions.retiredAt),
  );
}

/**
 * Lists questions that `userId` has never answered, in id order from `startId`
 * and wrapping around. Ids are random, so this index range scan is a random
 * sample whose cost does not depend on the size of the table.
 */
export async function listUnseenQuestions(
  db,
  {userId, category, startId, limit},
) {
  const answeredIds = db
    .select({id: latestAnswers.questionId})
    .from(latestAnswers)
    .where(eq(latestAnswers.userId, userId));
  const selectRange = (idCondition, rowCount) =>
    db
      .select(DEALT_COLUMNS)
      .from(triviaQuestions)
      .where(
        and(
          matchActiveQuestions(category),
          idCondition,
          notInArray(triviaQuestions.id, answeredIds),
        ),
      )
      .orderBy(triviaQuestions.id)
      .limit(rowCount);

  const rows = await selectRange(gte(triviaQuestions.id, startId), limit);
  if (rows.length === limit) {
    return rows;
  }
  const wrappedRows = await selectRange(
    lt(triviaQuestions.id, startId),
    limit - rows.length,
  );
  return [...rows, ...wrappedRows];
}

/** Lists questions whose latest answer matches `isCorrect`, oldest answer first. */
export function listAnsweredQuestions(
  db,
  {userId, category, isCorrect, limit},
) {
  return db
    .select(DEALT_COLUMNS)
    .from(latestAnswers)
    .innerJoin(
      triviaQuestions,
      eq(triviaQuestions.id, latestAnswers.questionId),
    )
    .where(
      and(
        eq(latestAnswers.userId, userId),
        eq(latestAnswers.isCorrect, isCorrect),
        matchActiveQuestions(category),
      ),
    )
    .orderBy(latestAnswers.answeredAt, latestAnswers.questionId)
    .limit(limit);
}
