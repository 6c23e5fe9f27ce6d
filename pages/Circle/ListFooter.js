import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/buttons/Button.js';
import {ActionRow} from '../../components/layout/ActionRow.js';
import {Card} from '../../components/layout/Card.js';
import {Section} from '../../components/layout/Section.js';
import {useServices} from '../../logic/app/dataLayerContext.js';
import {useUser} from '../../logic/app/session.js';
import {useToast} from '../../logic/app/toasts.js';
import {getText} from '../../logic/localization/index.js';

export function ListFooter({hasBlockedPeople}) {
  const navigation = useNavigation();
  const {share} = useServices();
  const {showError} = useToast();
  const {username} = useUser();

  function shareUsername() {
    share
      .shareText(getText('circle.ownUsername.invitation', {username}))
      .catch(showError);
  }

  return (
    <Section title={getText('circle.ownUsername.title')}>
      <Card>
        <ActionRow
          title={`@${username}`}
          subtitle={getText('circle.ownUsername.hint')}>
          <Button
            isCompact
            variant="secondary"
            icon="share"
            label={getText('circle.ownUsername.share')}
            aria-label={getText('circle.ownUsername.shareLabel')}
            onPress={shareUsername}
            testID="circle.shareUsername"
          />
        </ActionRow>
      </Card>
      {hasBlockedPeople && (
        <Button
          isCompact
          variant="text"
          icon="block"
          label={getText('circle.blocked.title')}
          onPress={() => navigation.navigate('BlockedPeople')}
          testID="circle.blockedPeople"
        />
      )}
    </Section>
  );
}
