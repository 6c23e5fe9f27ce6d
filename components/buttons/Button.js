import {ActivityIndicator, StyleSheet} from 'react-native';
import {CORNER_RADIUS, PILL_RADIUS, SPACING} from '../../styles/metrics.js';
import {useTheme} from '../../styles/theme.js';
import {Icon} from '../graphics/Icon.js';
import {AppText} from '../text/AppText.js';
import {Touchable} from './Touchable.js';

const VARIANTS = {
  primary: {fill: 'teal', border: 'teal', content: 'onTeal'},
  secondary: {fill: 'card', border: 'teal', content: 'teal'},
  text: {content: 'teal'},
  danger: {fill: 'urgent', border: 'urgent', content: 'onUrgent'},
  dangerText: {content: 'error'},
  onHero: {fill: 'onHero', border: 'onHero', content: 'hero'},
  onHeroOutline: {fill: 'hero', border: 'onHero', content: 'onHero'},
  onUrgent: {fill: 'onUrgent', border: 'onUrgent', content: 'urgent'},
  onUrgentOutline: {fill: 'urgent', border: 'onUrgent', content: 'onUrgent'},
};

/** `isCompact` draws a pill for use inside a row. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  disabled = false,
  maxFontSizeMultiplier,
  style,
  ...touchableProps
}) {
  const {colors} = useTheme();
  const {fill, border, content} = VARIANTS[variant];

  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        fill && {backgroundColor: colors[fill], borderColor: colors[border]},
        style,
      ]}
      {...touchableProps}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && (
        <Icon name={icon} size={isCompact ? 18 : 22} color={content} />
      )}
      <AppText
        variant={isCompact ? 'label' : 'strong'}
        color={content}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  regular: {borderRadius: CORNER_RADIUS, minHeight: 50},
  compact: {borderRadius: PILL_RADIUS, gap: 6},
  label: {flexShrink: 1},
});
