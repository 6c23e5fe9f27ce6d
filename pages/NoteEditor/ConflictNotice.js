import {Button} from '../../components/buttons/Button.js';
import {Row} from '../../components/layout/Flex.js';
import {Notice} from '../../components/states/Notice.js';
import {AppText} from '../../components/text/AppText.js';
import {useAnnouncement} from '../../logic/app/useAnnouncement.js';
import {getText} from '../../logic/localization/index.js';

/** Shows `text`, another phone's version of the note, before a save replaces it. */
export function ConflictNotice({text, onKeepBoth}) {
  const message = getText('reader.editor.conflict');
  useAnnouncement(message);

  return (
    <Notice icon="sync-problem" message={message} testID="noteEditor.conflict">
      <AppText numberOfLines={3}>{text}</AppText>
      <Row>
        <Button
          isCompact
          variant="secondary"
          label={getText('reader.editor.keepBoth')}
          onPress={onKeepBoth}
          testID="noteEditor.keepBoth"
        />
      </Row>
    </Notice>
  );
}
