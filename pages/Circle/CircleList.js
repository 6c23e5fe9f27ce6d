import {REQUEST_LIFETIME_DAYS} from '@threefold/rules/circle/limits.js';
import {FlatList} from 'react-native';
import {Column} from '../../components/layout/Flex.js';
import {EmptyState} from '../../components/states/EmptyState.js';
import {Notice} from '../../components/states/Notice.js';
import {AppText} from '../../components/text/AppText.js';
import {getErrorMessage} from '../../logic/app/errorMessages.js';
import {useNow} from '../../logic/app/useNow.js';
import {getText} from '../../logic/localization/index.js';
import {PAGE_CONTENT} from '../../styles/metrics.js';
import {ConnectionRow} from './ConnectionRow.js';
import {IncomingRow} from './IncomingRow.js';
import {ListFooter} from './ListFooter.js';
import {SentRow} from './SentRow.js';

const LISTS = {
  connections: {RowComponent: ConnectionRow, emptyIcon: 'diversity-1'},
  incoming: {RowComponent: IncomingRow, emptyIcon: 'inbox'},
  sent: {RowComponent: SentRow, emptyIcon: 'outbox'},
};

export function CircleList({
  circle,
  tab,
  confirmation,
  refreshError,
  isRefreshing,
  onRefresh,
  onBlock,
}) {
  const now = useNow();
  const {RowComponent, emptyIcon} = LISTS[tab];
  const rows = circle[tab];

  return (
    <FlatList
      key={tab}
      data={rows}
      renderItem={({item}) => (
        <RowComponent row={item} now={now} onBlock={onBlock} />
      )}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      contentContainerStyle={PAGE_CONTENT}
      ListHeaderComponent={
        <Column>
          {refreshError && (
            <Notice
              icon="cloud-off"
              message={getText('circle.outdated', {
                reason: getErrorMessage(refreshError),
              })}
              testID="circle.outdated"
            />
          )}
          <Notice
            icon="check-circle"
            message={confirmation}
            testID="circle.confirmation"
          />
          {rows.length > 0 && (
            <AppText variant="caption" color="muted">
              {getText(`circle.${tab}.hint`, {days: REQUEST_LIFETIME_DAYS})}
            </AppText>
          )}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon={emptyIcon}
          title={getText(`circle.${tab}.emptyTitle`)}
          message={getText(`circle.${tab}.emptyMessage`)}
          testID="circle.empty"
        />
      }
      ListFooterComponent={
        tab === 'sent' ? null : (
          <ListFooter hasBlockedPeople={circle.blocked.length > 0} />
        )
      }
    />
  );
}
