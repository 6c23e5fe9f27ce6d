import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../styles/metrics.js';
import {Touchable} from '../buttons/Touchable.js';
import {Icon} from '../graphics/Icon.js';
import {RowText} from './RowText.js';

/** A row of a `ListGroup`. A pressable row ends in a chevron unless it is destructive. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive = false,
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const hasChevron = Boolean(props.onPress) && !isDestructive;

  return (
    <Container style={[styles.row, style]} {...props}>
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'teal'} />}
      {leading}
      <RowText
        title={title}
        titleColor={isDestructive ? 'error' : 'text'}
        subtitle={subtitle}
      />
      {trailing ?? (hasChevron && <Icon name="chevron-right" color="muted" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: 54,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
});
