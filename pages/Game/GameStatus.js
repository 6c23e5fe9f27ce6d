import {StyleSheet} from 'react-native';
import {Icon} from '../../components/graphics/Icon.js';
import {ProgressBar} from '../../components/graphics/ProgressBar.js';
import {Row} from '../../components/layout/Flex.js';
import {RewardBadge} from '../../components/play/RewardBadge.js';
import {ScaleIn} from '../../components/play/ScaleIn.js';
import {AppText} from '../../components/text/AppText.js';
import {getText} from '../../logic/localization/index.js';
import {formatXp} from '../../logic/play/gameText.js';
import {Countdown} from './Countdown.js';

function CardProgress({answerCount, cardCount}) {
  const cardNumber = Math.min(answerCount + 1, cardCount);

  return (
    <Row isFlexible>
      <ProgressBar
        fraction={answerCount / cardCount}
        label={getText('play.game.progressLabel')}
        style={styles.flexible}
      />
      <AppText variant="label" testID="game.progress">
        {getText('play.game.progress', {cardNumber, cardCount})}
      </AppText>
    </Row>
  );
}

function RunLength({count}) {
  return (
    <Row isFlexible gap="xs">
      <Icon name="bolt" color="flame" />
      <AppText variant="strong" style={styles.flexible} testID="game.runLength">
        {getText('play.game.runLength', {count})}
      </AppText>
    </Row>
  );
}

export function GameStatus({game, score, cardCount}) {
  return (
    <Row>
      {game.mode === 'classic' && (
        <CardProgress answerCount={game.answers.length} cardCount={cardCount} />
      )}
      {game.mode === 'timed' && <Countdown game={game} />}
      {game.mode === 'sudden-death' && (
        <RunLength count={score.longestRunLength} />
      )}
      <ScaleIn key={score.xp} initialScale={1.25}>
        <RewardBadge label={formatXp(score.xp)} testID="game.xp" />
      </ScaleIn>
    </Row>
  );
}

const styles = StyleSheet.create({flexible: {flex: 1}});
