import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {ConfirmPopup} from '../../components/popups/ConfirmPopup.js';
import {useServices} from '../../logic/app/dataLayerContext.js';
import {useToast} from '../../logic/app/toasts.js';
import {getText} from '../../logic/localization/index.js';
import {useGameSaving} from '../../logic/play/gameSaving.js';
import {endGame} from '../../logic/play/gameState.js';

/** While mounted, keeps the answers of `game` from being lost by navigation. */
export function QuitGuard({game, xp, onQuit}) {
  const navigation = useNavigation();
  const {clock} = useServices();
  const {showError} = useToast();
  const saving = useGameSaving();
  const [isConfirming, setIsConfirming] = useState(false);

  usePreventRemove(true, ({data: {action}}) => {
    if (action.type === 'GO_BACK') {
      setIsConfirming(true);
      return;
    }
    // Other navigation, such as the crisis panel's quick exit, must not wait.
    saving.mutateAsync(endGame(game, 'quit', clock.now())).catch(showError);
    navigation.dispatch(action);
  });

  if (!isConfirming) {
    return null;
  }

  return (
    <ConfirmPopup
      title={getText('play.quit.title')}
      message={getText(
        game.mode === 'timed' ? 'play.quit.timedMessage' : 'play.quit.message',
        {xp},
      )}
      confirmLabel={getText('play.quit.confirm')}
      cancelLabel={getText('play.quit.cancel')}
      onConfirm={onQuit}
      onCancel={() => setIsConfirming(false)}
    />
  );
}
