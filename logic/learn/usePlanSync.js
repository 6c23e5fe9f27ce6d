import {useQueries} from '@tanstack/react-query';
import {isInProgress} from '@threefold/rules/plans/pacing.js';
import {useEffect} from 'react';
import {getPlanContentQuery} from '../../data/learn/planQueries.js';
import {useAccount, useUser} from '../app/session.js';
import {useToast} from '../app/toasts.js';
import {useEnrollments, useEnrollmentsQuery} from './enrollments.js';
import {useJournalQuery} from './journal.js';
import {useCatalogueQuery} from './plans.js';
import {useReminderScheduling} from './reminders.js';

/** Keeps on the device everything that the plans in progress need offline. */
export function usePlanSync() {
  const account = useAccount();
  const {translation} = useUser();
  const {showError} = useToast();
  const enrollments = useEnrollments();

  useEnrollmentsQuery();
  useJournalQuery();
  useCatalogueQuery();
  useQueries({
    queries: enrollments
      .filter(isInProgress)
      .map(({plan}) => getPlanContentQuery(account, plan, translation)),
  });
  useReminderScheduling();

  // Saves an answer that was being typed when the app was last killed.
  useEffect(() => {
    account.enrollments.journal.saveDrafts().catch(showError);
  }, [account, showError]);
}
