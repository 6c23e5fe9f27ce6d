import {View} from 'react-native';
import {PILL_RADIUS} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {ListRow} from '../layout/ListRow.js';

/** The whole row is the switch, so its target is as wide as the screen. */
export function SwitchRow({value, onChange, ...rowProps}) {
  const styles = useStyles();

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={[styles.thumb, value && styles.checkedThumb]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    backgroundColor: colors.track,
    borderColor: colors.muted,
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
    padding: 3,
    width: 50,
  },
  checkedTrack: {
    alignItems: 'flex-end',
    backgroundColor: colors.teal,
    borderColor: colors.teal,
  },
  thumb: {
    backgroundColor: colors.muted,
    borderRadius: PILL_RADIUS,
    height: 22,
    width: 22,
  },
  checkedThumb: {backgroundColor: colors.onTeal},
}));
