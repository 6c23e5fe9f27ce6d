import {useNavigation} from '@react-navigation/native';
import {findVerse} from '@threefold/rules/scripture/verses.js';
import {useState} from 'react';
import {useServices} from '../../logic/app/dataLayerContext.js';
import {getText} from '../../logic/localization/index.js';
import {
  useAnnotation,
  useAnnotationActions,
} from '../../logic/reader/useAnnotations.js';

/** `location` is verse `verseNumber` of `record`, in standard numbering. */
export function useVerseActions({
  record,
  verseNumber,
  location,
  reference,
  onClose,
}) {
  const navigation = useNavigation();
  const {share} = useServices();
  const note = useAnnotation('note', location);
  const bookmark = useAnnotation('bookmark', location);
  const {saveAnnotation, deleteAnnotation} = useAnnotationActions();
  const [error, setError] = useState(null);

  function reportOutcome(promise) {
    promise.then(() => setError(null), setError);
  }

  function openScreen(name, params) {
    onClose();
    navigation.push(name, params);
  }

  return {
    note,
    bookmark,
    error,
    setHighlight: (colour) =>
      reportOutcome(
        saveAnnotation({
          kind: 'highlight',
          ...location,
          colour,
          isDeleted: colour === null,
        }),
      ),
    toggleBookmark: () =>
      reportOutcome(
        bookmark
          ? deleteAnnotation(bookmark)
          : saveAnnotation({kind: 'bookmark', ...location}),
      ),
    shareVerse() {
      const {text} = findVerse(record, verseNumber);
      reportOutcome(
        share.shareText(
          getText('reader.actions.sharedText', {
            text,
            reference,
            translation: record.translation,
          }),
        ),
      );
    },
    openNoteEditor: () => openScreen('NoteEditor', {location}),
    openChat: () =>
      openScreen('Chat', {
        topicType: 'passage',
        topicRef: reference,
        dimension: 'god',
        title: reference,
      }),
  };
}
