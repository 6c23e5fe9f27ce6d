import {getCountryName} from '@threefold/rules/countries.js';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {getText} from '../../logic/localization/index.js';
import {CORNER_RADIUS, SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {Touchable} from '../buttons/Touchable.js';
import {Icon} from '../graphics/Icon.js';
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
        style={[styles.frame, error && styles.invalidFrame]}
        testID={testID}>
        <AppText style={styles.name}>{name}</AppText>
        <Icon name="expand-more" color="muted" />
      </Touchable>
      <AppText
        variant="caption"
        color={error ? 'error' : 'muted'}
        role={error && 'alert'}>
        {error?.message ?? getText('accounts.country.hint')}
      </AppText>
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
  frame: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    flexDirection: 'row',
    padding: SPACING.md,
  },
  invalidFrame: {borderColor: colors.error},
  name: {flex: 1},
}));
