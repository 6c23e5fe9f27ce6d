import {MAX_CLOCK_SKEW_MS} from '@threefold/rules/trivia/gameSessions.js';
import {scoreAnswers} from '@threefold/rules/trivia/scoring.js';
import {getLocalDate} from '@threefold/rules/trivia/streaks.js';
import {and, eq, inArray, lte, sql} from 'drizzle-orm';
import {createNotFoundError, createValidationError} from '../http/errors.js';
import {gameSessions, latestAnswers, triviaQuestions} from './tables.js';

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

/** Adds `isCorrect` to each answer. Retired questions are graded like any other. */
async function gradeAnswers(db, {mode, answers}) {
  const questionIds = answers.map(({questionId}) => questionId);
  const questions = await db
    .select({id: triviaQuestions.id, isTrue: triviaQuestions.isTrue})
    .from(triviaQuestions)
    .where(inArray(triviaQuestions.id, questionIds));
  if (questions.length < answers.length) {
    throw createValidationError({
      answers: 'This game has a question that we do not recognise.',
    });
  }

  const isTrueById = new Map(questions.map(({id, isTrue}) => [id, isTrue]));
  const gradedAnswers = answers.map(({questionId, answer}) => ({
    questionId,
    answer,
    isCorrect: answer === isTrueById.get(questionId),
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

async function saveLatestAnswers(transaction, {userId, answers, endedAt}) {
  const rows = answers
    .map(({questionId, isCorrect}) => ({
      userId,
      questionId,
      isCorrect,
      answeredAt: endedAt,
    }))
    // One lock order prevents a deadlock between concurrent games of a member.
    .sort((first, second) => first.questionId.localeCompare(second.questionId));
  await transaction
    .insert(latestAnswers)
    .values(rows)
    .onConflictDoUpdate({
      target: [latestAnswers.userId, latestAnswers.questionId],
      set: {isCorrect: sql`excluded.is_correct`, answeredAt: endedAt},
      setWhere: lte(latestAnswers.answeredAt, endedAt),
    });
}

async function insertGameSession({db, clock}, userId, input) {
  const endedAt = new Date(input.endedAt);
  if (endedAt.getTime() > clock.now() + MAX_CLOCK_SKEW_MS) {
    throw createValidationError({
      endedAt: 'This game ends in the future. Check the time on your phone.',
    });
  }
  const answers = await gradeAnswers(db, input);
  const score = scoreAnswers(answers);
  const row = {
    ...input,
    userId,
    answers,
    correct: score.correctCount,
    xpEarned: score.xp,
    endedAt,
    playedDate: getLocalDate(endedAt, input.timeZone),
    receivedAt: new Date(clock.now()),
  };

  await db.transaction(async (transaction) => {
    const {rowCount} = await transaction
      .insert(gameSessions)
      .values(row)
      .onConflictDoNothing();
    if (rowCount > 0 && answers.length > 0) {
      await saveLatestAnswers(transaction, row);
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
