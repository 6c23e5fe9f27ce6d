import {FlatList} from 'react-native';
import {Button} from '../../components/buttons/Button.js';
import {HelpIconButton} from '../../components/crisis/HelpButtons.js';
import {Page} from '../../components/layout/Page.js';
import {EmptyState} from '../../components/states/EmptyState.js';
import {QueryState} from '../../components/states/QueryState.js';
import {RetryNotice} from '../../components/states/RetryNotice.js';
import {getErrorMessage} from '../../logic/app/errorMessages.js';
import {useNow} from '../../logic/app/useNow.js';
import {useConversations} from '../../logic/companion/useConversations.js';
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
          <RetryNotice
            message={getErrorMessage(query.error)}
            onRetry={query.refetch}
          />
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

  return (
    <Page
      title={getText('common.tabs.reflect')}
      leading="home"
      isScrollable={conversations.length === 0}
      actions={<HelpIconButton testID="conversations.help" />}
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
