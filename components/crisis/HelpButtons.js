import {useCrisisPanel} from '../../logic/crisis/crisisPanelContext.js';
import {getText} from '../../logic/localization/index.js';
import {Button} from '../buttons/Button.js';
import {IconButton} from '../buttons/IconButton.js';

/** Opens the crisis panel, worded for `crisisKind` if it is given. */
export function HelpButton({crisisKind, ...buttonProps}) {
  const {openCrisisPanel} = useCrisisPanel();
  return (
    <Button
      icon="support"
      label={getText('common.getHelp')}
      onPress={() => openCrisisPanel({kind: crisisKind})}
      {...buttonProps}
    />
  );
}

/** Opens the crisis panel from a page's header. */
export function HelpIconButton({testID}) {
  const {openCrisisPanel} = useCrisisPanel();
  return (
    <IconButton
      icon="support"
      label={getText('common.getHelp')}
      onPress={() => openCrisisPanel()}
      testID={testID}
    />
  );
}
