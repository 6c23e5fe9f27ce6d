import {FlatList} from 'react-native';
import {Button} from '../../components/buttons/Button.js';
import {IconButton} from '../../components/buttons/IconButton.js';
import {Page} from '../../components/layout/Page.js';
import {EmptyState} from '../../components/states/EmptyState.js';
import {Notice} from '../../components/states/Notice.js';
import {QueryState} from '../../components/states/QueryState.js';
import {getErrorMessage} from '../../logic/app/errorMessages.js';
import {useNow} from '../../logic/app/useNow.js';
import {useConversations} from '../../logic/companion/useConversations.js';
import {useCrisisPanel} from '../../logic/crisis/crisisPanelContext.js';
import {getText} from '../../logic/localization/index.js';
import {PAGE_CONTENT} from '../../styles/metrics.js';
import {ConversationRow} from './ConversationRow.js';

function ConversationList({query, conversations, onOpen}) {
  const now = useNow();

  return (
    <FlatList
      data={conversations}
      contentContainerStyle={PAGE_CONTENT}
      ListHeaderComponent={
        query.error && (
          <Notice icon="cloud-off" message={getErrorMessage(query.error)}>
            <Button
              isCompact
              variant="secondary"
              label={getText('common.retry')}
              onPress={() => query.refetch()}
            />
          </Notice>
        )
      }
      renderItem={({item}) => (
        <ConversationRow
          conversation={item}
          now={now}
          onPress={() => onOpen(item)}
        />
      )}
      onEndReached={() =>
        query.hasNextPage && !query.isFetching && query.fetchNextPage()
      }
    />
  );
}

export function Conversations({navigation}) {
  const {query, conversations} = useConversations();
  const {openCrisisPanel} = useCrisisPanel();

  return (
    <Page
      title={getText('common.tabs.reflect')}
      leading="home"
      isScrollable={conversations.length === 0}
      actions={
        <IconButton
          icon="support"
          label={getText('common.getHelp')}
          onPress={() => openCrisisPanel()}
          testID="conversations.help"
        />
      }
      footer={
        <Button
          icon="add"
          label={getText('companion.newConversation')}
          onPress={() => navigation.navigate('NewConversation')}
          testID="conversations.new"
        />
      }
      testID="conversations">
      {conversations.length > 0 ? (
        <ConversationList
          query={query}
          conversations={conversations}
          onOpen={({id}) => navigation.navigate('Chat', {conversationId: id})}
        />
      ) : (
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon="forum"
              title={getText('companion.list.emptyTitle')}
              message={getText('companion.list.emptyMessage')}
            />
          )}
        </QueryState>
      )}
    </Page>
  );
}
