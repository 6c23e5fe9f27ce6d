import {useMutation} from '@tanstack/react-query';
import {isInProgress} from '@threefold/rules/plans/pacing.js';
import {useState} from 'react';
import {getErrorMessage} from '../../logic/app/errorMessages.js';
import {useAccount, useUser} from '../../logic/app/session.js';
import {useEnrollmentChange} from '../../logic/learn/enrollments.js';

/** `enrollment` is the member's current or latest one in `plan`, if any. */
export function usePlanDetail(plan, enrollment) {
  const {enrollments} = useAccount();
  const {translation} = useUser();
  const changeEnrollment = useEnrollmentChange();
  const [selectedPace, setSelectedPace] = useState(null);
  const isCurrent = enrollment !== undefined && isInProgress(enrollment);
  const pace = isCurrent
    ? enrollment.pace
    : (selectedPace ?? enrollment?.pace ?? 'daily');
  const startMutation = useMutation({
    mutationFn: () => enrollments.startPlan({plan, pace, translation}),
  });

  return {
    isCurrent,
    pace,
    isStarting: startMutation.isPending,
    startErrorMessage:
      startMutation.error && getErrorMessage(startMutation.error),
    startPlan: () => startMutation.mutate(),
    pausePlan: () => changeEnrollment(enrollment, {type: 'pause'}),
    leavePlan: () => changeEnrollment(enrollment, {type: 'leave'}),
    async resumePlan() {
      await changeEnrollment(enrollment, {type: 'resume'});
      if (pace !== enrollment.pace) {
        await changeEnrollment(enrollment, {type: 'pace', pace});
      }
    },
    changePace(nextPace) {
      setSelectedPace(nextPace);
      if (isCurrent && nextPace !== pace) {
        changeEnrollment(enrollment, {type: 'pace', pace: nextPace});
      }
    },
  };
}
