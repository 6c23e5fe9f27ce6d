import {getText} from '../../logic/localization/index.js';
import {Page} from '../layout/Page.js';
import {EmptyState} from '../states/EmptyState.js';

export function MissingPlanPage() {
  return (
    <Page title={getText('common.tabs.learn')} testID="missingPlan">
      <EmptyState
        icon="school"
        title={getText('learn.planMissingTitle')}
        message={getText('learn.planMissingMessage')}
      />
    </Page>
  );
}
