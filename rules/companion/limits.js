/** The server waits this long for a crisis verdict, also after it has responded. */
export const CLASSIFIER_TIMEOUT_MS = 45_000;
