import {Button} from '../../components/buttons/Button.js';
import {useCrisisPanel} from '../../logic/crisis/crisisPanelContext.js';
import {getText} from '../../logic/localization/index.js';

export function GetHelpButton(buttonProps) {
  const {openCrisisPanel} = useCrisisPanel();

  return (
    <Button
      icon="support"
      label={getText('common.getHelp')}
      onPress={() => openCrisisPanel({kind: 'abuse'})}
      testID="findMyPlan.getHelp"
      {...buttonProps}
    />
  );
}
