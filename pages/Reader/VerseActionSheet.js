import {formatReference} from '@threefold/rules/references.js';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/buttons/Button.js';
import {Touchable} from '../../components/buttons/Touchable.js';
import {Icon} from '../../components/graphics/Icon.js';
import {Card} from '../../components/layout/Card.js';
import {Row} from '../../components/layout/Flex.js';
import {Sheet} from '../../components/popups/Sheet.js';
import {Notice} from '../../components/states/Notice.js';
import {AppText} from '../../components/text/AppText.js';
import {getErrorMessage} from '../../logic/app/errorMessages.js';
import {getText} from '../../logic/localization/index.js';
import {SPACING} from '../../styles/metrics.js';
import {HighlightPicker} from './HighlightPicker.js';
import {useVerseActions} from './useVerseActions.js';

function ActionButton({icon, labelKey, ...touchableProps}) {
  return (
    <Touchable style={styles.action} {...touchableProps}>
      <Icon name={icon} color="teal" />
      <AppText variant="small" color="teal">
        {getText(`reader.actions.${labelKey}`)}
      </AppText>
    </Touchable>
  );
}

function VerseActions({onCompare, ...verseProps}) {
  const actions = useVerseActions(verseProps);
  const {note, bookmark, error} = actions;

  return (
    <>
      <Notice isError message={error && getErrorMessage(error)} />
      <HighlightPicker
        location={verseProps.location}
        onChange={actions.setHighlight}
      />
      {note && (
        <Card
          onPress={actions.openNoteEditor}
          testID="verseActions.notePreview">
          <AppText variant="caption" numberOfLines={2}>
            {note.text}
          </AppText>
        </Card>
      )}
      <Row isWrapping gap="none">
        <ActionButton
          icon="edit-note"
          labelKey={note ? 'editNote' : 'addNote'}
          onPress={actions.openNoteEditor}
          testID="verseActions.note"
        />
        <ActionButton
          role="checkbox"
          aria-checked={Boolean(bookmark)}
          icon={bookmark ? 'bookmark' : 'bookmark-border'}
          labelKey={bookmark ? 'bookmarked' : 'bookmark'}
          onPress={actions.toggleBookmark}
          testID="verseActions.bookmark"
        />
        <ActionButton
          icon="compare-arrows"
          labelKey="compare"
          onPress={onCompare}
          testID="verseActions.compare"
        />
        <ActionButton
          icon="ios-share"
          labelKey="share"
          onPress={actions.shareVerse}
          testID="verseActions.share"
        />
      </Row>
      <Button
        icon="forum"
        label={getText('reader.actions.reflect')}
        onPress={actions.openChat}
        testID="verseActions.reflect"
      />
    </>
  );
}

export function VerseActionSheet(props) {
  const {record, verseNumber, onClose} = props;
  const reference = formatReference({
    book: record.book,
    chapter: record.chapter,
    verse: verseNumber,
  });

  return (
    <Sheet
      title={reference}
      defaultOverlayOpacity={0.02}
      onClose={onClose}
      testID="verseActions">
      <VerseActions reference={reference} {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: {
    alignItems: 'center',
    flexGrow: 1,
    minWidth: '25%',
    paddingVertical: SPACING.xs,
  },
});
