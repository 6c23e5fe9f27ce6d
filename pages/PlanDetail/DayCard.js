import {useNavigation} from '@react-navigation/native';
import {getLessonState} from '@threefold/rules/plans/pacing.js';
import {Icon} from '../../components/graphics/Icon.js';
import {Card} from '../../components/layout/Card.js';
import {Column, Row} from '../../components/layout/Flex.js';
import {AppText} from '../../components/text/AppText.js';
import {getText} from '../../logic/localization/index.js';
import {createThemedStyles} from '../../styles/theme.js';

const ICONS_BY_STATE = {
  completed: 'check-circle',
  open: 'radio-button-unchecked',
  locked: 'lock-outline',
};

/** Joins `references` so that a line breaks only between them. */
function formatPassages(references) {
  return references
    .map((reference) => reference.replaceAll(' ', '\u00a0'))
    .join('\u00a0· ');
}

function DaySummary({lesson, isLocked = false}) {
  return (
    <Column gap="none" isFlexible>
      <AppText variant="overline" color="muted">
        {getText('learn.day', {day: lesson.dayIndex})}
      </AppText>
      <AppText variant="strong" color={isLocked ? 'muted' : 'text'}>
        {lesson.title}
      </AppText>
      <AppText variant="caption" color="muted">
        {formatPassages(lesson.passages)}
      </AppText>
    </Column>
  );
}

/** Without `enrollment`, the card is a preview and opens nothing. */
export function DayCard({lesson, enrollment, nowMs}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const testID = `planDetail.day.${lesson.dayIndex}`;
  if (!enrollment) {
    return (
      <Card testID={testID}>
        <Row>
          <DaySummary lesson={lesson} />
        </Row>
      </Card>
    );
  }
  const state = getLessonState(enrollment, lesson.id, nowMs);
  const isLocked = state === 'locked';
  const isNext = state === 'open' && lesson.dayIndex === enrollment.currentDay;

  return (
    <Card
      aria-label={[
        getText('learn.day', {day: lesson.dayIndex}),
        lesson.title,
        getText(`learn.plan.states.${state}`),
      ].join(', ')}
      onPress={() =>
        navigation.navigate('Lesson', {
          enrollmentId: enrollment.id,
          lessonId: lesson.id,
        })
      }
      style={isNext && styles.nextCard}
      testID={testID}>
      <Row>
        <Icon
          name={ICONS_BY_STATE[state]}
          size={28}
          color={isLocked ? 'muted' : 'teal'}
        />
        <DaySummary lesson={lesson} isLocked={isLocked} />
        {!isLocked && <Icon name="chevron-right" color="muted" />}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  nextCard: {boxShadow: `0 0 0 2px ${colors.teal}`},
}));
