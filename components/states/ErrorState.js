import {
  getErrorMessage,
  isOfflineError,
} from '../../logic/app/errorMessages.js';
import {getText} from '../../logic/localization/index.js';
import {Button} from '../buttons/Button.js';
import {EmptyState} from './EmptyState.js';

export function ErrorState({
  error,
  title = getText('common.errors.title'),
  offlineTitle = getText('common.errors.offlineTitle'),
  onRetry,
}) {
  const isOffline = isOfflineError(error);

  return (
    <EmptyState
      icon={isOffline ? 'cloud-off' : 'error-outline'}
      title={isOffline ? offlineTitle : title}
      message={getErrorMessage(error)}
      testID="errorState">
      <Button
        label={getText('common.retry')}
        icon="refresh"
        onPress={() => onRetry()}
        testID="errorState.retry"
      />
    </EmptyState>
  );
}
