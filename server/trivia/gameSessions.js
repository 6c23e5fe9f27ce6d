import {getLocalDate} from '@threefold/rules/localDates.js';
import {MAX_CLOCK_SKEW_MS} from '@threefold/rules/trivia/gameSessions.js';
import {scoreAnswers} from '@threefold/rules/trivia/scoring.js';
import {and, eq} from 'drizzle-orm';
import {createNotFoundError, createValidationError} from '../http/errors.js';
import {findCardsById} from './cards.js';
import {saveLatestAnswers} from './latestAnswers.js';
import {gameSessions} from './tables.js';

const SESSION_COLUMNS = {
  id: gameSessions.id,
  userId: gameSessions.userId,
  mode: gameSessions.mode,
  category: gameSessions.category,
  answers: gameSessions.answers,
  score: gameSessions.xpEarned,
  correct: gameSessions.correct,
  xpEarned: gameSessions.xpEarned,
  endedAt: gameSessions.endedAt,
  timeZone: gameSessions.timeZone,
  playedDate: gameSessions.playedDate,
};

export function listGameSessions(db, userId) {
  return db
    .select(SESSION_COLUMNS)
    .from(gameSessions)
    .where(eq(gameSessions.userId, userId))
    .orderBy(gameSessions.endedAt);
}

async function findGameSession(db, userId, id) {
  const [session] = await db
    .select(SESSION_COLUMNS)
    .from(gameSessions)
    .where(and(eq(gameSessions.id, id), eq(gameSessions.userId, userId)));
  return session ?? null;
}

/** Adds `isCorrect` to each answer, by its card as it was dealt. */
function gradeAnswers({mode, answers}, cardsById) {
  if (!answers.every(({questionId}) => cardsById.has(questionId))) {
    throw createValidationError({
      answers: 'This game has a question that we do not recognise.',
    });
  }

  const gradedAnswers = answers.map(({questionId, answer}) => ({
    questionId,
    answer,
    isCorrect: answer === cardsById.get(questionId).isTrue,
  }));
  const hasAnswerAfterMiss = gradedAnswers
    .slice(0, -1)
    .some(({isCorrect}) => !isCorrect);
  if (mode === 'sudden-death' && hasAnswerAfterMiss) {
    throw createValidationError({
      answers: 'A Sudden Death game ends at the first wrong answer.',
    });
  }
  return gradedAnswers;
}

async function insertGameSession({db, clock}, userId, input) {
  const nowMs = clock.now();
  const endedAtMs = Date.parse(input.endedAt);
  if (endedAtMs > nowMs + MAX_CLOCK_SKEW_MS) {
    throw createValidationError({
      endedAt: 'This game ends in the future. Check the time on your phone.',
    });
  }
  const cardIds = input.answers.map(({questionId}) => questionId);
  const cardsById = await findCardsById(db, cardIds);
  const answers = gradeAnswers(input, cardsById);
  const score = scoreAnswers(answers);
  const row = {
    ...input,
    userId,
    answers,
    correct: score.correctCount,
    xpEarned: score.xp,
    endedAt: new Date(endedAtMs),
    playedDate: getLocalDate(Math.min(endedAtMs, nowMs), input.timeZone),
    receivedAt: new Date(nowMs),
  };

  await db.transaction(async (transaction) => {
    const {rowCount} = await transaction
      .insert(gameSessions)
      .values(row)
      .onConflictDoNothing();
    if (rowCount > 0 && answers.length > 0) {
      await saveLatestAnswers(transaction, row, cardsById);
    }
  });
}

/** Scores and stores a finished game. A repeated `input.id` returns the stored one. */
export async function recordGameSession(context, userId, input) {
  const existingSession = await findGameSession(context.db, userId, input.id);
  if (existingSession) {
    return existingSession;
  }
  await insertGameSession(context, userId, input);
  const session = await findGameSession(context.db, userId, input.id);
  if (!session) {
    // `input.id` belongs to another member's game.
    throw createNotFoundError();
  }
  return session;
}
