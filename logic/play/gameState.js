import {
  getCardLimit,
  TIMED_DURATION_MS,
} from '@threefold/rules/trivia/modes.js';

export const CORRECT_FEEDBACK_MS = 700;
export const INCORRECT_FEEDBACK_MS = 2200;

/**
 * Times are in device-clock milliseconds. Only a Timed game has a `deadline`,
 * and `pausedUntil` while it shows feedback with the next card face down.
 * `endReason` becomes completed, missed, timeout or quit.
 */
export function createGame({id, mode, category}, now) {
  return {
    id,
    mode,
    category,
    answers: [],
    deadline: mode === 'timed' ? now + TIMED_DURATION_MS : Infinity,
    pausedUntil: null,
    endReason: null,
    endedAt: null,
  };
}

export function getRemainingMs(game, now) {
  const clockTime = Math.max(game.endedAt ?? now, game.pausedUntil ?? 0);
  return Math.max(0, game.deadline - clockTime);
}

export function endGame(game, endReason, now) {
  if (game.endReason) {
    return game;
  }
  // A deadline that passed in the background is noticed only on resume.
  return {...game, endReason, endedAt: Math.min(now, game.deadline)};
}

/** Ends the pause or the game if its time has come, or returns the same `game`. */
export function advanceClock(game, now) {
  if (getRemainingMs(game, now) === 0) {
    return endGame(game, 'timeout', now);
  }
  if (game.pausedUntil !== null && now >= game.pausedUntil) {
    return {...game, pausedUntil: null};
  }
  return game;
}

function pauseForFeedback(game, isCorrect, now) {
  const durationMs = isCorrect ? CORRECT_FEEDBACK_MS : INCORRECT_FEEDBACK_MS;
  return {
    ...game,
    deadline: game.deadline + durationMs,
    pausedUntil: now + durationMs,
  };
}

export function isAcceptingAnswers(game) {
  return game.endReason === null && game.pausedUntil === null;
}

export function recordAnswer(game, {question, answer}, now) {
  // A swipe and a button press can both answer the same card.
  const isRepeat = game.answers.at(-1)?.question.id === question.id;
  if (isRepeat || !isAcceptingAnswers(game)) {
    return game;
  }
  if (getRemainingMs(game, now) === 0) {
    return endGame(game, 'timeout', now);
  }

  const isCorrect = answer === question.isTrue;
  const nextGame = {
    ...game,
    answers: [...game.answers, {question, answer, isCorrect}],
  };
  if (game.mode === 'sudden-death' && !isCorrect) {
    return endGame(nextGame, 'missed', now);
  }
  if (nextGame.answers.length === getCardLimit(game.mode)) {
    return endGame(nextGame, 'completed', now);
  }
  return game.mode === 'timed'
    ? pauseForFeedback(nextGame, isCorrect, now)
    : nextGame;
}
