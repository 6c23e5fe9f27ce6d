import {useNavigation, useRoute} from '@react-navigation/native';
import {useLayoutEffect, useState} from 'react';
import {Button} from '../../components/buttons/Button.js';
import {GamePage} from '../../components/play/GamePage.js';
import {EmptyState} from '../../components/states/EmptyState.js';
import {QueryState} from '../../components/states/QueryState.js';
import {useServices} from '../../logic/app/dataLayerContext.js';
import {getText} from '../../logic/localization/index.js';
import {useDeal} from '../../logic/play/useDeal.js';
import {DealtGame} from './DealtGame.js';

export function Game() {
  const navigation = useNavigation();
  const {mode, category} = useRoute().params;
  const {createId} = useServices();
  const [id, setId] = useState(() => createId());
  const setup = {id, mode, category};
  const deal = useDeal(setup);

  // On iOS, a swipe to the right from the edge would otherwise close the screen.
  useLayoutEffect(() => {
    navigation.setOptions({gestureEnabled: false});
  }, [navigation]);

  if (deal.data?.length > 0) {
    return (
      <DealtGame
        key={id}
        setup={setup}
        deal={deal}
        onPlayAgain={() => setId(createId())}
      />
    );
  }

  return (
    <GamePage game={setup} testID="game">
      <QueryState query={deal}>
        {() => (
          <EmptyState
            icon="style"
            title={getText('play.game.emptyTitle')}
            message={getText('play.game.emptyMessage')}>
            <Button
              label={getText('play.game.chooseCategory')}
              onPress={() => navigation.goBack()}
            />
          </EmptyState>
        )}
      </QueryState>
    </GamePage>
  );
}
