import {getText} from '../../logic/localization/index.js';
import {Sheet} from '../popups/Sheet.js';

export function CrisisPanel({onClose}) {
  return (
    <Sheet
      isUrgent
      title={getText('common.getHelp')}
      onClose={onClose}
      testID="crisisPanel"
    />
  );
}
