export function useGameSync() {}
