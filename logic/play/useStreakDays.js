import {usePlayerStats} from './usePlayerStats.js';

export function useStreakDays() {
  return usePlayerStats().data?.streakDays ?? 0;
}
