import {memo} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {IconButton} from '../../components/buttons/IconButton.js';
import {ReferenceChip} from '../../components/buttons/ReferenceChip.js';
import {HelpButton} from '../../components/crisis/HelpButtons.js';
import {Icon} from '../../components/graphics/Icon.js';
import {Card} from '../../components/layout/Card.js';
import {Column, Row} from '../../components/layout/Flex.js';
import {AppText} from '../../components/text/AppText.js';
import {getText} from '../../logic/localization/index.js';
import {SPACING} from '../../styles/metrics.js';
import {useTheme} from '../../styles/theme.js';
import {ReplyText} from './ReplyText.js';

function UnverifiedNote() {
  return (
    <Row gap="sm" style={styles.note} testID="chat.unverified">
      <Icon name="info-outline" size={18} color="muted" />
      <Column gap="none" isFlexible>
        <AppText variant="label" color="muted">
          {getText('companion.chat.unverified')}
        </AppText>
        <AppText variant="caption" color="muted">
          {getText('companion.chat.unverifiedHint')}
        </AppText>
      </Column>
    </Row>
  );
}

export const Reply = memo(function ReplyView({reply, onReport}) {
  const {id, role, citations, unverified, isReported} = reply;

  return (
    <Row gap="none" style={styles.row}>
      <Card style={styles.card} testID="chat.reply">
        <ReplyText reply={reply} />
        {citations.length > 0 && (
          <Row isWrapping gap="sm">
            {citations.map((reference) => (
              <ReferenceChip
                key={reference}
                reference={reference}
                style={styles.chip}
                testID="chat.citation"
              />
            ))}
          </Row>
        )}
        {unverified && <UnverifiedNote />}
        {role === 'system' && (
          <HelpButton
            variant="secondary"
            crisisKind={reply.crisisKind}
            testID="chat.replyHelp"
          />
        )}
      </Card>
      <IconButton
        icon={isReported ? 'flag' : 'outlined-flag'}
        color="muted"
        label={getText(
          isReported ? 'companion.report.reported' : 'companion.report.title',
        )}
        disabled={isReported}
        onPress={() => onReport(id)}
        testID="chat.report"
      />
    </Row>
  );
});

export function PendingReply() {
  const {colors} = useTheme();

  return (
    <Card style={styles.pending} testID="chat.pendingReply">
      <Row gap="sm" aria-live="polite">
        <ActivityIndicator aria-hidden color={colors.teal} />
        <AppText color="muted">{getText('companion.chat.replying')}</AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-end', marginRight: -SPACING.md},
  card: {flex: 1, gap: 10},
  chip: {paddingHorizontal: SPACING.md},
  note: {alignItems: 'flex-start'},
  pending: {alignSelf: 'flex-start'},
});
