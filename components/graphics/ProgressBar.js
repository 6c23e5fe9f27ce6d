import {View} from 'react-native';
import {createThemedStyles} from '../../styles/theme.js';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({fraction, label, fillColor, style}) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}>
      <View
        style={[
          styles.fill,
          {width: `${percent}%`},
          fillColor && {backgroundColor: fillColor},
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {backgroundColor: colors.track, borderRadius: 4, overflow: 'hidden'},
  fill: {backgroundColor: colors.teal, borderRadius: 4, height: 8},
}));
