import {searchItems} from '@threefold/rules/plans/textSearch.js';
import {useDeferredValue, useMemo, useState} from 'react';
import {FlatList} from 'react-native';
import {IconButton} from '../components/buttons/IconButton.js';
import {SearchField} from '../components/inputs/SearchField.js';
import {Column, Row} from '../components/layout/Flex.js';
import {Page} from '../components/layout/Page.js';
import {BrowsePlansButton} from '../components/learn/BrowsePlansButton.js';
import {JournalEntryCard} from '../components/learn/JournalEntryCard.js';
import {ConfirmPopup} from '../components/popups/ConfirmPopup.js';
import {EmptyState} from '../components/states/EmptyState.js';
import {QueryState} from '../components/states/QueryState.js';
import {SyncStatus} from '../components/states/SyncStatus.js';
import {AppText} from '../components/text/AppText.js';
import {useEnrollments} from '../logic/learn/enrollments.js';
import {
  getEntryKey,
  useJournalEdit,
  useJournalEntries,
  useJournalQuery,
} from '../logic/learn/journal.js';
import {formatDate} from '../logic/localization/dates.js';
import {getText} from '../logic/localization/index.js';
import {PAGE_CONTENT} from '../styles/metrics.js';

function listAnswers(entries, searchText) {
  const answeredEntries = entries
    .filter(({answer}) => answer !== '')
    .sort(
      (first, second) =>
        Date.parse(second.writtenAt) - Date.parse(first.writtenAt),
    );
  return searchItems(answeredEntries, searchText, (entry) =>
    [entry.lessonTitle, entry.question, entry.answer].join(' '),
  );
}

function EmptyJournal() {
  return (
    <QueryState query={useJournalQuery()}>
      {() => (
        <EmptyState
          icon="history-edu"
          title={getText('learn.journal.emptyTitle')}
          message={getText('learn.journal.emptyMessage')}>
          <BrowsePlansButton />
        </EmptyState>
      )}
    </QueryState>
  );
}

export function Journal({navigation}) {
  const entries = useJournalEntries();
  const enrollments = useEnrollments();
  const editJournal = useJournalEdit();
  const [searchText, setSearchText] = useState('');
  const [entryToDelete, setEntryToDelete] = useState(null);
  const deferredSearchText = useDeferredValue(searchText);
  const answers = useMemo(
    () => listAnswers(entries, deferredSearchText),
    [entries, deferredSearchText],
  );
  const hasAnswers = entries.some(({answer}) => answer !== '');

  function deleteAnswer() {
    editJournal(entryToDelete, {
      previousAnswer: entryToDelete.answer,
      answer: '',
    });
    setEntryToDelete(null);
  }

  function renderEntry({item: entry}) {
    const {enrollmentId, lessonId} = entry;
    const enrollment = enrollments.find(({id}) => id === enrollmentId);
    return (
      <JournalEntryCard
        entry={entry}
        overline={enrollment?.plan.title}
        testID="journal.entry">
        <Row gap="xs">
          <Column isFlexible>
            <AppText variant="caption" color="muted">
              {formatDate(entry.writtenAt)}
            </AppText>
          </Column>
          {enrollment?.lessons.some(({id}) => id === lessonId) && (
            <IconButton
              icon="edit"
              color="teal"
              label={getText('learn.journal.openLesson')}
              onPress={() =>
                navigation.navigate('Lesson', {enrollmentId, lessonId})
              }
              testID="journal.openLesson"
            />
          )}
          <IconButton
            icon="delete-outline"
            color="muted"
            label={getText('learn.journal.delete')}
            onPress={() => setEntryToDelete(entry)}
            testID="journal.delete"
          />
        </Row>
      </JournalEntryCard>
    );
  }

  return (
    <Page
      title={getText('learn.journal.title')}
      banner={<SyncStatus />}
      isScrollable={!hasAnswers}
      testID="journal">
      {hasAnswers ? (
        <FlatList
          data={answers}
          keyExtractor={getEntryKey}
          renderItem={renderEntry}
          ListHeaderComponent={
            <SearchField
              label={getText('learn.journal.search')}
              value={searchText}
              onChangeText={setSearchText}
              testID="journal.search"
            />
          }
          ListEmptyComponent={
            <EmptyState
              icon="search-off"
              title={getText('learn.journal.noMatchTitle')}
              message={getText('learn.journal.noMatchMessage')}
            />
          }
          contentContainerStyle={PAGE_CONTENT}
          initialNumToRender={5}
          keyboardShouldPersistTaps="handled"
        />
      ) : (
        <EmptyJournal />
      )}
      {entryToDelete && (
        <ConfirmPopup
          isDestructive
          title={getText('learn.journal.deleteTitle')}
          message={getText('learn.journal.deleteMessage')}
          confirmLabel={getText('common.delete')}
          onConfirm={deleteAnswer}
          onCancel={() => setEntryToDelete(null)}
        />
      )}
    </Page>
  );
}
