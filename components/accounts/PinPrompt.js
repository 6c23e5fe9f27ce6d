import {useState} from 'react';
import {useAppLock} from '../../logic/accounts/appLock.js';
import {useAccountRequests} from '../../logic/accounts/requests.js';
import {getText} from '../../logic/localization/index.js';
import {PinPad} from './PinPad.js';

/** Asks for the current PIN, and signs out after the last wrong attempt. */
export function PinPrompt({onVerified, testID}) {
  const {verifyPin} = useAppLock();
  const {signOut} = useAccountRequests();
  const [error, setError] = useState(null);

  async function submitPin(pin) {
    const {isCorrect, remainingAttemptCount} = await verifyPin(pin);
    if (isCorrect) {
      await onVerified();
    } else if (remainingAttemptCount > 0) {
      setError(getText('accounts.pin.wrong', {count: remainingAttemptCount}));
    } else {
      await signOut();
    }
  }

  return (
    <PinPad
      title={getText('accounts.pin.enter')}
      error={error}
      onComplete={submitPin}
      testID={testID}
    />
  );
}
