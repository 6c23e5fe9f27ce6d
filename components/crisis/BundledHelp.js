import {getBundledHelpLines} from '../../logic/crisis/helpLines.js';
import {useDialer} from '../../logic/crisis/useDialer.js';
import {getText} from '../../logic/localization/index.js';
import {Card} from '../layout/Card.js';
import {Notice} from '../states/Notice.js';
import {AppText} from '../text/AppText.js';
import {EmergencyCall} from './EmergencyCall.js';
import {HelpLineList} from './HelpLineList.js';

/** Help for the phone's region that needs no store, network or navigation. */
export function BundledHelp({services}) {
  const dialer = useDialer(services.dialer);
  const {items, emergencyNumber} = getBundledHelpLines(
    services.locale.getCountry(),
  );

  return (
    <Card testID="bundledHelp">
      <AppText variant="title">{getText('common.startup.helpTitle')}</AppText>
      <EmergencyCall emergencyNumber={emergencyNumber} dialer={dialer} />
      <Notice isError message={dialer.errorMessage} />
      <HelpLineList helpLines={items} dialer={dialer} />
    </Card>
  );
}
