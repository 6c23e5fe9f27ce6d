import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/buttons/Button.js';
import {Notice} from '../../components/states/Notice.js';
import {describeUnlock, getNextStep} from '../../logic/learn/progress.js';
import {getText} from '../../logic/localization/index.js';

function EnrollmentAction({enrollment, nowMs, onResume}) {
  const navigation = useNavigation();
  const {id: enrollmentId, status, currentDay: day} = enrollment;

  if (status === 'completed') {
    return (
      <Button
        label={getText('learn.openReview')}
        onPress={() => navigation.navigate('PlanReview', {enrollmentId})}
        testID="planDetail.review"
      />
    );
  }
  if (status !== 'active') {
    return (
      <Button
        icon="play-arrow"
        label={
          status === 'paused'
            ? getText('learn.resumePlan')
            : getText('learn.plan.continue', {day})
        }
        onPress={onResume}
        testID="planDetail.resume"
      />
    );
  }
  const {lesson, isOpen} = getNextStep(enrollment, nowMs);
  if (!isOpen) {
    return (
      <Notice
        icon="schedule"
        message={describeUnlock(enrollment, nowMs)}
        testID="planDetail.unlock"
      />
    );
  }
  return (
    <Button
      label={getText('learn.openDay', {day})}
      onPress={() =>
        navigation.navigate('Lesson', {enrollmentId, lessonId: lesson.id})
      }
      testID="planDetail.openLesson"
    />
  );
}

/** The footer of the page. `detail` comes from `usePlanDetail`. */
export function PlanActions({plan, enrollment, detail, nowMs}) {
  const canStart = !detail.isCurrent && plan.status === 'published';

  return (
    <>
      {enrollment && (
        <EnrollmentAction
          enrollment={enrollment}
          nowMs={nowMs}
          onResume={detail.resumePlan}
        />
      )}
      {canStart && (
        <>
          <Notice
            isError
            message={detail.startErrorMessage}
            testID="planDetail.error"
          />
          <Button
            variant={enrollment ? 'secondary' : 'primary'}
            label={getText(
              enrollment ? 'learn.plan.restart' : 'learn.plan.start',
            )}
            isBusy={detail.isStarting}
            onPress={detail.startPlan}
            testID="planDetail.start"
          />
        </>
      )}
    </>
  );
}
