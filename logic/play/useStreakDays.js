export function useStreakDays() {
  return 0;
}
