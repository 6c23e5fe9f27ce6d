import {searchCountries} from '@threefold/rules/countrySearch.js';
import {useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {getText} from '../../logic/localization/index.js';
import {SPACING} from '../../styles/metrics.js';
import {Icon} from '../graphics/Icon.js';
import {Column} from '../layout/Flex.js';
import {ListRow} from '../layout/ListRow.js';
import {EmptyState} from '../states/EmptyState.js';
import {SearchField} from './SearchField.js';

/** A searchable list that fills its parent. `value` is the selected country code. */
export function CountryList({value, onSelect, testID}) {
  const [query, setQuery] = useState('');

  function renderCountry({item: {code, name}}) {
    return (
      <ListRow
        role="radio"
        aria-checked={code === value}
        title={name}
        trailing={code === value && <Icon name="check" color="teal" />}
        onPress={() => onSelect(code)}
        testID={`${testID}.${code}`}
      />
    );
  }

  return (
    <Column gap="sm" isFlexible testID={testID}>
      <SearchField
        label={getText('common.countries.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
        testID={`${testID}.search`}
      />
      <FlatList
        data={searchCountries(query)}
        keyExtractor={({code}) => code}
        renderItem={renderCountry}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon="public"
            title={getText('common.countries.emptyTitle')}
            message={getText('common.countries.emptyMessage')}
          />
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({search: {marginHorizontal: SPACING.lg}});
