import moment from 'moment';
import {DimensionBadge} from '../../components/graphics/DimensionBadge.js';
import {IconTile} from '../../components/graphics/IconTile.js';
import {Card} from '../../components/layout/Card.js';
import {Column, Row} from '../../components/layout/Flex.js';
import {AppText} from '../../components/text/AppText.js';
import {TOPIC_ICONS} from '../../logic/companion/topicIcons.js';
import {DATE_FORMAT} from '../../logic/localization/dates.js';
import {getText} from '../../logic/localization/index.js';

function formatActivityTime(updatedAt, now) {
  return moment(updatedAt).calendar(now, {
    sameDay: 'LT',
    lastDay: `[${getText('companion.list.yesterday')}]`,
    lastWeek: 'dddd',
    sameElse: DATE_FORMAT,
  });
}

export function ConversationRow({conversation, now, onPress}) {
  const {title, preview, topicType, dimension, updatedAt, hasUnsent} =
    conversation;

  return (
    <Card onPress={onPress} testID="conversations.row">
      <Row>
        <IconTile icon={TOPIC_ICONS[topicType]} dimension={dimension} />
        <Column gap="xs" isFlexible>
          <AppText variant="strong" numberOfLines={2}>
            {title}
          </AppText>
          {hasUnsent && (
            <AppText variant="caption" color="error">
              {getText('companion.list.unsent')}
            </AppText>
          )}
          {!hasUnsent && Boolean(preview) && preview !== title && (
            <AppText variant="caption" color="muted" numberOfLines={1}>
              {preview}
            </AppText>
          )}
          <Row isWrapping gap="xs" justify="space-between">
            <DimensionBadge dimension={dimension} />
            <AppText variant="caption" color="muted">
              {formatActivityTime(updatedAt, now)}
            </AppText>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
