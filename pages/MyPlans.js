import {isInProgress} from '@threefold/rules/plans/pacing.js';
import {SectionList} from 'react-native';
import {Page} from '../components/layout/Page.js';
import {BrowsePlansButton} from '../components/learn/BrowsePlansButton.js';
import {PlanCard} from '../components/learn/PlanCard.js';
import {EmptyState} from '../components/states/EmptyState.js';
import {QueryState} from '../components/states/QueryState.js';
import {AppText} from '../components/text/AppText.js';
import {
  findPlanEnrollment,
  useEnrollments,
  useEnrollmentsQuery,
} from '../logic/learn/enrollments.js';
import {formatDate} from '../logic/localization/dates.js';
import {getText} from '../logic/localization/index.js';
import {PAGE_CONTENT} from '../styles/metrics.js';

function NoPlans() {
  return (
    <QueryState query={useEnrollmentsQuery()}>
      {() => (
        <EmptyState
          icon="event-available"
          title={getText('learn.myPlans.emptyTitle')}
          message={getText('learn.myPlans.emptyMessage')}>
          <BrowsePlansButton />
        </EmptyState>
      )}
    </QueryState>
  );
}

function renderSectionHeader({section}) {
  return (
    <AppText variant="title">{getText(`learn.myPlans.${section.key}`)}</AppText>
  );
}

export function MyPlans({navigation}) {
  const enrollments = useEnrollments();
  const sections = [
    {key: 'current', data: enrollments.filter(isInProgress)},
    {
      key: 'past',
      data: enrollments.filter((enrollment) => !isInProgress(enrollment)),
    },
  ].filter(({data}) => data.length > 0);

  function openEnrollment({id, planId, status}) {
    const isLatest = findPlanEnrollment(enrollments, planId).id === id;
    if (isLatest && status !== 'completed') {
      navigation.navigate('PlanDetail', {planId});
    } else {
      navigation.navigate('PlanReview', {enrollmentId: id});
    }
  }

  return (
    <Page
      title={getText('learn.myPlans.title')}
      isScrollable={false}
      testID="myPlans">
      <SectionList
        sections={sections}
        renderSectionHeader={renderSectionHeader}
        renderItem={({item: enrollment, section}) => (
          <PlanCard
            plan={enrollment.plan}
            enrollment={enrollment}
            subtitle={getText('learn.myPlans.started', {
              date: formatDate(enrollment.startedAt),
            })}
            onPress={() => openEnrollment(enrollment)}
            testID={`myPlans.${section.key}`}
          />
        )}
        ListEmptyComponent={NoPlans}
        contentContainerStyle={PAGE_CONTENT}
        stickySectionHeadersEnabled={false}
      />
    </Page>
  );
}
