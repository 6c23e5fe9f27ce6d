import {NOTE_MAX_LENGTH} from '@threefold/rules/annotations/schemas.js';
import {formatReference} from '@threefold/rules/references.js';
import {findVerse} from '@threefold/rules/scripture/verses.js';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/buttons/Button.js';
import {Card} from '../../components/layout/Card.js';
import {Page} from '../../components/layout/Page.js';
import {TextField} from '../../components/inputs/TextField.js';
import {ConfirmPopup} from '../../components/popups/ConfirmPopup.js';
import {VerseExcerpt} from '../../components/reader/VerseExcerpt.js';
import {LoadingState} from '../../components/states/LoadingState.js';
import {getText} from '../../logic/localization/index.js';
import {useChapter} from '../../logic/reader/useChapter.js';
import {useCurrentTranslation} from '../../logic/reader/useCurrentTranslation.js';
import {ConflictNotice} from './ConflictNotice.js';
import {useNoteEditor} from './useNoteEditor.js';

function VerseCard({translationId, location}) {
  const {data} = useChapter({...location, translation: translationId});
  const verse = data && findVerse(data, location.verse);
  if (!verse) {
    return null;
  }

  return (
    <Card>
      <VerseExcerpt>{verse.text}</VerseExcerpt>
    </Card>
  );
}

/** Edits the note at `route.params.location`, in standard numbering. */
export function NoteEditor({route}) {
  const editor = useNoteEditor(route.params.location);
  const {translationId, numbering} = useCurrentTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const localLocation = numbering.getLocalLocation(route.params.location);

  return (
    <Page
      title={formatReference(localLocation)}
      footer={
        <Button
          label={getText('reader.editor.save')}
          disabled={!editor.isLoaded}
          isBusy={editor.isSaving}
          onPress={editor.saveNote}
          testID="noteEditor.save"
        />
      }
      testID="noteEditor">
      {editor.conflictingText !== null && (
        <ConflictNotice
          text={editor.conflictingText}
          onKeepBoth={editor.keepBothTexts}
        />
      )}
      {editor.isLoaded ? (
        <TextField
          multiline
          autoFocus={!editor.hasNote || editor.hasDraft}
          readOnly={editor.isSaving}
          label={getText('reader.editor.label')}
          placeholder={getText('reader.editor.placeholder')}
          hint={getText(
            editor.hasDraft ? 'reader.editor.draftHint' : 'reader.editor.hint',
          )}
          error={editor.errorMessage}
          characterLimit={NOTE_MAX_LENGTH}
          value={editor.text}
          onChangeText={editor.changeText}
          inputStyle={styles.input}
          testID="noteEditor.text"
        />
      ) : (
        <LoadingState />
      )}
      <VerseCard translationId={translationId} location={localLocation} />
      {editor.hasDraft && (
        <Button
          variant="text"
          label={getText('reader.editor.discard')}
          onPress={() => setIsConfirmingDiscard(true)}
          testID="noteEditor.discard"
        />
      )}
      {editor.canDelete && !editor.isSaving && (
        <Button
          variant="dangerText"
          icon="delete-outline"
          label={getText('reader.editor.delete')}
          onPress={editor.deleteNote}
          testID="noteEditor.delete"
        />
      )}
      {isConfirmingDiscard && (
        <ConfirmPopup
          isDestructive
          title={getText('reader.editor.discardTitle')}
          message={getText('reader.editor.discardMessage')}
          confirmLabel={getText('reader.editor.discard')}
          onConfirm={() => {
            setIsConfirmingDiscard(false);
            editor.discardDraft();
          }}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Page>
  );
}

// The limit keeps a long note's caret and error message above the keyboard.
const styles = StyleSheet.create({input: {maxHeight: 220, minHeight: 150}});
