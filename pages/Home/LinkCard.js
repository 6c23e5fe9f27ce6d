import {Icon} from '../../components/graphics/Icon.js';
import {IconTile} from '../../components/graphics/IconTile.js';
import {Card} from '../../components/layout/Card.js';
import {Column, Row} from '../../components/layout/Flex.js';
import {AppText} from '../../components/text/AppText.js';

export function LinkCard({
  icon,
  dimension,
  overline,
  title,
  subtitle,
  ...cardProps
}) {
  return (
    <Card {...cardProps}>
      <Row>
        <IconTile icon={icon} dimension={dimension} />
        <Column gap="none" isFlexible>
          <AppText variant="overline" color="muted">
            {overline}
          </AppText>
          <AppText variant="strong">{title}</AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="muted">
              {subtitle}
            </AppText>
          )}
        </Column>
        <Icon name="chevron-right" color="muted" />
      </Row>
    </Card>
  );
}
