import {StyleSheet, View} from 'react-native';
import {CORNER_RADIUS} from '../../styles/metrics.js';
import {useTheme} from '../../styles/theme.js';
import {DIMENSION_ICONS} from './DimensionBadge.js';
import {Icon} from './Icon.js';

/** An icon on a tinted square. `dimension` sets the tint and default icon. */
export function IconTile({icon, dimension, size = 52}) {
  const {colors} = useTheme();
  const {fill, text} = dimension
    ? colors.dimensions[dimension]
    : {fill: colors.page, text: colors.teal};

  return (
    <View
      style={[styles.tile, {backgroundColor: fill, height: size, width: size}]}>
      <Icon
        name={icon ?? DIMENSION_ICONS[dimension]}
        size={size / 2}
        color={text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    borderRadius: CORNER_RADIUS,
    justifyContent: 'center',
  },
});
