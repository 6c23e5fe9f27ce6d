export function useCircleSync() {}
