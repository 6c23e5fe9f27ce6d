import {getLocalDate} from '@threefold/rules/localDates.js';
import {scoreAnswers} from '@threefold/rules/trivia/scoring.js';
import {getBestScore} from '@threefold/rules/trivia/stats.js';
import {GAME_SESSION_KIND, getCurrentStats} from './playerStats.js';

/**
 * Stores a finished `game` in the outbox with its own end time and zone.
 * `game.endedAt` is a device time. Resolves to `{isNewBest}`.
 */
export async function enqueueGameSession(account, game, title) {
  const {outbox, serverClock, services} = account;
  const {id, mode, category} = game;
  const elapsedMs = Math.max(0, services.clock.now() - game.endedAt);
  const endedAt = new Date(serverClock.now() - elapsedMs).toISOString();
  const timeZone = services.locale.getTimeZone();
  const answers = game.answers.map(({question, answer}) => ({
    questionId: question.id,
    answer,
  }));
  const xpEarned = scoreAnswers(game.answers).xp;
  const previousStats = getCurrentStats(account);

  await outbox.enqueue({
    kind: GAME_SESSION_KIND,
    title,
    request: {
      method: 'POST',
      path: '/game-sessions',
      body: {id, mode, category, answers, endedAt, timeZone},
    },
    data: {
      id,
      mode,
      category,
      xpEarned,
      playedDate: getLocalDate(endedAt, timeZone),
    },
  });
  return {
    isNewBest:
      previousStats !== undefined &&
      xpEarned > getBestScore(previousStats, game),
  };
}

export function findGameEntry(outboxEntries, gameId) {
  return outboxEntries.find(
    (entry) => entry.kind === GAME_SESSION_KIND && entry.data.id === gameId,
  );
}
