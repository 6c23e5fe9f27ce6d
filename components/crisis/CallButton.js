import {getText} from '../../logic/localization/index.js';
import {Button} from '../buttons/Button.js';

/** `dialer` comes from `useDialer`. */
export function CallButton({name, number, dialer, ...buttonProps}) {
  return (
    <Button
      label={getText('crisis.call')}
      aria-label={getText('crisis.callLabel', {name})}
      onPress={() => dialer.dialNumber(number)}
      {...buttonProps}
    />
  );
}
