import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ListGroup} from '../../components/layout/ListGroup.js';
import {ListRow} from '../../components/layout/ListRow.js';
import {Section} from '../../components/layout/Section.js';
import {ReadingSettingsSheet} from '../../components/popups/ReadingSettingsSheet.js';
import {TranslationSheet} from '../../components/reader/TranslationSheet.js';
import {usePreferences} from '../../logic/app/preferences.js';
import {getText} from '../../logic/localization/index.js';
import {useCurrentTranslation} from '../../logic/reader/useCurrentTranslation.js';

function describeAppearance({fontFamily, fontSize, theme}) {
  return [
    getText(`common.readingSettings.fontFamily.${fontFamily}`),
    getText('common.readingSettings.fontSizeValue', {fontSize}),
    getText(`common.readingSettings.theme.${theme}`),
  ].join(' · ');
}

export function ReadingSection() {
  const navigation = useNavigation();
  const {translationId} = useCurrentTranslation();
  const {preferences} = usePreferences();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Section title={getText('accounts.settings.reading')}>
      <ListGroup>
        <ListRow
          icon="menu-book"
          title={getText('accounts.settings.translation')}
          subtitle={translationId}
          onPress={() => setOpenSheet('translation')}
          testID="settings.translation"
        />
        <ListRow
          icon="format-size"
          title={getText('common.readingSettings.title')}
          subtitle={describeAppearance(preferences)}
          onPress={() => setOpenSheet('appearance')}
          testID="settings.appearance"
        />
        <ListRow
          icon="download"
          title={getText('accounts.settings.downloads')}
          onPress={() => navigation.navigate('Downloads')}
          testID="settings.downloads"
        />
        <ListRow
          icon="notifications-none"
          title={getText('accounts.settings.reminders')}
          onPress={() => navigation.navigate('Reminders')}
          testID="settings.reminders"
        />
      </ListGroup>
      {openSheet === 'translation' && <TranslationSheet onClose={closeSheet} />}
      {openSheet === 'appearance' && (
        <ReadingSettingsSheet onClose={closeSheet} />
      )}
    </Section>
  );
}
