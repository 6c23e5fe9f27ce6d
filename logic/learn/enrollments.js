import {useQuery} from '@tanstack/react-query';
import {EnrollmentChangeError} from '@threefold/rules/plans/EnrollmentChangeError.js';
import {isInProgress} from '@threefold/rules/plans/pacing.js';
import {useMemo} from 'react';
import {useAccount} from '../app/session.js';
import {useToast} from '../app/toasts.js';
import {useObservable} from '../app/useObservable.js';
import {getText} from '../localization/index.js';

function compareEnrollments(first, second) {
  return (
    Number(isInProgress(second)) - Number(isInProgress(first)) ||
    Date.parse(second.startedAt) - Date.parse(first.startedAt)
  );
}

/** Every enrollment with its unsent changes: those in progress, then the newest. */
export function useEnrollments() {
  const items = useObservable(useAccount().enrollments.items);
  return useMemo(() => [...items].sort(compareEnrollments), [items]);
}

/** Keeps the enrollments fresh. It has no `data` until the first fetch succeeds. */
export function useEnrollmentsQuery() {
  const {enrollments} = useAccount();
  return useQuery({
    queryKey: ['private', 'enrollmentCount'],
    queryFn: enrollments.refreshEnrollments,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  });
}

/** Returns the current or latest enrollment in `planId`, from `useEnrollments`. */
export function findPlanEnrollment(enrollments, planId) {
  return enrollments.find((enrollment) => enrollment.planId === planId);
}

/** Returns `changeEnrollment(enrollment, fields)`, which shows its own failure. */
export function useEnrollmentChange() {
  const {enrollments} = useAccount();
  const {showError, showToast} = useToast();

  return async function changeEnrollment({id, plan}, fields) {
    try {
      await enrollments.changeEnrollment(
        id,
        fields,
        getText(`learn.changes.${fields.type}`, {title: plan.title}),
      );
    } catch (error) {
      if (error instanceof EnrollmentChangeError) {
        showToast(error.message);
      } else {
        showError(error);
      }
    }
  };
}
