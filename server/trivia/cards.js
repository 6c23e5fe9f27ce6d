import {randomUUID} from 'node:crypto';
import {inArray, or, sql} from 'drizzle-orm';
import {triviaQuestions as questions} from './tables.js';

// A card is a question as it was dealt, and the answer of a card id never changes.
// A question is dealt under its `id` while it has its original answer, and under
// its `reversedId` while an editor has reversed that answer.

export const CARD_ID_COLUMN = sql`case when ${questions.isReversed} then ${questions.reversedId} else ${questions.id} end`;

/** Returns the reversal columns of `question` once its answer is set to `isTrue`. */
export function getReversalValues(question, isTrue) {
  const {isReversed, reversedId} = question;
  return isTrue === question.isTrue
    ? {isReversed, reversedId}
    : {isReversed: !isReversed, reversedId: reversedId ?? randomUUID()};
}

/** Returns a map in which each known id of `cardIds` has its `{questionId, isTrue}`. */
export async function findCardsById(db, cardIds) {
  const rows = await db
    .select({
      id: questions.id,
      reversedId: questions.reversedId,
      isTrue: questions.isTrue,
      isReversed: questions.isReversed,
    })
    .from(questions)
    .where(
      or(
        inArray(questions.id, cardIds),
        inArray(questions.reversedId, cardIds),
      ),
    );
  const cardsById = new Map();
  for (const {id, reversedId, isTrue, isReversed} of rows) {
    const originalAnswer = isReversed ? !isTrue : isTrue;
    cardsById.set(id, {questionId: id, isTrue: originalAnswer});
    if (reversedId) {
      cardsById.set(reversedId, {questionId: id, isTrue: !originalAnswer});
    }
  }
  return cardsById;
}
