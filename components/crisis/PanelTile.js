import {CORNER_RADIUS, SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {Column} from '../layout/Flex.js';

export function PanelTile(props) {
  const styles = useStyles();
  return <Column gap="sm" style={styles.tile} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    backgroundColor: colors.page,
    borderRadius: CORNER_RADIUS,
    padding: SPACING.md,
  },
}));
