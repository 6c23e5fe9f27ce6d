export function usePlanSync() {}
