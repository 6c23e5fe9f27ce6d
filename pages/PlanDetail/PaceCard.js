import {PACES} from '@threefold/rules/plans/enrollmentSchemas.js';
import {ChipGroup} from '../../components/inputs/ChipGroup.js';
import {Card} from '../../components/layout/Card.js';
import {AppText} from '../../components/text/AppText.js';
import {getText} from '../../logic/localization/index.js';

export function PaceCard({pace, onChange}) {
  return (
    <Card>
      <ChipGroup
        isSegmented
        label={getText('learn.plan.pace')}
        options={PACES.map((value) => ({
          value,
          label: getText(`learn.plan.paces.${value}`),
        }))}
        value={pace}
        onChange={onChange}
        testID="planDetail.pace"
      />
      <AppText variant="caption" color="muted">
        {getText(`learn.plan.paceHints.${pace}`)}
      </AppText>
    </Card>
  );
}
