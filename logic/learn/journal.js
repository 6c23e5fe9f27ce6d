import {useQuery} from '@tanstack/react-query';
import {answerSchema} from '@threefold/rules/plans/enrollmentSchemas.js';
import {createJournalEntry} from '@threefold/rules/plans/journal.js';
import {useCallback, useEffect} from 'react';
import {getEntryKey} from '../../data/learn/journalStore.js';
import {useAccount} from '../app/session.js';
import {useToast} from '../app/toasts.js';
import {useObservable} from '../app/useObservable.js';
import {getText} from '../localization/index.js';

export {getEntryKey};

function getEditTitle(entry) {
  return getText('learn.changes.journal', {title: entry.lessonTitle});
}

export function useJournalEntries() {
  return useObservable(useAccount().enrollments.journal.entries);
}

/** Keeps the journal fresh. It has no `data` until the first fetch succeeds. */
export function useJournalQuery() {
  const {journal} = useAccount().enrollments;
  return useQuery({
    queryKey: ['private', 'journalCursor'],
    queryFn: journal.refreshJournal,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  });
}

/** The entry for `lesson`, which is blank until something is saved in it. */
export function useJournalEntry(enrollmentId, lesson) {
  const entry = useJournalEntries().find(
    (candidate) =>
      candidate.enrollmentId === enrollmentId &&
      candidate.lessonId === lesson.id,
  );
  return entry ?? createJournalEntry(enrollmentId, lesson);
}

/** Returns `editJournal(entry, fields)`, which shows its own failure. */
export function useJournalEdit() {
  const {journal} = useAccount().enrollments;
  const {showError} = useToast();

  return (entry, fields) =>
    journal
      .queueEdit({...fields, entry, title: getEditTitle(entry)})
      .catch(showError);
}

/** The answer box of `entry`: stored on each keystroke, and saved on unmount. */
export function useAnswerDraft(entry) {
  const {journal} = useAccount().enrollments;
  const {showError} = useToast();
  const draft = useObservable(journal.drafts)[getEntryKey(entry)];
  const answer = draft?.answer ?? entry.answer;
  const saveAnswer = useCallback(() => {
    journal.saveDrafts().catch(showError);
  }, [journal, showError]);

  useEffect(() => () => saveAnswer(), [saveAnswer]);

  return {
    answer,
    isUnsaved: draft !== undefined,
    errorMessage: answerSchema.safeParse(answer).error?.issues[0].message,
    saveAnswer,
    setAnswer: (text) =>
      journal
        .updateDraft({entry, title: getEditTitle(entry), answer: text})
        .catch(showError),
  };
}
