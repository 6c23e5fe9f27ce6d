import {useEffect, useEffectEvent, useState} from 'react';
import {useServices} from '../../logic/app/dataLayerContext.js';
import {useGameSaving} from '../../logic/play/gameSaving.js';
import {
  advanceClock,
  createGame,
  endGame,
  recordAnswer,
} from '../../logic/play/gameState.js';

const PREFETCH_CARD_COUNT = 60;
const CLOCK_INTERVAL_MS = 50;

/** Runs one game over the cards of `deal`, and stores it as soon as it ends. */
export function useGame(setup, deal) {
  const {clock} = useServices();
  const saving = useGameSaving();
  const [game, setGame] = useState(() => createGame(setup, clock.now()));
  const {data: questions, hasNextPage, fetchNextPage} = deal;
  const remainingCount = questions.length - game.answers.length;
  const hasEnded = game.endReason !== null;

  function answerQuestion(question, answer) {
    const now = clock.now();
    setGame((current) => recordAnswer(current, {question, answer}, now));
  }

  function finishGame(endReason) {
    const now = clock.now();
    setGame((current) => endGame(current, endReason, now));
  }

  const handleTick = useEffectEvent(() => {
    const now = clock.now();
    // Most ticks change nothing, and must not cause a render during a drag.
    if (advanceClock(game, now) !== game) {
      setGame((current) => advanceClock(current, now));
    }
  });
  useEffect(() => {
    if (game.mode === 'timed' && !hasEnded) {
      const timer = setInterval(() => handleTick(), CLOCK_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [game.mode, hasEnded]);

  // Runs after each answer, so a page that failed to load is requested again.
  useEffect(() => {
    if (hasNextPage && remainingCount <= PREFETCH_CARD_COUNT) {
      fetchNextPage({cancelRefetch: false});
    }
  }, [fetchNextPage, hasNextPage, remainingCount]);

  const handleLastCard = useEffectEvent(() => finishGame('completed'));
  useEffect(() => {
    if (!hasNextPage && remainingCount === 0) {
      handleLastCard();
    }
  }, [hasNextPage, remainingCount]);

  const handleEnd = useEffectEvent(() => saving.mutate(game));
  useEffect(() => {
    if (hasEnded) {
      handleEnd();
    }
  }, [hasEnded]);

  return {
    game,
    question: questions[game.answers.length],
    saving,
    answerQuestion,
    quitGame: () => finishGame('quit'),
  };
}
