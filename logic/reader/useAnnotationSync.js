export function useAnnotationSync() {}
