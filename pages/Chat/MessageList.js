import {ScrollView} from 'react-native';
import {Button} from '../../components/buttons/Button.js';
import {LoadingState} from '../../components/states/LoadingState.js';
import {Notice} from '../../components/states/Notice.js';
import {RetryNotice} from '../../components/states/RetryNotice.js';
import {getErrorMessage} from '../../logic/app/errorMessages.js';
import {getText} from '../../logic/localization/index.js';
import {PAGE_CONTENT} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {MemberMessage} from './MemberMessage.js';
import {PendingReply, Reply} from './Reply.js';
import {Starters} from './Starters.js';
import {useAutoScroll} from './useAutoScroll.js';

// Holds the messages still when earlier ones load below the first child.
const VISIBLE_POSITION = {minIndexForVisible: 1};

function HistoryStatus({query}) {
  if (query.error && (!query.data || query.isFetchNextPageError)) {
    return (
      <RetryNotice
        message={getText('companion.chat.historyError', {
          reason: getErrorMessage(query.error),
        })}
        onRetry={query.refetch}
        testID="chat.historyError"
      />
    );
  }
  return (
    query.hasNextPage && (
      <Button
        variant="text"
        label={getText('companion.chat.showEarlier')}
        isBusy={query.isFetchingNextPage}
        onPress={() => query.fetchNextPage()}
        testID="chat.showEarlier"
      />
    )
  );
}

export function MessageList({
  conversation,
  query,
  messages,
  hasNoProvider,
  onChooseStarter,
  onRetry,
  onReport,
}) {
  const styles = useStyles();
  const scrollProps = useAutoScroll(messages.at(-1)?.id);
  const isEmpty = messages.length === 0;

  return (
    <ScrollView
      style={styles.list}
      contentContainerStyle={PAGE_CONTENT}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={VISIBLE_POSITION}
      testID="chat.messages"
      {...scrollProps}>
      <HistoryStatus query={query} />
      {isEmpty && query.isLoading && <LoadingState />}
      {isEmpty && !query.isLoading && !query.error && !hasNoProvider && (
        <Starters conversation={conversation} onChoose={onChooseStarter} />
      )}
      {messages.map((message) =>
        message.role === 'user' ? (
          <MemberMessage
            key={message.id}
            message={message}
            onRetry={message.status === 'failed' ? onRetry : null}
          />
        ) : (
          <Reply key={message.id} reply={message} onReport={onReport} />
        ),
      )}
      {messages.some(({status}) => status === 'sending') && <PendingReply />}
      {hasNoProvider && (
        <Notice
          message={getText('companion.chat.unavailable')}
          testID="chat.unavailable"
        />
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: {backgroundColor: colors.page},
}));
