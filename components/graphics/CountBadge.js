import {View} from 'react-native';
import {PILL_RADIUS, SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {AppText} from '../text/AppText.js';

/** Renders nothing when `count` is 0. */
export function CountBadge({count, style, testID}) {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }

  return (
    <View style={[styles.badge, style]} testID={testID}>
      <AppText variant="small" color="onUrgent" allowFontScaling={false}>
        {count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    alignItems: 'center',
    backgroundColor: colors.urgent,
    borderRadius: PILL_RADIUS,
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
  },
}));
