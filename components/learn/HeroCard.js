import {CORNER_RADIUS, SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {WovenMark} from '../graphics/WovenMark.js';
import {Column, Row} from '../layout/Flex.js';
import {AppText} from '../text/AppText.js';

const MARK_WIDTH = 116;

export function HeroCard({overline, title, subtitle, testID, children}) {
  const styles = useStyles();

  return (
    <Column style={styles.card} testID={testID}>
      <Column gap="none">
        <Row gap="sm">
          <Column isFlexible>
            <AppText variant="overline" color="onHero">
              {overline}
            </AppText>
          </Column>
          <WovenMark width={MARK_WIDTH} style={styles.mark} />
        </Row>
        <AppText variant="display" color="onHero">
          {title}
        </AppText>
        <AppText color="onHero">{subtitle}</AppText>
      </Column>
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.hero,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  mark: {marginRight: -SPACING.xxl, opacity: 0.85},
}));
