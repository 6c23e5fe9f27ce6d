import {formatReference, parseReference} from '@threefold/rules/references.js';
import {FlatList, Text} from 'react-native';
import {Button} from '../../components/buttons/Button.js';
import {Card} from '../../components/layout/Card.js';
import {Column} from '../../components/layout/Flex.js';
import {ResultCount} from '../../components/reader/ResultCount.js';
import {VerseExcerpt} from '../../components/reader/VerseExcerpt.js';
import {EmptyState} from '../../components/states/EmptyState.js';
import {ErrorState} from '../../components/states/ErrorState.js';
import {LoadingState} from '../../components/states/LoadingState.js';
import {QueryState} from '../../components/states/QueryState.js';
import {AppText} from '../../components/text/AppText.js';
import {useReadingFont} from '../../logic/app/preferences.js';
import {getText} from '../../logic/localization/index.js';
import {splitIntoRuns} from '../../logic/reader/textRuns.js';
import {PAGE_CONTENT, SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';

function ResultCard({verse, onPress}) {
  const styles = useStyles();
  const {fonts} = useReadingFont();

  const renderRun = ({text, isInRange: isMatch}, index) =>
    isMatch ? (
      <Text
        key={index}
        style={[styles.match, {fontFamily: fonts.bold}]}
        testID="search.match">
        {text}
      </Text>
    ) : (
      text
    );

  return (
    <Card
      onPress={() => onPress(verse)}
      style={styles.card}
      testID="search.result">
      <AppText variant="label" color="teal">
        {formatReference(verse)}
      </AppText>
      <VerseExcerpt>
        {splitIntoRuns(verse.text, verse.matches).map(renderRun)}
      </VerseExcerpt>
    </Card>
  );
}

function ResultsHeader({search, filter, onOpenPassage}) {
  const {query, reference, total} = search;

  if (reference) {
    const isMissing = query.isSuccess && total === 0;
    return isMissing ? null : (
      <Button
        icon="menu-book"
        label={getText('reader.search.open', {reference})}
        onPress={() => onOpenPassage(parseReference(reference))}
        testID="search.open"
      />
    );
  }
  return (
    <Column>
      {filter}
      <ResultCount
        count={total}
        textKey="reader.search.total"
        testID="search.total"
      />
    </Column>
  );
}

function NoResults({search: {query, reference}}) {
  // A reference opens without the server, so a failed search does not matter.
  if (reference && query.isError) {
    return null;
  }
  return (
    <QueryState
      query={query}
      offlineTitle={getText('reader.search.offlineTitle')}>
      {() => (
        <EmptyState
          icon="search-off"
          title={getText('reader.search.emptyTitle')}
          message={
            reference
              ? getText('reader.search.missingPassage', {reference})
              : getText('reader.search.emptyMessage')
          }
        />
      )}
    </QueryState>
  );
}

function NextPageStatus({search: {query, loadNextPage}}) {
  if (query.isFetchingNextPage) {
    return <LoadingState />;
  }
  return query.isFetchNextPageError ? (
    <ErrorState error={query.error} onRetry={loadNextPage} />
  ) : null;
}

export function SearchResults({search, filter, onOpenPassage}) {
  const styles = useStyles();

  return (
    <FlatList
      // A new search starts at the top of the list.
      key={search.searchedText}
      data={search.verses}
      keyExtractor={(verse) => formatReference(verse)}
      renderItem={({item}) => (
        <ResultCard verse={item} onPress={onOpenPassage} />
      )}
      ListHeaderComponent={
        <ResultsHeader
          search={search}
          filter={filter}
          onOpenPassage={onOpenPassage}
        />
      }
      ListEmptyComponent={<NoResults search={search} />}
      ListFooterComponent={<NextPageStatus search={search} />}
      onEndReached={
        search.query.isFetchNextPageError ? null : search.loadNextPage
      }
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      testID="search.results"
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {...PAGE_CONTENT, paddingTop: SPACING.sm},
  card: {gap: SPACING.xs},
  match: {backgroundColor: colors.highlights.yellow},
}));
