import {isInProgress} from '@threefold/rules/plans/pacing.js';
import {useState} from 'react';
import {
  findPlanEnrollment,
  useEnrollments,
} from '../../logic/learn/enrollments.js';
import {
  searchPlans,
  useCatalogueQuery,
  usePlanContentQuery,
} from '../../logic/learn/plans.js';
import {describeProgress} from '../../logic/learn/progress.js';
import {getText} from '../../logic/localization/index.js';
import {IconTile} from '../graphics/IconTile.js';
import {SearchField} from '../inputs/SearchField.js';
import {ListGroup} from '../layout/ListGroup.js';
import {ListRow} from '../layout/ListRow.js';
import {Sheet} from '../popups/Sheet.js';
import {Notice} from '../states/Notice.js';
import {QueryState} from '../states/QueryState.js';

const MAX_LISTED_PLANS = 40;

function PlanList({publishedPlans, onSelect}) {
  const [searchText, setSearchText] = useState('');
  const enrollments = useEnrollments().filter(isInProgress);
  const plans = searchPlans(
    [
      ...enrollments.map(({plan}) => plan),
      ...publishedPlans.filter(({id}) => !findPlanEnrollment(enrollments, id)),
    ],
    searchText,
  );

  return (
    <>
      <SearchField
        label={getText('learn.catalogue.search')}
        value={searchText}
        onChangeText={setSearchText}
        testID="lessonPicker.search"
      />
      <ListGroup>
        {plans.slice(0, MAX_LISTED_PLANS).map((plan) => {
          const enrollment = findPlanEnrollment(enrollments, plan.id);
          return (
            <ListRow
              key={plan.id}
              title={plan.title}
              subtitle={
                enrollment ? describeProgress(enrollment) : plan.subtitle
              }
              leading={<IconTile dimension={plan.dimension} size={40} />}
              onPress={() => onSelect(plan)}
              testID="lessonPicker.plan"
            />
          );
        })}
      </ListGroup>
      {plans.length === 0 && (
        <Notice message={getText('learn.catalogue.noMatchTitle')} />
      )}
      {plans.length > MAX_LISTED_PLANS && (
        <Notice message={getText('learn.picker.more')} />
      )}
    </>
  );
}

function LessonList({plan, onSelect}) {
  const contentQuery = usePlanContentQuery(plan);

  return (
    <QueryState
      query={contentQuery}
      offlineTitle={getText('learn.plan.offline')}>
      {({lessons}) => (
        <ListGroup>
          {lessons.map(({id, title, dayIndex}) => (
            <ListRow
              key={id}
              title={title}
              subtitle={getText('learn.day', {day: dayIndex})}
              onPress={() => onSelect({id, title, dimension: plan.dimension})}
              testID="lessonPicker.lesson"
            />
          ))}
        </ListGroup>
      )}
    </QueryState>
  );
}

/** Picks a plan and then a lesson. `onSelect` receives `{id, title, dimension}`. */
export function LessonPickerSheet({onSelect, onClose}) {
  const catalogueQuery = useCatalogueQuery();
  const [plan, setPlan] = useState(null);

  return (
    <Sheet
      title={plan?.title ?? getText('learn.picker.title')}
      backLabel={getText('learn.picker.allPlans')}
      onBack={plan ? () => setPlan(null) : undefined}
      onClose={onClose}
      testID="lessonPicker">
      {plan ? (
        <LessonList plan={plan} onSelect={onSelect} />
      ) : (
        <QueryState query={catalogueQuery}>
          {(plans) => <PlanList publishedPlans={plans} onSelect={setPlan} />}
        </QueryState>
      )}
    </Sheet>
  );
}
