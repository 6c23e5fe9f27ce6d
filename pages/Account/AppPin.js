import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {PinPad} from '../../components/accounts/PinPad.js';
import {PinPrompt} from '../../components/accounts/PinPrompt.js';
import {Column} from '../../components/layout/Flex.js';
import {ListGroup} from '../../components/layout/ListGroup.js';
import {ListRow} from '../../components/layout/ListRow.js';
import {Page} from '../../components/layout/Page.js';
import {AppText} from '../../components/text/AppText.js';
import {PIN_LENGTH, useAppLock} from '../../logic/accounts/appLock.js';
import {getText} from '../../logic/localization/index.js';
import {useSaveAndGoBack} from './useSaveAndGoBack.js';

function NewPinEntry({onSave}) {
  const [firstPin, setFirstPin] = useState(null);
  const [error, setError] = useState(null);

  async function submitPin(pin) {
    if (firstPin === null) {
      setFirstPin(pin);
      setError(null);
    } else if (pin === firstPin) {
      await onSave(pin);
    } else {
      setFirstPin(null);
      setError(getText('accounts.pin.mismatch'));
    }
  }

  return (
    <PinPad
      title={getText(
        firstPin === null ? 'accounts.pin.choose' : 'accounts.pin.repeat',
        {length: PIN_LENGTH},
      )}
      error={error}
      onComplete={submitPin}
      testID="appPin.newPin"
    />
  );
}

export function AppPin() {
  const appLock = useAppLock();
  const [step, setStep] = useState(appLock.hasPin ? 'menu' : 'newPin');
  const savePin = useSaveAndGoBack(
    appLock.savePin,
    getText('accounts.pin.saved'),
  );
  const removePin = useSaveAndGoBack(
    appLock.removePin,
    getText('accounts.pin.removed'),
  );

  return (
    <Page title={getText('accounts.pin.title')} testID="appPin">
      <AppText color="muted">{getText('accounts.pin.explanation')}</AppText>
      {step === 'menu' && (
        <ListGroup>
          <ListRow
            icon="dialpad"
            title={getText('accounts.pin.change')}
            onPress={() => setStep('verifyChange')}
            testID="appPin.change"
          />
          <ListRow
            icon="lock-open"
            title={getText('accounts.pin.turnOff')}
            onPress={() => setStep('verifyRemoval')}
            testID="appPin.turnOff"
          />
        </ListGroup>
      )}
      <Column style={styles.keypad}>
        {step === 'verifyChange' && (
          <PinPrompt
            onVerified={() => setStep('newPin')}
            testID="appPin.currentPin"
          />
        )}
        {step === 'verifyRemoval' && (
          <PinPrompt onVerified={removePin} testID="appPin.currentPin" />
        )}
        {step === 'newPin' && <NewPinEntry onSave={savePin} />}
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  keypad: {flexGrow: 1, justifyContent: 'center'},
});
