import {View} from 'react-native';
import {CORNER_RADIUS, SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {Touchable} from '../buttons/Touchable.js';

/** A raised surface; a button when it has `onPress`. */
export function Card({style, ...props}) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;

  return <Container style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: CORNER_RADIUS,
    boxShadow: `2px 3px 6px ${colors.shadow}`,
    gap: SPACING.sm,
    padding: 14,
  },
}));
