import {PILL_RADIUS} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {Icon} from '../graphics/Icon.js';
import {Touchable} from './Touchable.js';

/** `variant` is plain, outlined or filled. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'filled' ? 'onTeal' : 'text',
  style,
  ...touchableProps
}) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      style={[styles.plain, styles[variant], style]}
      {...touchableProps}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plain: {
    alignItems: 'center',
    borderRadius: PILL_RADIUS,
    justifyContent: 'center',
  },
  outlined: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
  },
  filled: {backgroundColor: colors.teal},
}));
