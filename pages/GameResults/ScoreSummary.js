import {WovenMark} from '../../components/graphics/WovenMark.js';
import {Card} from '../../components/layout/Card.js';
import {RewardBadge} from '../../components/play/RewardBadge.js';
import {ScaleIn} from '../../components/play/ScaleIn.js';
import {AppText} from '../../components/text/AppText.js';
import {getText} from '../../logic/localization/index.js';
import {formatXp} from '../../logic/play/gameText.js';
import {SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';

const HEADLINES = [
  {minAccuracy: 1, key: 'perfect'},
  {minAccuracy: 0.75, key: 'high'},
  {minAccuracy: 0.5, key: 'medium'},
  {minAccuracy: 0, key: 'low'},
];

export function ScoreSummary({score, answerCount, bestScore, isNewBest}) {
  const styles = useStyles();
  const accuracy = answerCount > 0 ? score.correctCount / answerCount : 0;
  const headline = HEADLINES.find(({minAccuracy}) => accuracy >= minAccuracy);

  return (
    <Card style={styles.card}>
      <WovenMark width={72} />
      <AppText variant="title" color="onHero" align="center">
        {getText(`play.results.headlines.${headline.key}`)}
      </AppText>
      <ScaleIn>
        <AppText
          variant="display"
          color="onHero"
          isHeading={false}
          maxFontSizeMultiplier={1.2}
          style={styles.xp}
          testID="gameResults.xp">
          {formatXp(score.xp)}
        </AppText>
      </ScaleIn>
      <AppText color="onHero" align="center" testID="gameResults.correctCount">
        {getText('play.game.correctCount', {
          correctCount: score.correctCount,
          count: answerCount,
        })}
      </AppText>
      {isNewBest && (
        <ScaleIn initialScale={0.2}>
          <RewardBadge
            icon="emoji-events"
            label={getText('play.results.newBest')}
            testID="gameResults.newBest"
          />
        </ScaleIn>
      )}
      {!isNewBest && bestScore > 0 && (
        <AppText variant="label" color="onHero" testID="gameResults.best">
          {getText('play.results.best', {score: bestScore})}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    alignItems: 'center',
    backgroundColor: colors.hero,
    gap: 6,
    paddingVertical: SPACING.xl,
  },
  xp: {fontSize: 48, lineHeight: 58},
}));
