import {StyleSheet, useWindowDimensions} from 'react-native';
import {SPACING} from '../../styles/metrics.js';
import {Icon} from '../graphics/Icon.js';
import {Card} from '../layout/Card.js';
import {AppText} from '../text/AppText.js';

const MIN_TILE_WIDTH = 84;

/** One of several equal cards in a wrapping `Row`. Large text stacks them. */
export function ShortcutTile({
  icon,
  iconColor = 'teal',
  title,
  subtitle,
  ...cardProps
}) {
  const {fontScale} = useWindowDimensions();

  return (
    <Card
      style={[styles.tile, {flexBasis: MIN_TILE_WIDTH * fontScale}]}
      {...cardProps}>
      <Icon name={icon} color={iconColor} />
      <AppText variant={subtitle ? 'strong' : 'label'}>{title}</AppText>
      {Boolean(subtitle) && (
        <AppText variant="caption" color="muted">
          {subtitle}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {alignSelf: 'stretch', flexGrow: 1, gap: 2, paddingRight: SPACING.sm},
});
