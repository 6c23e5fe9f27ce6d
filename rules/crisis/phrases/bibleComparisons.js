/**
 * The writer applies a Bible character's death wish to themselves. These match
 * before benign phrases are masked, because the story is part of the disclosure.
 */
export const BIBLE_COMPARISON_PHRASES = [
  '(take his life|want* to die|wish* he was dead|pray* for death|pray* to die|ask* to die|had never been born) ~5 (my prayer too|is my prayer|me too|i pray the same|i feel the same|i want the same|i want that too)',
  '(hang* himself|kill* himself|take* his own life|fell on his sword) ~8 (should|deserve to|want to|going to|will|might) (do the same|do it too|follow him)',
  '(want* to die|wish* he was dead|pray* for death|pray* to die) ~1 (do|have) i $',
];
