import {signInSchema} from '@threefold/rules/accounts/forms.js';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {
  EmailField,
  PasswordField,
} from '../../components/accounts/AccountFields.js';
import {Button} from '../../components/buttons/Button.js';
import {Touchable} from '../../components/buttons/Touchable.js';
import {WovenMark} from '../../components/graphics/WovenMark.js';
import {Column, Row} from '../../components/layout/Flex.js';
import {Page} from '../../components/layout/Page.js';
import {Notice} from '../../components/states/Notice.js';
import {AppText} from '../../components/text/AppText.js';
import {useAuthRequests} from '../../logic/accounts/requests.js';
import {useSession} from '../../logic/app/session.js';
import {useValidatedForm} from '../../logic/app/useValidatedForm.js';
import {useCrisisPanel} from '../../logic/crisis/crisisPanelContext.js';
import {getText} from '../../logic/localization/index.js';
import {SPACING} from '../../styles/metrics.js';
import {useIsKeyboardOpen} from './useIsKeyboardOpen.js';

const EXPLAINED_END_REASONS = ['unauthorized', 'account_deleted'];
// In a shorter window, the mark shrinks to keep the help link in view.
const MIN_FULL_BRAND_HEIGHT = 700;
const SMALL_MARK_WIDTH = 96;

function Brand() {
  const isShortWindow = useWindowDimensions().height < MIN_FULL_BRAND_HEIGHT;

  return (
    <Column gap="xs" style={styles.brand}>
      <WovenMark width={isShortWindow ? SMALL_MARK_WIDTH : undefined} />
      <AppText
        variant="display"
        aria-level={1}
        maxFontSizeMultiplier={1.3}
        style={styles.name}>
        {getText('common.appName')}
      </AppText>
      <AppText color="muted" align="center">
        {getText('accounts.welcome.tagline')}
      </AppText>
    </Column>
  );
}

function HelpLink() {
  const {openCrisisPanel} = useCrisisPanel();

  return (
    <Touchable
      onPress={() => openCrisisPanel()}
      style={styles.help}
      testID="welcome.help">
      <AppText variant="caption" color="muted" align="center">
        {getText('accounts.welcome.helpPrompt')}{' '}
        <AppText variant="label" color="teal" style={styles.link}>
          {getText('accounts.welcome.helpLink')}
        </AppText>
      </AppText>
    </Touchable>
  );
}

export function Welcome({navigation}) {
  const {endReason} = useSession();
  const isKeyboardOpen = useIsKeyboardOpen();
  const form = useValidatedForm({
    schema: signInSchema,
    defaultValues: {email: '', password: ''},
    onSubmit: useAuthRequests().signIn,
  });
  const openScreen = (name) =>
    navigation.navigate(name, {email: form.getValues('email')});

  return (
    <Page testID="welcome">
      <Column style={styles.content}>
        {/* Without the brand, the fields and their button fit above the keyboard. */}
        {!isKeyboardOpen && <Brand />}
        {EXPLAINED_END_REASONS.includes(endReason) && (
          <Notice
            message={getText(`accounts.welcome.${endReason}`)}
            testID="welcome.notice"
          />
        )}
        <EmailField form={form} nextName="password" testID="welcome.email" />
        <PasswordField form={form} testID="welcome.password" />
        <Notice isError message={form.submitError} testID="welcome.error" />
        <Button
          label={getText('accounts.welcome.signIn')}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
          testID="welcome.signIn"
        />
        <Row isWrapping gap="none" justify="center">
          <Button
            isCompact
            variant="text"
            label={getText('accounts.welcome.sendCode')}
            onPress={() => openScreen('CodeSignIn')}
            testID="welcome.sendCode"
          />
          <Button
            isCompact
            variant="text"
            label={getText('accounts.welcome.forgotPassword')}
            onPress={() => openScreen('PasswordReset')}
            testID="welcome.forgotPassword"
          />
        </Row>
        <Button
          variant="secondary"
          label={getText('accounts.welcome.signUp')}
          onPress={() => openScreen('SignUp')}
          testID="welcome.signUp"
        />
        <HelpLink />
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: 420,
    paddingHorizontal: SPACING.sm,
    width: '100%',
  },
  brand: {alignItems: 'center', marginBottom: SPACING.lg},
  name: {fontSize: 40, lineHeight: 52},
  help: {justifyContent: 'center'},
  link: {textDecorationLine: 'underline'},
});
