import {usePreferences} from '../../logic/app/preferences.js';
import {useToast} from '../../logic/app/toasts.js';
import {getText} from '../../logic/localization/index.js';
import {THEMES} from '../../styles/theme.js';
import {
  FONTS,
  LINE_SPACINGS,
  READING_FONT_SIZES,
} from '../../styles/typography.js';
import {IconButton} from '../buttons/IconButton.js';
import {ChipGroup} from '../inputs/ChipGroup.js';
import {Row} from '../layout/Flex.js';
import {AppText} from '../text/AppText.js';
import {Sheet} from './Sheet.js';

const CHOICES_BY_PREFERENCE = {
  fontFamily: Object.keys(FONTS),
  lineSpacing: Object.keys(LINE_SPACINGS),
  theme: ['system', ...Object.keys(THEMES)],
};

function FontSizeStepper({fontSize, onChange}) {
  const {min, max, step} = READING_FONT_SIZES;

  return (
    <Row isWrapping justify="space-between">
      <AppText variant="label">
        {getText('common.readingSettings.fontSize')}
      </AppText>
      <Row>
        <IconButton
          variant="outlined"
          icon="remove"
          label={getText('common.readingSettings.decreaseFontSize')}
          disabled={fontSize <= min}
          onPress={() => onChange(fontSize - step)}
          testID="readingSettings.decrease"
        />
        <AppText
          variant="strong"
          aria-live="polite"
          testID="readingSettings.fontSize">
          {getText('common.readingSettings.fontSizeValue', {fontSize})}
        </AppText>
        <IconButton
          variant="outlined"
          icon="add"
          label={getText('common.readingSettings.increaseFontSize')}
          disabled={fontSize >= max}
          onPress={() => onChange(fontSize + step)}
          testID="readingSettings.increase"
        />
      </Row>
    </Row>
  );
}

export function ReadingSettingsSheet({onClose}) {
  const {preferences, updatePreferences} = usePreferences();
  const {showError} = useToast();
  const applyChanges = (changes) => updatePreferences(changes).catch(showError);

  return (
    <Sheet
      title={getText('common.readingSettings.title')}
      defaultOverlayOpacity={0.1}
      onClose={onClose}
      testID="readingSettings">
      <FontSizeStepper
        fontSize={preferences.fontSize}
        onChange={(fontSize) => applyChanges({fontSize})}
      />
      {Object.entries(CHOICES_BY_PREFERENCE).map(([name, choices]) => (
        <ChipGroup
          isSegmented
          key={name}
          label={getText(`common.readingSettings.${name}.label`)}
          options={choices.map((value) => ({
            value,
            label: getText(`common.readingSettings.${name}.${value}`),
          }))}
          value={preferences[name]}
          onChange={(value) => applyChanges({[name]: value})}
          testID={`readingSettings.${name}`}
        />
      ))}
    </Sheet>
  );
}
