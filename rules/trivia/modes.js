import {z} from 'zod';

export const MODES = ['classic', 'timed', 'sudden-death'];
export const CLASSIC_CARD_COUNT = 20;
export const TIMED_DURATION_MS = 60000;

// Keeps the longest game's result under the server's limit on request bodies.
export const MAX_CARD_COUNT = 1000;

export const modeSchema = z.enum(
  MODES,
  'Choose classic, timed or sudden-death.',
);

export function getCardLimit(mode) {
  return mode === 'classic' ? CLASSIC_CARD_COUNT : MAX_CARD_COUNT;
}
