import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {Button} from '../components/buttons/Button.js';
import {Card} from '../components/layout/Card.js';
import {Row} from '../components/layout/Flex.js';
import {ListGroup} from '../components/layout/ListGroup.js';
import {ListRow} from '../components/layout/ListRow.js';
import {Page} from '../components/layout/Page.js';
import {Section} from '../components/layout/Section.js';
import {ConfirmPopup} from '../components/popups/ConfirmPopup.js';
import {EmptyState} from '../components/states/EmptyState.js';
import {Notice} from '../components/states/Notice.js';
import {AppText} from '../components/text/AppText.js';
import {useServices} from '../logic/app/dataLayerContext.js';
import {useToast} from '../logic/app/toasts.js';
import {useOutbox} from '../logic/app/useOutbox.js';
import {getText} from '../logic/localization/index.js';

const MAX_LISTED_PENDING_COUNT = 30;

function RejectedChange({entry, onDiscard}) {
  const {clipboard} = useServices();
  const {showToast} = useToast();

  function copyEntryText() {
    clipboard.copyText(entry.text);
    showToast(getText('common.sync.copied'));
  }

  return (
    <Card testID="unsentChanges.rejected">
      <AppText variant="strong">{entry.title}</AppText>
      <Notice isError message={entry.rejection.message} />
      {Boolean(entry.text) && <AppText selectable>{entry.text}</AppText>}
      <Row isWrapping gap="sm">
        {Boolean(entry.text) && (
          <Button
            isCompact
            variant="secondary"
            icon="content-copy"
            label={getText('common.sync.copyText')}
            onPress={copyEntryText}
            testID="unsentChanges.copy"
          />
        )}
        <Button
          isCompact
          variant="dangerText"
          label={getText('common.sync.discard')}
          onPress={onDiscard}
          testID="unsentChanges.discard"
        />
      </Row>
    </Card>
  );
}

function PendingChanges({entries, onSend}) {
  const sending = useMutation({mutationFn: onSend});
  const unlistedCount = entries.length - MAX_LISTED_PENDING_COUNT;

  return (
    <Section title={getText('common.sync.pending', {count: entries.length})}>
      <Notice message={getText('common.sync.pendingHint')} />
      <ListGroup>
        {entries.slice(0, MAX_LISTED_PENDING_COUNT).map((entry) => (
          <ListRow key={entry.sequence} icon="schedule" title={entry.title} />
        ))}
        {unlistedCount > 0 && (
          <ListRow
            title={getText('common.sync.morePending', {count: unlistedCount})}
          />
        )}
      </ListGroup>
      <Button
        icon="sync"
        label={getText('common.sync.sendNow')}
        isBusy={sending.isPending}
        onPress={() => sending.mutate()}
        testID="unsentChanges.send"
      />
    </Section>
  );
}

export function UnsentChanges() {
  const {pendingEntries, rejectedEntries, flushOutbox, discardEntry} =
    useOutbox();
  const {showError} = useToast();
  const [entryToDiscard, setEntryToDiscard] = useState(null);

  function confirmDiscard() {
    discardEntry(entryToDiscard).catch(showError);
    setEntryToDiscard(null);
  }

  return (
    <Page title={getText('common.sync.title')} testID="unsentChanges">
      {rejectedEntries.length > 0 && (
        <Section
          title={getText('common.sync.rejected', {
            count: rejectedEntries.length,
          })}>
          {rejectedEntries.map((entry) => (
            <RejectedChange
              key={entry.sequence}
              entry={entry}
              onDiscard={() => setEntryToDiscard(entry)}
            />
          ))}
        </Section>
      )}
      {pendingEntries.length > 0 && (
        <PendingChanges entries={pendingEntries} onSend={flushOutbox} />
      )}
      {rejectedEntries.length + pendingEntries.length === 0 && (
        <EmptyState
          icon="cloud-done"
          title={getText('common.sync.emptyTitle')}
          message={getText('common.sync.emptyMessage')}
        />
      )}
      {entryToDiscard && (
        <ConfirmPopup
          isDestructive
          title={getText('common.sync.discardTitle')}
          message={getText('common.sync.discardMessage')}
          confirmLabel={getText('common.sync.discard')}
          onConfirm={confirmDiscard}
          onCancel={() => setEntryToDiscard(null)}
        />
      )}
    </Page>
  );
}
