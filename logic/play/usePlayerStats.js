import {useQuery} from '@tanstack/react-query';
import {getLocalDate} from '@threefold/rules/localDates.js';
import {countStreakDays} from '@threefold/rules/trivia/streaks.js';
import {
  addPendingGames,
  createStatsQuery,
} from '../../data/play/playerStats.js';
import {useAccount} from '../app/session.js';
import {useNow} from '../app/useNow.js';
import {useObservableSelector} from '../app/useObservable.js';

/** A query of the stats, including unsent games, with `today` and `streakDays`. */
export function usePlayerStats() {
  const account = useAccount();
  const {data, error, refetch} = useQuery(createStatsQuery(account));
  const stats = useObservableSelector(
    account.outbox.entries,
    (entries) => data && addPendingGames(data, entries),
  );
  const today = getLocalDate(useNow(), account.services.locale.getTimeZone());
  if (!data) {
    return {data, error, refetch};
  }

  const streakDays = countStreakDays(stats.playedDates, today);
  return {data: {...stats, today, streakDays}, error, refetch};
}
