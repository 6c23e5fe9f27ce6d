import {REPORT_REASONS} from '@threefold/rules/companion/schemas.js';
import {useState} from 'react';
import {Button} from '../../components/buttons/Button.js';
import {ChipGroup} from '../../components/inputs/ChipGroup.js';
import {Sheet} from '../../components/popups/Sheet.js';
import {Notice} from '../../components/states/Notice.js';
import {AppText} from '../../components/text/AppText.js';
import {getErrorMessage} from '../../logic/app/errorMessages.js';
import {useToast} from '../../logic/app/toasts.js';
import {useReplyReport} from '../../logic/companion/companionRequests.js';
import {getText} from '../../logic/localization/index.js';

export function ReportSheet({conversationId, replyId, onClose}) {
  const [reason, setReason] = useState(null);
  const report = useReplyReport();
  const {showToast} = useToast();

  function sendReport() {
    report.mutate(
      {conversationId, replyId, reason},
      {
        onSuccess() {
          onClose();
          showToast(getText('companion.report.thanks'));
        },
      },
    );
  }

  return (
    <Sheet
      title={getText('companion.report.title')}
      onClose={onClose}
      testID="report">
      <AppText color="muted">{getText('companion.report.message')}</AppText>
      <ChipGroup
        label={getText('companion.report.reason')}
        options={REPORT_REASONS.map((value) => ({
          value,
          label: getText(`companion.report.reasons.${value}`),
        }))}
        value={reason}
        onChange={setReason}
        testID="report.reason"
      />
      <Notice isError message={report.error && getErrorMessage(report.error)} />
      <Button
        label={getText('companion.report.send')}
        disabled={reason === null}
        isBusy={report.isPending}
        onPress={sendReport}
        testID="report.send"
      />
    </Sheet>
  );
}
