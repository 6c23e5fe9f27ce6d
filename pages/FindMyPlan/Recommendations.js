import {useNavigation} from '@react-navigation/native';
import {
  hasSafetyConcern,
  recommendPlans,
} from '@threefold/rules/plans/recommendations.js';
import {Button} from '../../components/buttons/Button.js';
import {HelpButton} from '../../components/crisis/HelpButtons.js';
import {PlanCard} from '../../components/learn/PlanCard.js';
import {Notice} from '../../components/states/Notice.js';
import {QueryState} from '../../components/states/QueryState.js';
import {AppText} from '../../components/text/AppText.js';
import {
  findPlanEnrollment,
  useEnrollments,
} from '../../logic/learn/enrollments.js';
import {useCatalogueQuery} from '../../logic/learn/plans.js';
import {getText} from '../../logic/localization/index.js';

// A reason that is named after a question has a sentence for each answer to it.
function describeReasons(reasons, answers) {
  const keys = reasons.map((reason) =>
    reason in answers ? `${reason}.${answers[reason]}` : reason,
  );
  return (keys.length > 0 ? keys : ['general'])
    .map((key) => getText(`learn.finder.reasons.${key}`))
    .join(' ');
}

export function Recommendations({answers, onReset}) {
  const navigation = useNavigation();
  const catalogueQuery = useCatalogueQuery();
  const enrollments = useEnrollments();

  function renderRecommendations(plans) {
    const recommendations = recommendPlans({
      plans,
      answers,
      startedPlanIds: enrollments.map(({planId}) => planId),
    });
    if (recommendations.length === 0) {
      return <Notice message={getText('learn.catalogue.empty')} />;
    }
    return recommendations.map(({plan, reasons}) => (
      <PlanCard
        key={plan.id}
        plan={plan}
        enrollment={findPlanEnrollment(enrollments, plan.id)}
        onPress={() => navigation.navigate('PlanDetail', {planId: plan.id})}
        testID="findMyPlan.plan">
        <AppText variant="caption" color="teal">
          {describeReasons(reasons, answers)}
        </AppText>
      </PlanCard>
    ));
  }

  return (
    <>
      <AppText variant="display">
        {getText('learn.finder.resultsTitle')}
      </AppText>
      {hasSafetyConcern(answers) && (
        <Notice
          icon="health-and-safety"
          message={getText('learn.finder.helpReminder')}>
          <HelpButton
            crisisKind="abuse"
            testID="findMyPlan.getHelp"
            isCompact
          />
        </Notice>
      )}
      <QueryState query={catalogueQuery}>{renderRecommendations}</QueryState>
      <Button
        variant="text"
        icon="refresh"
        label={getText('learn.finder.startOver')}
        onPress={onReset}
        testID="findMyPlan.reset"
      />
    </>
  );
}
