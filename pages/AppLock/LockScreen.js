import {useState} from 'react';
import {ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {PinPrompt} from '../../components/accounts/PinPrompt.js';
import {SignOutPopup} from '../../components/accounts/SignOutPopup.js';
import {Button} from '../../components/buttons/Button.js';
import {HelpButton} from '../../components/crisis/HelpButtons.js';
import {WovenMark} from '../../components/graphics/WovenMark.js';
import {useAppLock} from '../../logic/accounts/appLock.js';
import {getText} from '../../logic/localization/index.js';
import {PAGE_CONTENT, SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {useExitOnBack} from './useExitOnBack.js';

// Not a `Page`, which would show the Circle's alerts.
export function LockScreen() {
  const styles = useStyles();
  const {unlockApp} = useAppLock();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  useExitOnBack();

  return (
    <SafeAreaView style={styles.screen} testID="appLock">
      <ScrollView contentContainerStyle={styles.content}>
        <WovenMark width={96} />
        <PinPrompt onVerified={unlockApp} testID="appLock.pin" />
        <Button
          isCompact
          variant="text"
          label={getText('accounts.pin.forgot')}
          onPress={() => setIsSignOutOpen(true)}
          testID="appLock.forgot"
        />
      </ScrollView>
      <HelpButton
        isCompact
        variant="secondary"
        style={styles.help}
        testID="appLock.help"
      />
      {isSignOutOpen && (
        <SignOutPopup
          message={getText('accounts.pin.forgotMessage')}
          onCancel={() => setIsSignOutOpen(false)}
        />
      )}
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: {backgroundColor: colors.page, inset: 0, position: 'absolute'},
  content: {...PAGE_CONTENT, alignItems: 'center', justifyContent: 'center'},
  help: {alignSelf: 'center', marginBottom: SPACING.lg, marginTop: SPACING.sm},
}));
