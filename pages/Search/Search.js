import {TESTAMENTS} from '@threefold/rules/books.js';
import {formatReference} from '@threefold/rules/references.js';
import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '../../components/buttons/Chip.js';
import {ChipGroup} from '../../components/inputs/ChipGroup.js';
import {SearchField} from '../../components/inputs/SearchField.js';
import {Row} from '../../components/layout/Flex.js';
import {Page} from '../../components/layout/Page.js';
import {EmptyState} from '../../components/states/EmptyState.js';
import {getText} from '../../logic/localization/index.js';
import {useCurrentTranslation} from '../../logic/reader/useCurrentTranslation.js';
import {useVerseSearch} from '../../logic/reader/useVerseSearch.js';
import {CONTENT_COLUMN, SPACING} from '../../styles/metrics.js';
import {SearchResults} from './SearchResults.js';

const WHOLE_BIBLE = 'all';
const EXAMPLE_KEYS = ['reference', 'words', 'phrase'];

function SearchIntroduction({onSelectExample}) {
  const examples = EXAMPLE_KEYS.map((key) =>
    getText(`reader.search.examples.${key}`),
  );

  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <EmptyState
        icon="search"
        title={getText('reader.search.introTitle')}
        message={getText('reader.search.introMessage')}>
        <Row isWrapping gap="sm" justify="center">
          {examples.map((example) => (
            <Chip
              key={example}
              label={example}
              onPress={() => onSelectExample(example)}
            />
          ))}
        </Row>
      </EmptyState>
    </ScrollView>
  );
}

export function Search({navigation}) {
  const {translationId, numbering} = useCurrentTranslation();
  const [text, setText] = useState('');
  const [testament, setTestament] = useState(WHOLE_BIBLE);
  const search = useVerseSearch({
    translation: translationId,
    text,
    testament: testament === WHOLE_BIBLE ? null : testament,
  });

  function openPassage(passage) {
    navigation.navigate('Passage', {
      reference: formatReference(numbering.getStandardPassage(passage)),
    });
  }

  return (
    <Page
      title={getText('reader.search.title')}
      isScrollable={false}
      testID="search">
      <SearchField
        autoFocus
        label={getText('reader.search.label', {translation: translationId})}
        value={text}
        error={search.validationMessage}
        onChangeText={setText}
        style={styles.field}
        testID="search.text"
      />
      {search.isActive ? (
        <SearchResults
          search={search}
          filter={
            <ChipGroup
              isSegmented
              label={getText('reader.search.testament')}
              isLabelVisible={false}
              options={[WHOLE_BIBLE, ...TESTAMENTS].map((value) => ({
                value,
                label: getText(`reader.testaments.${value}`),
              }))}
              value={testament}
              onChange={setTestament}
              testID="search.testament"
            />
          }
          onOpenPassage={openPassage}
        />
      ) : (
        <SearchIntroduction onSelectExample={setText} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  field: {
    ...CONTENT_COLUMN,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
