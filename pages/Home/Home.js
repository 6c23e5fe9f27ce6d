import moment from 'moment';
import {useEffect} from 'react';
import {ConfirmEmailCard} from '../../components/accounts/ConfirmEmailCard.js';
import {IconButton} from '../../components/buttons/IconButton.js';
import {Page} from '../../components/layout/Page.js';
import {SyncStatus} from '../../components/states/SyncStatus.js';
import {AppText} from '../../components/text/AppText.js';
import {useUser} from '../../logic/app/session.js';
import {useNow} from '../../logic/app/useNow.js';
import {getText} from '../../logic/localization/index.js';
import {CompletedLessons} from './CompletedLessons.js';
import {PlanSteps} from './PlanSteps.js';
import {Shortcuts} from './Shortcuts.js';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;
const CATALOGUE_PRELOAD_DELAY_MS = 500;

function getDayPeriod(nowMs) {
  const hour = moment(nowMs).hour();
  if (hour < AFTERNOON_START_HOUR) {
    return 'morning';
  }
  return hour < EVENING_START_HOUR ? 'afternoon' : 'evening';
}

export function Home({navigation}) {
  const {displayName} = useUser();
  const nowMs = useNow();

  // Mounts the catalogue while the member reads Home, so its tab opens at once.
  useEffect(() => {
    const timer = setTimeout(() => {
      if (navigation.isFocused()) {
        navigation.preload('LearnTab');
      }
    }, CATALOGUE_PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [navigation]);

  return (
    <Page
      title={getText('common.appName')}
      leading="none"
      actions={
        <IconButton
          icon="settings"
          label={getText('learn.home.settings')}
          onPress={() => navigation.navigate('Settings')}
          testID="home.settings"
        />
      }
      banner={<SyncStatus />}
      testID="home">
      <AppText
        variant="display"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        testID="home.greeting">
        {getText(`learn.home.${getDayPeriod(nowMs)}`, {name: displayName})}
      </AppText>
      <PlanSteps nowMs={nowMs} />
      <Shortcuts />
      <ConfirmEmailCard />
      <CompletedLessons />
    </Page>
  );
}
