import {useNavigation} from '@react-navigation/native';
import {formatReference} from '@threefold/rules/references.js';
import {getText} from '../../logic/localization/index.js';
import {useCurrentTranslation} from '../../logic/reader/useCurrentTranslation.js';
import {useNoteDraftLocations} from '../../logic/reader/useNoteDrafts.js';
import {Banner} from '../states/Banner.js';

/** A page banner that leads back to a note that was typed but not saved. */
export function NoteDraftBanner() {
  const navigation = useNavigation();
  const {numbering} = useCurrentTranslation();
  const [location] = useNoteDraftLocations();
  if (!location) {
    return null;
  }
  const reference = formatReference(numbering.getLocalLocation(location));

  return (
    <Banner
      icon="edit-note"
      message={getText('reader.editor.unfinished', {reference})}
      onPress={() => navigation.navigate('NoteEditor', {location})}
      testID="noteDraftBanner"
    />
  );
}
