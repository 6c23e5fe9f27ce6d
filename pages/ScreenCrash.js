import {useNavigation} from '@react-navigation/native';
import {Button} from '../components/buttons/Button.js';
import {HelpButton} from '../components/crisis/HelpButtons.js';
import {Page} from '../components/layout/Page.js';
import {EmptyState} from '../components/states/EmptyState.js';
import {getText} from '../logic/localization/index.js';

/** The error boundary's fallback for a screen that threw while rendering. */
export function ScreenCrash({resetErrorBoundary}) {
  const navigation = useNavigation();

  return (
    <Page title={getText('common.appName')} leading="none" testID="screenCrash">
      <EmptyState
        icon="healing"
        title={getText('common.crash.title')}
        message={getText('common.crash.message')}>
        {navigation.canGoBack() && (
          <Button
            label={getText('common.crash.goBack')}
            onPress={() => navigation.goBack()}
            testID="screenCrash.back"
          />
        )}
        <Button
          variant="secondary"
          label={getText('common.retry')}
          onPress={() => resetErrorBoundary()}
          testID="screenCrash.retry"
        />
        <HelpButton variant="text" testID="screenCrash.help" />
      </EmptyState>
    </Page>
  );
}
