import {View} from 'react-native';
import {SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {Icon} from '../graphics/Icon.js';
import {AppText} from '../text/AppText.js';

/** `children` are the buttons for what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  testID = 'emptyState',
  children,
}) {
  const styles = useStyles();

  return (
    <View style={styles.container} testID={testID}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={34} color="teal" />
      </View>
      <AppText variant="title" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="muted" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    alignSelf: 'center',
    flexGrow: 1,
    gap: SPACING.md,
    justifyContent: 'center',
    maxWidth: 380,
    padding: SPACING.xl,
    width: '100%',
  },
  message: {marginBottom: SPACING.sm},
  iconCircle: {
    alignSelf: 'center',
    backgroundColor: colors.track,
    borderRadius: 36,
    padding: 19,
  },
}));
