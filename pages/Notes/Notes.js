import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {formatReference} from '@threefold/rules/references.js';
import {FlatList} from 'react-native';
import {Button} from '../../components/buttons/Button.js';
import {Column, Row} from '../../components/layout/Flex.js';
import {Page} from '../../components/layout/Page.js';
import {NoteDraftBanner} from '../../components/reader/NoteDraftBanner.js';
import {ResultCount} from '../../components/reader/ResultCount.js';
import {EmptyState} from '../../components/states/EmptyState.js';
import {LoadingState} from '../../components/states/LoadingState.js';
import {Notice} from '../../components/states/Notice.js';
import {QueryState} from '../../components/states/QueryState.js';
import {SyncStatus} from '../../components/states/SyncStatus.js';
import {useToast} from '../../logic/app/toasts.js';
import {getText} from '../../logic/localization/index.js';
import {NO_FILTERS} from '../../logic/reader/annotationFilters.js';
import {PAGE_CONTENT} from '../../styles/metrics.js';
import {AnnotationRow} from './AnnotationRow.js';
import {NoteFilters} from './NoteFilters.js';
import {useNotes} from './useNotes.js';

function ListHeader({notes}) {
  return (
    <Column>
      <NoteFilters
        annotations={notes.annotations}
        filters={notes.filters}
        onChange={notes.changeFilters}
      />
      {notes.verseTextError && (
        <Notice
          icon="cloud-off"
          message={getText('reader.notes.versesUnavailable')}>
          <Row>
            <Button
              isCompact
              variant="secondary"
              label={getText('common.retry')}
              onPress={notes.retryVerseTexts}
            />
          </Row>
        </Notice>
      )}
      <ResultCount
        count={notes.matchCount}
        textKey="reader.notes.total"
        testID="notes.total"
      />
    </Column>
  );
}

function EmptyList({notes}) {
  const navigation = useNavigation();

  if (notes.annotations.length === 0) {
    return (
      <QueryState query={notes.pullQuery}>
        {() => (
          <EmptyState
            icon="bookmarks"
            title={getText('reader.notes.emptyTitle')}
            message={getText('reader.notes.emptyMessage')}>
            <Button
              label={getText('reader.notes.startReading')}
              onPress={() => navigation.goBack()}
            />
          </EmptyState>
        )}
      </QueryState>
    );
  }
  if (notes.isLoadingVerseTexts) {
    return <LoadingState />;
  }
  return (
    <EmptyState
      icon="search-off"
      title={getText('reader.notes.noMatchTitle')}
      message={getText('reader.notes.noMatchMessage')}>
      <Button
        variant="secondary"
        label={getText('reader.notes.clearFilters')}
        onPress={() => notes.changeFilters(NO_FILTERS)}
        testID="notes.clearFilters"
      />
    </EmptyState>
  );
}

export function Notes() {
  const notes = useNotes();
  const {showError} = useToast();
  const refresh = useMutation({
    mutationFn: () => notes.pullQuery.refetch({throwOnError: true}),
    onError: showError,
  });

  return (
    <Page
      title={getText('reader.notes.title')}
      banner={
        <>
          <SyncStatus />
          <NoteDraftBanner />
        </>
      }
      isScrollable={false}
      testID="notes">
      <FlatList
        data={notes.rows}
        keyExtractor={({annotation}) =>
          `${annotation.kind} ${formatReference(annotation)}`
        }
        renderItem={({item}) => <AnnotationRow {...item} />}
        initialNumToRender={5}
        ListHeaderComponent={
          notes.annotations.length > 0 ? <ListHeader notes={notes} /> : null
        }
        ListEmptyComponent={<EmptyList notes={notes} />}
        onEndReached={
          notes.rows.length < notes.matchCount ? notes.showMoreRows : null
        }
        refreshing={refresh.isPending}
        onRefresh={() => refresh.mutate()}
        contentContainerStyle={PAGE_CONTENT}
        keyboardShouldPersistTaps="handled"
        testID="notes.list"
      />
    </Page>
  );
}
