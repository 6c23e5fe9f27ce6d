import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {
  STRANDS,
  STROKE_WIDTH,
  VIEW_HEIGHT,
  VIEW_WIDTH,
} from './markGeometry.js';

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
