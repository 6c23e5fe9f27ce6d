import {useMutation} from '@tanstack/react-query';
import {
  enqueueGameSession,
  findGameEntry,
} from '../../data/play/gameSessions.js';
import {useAccount} from '../app/session.js';
import {useOutbox} from '../app/useOutbox.js';
import {getText} from '../localization/index.js';
import {formatGameTitle} from './gameText.js';

/** A mutation that stores a finished game on the phone. Its data is `{isNewBest}`. */
export function useGameSaving() {
  const account = useAccount();

  return useMutation({
    mutationFn: (game) =>
      enqueueGameSession(
        account,
        game,
        getText('play.unsentTitle', {game: formatGameTitle(game)}),
      ),
  });
}

/** The progress of a stored game towards the server. */
export function useGameDelivery(gameId) {
  const {pendingEntries, rejectedEntries, lastError, flushOutbox} = useOutbox();
  const retrying = useMutation({mutationFn: flushOutbox});

  return {
    isDelayed: Boolean(lastError && findGameEntry(pendingEntries, gameId)),
    rejection: findGameEntry(rejectedEntries, gameId)?.rejection,
    isRetrying: retrying.isPending,
    retryDelivery: () => retrying.mutate(),
  };
}
