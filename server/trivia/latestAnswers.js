import {lte, sql} from 'drizzle-orm';
import {latestAnswers} from './tables.js';

/** Stores each graded answer of `game`, unless its question has a later one. */
export async function saveLatestAnswers(transaction, game, cardsById) {
  const {userId, answers, endedAt} = game;
  // A game that spans a reversal can hold both cards of one question.
  const isCorrectByQuestionId = new Map(
    answers.map(({questionId: cardId, isCorrect}) => [
      cardsById.get(cardId).questionId,
      isCorrect,
    ]),
  );
  // One lock order prevents a deadlock between concurrent games of a member.
  const rows = [...isCorrectByQuestionId.keys()].sort().map((questionId) => ({
    userId,
    questionId,
    isCorrect: isCorrectByQuestionId.get(questionId),
    answeredAt: endedAt,
  }));
  await transaction
    .insert(latestAnswers)
    .values(rows)
    .onConflictDoUpdate({
      target: [latestAnswers.userId, latestAnswers.questionId],
      set: {isCorrect: sql`excluded.is_correct`, answeredAt: endedAt},
      setWhere: lte(latestAnswers.answeredAt, endedAt),
    });
}
