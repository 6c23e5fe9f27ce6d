import {scoreAnswers} from '@threefold/rules/trivia/scoring.js';
import {useState} from 'react';
import {Button} from '../../components/buttons/Button.js';
import {GamePage} from '../../components/play/GamePage.js';
import {ErrorState} from '../../components/states/ErrorState.js';
import {LoadingState} from '../../components/states/LoadingState.js';
import {getText} from '../../logic/localization/index.js';
import {isAcceptingAnswers} from '../../logic/play/gameState.js';
import {GameResults} from '../GameResults/GameResults.js';
import {AnswerButtons} from './AnswerButtons.js';
import {CardStack} from './CardStack.js';
import {EndCard} from './EndCard.js';
import {Feedback} from './Feedback.js';
import {GameStatus} from './GameStatus.js';
import {QuitGuard} from './QuitGuard.js';
import {useGame} from './useGame.js';
import {useGameAnnouncements} from './useGameAnnouncements.js';

export function DealtGame({setup, deal, onPlayAgain}) {
  const {game, question, saving, answerQuestion, quitGame} = useGame(
    setup,
    deal,
  );
  const [hasRequestedResults, setHasRequestedResults] = useState(false);
  const score = scoreAnswers(game.answers);
  useGameAnnouncements(game, question);

  if (hasRequestedResults || game.endReason === 'quit') {
    return (
      <GameResults
        game={game}
        score={score}
        saving={saving}
        onPlayAgain={onPlayAgain}
      />
    );
  }

  function renderEmptyStack() {
    if (game.endReason) {
      return <EndCard game={game} score={score} />;
    }
    if (deal.error && !deal.isFetching) {
      return <ErrorState error={deal.error} onRetry={deal.fetchNextPage} />;
    }
    return <LoadingState />;
  }

  const footer = game.endReason ? (
    <Button
      label={getText('play.game.showResults')}
      onPress={() => setHasRequestedResults(true)}
      testID="game.showResults"
    />
  ) : (
    <AnswerButtons
      disabled={!question || !isAcceptingAnswers(game)}
      onAnswer={(answer) => answerQuestion(question, answer)}
    />
  );

  return (
    <GamePage
      game={game}
      footer={footer}
      scrollViewProps={{alwaysBounceVertical: false}}
      testID="game">
      <GameStatus game={game} score={score} cardCount={deal.data.length} />
      <CardStack
        game={game}
        questions={deal.data}
        emptyContent={renderEmptyStack()}
        onAnswer={answerQuestion}
      />
      <Feedback answers={game.answers} />
      {!game.endReason && game.answers.length > 0 && (
        <QuitGuard game={game} xp={score.xp} onQuit={quitGame} />
      )}
    </GamePage>
  );
}
