import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {STRAND_COLORS} from '../../styles/palette.js';

const VIEW_WIDTH = 168;
const VIEW_HEIGHT = 64;
const STROKE_WIDTH = 9;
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

const STRANDS = Object.values(STRAND_COLORS).map((color, index, colors) => ({
  color,
  path: buildStrandPath(index / colors.length),
}));

export function WovenMark({width = VIEW_WIDTH, style}) {
  return (
    <View aria-hidden style={style}>
      <Svg
        width={width}
        height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
        {STRANDS.map(({color, path}) => (
          <Path
            key={color}
            d={path}
            fill="none"
            stroke={color}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeWidth={STROKE_WIDTH}
          />
        ))}
      </Svg>
    </View>
  );
}
