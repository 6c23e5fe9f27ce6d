import {PILL_RADIUS, SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {Icon} from '../graphics/Icon.js';
import {Row} from '../layout/Flex.js';
import {AppText} from '../text/AppText.js';

export function RewardBadge({icon, label, testID}) {
  const styles = useStyles();

  return (
    <Row gap="xs" style={styles.badge}>
      {icon && <Icon name={icon} size={18} color="reward" />}
      <AppText variant="label" color="reward" testID={testID}>
        {label}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    backgroundColor: colors.rewardFill,
    borderRadius: PILL_RADIUS,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
}));
