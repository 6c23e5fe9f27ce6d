import {Icon} from '../../components/graphics/Icon.js';
import {Card} from '../../components/layout/Card.js';
import {Column, Row} from '../../components/layout/Flex.js';
import {AppText} from '../../components/text/AppText.js';

export function PromptCard({icon, title, children, ...cardProps}) {
  return (
    <Card {...cardProps}>
      <Row gap="sm">
        <Icon name={icon} size={18} color="teal" />
        <Column isFlexible>
          <AppText variant="overline" color="muted" isHeading>
            {title}
          </AppText>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
