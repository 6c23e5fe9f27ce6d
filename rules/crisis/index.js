export {CRISIS_KINDS, detectCrisis} from './detectCrisis.js';
