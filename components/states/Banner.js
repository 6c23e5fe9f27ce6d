import {SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {Touchable} from '../buttons/Touchable.js';
import {Icon} from '../graphics/Icon.js';
import {AppText} from '../text/AppText.js';

/** A full-width message under a page's header that leads to another screen. */
export function Banner({icon, message, isError = false, ...touchableProps}) {
  const styles = useStyles();
  const color = isError ? 'error' : 'text';

  return (
    <Touchable
      style={[styles.bar, isError && styles.errorBar]}
      {...touchableProps}>
      <Icon name={icon} size={20} color={color} />
      <AppText variant="caption" color={color} style={styles.message}>
        {message}
      </AppText>
      <Icon name="chevron-right" size={20} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.track,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  errorBar: {backgroundColor: colors.errorFill},
  message: {flex: 1},
}));
