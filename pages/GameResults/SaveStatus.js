import {Notice} from '../../components/states/Notice.js';
import {RetryNotice} from '../../components/states/RetryNotice.js';
import {getErrorMessage} from '../../logic/app/errorMessages.js';
import {getText} from '../../logic/localization/index.js';
import {useGameDelivery} from '../../logic/play/gameSaving.js';

/** Shows why `game` has not reached the server, or nothing if no save has failed. */
export function SaveStatus({game, saving}) {
  const {isDelayed, rejection, isRetrying, retryDelivery} = useGameDelivery(
    game.id,
  );

  if (saving.error) {
    return (
      <RetryNotice
        isError
        message={getErrorMessage(saving.error)}
        onRetry={() => saving.mutate(game)}
        testID="gameResults.saveStatus"
        retryTestID="gameResults.retry"
      />
    );
  }
  if (isDelayed) {
    return (
      <RetryNotice
        message={getText('play.results.notSent')}
        isRetrying={isRetrying}
        onRetry={retryDelivery}
        testID="gameResults.saveStatus"
        retryTestID="gameResults.retry"
      />
    );
  }
  return (
    <Notice
      isError
      message={rejection?.message}
      testID="gameResults.saveStatus"
    />
  );
}
