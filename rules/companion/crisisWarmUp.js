import {detectCrisis} from '../crisis/index.js';

/** The first `detectCrisis` call builds its index, which no message should wait for. */
export function warmUpCrisisDetection() {
  detectCrisis('An ordinary mesage, with one misspelling.');
}
