export {detectCrisis} from './detectCrisis.js';
export {CRISIS_KINDS} from './phrases/index.js';
