import {useState} from 'react';
import {Button} from '../components/buttons/Button.js';
import {Avatar} from '../components/circle/Avatar.js';
import {PersonConfirmPopup} from '../components/circle/PersonConfirmPopup.js';
import {ActionRow} from '../components/layout/ActionRow.js';
import {Card} from '../components/layout/Card.js';
import {Page} from '../components/layout/Page.js';
import {EmptyState} from '../components/states/EmptyState.js';
import {QueryState} from '../components/states/QueryState.js';
import {AppText} from '../components/text/AppText.js';
import {useNow} from '../logic/app/useNow.js';
import {formatTimeAgo} from '../logic/circle/timeAgo.js';
import {useCircleQuery} from '../logic/circle/useCircle.js';
import {getText} from '../logic/localization/index.js';

function BlockList({blocks, onUnblock}) {
  const now = useNow();
  if (blocks.length === 0) {
    return (
      <EmptyState
        icon="block"
        title={getText('circle.blocked.emptyTitle')}
        message={getText('circle.blocked.emptyMessage')}
      />
    );
  }

  return (
    <>
      <AppText variant="caption" color="muted">
        {getText('circle.blocked.hint')}
      </AppText>
      {blocks.map((block) => (
        <Card key={block.id}>
          <ActionRow
            leading={<Avatar name={block.displayName} />}
            title={block.displayName}
            subtitle={getText('circle.blocked.since', {
              time: formatTimeAgo(block.createdAt, now),
            })}>
            <Button
              isCompact
              variant="secondary"
              label={getText('circle.unblock.confirm')}
              aria-label={getText('circle.unblock.actionLabel', {
                name: block.displayName,
              })}
              onPress={() => onUnblock(block)}
              testID="blockedPeople.unblock"
            />
          </ActionRow>
        </Card>
      ))}
    </>
  );
}

export function BlockedPeople() {
  const query = useCircleQuery();
  const [selectedBlock, setSelectedBlock] = useState(null);

  return (
    <Page title={getText('circle.blocked.title')} testID="blockedPeople">
      <QueryState query={query}>
        {({blocked}) => (
          <BlockList blocks={blocked} onUnblock={setSelectedBlock} />
        )}
      </QueryState>
      {selectedBlock && (
        <PersonConfirmPopup
          action="unblock"
          person={selectedBlock}
          onClose={() => setSelectedBlock(null)}
        />
      )}
    </Page>
  );
}
