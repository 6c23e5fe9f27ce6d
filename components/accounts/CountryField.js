import {getCountryName} from '@threefold/rules/countries.js';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {getText} from '../../logic/localization/index.js';
import {SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {Touchable} from '../buttons/Touchable.js';
import {Icon} from '../graphics/Icon.js';
import {defineFieldFrameStyles} from '../inputs/fieldFrameStyles.js';
import {FieldMessage} from '../inputs/FieldMessage.js';
import {Column} from '../layout/Flex.js';
import {CountryPickerSheet} from '../popups/CountryPickerSheet.js';
import {AppText} from '../text/AppText.js';

export function CountryField({form, testID}) {
  const styles = useStyles();
  const {
    field,
    fieldState: {error},
  } = useController({control: form.control, name: 'country'});
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const name = getCountryName(field.value) ?? getText('accounts.country.title');

  return (
    <Column gap="xs">
      <AppText variant="label">{getText('accounts.country.label')}</AppText>
      <Touchable
        aria-label={getText('accounts.country.change', {name})}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.frame, styles.button, error && styles.invalidFrame]}
        testID={testID}>
        <AppText style={styles.name}>{name}</AppText>
        <Icon name="expand-more" color="muted" />
      </Touchable>
      <FieldMessage
        error={error?.message}
        hint={getText('accounts.country.hint')}
        testID={testID}
      />
      {isPickerOpen && (
        <CountryPickerSheet
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ...defineFieldFrameStyles(colors),
  button: {padding: SPACING.md},
  name: {flex: 1},
}));
