import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useAuthRequests} from '../../logic/accounts/requests.js';
import {useAction} from '../../logic/accounts/useAction.js';
import {useUser} from '../../logic/app/session.js';
import {getText} from '../../logic/localization/index.js';
import {Button} from '../buttons/Button.js';
import {Column} from '../layout/Flex.js';
import {PasswordField} from './AccountFields.js';

/** Asks a signed-in member for their password, and offers to reset it. */
export function CurrentPasswordField({testID, ...fieldProps}) {
  const navigation = useNavigation();
  const {email} = useUser();
  const {requestResetCode} = useAuthRequests();
  const codeRequest = useAction(async () => {
    await requestResetCode({email});
    navigation.navigate('ForgottenPassword');
  });

  return (
    <Column gap="none">
      <PasswordField testID={testID} {...fieldProps} />
      <Button
        isCompact
        variant="text"
        label={getText('accounts.passwordReset.request')}
        isBusy={codeRequest.isPending}
        onPress={codeRequest.run}
        style={styles.reset}
        testID={`${testID}.reset`}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  reset: {alignSelf: 'flex-end', paddingHorizontal: 0},
});
