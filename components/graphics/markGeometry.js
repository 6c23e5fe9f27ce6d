import {STRAND_COLORS} from '../../styles/palette.js';

export const VIEW_WIDTH = 168;
export const VIEW_HEIGHT = 64;
export const STROKE_WIDTH = 9;
const AMPLITUDE = 26;
const PERIOD_COUNT = 1.5;
const SEGMENT_COUNT = 60;

function buildStrandPath(phase) {
  const points = Array.from({length: SEGMENT_COUNT + 1}, (_, index) => {
    const progress = index / SEGMENT_COUNT;
    const angle = 2 * Math.PI * (progress * PERIOD_COUNT + phase);
    const x = STROKE_WIDTH + progress * (VIEW_WIDTH - 2 * STROKE_WIDTH);
    const y = VIEW_HEIGHT / 2 + AMPLITUDE * Math.sin(angle);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}

export const STRANDS = Object.values(STRAND_COLORS).map(
  (color, index, colors) => ({
    color,
    path: buildStrandPath(index / colors.length),
  }),
);
