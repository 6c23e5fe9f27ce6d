import {describeProgress} from '../../logic/learn/progress.js';
import {getText} from '../../logic/localization/index.js';
import {DimensionBadge} from '../graphics/DimensionBadge.js';
import {Icon} from '../graphics/Icon.js';
import {IconTile} from '../graphics/IconTile.js';
import {Card} from '../layout/Card.js';
import {Column, Row} from '../layout/Flex.js';
import {AppText} from '../text/AppText.js';

export function PlanCard({
  plan,
  enrollment,
  subtitle = plan.subtitle,
  children,
  ...cardProps
}) {
  return (
    <Card {...cardProps}>
      <Row>
        <IconTile
          dimension={plan.dimension}
          icon={enrollment?.status === 'completed' ? 'check' : undefined}
        />
        <Column gap="xs" isFlexible>
          <Column gap="none">
            <AppText variant="strong">{plan.title}</AppText>
            <AppText variant="caption" color="muted">
              {subtitle}
            </AppText>
          </Column>
          <Row gap="sm" isWrapping>
            <DimensionBadge dimension={plan.dimension} />
            {enrollment ? (
              <AppText variant="label" color="teal">
                {describeProgress(enrollment)}
              </AppText>
            ) : (
              <AppText variant="caption" color="muted">
                {getText('learn.dayCount', {count: plan.days})}
              </AppText>
            )}
          </Row>
        </Column>
        <Icon name="chevron-right" color="muted" />
      </Row>
      {children}
    </Card>
  );
}
