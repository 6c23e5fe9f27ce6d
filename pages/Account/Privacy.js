import {PRIVACY_SECTIONS} from '@threefold/rules/accounts/privacyPolicy.js';
import {IconTile} from '../../components/graphics/IconTile.js';
import {Card} from '../../components/layout/Card.js';
import {Column, Row} from '../../components/layout/Flex.js';
import {Page} from '../../components/layout/Page.js';
import {AppText} from '../../components/text/AppText.js';
import {getText} from '../../logic/localization/index.js';

const ICONS_BY_SECTION = {
  promise: 'verified-user',
  storage: 'storage',
  companion: 'forum',
  circle: 'diversity-1',
  codes: 'mail-outline',
  phone: 'smartphone',
  control: 'ios-share',
};

// The page has no control, so a hardware keyboard needs the scroll view to take focus.
const SCROLL_VIEW_PROPS = {focusable: true};

export function Privacy() {
  return (
    <Page
      title={getText('accounts.settings.privacySummary')}
      scrollViewProps={SCROLL_VIEW_PROPS}
      testID="privacy">
      {PRIVACY_SECTIONS.map(({key, title, paragraphs}) => (
        <Card key={key}>
          <Row>
            <IconTile icon={ICONS_BY_SECTION[key]} size={40} />
            <Column isFlexible>
              <AppText variant="strong" isHeading>
                {title}
              </AppText>
            </Column>
          </Row>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Card>
      ))}
    </Page>
  );
}
