import {DimensionBadge} from '../../components/graphics/DimensionBadge.js';
import {Column, Row} from '../../components/layout/Flex.js';
import {Page} from '../../components/layout/Page.js';
import {Section} from '../../components/layout/Section.js';
import {MissingPlanPage} from '../../components/learn/MissingPlanPage.js';
import {Notice} from '../../components/states/Notice.js';
import {QueryState} from '../../components/states/QueryState.js';
import {SyncStatus} from '../../components/states/SyncStatus.js';
import {AppText} from '../../components/text/AppText.js';
import {useNow} from '../../logic/app/useNow.js';
import {
  findPlanEnrollment,
  useEnrollments,
} from '../../logic/learn/enrollments.js';
import {
  useCatalogueQuery,
  usePlanContentQuery,
} from '../../logic/learn/plans.js';
import {describeProgress} from '../../logic/learn/progress.js';
import {getText} from '../../logic/localization/index.js';
import {DayCard} from './DayCard.js';
import {PaceCard} from './PaceCard.js';
import {PlanActions} from './PlanActions.js';
import {PlanOptions} from './PlanOptions.js';
import {usePlanDetail} from './usePlanDetail.js';

function PlanPage({plan, enrollment}) {
  const detail = usePlanDetail(plan, enrollment);
  const contentQuery = usePlanContentQuery(plan);
  const nowMs = useNow();
  // The pace is a first choice before starting, and a setting afterwards.
  const paceCard = <PaceCard pace={detail.pace} onChange={detail.changePace} />;

  return (
    <Page
      title={getText(`learn.seasons.${plan.season}`)}
      banner={<SyncStatus />}
      footer={
        <PlanActions
          plan={plan}
          enrollment={enrollment}
          detail={detail}
          nowMs={nowMs}
        />
      }
      testID="planDetail">
      <Row gap="sm" isWrapping>
        <DimensionBadge dimension={plan.dimension} />
        <AppText variant="label" color="muted" testID="planDetail.progress">
          {enrollment
            ? describeProgress(enrollment)
            : getText('learn.dayCount', {count: plan.days})}
        </AppText>
      </Row>
      <Column gap="xs">
        <AppText variant="display">{plan.title}</AppText>
        <AppText variant="strong" color="muted">
          {plan.subtitle}
        </AppText>
      </Column>
      <AppText>{plan.description}</AppText>
      {plan.status === 'archived' && (
        <Notice message={getText('learn.plan.archived')} />
      )}
      {!detail.isCurrent && paceCard}
      <Section title={getText('learn.plan.days')}>
        <QueryState
          query={contentQuery}
          offlineTitle={getText('learn.plan.offline')}>
          {({lessons}) =>
            lessons.map((lesson) => (
              <DayCard
                key={lesson.id}
                lesson={lesson}
                enrollment={enrollment}
                nowMs={nowMs}
              />
            ))
          }
        </QueryState>
      </Section>
      {detail.isCurrent && paceCard}
      {detail.isCurrent && (
        <PlanOptions
          canPause={enrollment.status === 'active'}
          onPause={detail.pausePlan}
          onLeave={detail.leavePlan}
        />
      )}
    </Page>
  );
}

export function PlanDetail({route}) {
  const {planId} = route.params;
  const enrollment = findPlanEnrollment(useEnrollments(), planId);
  const publishedPlan = useCatalogueQuery().data?.find(({id}) => id === planId);
  const plan = enrollment?.plan ?? publishedPlan;

  return plan ? (
    <PlanPage key={planId} plan={plan} enrollment={enrollment} />
  ) : (
    <MissingPlanPage />
  );
}
