import {useState} from 'react';
import {IconButton} from '../../components/buttons/IconButton.js';
import {ConsentSheet} from '../../components/companion/ConsentSheet.js';
import {HelpIconButton} from '../../components/crisis/HelpButtons.js';
import {Page} from '../../components/layout/Page.js';
import {ConfirmPopup} from '../../components/popups/ConfirmPopup.js';
import {ReadingSettingsSheet} from '../../components/popups/ReadingSettingsSheet.js';
import {getErrorMessage} from '../../logic/app/errorMessages.js';
import {useCrisisPanel} from '../../logic/crisis/crisisPanelContext.js';
import {getText} from '../../logic/localization/index.js';
import {CareNote} from './CareNote.js';
import {ChatMenuSheet} from './ChatMenuSheet.js';
import {Composer} from './Composer.js';
import {MessageList} from './MessageList.js';
import {ReportSheet} from './ReportSheet.js';
import {useChat} from './useChat.js';

export function Chat({route}) {
  const chat = useChat(route.params);
  const {conversation, sender, deletion} = chat;
  const {openCrisisPanel} = useCrisisPanel();
  const [overlayName, setOverlayName] = useState(null);
  const [reportedReplyId, setReportedReplyId] = useState(null);

  function closeOverlay() {
    setOverlayName(null);
    deletion.reset();
  }

  return (
    <Page
      title={conversation.title}
      background="card"
      isScrollable={false}
      banner={<CareNote />}
      actions={
        <>
          <HelpIconButton testID="chat.help" />
          <IconButton
            icon="more-vert"
            label={getText('companion.chat.menu')}
            onPress={() => setOverlayName('menu')}
            testID="chat.menu"
          />
        </>
      }
      testID="chat">
      <MessageList
        conversation={conversation}
        query={chat.query}
        messages={chat.messages}
        hasNoProvider={chat.hasNoProvider}
        onChooseStarter={chat.draft === '' ? chat.setDraft : null}
        onRetry={sender.submitMessage}
        onReport={setReportedReplyId}
      />
      <Composer
        text={chat.draft}
        onChangeText={chat.setDraft}
        onSend={chat.sendText}
      />
      {sender.isAwaitingConsent && (
        <ConsentSheet
          onAccept={sender.resumeAfterConsent}
          onClose={sender.cancelConsent}
        />
      )}
      {reportedReplyId && (
        <ReportSheet
          conversationId={conversation.id}
          replyId={reportedReplyId}
          onClose={() => setReportedReplyId(null)}
        />
      )}
      {overlayName === 'menu' && (
        <ChatMenuSheet
          onGetHelp={() => openCrisisPanel()}
          onOpenReadingSettings={() => setOverlayName('readingSettings')}
          onDelete={() => setOverlayName('deletion')}
          onClose={closeOverlay}
        />
      )}
      {overlayName === 'readingSettings' && (
        <ReadingSettingsSheet onClose={closeOverlay} />
      )}
      {overlayName === 'deletion' && (
        <ConfirmPopup
          isDestructive
          title={getText('companion.deletion.title')}
          message={getText('companion.deletion.message')}
          confirmLabel={getText('common.delete')}
          errorMessage={deletion.error && getErrorMessage(deletion.error)}
          isBusy={deletion.isPending}
          onConfirm={chat.deleteConversation}
          onCancel={closeOverlay}
        />
      )}
    </Page>
  );
}
