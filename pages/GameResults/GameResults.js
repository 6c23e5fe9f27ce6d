import {useNavigation} from '@react-navigation/native';
import {getBestScore} from '@threefold/rules/trivia/stats.js';
import {FlatList, StyleSheet} from 'react-native';
import {Button} from '../../components/buttons/Button.js';
import {Column, Row} from '../../components/layout/Flex.js';
import {GamePage} from '../../components/play/GamePage.js';
import {Section} from '../../components/layout/Section.js';
import {StreakCard} from '../../components/play/StreakCard.js';
import {getText} from '../../logic/localization/index.js';
import {usePlayerStats} from '../../logic/play/usePlayerStats.js';
import {PAGE_CONTENT} from '../../styles/metrics.js';
import {MissedCard} from './MissedCard.js';
import {SaveStatus} from './SaveStatus.js';
import {ScoreBreakdown} from './ScoreBreakdown.js';
import {ScoreSummary} from './ScoreSummary.js';

/** `saving` is the mutation that stores `game` on the phone. */
export function GameResults({game, score, saving, onPlayAgain}) {
  const navigation = useNavigation();
  const stats = usePlayerStats().data;
  const missedQuestions = game.answers
    .filter(({isCorrect}) => !isCorrect)
    .map(({question}) => question);

  const header = (
    <Column>
      <SaveStatus game={game} saving={saving} />
      <ScoreSummary
        score={score}
        answerCount={game.answers.length}
        bestScore={stats ? getBestScore(stats, game) : 0}
        isNewBest={saving.data?.isNewBest}
      />
      <ScoreBreakdown score={score} />
      {stats && <StreakCard stats={stats} testID="gameResults" />}
      {missedQuestions.length > 0 && (
        <Section
          title={getText('play.results.missed', {
            count: missedQuestions.length,
          })}
        />
      )}
    </Column>
  );
  const footer = (
    <Row isWrapping>
      <Button
        variant="secondary"
        label={getText('common.done')}
        onPress={() => navigation.goBack()}
        style={styles.button}
        testID="gameResults.done"
      />
      <Button
        icon="replay"
        label={getText('play.results.playAgain')}
        onPress={onPlayAgain}
        style={styles.button}
        testID="gameResults.playAgain"
      />
    </Row>
  );

  return (
    <GamePage
      game={game}
      footer={footer}
      isScrollable={false}
      testID="gameResults">
      <FlatList
        data={missedQuestions}
        renderItem={({item}) => <MissedCard question={item} />}
        ListHeaderComponent={header}
        contentContainerStyle={PAGE_CONTENT}
      />
    </GamePage>
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1}});
