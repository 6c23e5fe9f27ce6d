export const WORD_CLASSES = {};
