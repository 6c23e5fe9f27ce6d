import {useContext} from 'react';
import {View} from 'react-native';
import {Touchable} from '../../components/buttons/Touchable.js';
import {getText} from '../../logic/localization/index.js';
import {useVerseAnnotations} from '../../logic/reader/useAnnotations.js';
import {ChapterContext} from './chapterContext.js';

/** Makes a whole verse one screen-reader button that also names its annotations. */
export function AccessibleVerse({segment, children}) {
  const {onVersePress} = useContext(ChapterContext);
  const {highlight, note, bookmark} = useVerseAnnotations(segment.location);
  const sentences = [
    getText('reader.verseLabel', {
      number: segment.label,
      text: segment.runs.map((run) => run.text).join(''),
    }),
    highlight &&
      getText('reader.highlightedIn', {
        colour: getText(`reader.colours.${highlight.colour}`),
      }),
    note && getText('reader.hasNote'),
    bookmark && getText('reader.isBookmarked'),
  ];

  return (
    <Touchable
      aria-label={sentences.filter(Boolean).join(' ')}
      onPress={() => onVersePress(segment.verseNumber)}>
      <View aria-hidden>{children}</View>
    </Touchable>
  );
}
