import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useFormState} from 'react-hook-form';
import {getText} from '../../logic/localization/index.js';
import {ConfirmPopup} from '../popups/ConfirmPopup.js';

/** Asks before the member leaves a screen whose `form` has unsaved input. */
export function DiscardGuard({form}) {
  const navigation = useNavigation();
  const {isDirty} = useFormState({control: form.control});
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isDirty && !form.isSubmitting, ({data}) =>
    setBlockedAction(data.action),
  );

  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmPopup
      isDestructive
      title={getText('accounts.discard.title')}
      message={getText('accounts.discard.message')}
      confirmLabel={getText('accounts.discard.confirm')}
      cancelLabel={getText('accounts.discard.cancel')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
      testID="discardPopup"
    />
  );
}
