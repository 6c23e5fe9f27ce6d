import {Button} from '../components/buttons/Button.js';
import {Column, Row} from '../components/layout/Flex.js';
import {Page} from '../components/layout/Page.js';
import {DayProgress} from '../components/learn/DayProgress.js';
import {HeroCard} from '../components/learn/HeroCard.js';
import {JournalEntryCard} from '../components/learn/JournalEntryCard.js';
import {MissingPlanPage} from '../components/learn/MissingPlanPage.js';
import {QueryState} from '../components/states/QueryState.js';
import {SyncStatus} from '../components/states/SyncStatus.js';
import {AppText} from '../components/text/AppText.js';
import {useEnrollments} from '../logic/learn/enrollments.js';
import {useJournalEntries, useJournalQuery} from '../logic/learn/journal.js';
import {describeProgress} from '../logic/learn/progress.js';
import {formatDate} from '../logic/localization/dates.js';
import {getText} from '../logic/localization/index.js';

function describeDates({startedAt, completions}) {
  const timesMs = [
    startedAt,
    ...completions.map(({completedAt}) => completedAt),
  ].map(Date.parse);
  const start = formatDate(Math.min(...timesMs));
  const end = formatDate(Math.max(...timesMs));
  return start === end ? start : getText('learn.review.dates', {start, end});
}

function Totals({enrollment, entries}) {
  const counts = {
    lessonCount: enrollment.completions.length,
    answerCount: entries.filter(({answer}) => answer !== '').length,
    practiceCount: entries.filter(({practiceOutcome}) =>
      ['good', 'hard'].includes(practiceOutcome),
    ).length,
  };

  return (
    <Row gap="xl" isWrapping>
      {Object.entries(counts).map(([name, count]) => (
        <Column key={name} gap="none" accessible testID={`planReview.${name}`}>
          <AppText variant="title" color="onHero" isHeading={false}>
            {count}
          </AppText>
          <AppText variant="caption" color="onHero">
            {getText(`learn.review.${name}`, {count})}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

export function PlanReview({navigation, route}) {
  const {enrollmentId} = route.params;
  const enrollment = useEnrollments().find(({id}) => id === enrollmentId);
  const journalQuery = useJournalQuery();
  const entries = useJournalEntries()
    .filter(
      (entry) =>
        entry.enrollmentId === enrollmentId &&
        (entry.answer || entry.practiceOutcome),
    )
    .sort((first, second) => first.dayIndex - second.dayIndex);
  if (!enrollment) {
    return <MissingPlanPage />;
  }

  return (
    <Page
      title={getText('learn.review.title')}
      banner={<SyncStatus />}
      testID="planReview">
      <HeroCard
        overline={describeProgress(enrollment)}
        title={enrollment.plan.title}
        subtitle={describeDates(enrollment)}>
        <DayProgress enrollment={enrollment} />
        <Totals enrollment={enrollment} entries={entries} />
      </HeroCard>
      {entries.length > 0 ? (
        <AppText color="muted">{getText('learn.review.intro')}</AppText>
      ) : (
        <QueryState query={journalQuery}>
          {() => (
            <AppText color="muted">{getText('learn.review.noEntries')}</AppText>
          )}
        </QueryState>
      )}
      {entries.map((entry) => (
        <JournalEntryCard
          key={entry.lessonId}
          entry={entry}
          overline={getText('learn.day', {day: entry.dayIndex})}
          testID="planReview.entry"
        />
      ))}
      <Button
        label={getText('learn.review.findNext')}
        onPress={() => navigation.navigate('FindMyPlan')}
        testID="planReview.findNext"
      />
      <Button
        variant="secondary"
        label={getText('learn.viewPlan')}
        onPress={() =>
          navigation.navigate(
            'PlanDetail',
            {planId: enrollment.planId},
            {pop: true},
          )
        }
        testID="planReview.viewPlan"
      />
    </Page>
  );
}
