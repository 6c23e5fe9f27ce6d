import {useNavigation} from '@react-navigation/native';
import {isInProgress} from '@threefold/rules/plans/pacing.js';
import {Button} from '../../components/buttons/Button.js';
import {BrowsePlansButton} from '../../components/learn/BrowsePlansButton.js';
import {DayProgress} from '../../components/learn/DayProgress.js';
import {HeroCard} from '../../components/learn/HeroCard.js';
import {QueryState} from '../../components/states/QueryState.js';
import {
  useEnrollments,
  useEnrollmentsQuery,
} from '../../logic/learn/enrollments.js';
import {
  describeProgress,
  describeUnlock,
  getNextStep,
} from '../../logic/learn/progress.js';
import {getText} from '../../logic/localization/index.js';
import {LinkCard} from './LinkCard.js';

/** Returns what a plan's card shows and opens. A lower `rank` is listed first. */
function describeStep(enrollment, nowMs) {
  const {lesson, isOpen} = getNextStep(enrollment, nowMs);
  if (isOpen) {
    return {
      rank: 0,
      overline: getText('learn.home.today', {
        day: describeProgress(enrollment),
      }),
      title: lesson.title,
      openLessonId: lesson.id,
    };
  }
  if (enrollment.status === 'active') {
    return {
      rank: 1,
      icon: 'check',
      overline: getText('learn.home.doneForToday'),
      title: describeUnlock(enrollment, nowMs),
    };
  }
  return {
    rank: 2,
    icon: 'pause',
    overline: describeProgress(enrollment),
    title: lesson.title,
  };
}

function StepCard({enrollment, step, isProminent}) {
  const navigation = useNavigation();
  const {overline, title, icon, openLessonId} = step;
  const cardProps = {
    overline,
    title,
    subtitle: enrollment.plan.title,
    testID: 'home.step',
  };

  function openStep() {
    if (openLessonId) {
      navigation.navigate('Lesson', {
        enrollmentId: enrollment.id,
        lessonId: openLessonId,
      });
    } else {
      navigation.navigate('PlanDetail', {planId: enrollment.planId});
    }
  }

  if (!isProminent) {
    return (
      <LinkCard
        {...cardProps}
        icon={icon}
        dimension={enrollment.plan.dimension}
        onPress={openStep}
      />
    );
  }
  return (
    <HeroCard {...cardProps}>
      <DayProgress enrollment={enrollment} currentLessonId={openLessonId} />
      <Button
        variant="onHero"
        label={getText(
          openLessonId ? 'learn.home.openLesson' : 'learn.viewPlan',
        )}
        onPress={openStep}
        testID={openLessonId ? 'home.openLesson' : 'home.viewPlan'}
      />
    </HeroCard>
  );
}

function StartPlanCard() {
  const navigation = useNavigation();

  return (
    <HeroCard
      overline={getText('learn.home.startOverline')}
      title={getText('learn.home.startTitle')}
      subtitle={getText('learn.home.startMessage')}
      testID="home.startPlan">
      <Button
        variant="onHero"
        label={getText('learn.finder.title')}
        onPress={() => navigation.navigate('FindMyPlan')}
        testID="home.findMyPlan"
      />
      <BrowsePlansButton variant="onHeroOutline" testID="home.browsePlans" />
    </HeroCard>
  );
}

export function PlanSteps({nowMs}) {
  const enrollmentsQuery = useEnrollmentsQuery();
  const cards = useEnrollments()
    .filter(isInProgress)
    .map((enrollment) => ({enrollment, step: describeStep(enrollment, nowMs)}))
    .sort((first, second) => first.step.rank - second.step.rank);

  if (cards.length === 0) {
    return (
      <QueryState query={enrollmentsQuery}>
        {() => <StartPlanCard />}
      </QueryState>
    );
  }
  return cards.map(({enrollment, step}, index) => (
    <StepCard
      key={enrollment.id}
      enrollment={enrollment}
      step={step}
      isProminent={index === 0}
    />
  ));
}
