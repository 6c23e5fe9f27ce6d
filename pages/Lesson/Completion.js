import {useNavigation} from '@react-navigation/native';
import {canUndoCompletion} from '@threefold/rules/plans/enrollmentChanges.js';
import {findCompletion, isStopped} from '@threefold/rules/plans/pacing.js';
import {Keyboard, StyleSheet} from 'react-native';
import {Button} from '../../components/buttons/Button.js';
import {Icon} from '../../components/graphics/Icon.js';
import {Card} from '../../components/layout/Card.js';
import {Row} from '../../components/layout/Flex.js';
import {RowText} from '../../components/layout/RowText.js';
import {
  useEnrollmentChange,
  useEnrollments,
} from '../../logic/learn/enrollments.js';
import {
  describeProgress,
  describeUnlock,
  getNextStep,
} from '../../logic/learn/progress.js';
import {useReminderSettings} from '../../logic/learn/reminders.js';
import {getText} from '../../logic/localization/index.js';
import {MIN_TARGET_SIZE} from '../../styles/metrics.js';

/** Returns `{message, action?}`; an action is `{label, routeName, params}`. */
function describeNextStep({enrollment, nowMs, hasReminders}) {
  const enrollmentId = enrollment.id;
  if (enrollment.status === 'completed') {
    return {
      message: getText('learn.lesson.planFinished'),
      action: {
        label: getText('learn.openReview'),
        routeName: 'PlanReview',
        params: {enrollmentId},
      },
    };
  }
  if (isStopped(enrollment)) {
    return {message: describeProgress(enrollment)};
  }
  const {lesson, isOpen} = getNextStep(enrollment, nowMs);
  if (!isOpen) {
    const reminderAction = {
      label: getText('learn.lesson.setReminder'),
      routeName: 'Reminders',
    };
    return {
      message: describeUnlock(enrollment, nowMs),
      action: hasReminders ? undefined : reminderAction,
    };
  }
  return {
    message: getText('learn.lesson.upNext', {title: lesson.title}),
    action: {
      label: getText('learn.openDay', {day: lesson.dayIndex}),
      routeName: 'Lesson',
      params: {enrollmentId, lessonId: lesson.id},
    },
  };
}

function CompletedCard({enrollment, lesson, nowMs, onUndo}) {
  const navigation = useNavigation();
  const enrollments = useEnrollments();
  const hasReminders = useReminderSettings().settings.isEnabled;
  const {message, action} = describeNextStep({enrollment, nowMs, hasReminders});

  return (
    <Card testID="lesson.completed">
      <Row aria-live="polite" style={styles.summary}>
        <Icon name="check-circle" size={32} color="teal" />
        <RowText
          title={getText('learn.lesson.completed', {day: lesson.dayIndex})}
          subtitle={message}
        />
      </Row>
      <Row gap="sm" isWrapping justify="flex-end">
        {canUndoCompletion(enrollment, lesson.id, enrollments) && (
          <Button
            variant="text"
            icon="undo"
            label={getText('common.undo')}
            onPress={onUndo}
            testID="lesson.undo"
          />
        )}
        {action && (
          <Button
            label={action.label}
            onPress={() => navigation.replace(action.routeName, action.params)}
            style={styles.action}
            testID="lesson.next"
          />
        )}
      </Row>
    </Card>
  );
}

export function Completion({enrollment, lesson, nowMs}) {
  const changeEnrollment = useEnrollmentChange();

  function completeLesson() {
    // Blurring the answer box saves it.
    Keyboard.dismiss();
    changeEnrollment(enrollment, {type: 'complete', lessonId: lesson.id});
  }

  if (findCompletion(enrollment, lesson.id)) {
    return (
      <CompletedCard
        enrollment={enrollment}
        lesson={lesson}
        nowMs={nowMs}
        onUndo={() =>
          changeEnrollment(enrollment, {type: 'undo', lessonId: lesson.id})
        }
      />
    );
  }
  if (isStopped(enrollment)) {
    return (
      <Button
        icon="play-arrow"
        label={getText('learn.resumePlan')}
        onPress={() => changeEnrollment(enrollment, {type: 'resume'})}
        testID="lesson.resume"
      />
    );
  }
  return (
    <Button
      icon="check"
      label={getText('learn.lesson.markComplete')}
      onPress={completeLesson}
      testID="lesson.markComplete"
    />
  );
}

const styles = StyleSheet.create({
  // The summary covers where Mark complete was, so a second tap hits no button.
  summary: {minHeight: MIN_TARGET_SIZE},
  action: {flexGrow: 1},
});
