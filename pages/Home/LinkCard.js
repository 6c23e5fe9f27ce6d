import {Icon} from '../../components/graphics/Icon.js';
import {IconTile} from '../../components/graphics/IconTile.js';
import {Card} from '../../components/layout/Card.js';
import {Row} from '../../components/layout/Flex.js';
import {RowText} from '../../components/layout/RowText.js';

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
        <RowText overline={overline} title={title} subtitle={subtitle} />
        <Icon name="chevron-right" color="muted" />
      </Row>
    </Card>
  );
}
