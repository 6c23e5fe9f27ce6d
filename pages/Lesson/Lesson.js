import {findNextLesson, getLessonState} from '@threefold/rules/plans/pacing.js';
import {useState} from 'react';
import {IconButton} from '../../components/buttons/IconButton.js';
import {Page} from '../../components/layout/Page.js';
import {MissingPlanPage} from '../../components/learn/MissingPlanPage.js';
import {ReadingSettingsSheet} from '../../components/popups/ReadingSettingsSheet.js';
import {EmptyState} from '../../components/states/EmptyState.js';
import {ErrorState} from '../../components/states/ErrorState.js';
import {LoadingState} from '../../components/states/LoadingState.js';
import {SyncStatus} from '../../components/states/SyncStatus.js';
import {useNow} from '../../logic/app/useNow.js';
import {useEnrollments} from '../../logic/learn/enrollments.js';
import {usePlanContentQuery} from '../../logic/learn/plans.js';
import {describeDay, describeUnlock} from '../../logic/learn/progress.js';
import {getText} from '../../logic/localization/index.js';
import {LessonContent} from './LessonContent.js';

function LessonBody({enrollment, lessonId}) {
  const nowMs = useNow();
  const contentQuery = usePlanContentQuery(enrollment.plan);
  const lesson = contentQuery.data?.lessons.find(({id}) => id === lessonId);

  if (!lesson && contentQuery.isFetching) {
    return <LoadingState />;
  }
  if (!lesson && contentQuery.error) {
    return (
      <ErrorState
        error={contentQuery.error}
        offlineTitle={getText('learn.lesson.offline')}
        onRetry={contentQuery.refetch}
      />
    );
  }
  if (!lesson) {
    return (
      <EmptyState
        icon="history-edu"
        title={getText('learn.lesson.removedTitle')}
        message={getText('learn.lesson.removedMessage')}
      />
    );
  }
  if (getLessonState(enrollment, lessonId, nowMs) === 'locked') {
    const isNextLesson = findNextLesson(enrollment).id === lessonId;
    return (
      <EmptyState
        icon="lock-outline"
        title={getText('learn.lesson.lockedTitle')}
        message={
          isNextLesson
            ? describeUnlock(enrollment, nowMs)
            : getText('learn.lesson.lockedMessage')
        }
        testID="lesson.locked"
      />
    );
  }
  return (
    <LessonContent
      enrollment={enrollment}
      lesson={lesson}
      content={contentQuery.data}
      nowMs={nowMs}
    />
  );
}

export function Lesson({route}) {
  const {enrollmentId, lessonId} = route.params;
  const enrollment = useEnrollments().find(({id}) => id === enrollmentId);
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  if (!enrollment) {
    return <MissingPlanPage />;
  }
  const dayIndex = enrollment.lessons.find(({id}) => id === lessonId)?.dayIndex;

  return (
    <Page
      key={lessonId}
      title={
        dayIndex
          ? describeDay(dayIndex, enrollment)
          : getText('learn.lesson.title')
      }
      actions={
        <IconButton
          icon="text-fields"
          label={getText('common.readingSettings.title')}
          onPress={() => setIsSettingsOpen(true)}
          testID="lesson.settings"
        />
      }
      banner={<SyncStatus />}
      testID="lesson">
      <LessonBody enrollment={enrollment} lessonId={lessonId} />
      {isSettingsOpen && (
        <ReadingSettingsSheet onClose={() => setIsSettingsOpen(false)} />
      )}
    </Page>
  );
}
