import {useNavigation} from '@react-navigation/native';
import {useAccountRequests} from '../../logic/accounts/requests.js';
import {useAction} from '../../logic/accounts/useAction.js';
import {useUser} from '../../logic/app/session.js';
import {getText} from '../../logic/localization/index.js';
import {Button} from '../buttons/Button.js';
import {IconTile} from '../graphics/IconTile.js';
import {Card} from '../layout/Card.js';
import {Column, Row} from '../layout/Flex.js';
import {AppText} from '../text/AppText.js';

/** Shows the address until it is confirmed, so that a typo gets noticed. */
export function ConfirmEmailCard({testID = 'confirmEmailCard'}) {
  const navigation = useNavigation();
  const user = useUser();
  const {requestEmailCode} = useAccountRequests();
  const sending = useAction(async () => {
    await requestEmailCode();
    navigation.navigate('ConfirmEmail');
  });

  if (user.emailConfirmed) {
    return null;
  }
  return (
    <Card testID={testID}>
      <Row>
        <IconTile icon="mark-email-unread" />
        <Column gap="none" isFlexible>
          <AppText variant="overline" color="muted" isHeading>
            {getText('accounts.confirmEmail.title')}
          </AppText>
          <AppText variant="strong">{user.email}</AppText>
        </Column>
      </Row>
      <AppText variant="caption" color="muted">
        {getText('accounts.confirmEmail.message')}
      </AppText>
      <Row isWrapping gap="xs">
        <Button
          isCompact
          variant="secondary"
          label={getText('accounts.confirmEmail.send')}
          isBusy={sending.isPending}
          onPress={sending.run}
          testID={`${testID}.send`}
        />
        <Button
          isCompact
          variant="text"
          label={getText('accounts.confirmEmail.change')}
          onPress={() => navigation.navigate('ChangeEmail')}
          testID={`${testID}.change`}
        />
      </Row>
    </Card>
  );
}
