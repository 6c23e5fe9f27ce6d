import {useNavigation} from '@react-navigation/native';
import {parseReference} from '@threefold/rules/references.js';
import {Button} from '../../components/buttons/Button.js';
import {ReadingSettingsSheet} from '../../components/popups/ReadingSettingsSheet.js';
import {PassagePickerSheet} from '../../components/reader/PassagePickerSheet.js';
import {TranslationSheet} from '../../components/reader/TranslationSheet.js';
import {getText} from '../../logic/localization/index.js';
import {CompareSheet} from './CompareSheet.js';
import {VerseActionSheet} from './VerseActionSheet.js';

/** Shows the one open `sheet`, `{type}` plus `{record, verseNumber}` for a verse. */
export function ChapterSheets({sheet, page, onSheetChange}) {
  const navigation = useNavigation();
  const closeSheet = () => onSheetChange(null);
  const getVerseLocation = () =>
    page.numbering.getStandardLocation({
      ...page.location,
      verse: sheet.verseNumber,
    });

  switch (sheet.type) {
    case 'picker':
      return (
        <PassagePickerSheet
          current={page.location}
          hasVerseStep={false}
          onSelect={(reference) => {
            closeSheet();
            page.openChapter(parseReference(reference));
          }}
          onClose={closeSheet}
        />
      );
    case 'settings':
      return <ReadingSettingsSheet onClose={closeSheet} />;
    case 'translation':
      return (
        <TranslationSheet onClose={closeSheet}>
          <Button
            variant="text"
            icon="download"
            label={getText('reader.translation.downloads')}
            onPress={() => {
              closeSheet();
              navigation.navigate('Downloads');
            }}
            testID="translationSheet.downloads"
          />
        </TranslationSheet>
      );
    case 'verseActions':
      return (
        <VerseActionSheet
          record={sheet.record}
          verseNumber={sheet.verseNumber}
          location={getVerseLocation()}
          onCompare={() => onSheetChange({...sheet, type: 'compare'})}
          onClose={closeSheet}
        />
      );
    case 'compare':
      return (
        <CompareSheet location={getVerseLocation()} onClose={closeSheet} />
      );
    default:
      throw new Error(`Unknown sheet type "${sheet.type}"`);
  }
}
