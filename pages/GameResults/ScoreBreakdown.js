import {
  XP_PER_BONUS,
  XP_PER_CORRECT_ANSWER,
} from '@threefold/rules/trivia/scoring.js';
import {ListGroup} from '../../components/layout/ListGroup.js';
import {ListRow} from '../../components/layout/ListRow.js';
import {AppText} from '../../components/text/AppText.js';
import {getText} from '../../logic/localization/index.js';

function XpGain({xp, testID}) {
  return (
    <AppText variant="strong" color={xp > 0 ? 'teal' : 'muted'} testID={testID}>
      {getText('play.xpGain', {xp})}
    </AppText>
  );
}

export function ScoreBreakdown({score}) {
  return (
    <ListGroup>
      <ListRow
        icon="check-circle"
        title={getText('play.results.correctAnswers')}
        subtitle={getText('play.results.correctDetail', {
          count: score.correctCount,
          xp: XP_PER_CORRECT_ANSWER,
        })}
        trailing={<XpGain xp={score.baseXp} testID="gameResults.baseXp" />}
      />
      <ListRow
        icon="auto-awesome"
        title={getText('play.results.bonuses')}
        subtitle={getText('play.results.bonusDetail', {
          count: score.bonusCount,
          xp: XP_PER_BONUS,
          runLength: score.longestRunLength,
        })}
        trailing={<XpGain xp={score.bonusXp} testID="gameResults.bonusXp" />}
      />
    </ListGroup>
  );
}
