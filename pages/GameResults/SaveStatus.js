import {Button} from '../../components/buttons/Button.js';
import {Row} from '../../components/layout/Flex.js';
import {Notice} from '../../components/states/Notice.js';
import {getErrorMessage} from '../../logic/app/errorMessages.js';
import {getText} from '../../logic/localization/index.js';
import {useGameDelivery} from '../../logic/play/gameSaving.js';

function RetryButton(buttonProps) {
  return (
    <Row>
      <Button
        isCompact
        variant="secondary"
        icon="refresh"
        label={getText('common.retry')}
        testID="gameResults.retry"
        {...buttonProps}
      />
    </Row>
  );
}

/** Shows why `game` has not reached the server, or nothing if all is well. */
export function SaveStatus({game, saving}) {
  const {isDelayed, rejection, isRetrying, retryDelivery} = useGameDelivery(
    game.id,
  );

  if (saving.error) {
    return (
      <Notice
        isError
        message={getErrorMessage(saving.error)}
        testID="gameResults.saveStatus">
        <RetryButton onPress={() => saving.mutate(game)} />
      </Notice>
    );
  }
  if (isDelayed) {
    return (
      <Notice
        icon="cloud-off"
        message={getText('play.results.notSent')}
        testID="gameResults.saveStatus">
        <RetryButton isBusy={isRetrying} onPress={retryDelivery} />
      </Notice>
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
