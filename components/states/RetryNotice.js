import {getText} from '../../logic/localization/index.js';
import {Button} from '../buttons/Button.js';
import {Notice} from './Notice.js';

/** A `Notice` about a failed request, with a Retry button. */
export function RetryNotice({
  isRetrying,
  onRetry,
  retryTestID,
  ...noticeProps
}) {
  return (
    <Notice
      icon={noticeProps.isError ? undefined : 'cloud-off'}
      {...noticeProps}>
      <Button
        isCompact
        variant="secondary"
        icon="refresh"
        label={getText('common.retry')}
        isBusy={isRetrying}
        onPress={() => onRetry()}
        testID={retryTestID}
      />
    </Notice>
  );
}
