import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/buttons/Button.js';
import {DimensionBadge} from '../../components/graphics/DimensionBadge.js';
import {LessonMarkdown} from '../../components/learn/LessonMarkdown.js';
import {AppText} from '../../components/text/AppText.js';
import {ReadingText} from '../../components/text/ReadingText.js';
import {getText} from '../../logic/localization/index.js';
import {Completion} from './Completion.js';
import {PassageCard} from './PassageCard.js';
import {PracticeFollowUp} from './PracticeFollowUp.js';
import {PromptCard} from './PromptCard.js';
import {Reflection} from './Reflection.js';

/** Returns the id of the lesson that the member completed just before `lessonId`. */
function findPreviousLessonId({completedLessonIds}, lessonId) {
  const index = completedLessonIds.indexOf(lessonId);
  return index === -1
    ? completedLessonIds.at(-1)
    : completedLessonIds[index - 1];
}

export function LessonContent({enrollment, lesson, content, nowMs}) {
  const navigation = useNavigation();
  const {dimension} = enrollment.plan;
  const previousLessonId = findPreviousLessonId(enrollment, lesson.id);
  const previousLesson = content.lessons.find(
    ({id}) => id === previousLessonId,
  );

  return (
    <>
      <DimensionBadge dimension={dimension} />
      <AppText variant="display" testID="lesson.heading">
        {lesson.title}
      </AppText>
      {lesson.passages.map((reference) => (
        <PassageCard
          key={reference}
          reference={reference}
          verses={content.versesByReference[reference]}
          translation={content.translation}
        />
      ))}
      <LessonMarkdown markdown={lesson.bodyMarkdown} />
      <Reflection enrollmentId={enrollment.id} lesson={lesson} />
      {previousLesson && (
        <PracticeFollowUp
          enrollmentId={enrollment.id}
          lesson={previousLesson}
        />
      )}
      <PromptCard
        icon="directions-walk"
        title={getText('learn.lesson.practice')}>
        <LessonMarkdown markdown={lesson.practice} />
      </PromptCard>
      <PromptCard icon="wb-twilight" title={getText('learn.lesson.prayer')}>
        <ReadingText face="italic">{lesson.prayer}</ReadingText>
      </PromptCard>
      <Completion enrollment={enrollment} lesson={lesson} nowMs={nowMs} />
      <Button
        variant="secondary"
        label={getText('learn.lesson.discuss')}
        onPress={() =>
          navigation.navigate('Chat', {
            topicType: 'lesson',
            topicRef: lesson.id,
            dimension,
            title: lesson.title,
          })
        }
        testID="lesson.discuss"
      />
    </>
  );
}
