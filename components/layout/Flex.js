import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../styles/metrics.js';

/** `gap` is a key of `SPACING`, or 'none'. `isFlexible` fills spare space. */
export function Column({gap = 'md', isFlexible, style, ...viewProps}) {
  return (
    <View
      style={[{gap: SPACING[gap]}, isFlexible && styles.flexible, style]}
      {...viewProps}
    />
  );
}

export function Row({isWrapping, justify, style, ...columnProps}) {
  return (
    <Column
      style={[
        styles.row,
        isWrapping && styles.wrapping,
        {justifyContent: justify},
        style,
      ]}
      {...columnProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: {flex: 1},
  row: {alignItems: 'center', flexDirection: 'row'},
  wrapping: {flexWrap: 'wrap'},
});
