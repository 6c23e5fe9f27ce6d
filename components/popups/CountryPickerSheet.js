import {getCountryName, searchCountries} from '@threefold/rules/countries.js';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {getText} from '../../logic/localization/index.js';
import {SPACING} from '../../styles/metrics.js';
import {Icon} from '../graphics/Icon.js';
import {SearchField} from '../inputs/SearchField.js';
import {ListRow} from '../layout/ListRow.js';
import {EmptyState} from '../states/EmptyState.js';
import {Sheet} from './Sheet.js';
import {SheetFlatList} from './SheetScrollViews.js';

/** Until something is typed, the selected country comes first. */
function listCountries(query, selectedCode) {
  const countries = searchCountries(query);
  const selectedName = getCountryName(selectedCode);
  if (query.trim() || !selectedName) {
    return countries;
  }
  return [
    {code: selectedCode, name: selectedName},
    ...countries.filter(({code}) => code !== selectedCode),
  ];
}

/** Calls `onSelect(code)` and then `onClose()` when a country is chosen. */
export function CountryPickerSheet({value, onSelect, onClose}) {
  const [query, setQuery] = useState('');

  const renderCountry = ({item: {code, name}}) => (
    <ListRow
      title={name}
      aria-label={
        code === value ? getText('accounts.country.selected', {name}) : name
      }
      trailing={code === value && <Icon name="check" color="teal" />}
      onPress={() => {
        onSelect(code);
        onClose();
      }}
      testID={`countryPicker.${code}`}
    />
  );

  return (
    <Sheet
      title={getText('accounts.country.title')}
      isScrollable={false}
      onClose={onClose}
      testID="countryPicker">
      <SearchField
        label={getText('accounts.country.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
        testID="countryPicker.search"
      />
      <SheetFlatList
        data={listCountries(query, value)}
        keyExtractor={({code}) => code}
        renderItem={renderCountry}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon="public"
            title={getText('accounts.country.emptyTitle')}
            message={getText('accounts.country.emptyMessage')}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: {marginHorizontal: SPACING.lg, marginVertical: SPACING.sm},
});
