import {Pressable, StyleSheet} from 'react-native';
import {MIN_TARGET_SIZE} from '../../styles/metrics.js';

/** The base of every control: a role, a minimum size and pressed feedback. */
export function Touchable({disabled, style, ...pressableProps}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.5},
});
