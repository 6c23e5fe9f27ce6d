import {MODES} from '@threefold/rules/trivia/modes.js';
import {getBestScore} from '@threefold/rules/trivia/stats.js';
import {RadioRow} from '../../components/inputs/RadioRow.js';
import {ListGroup} from '../../components/layout/ListGroup.js';
import {getText} from '../../logic/localization/index.js';

const MODE_ICONS = {classic: 'style', timed: 'timer', 'sudden-death': 'bolt'};

function describeMode(mode, bestScore) {
  const description = getText(`play.modes.${mode}.description`);
  return bestScore > 0
    ? getText('play.home.modeWithBest', {description, score: bestScore})
    : description;
}

export function ModePicker({selection, stats, onChange}) {
  return (
    <ListGroup role="radiogroup" aria-label={getText('play.home.mode')}>
      {MODES.map((mode) => (
        <RadioRow
          key={mode}
          icon={MODE_ICONS[mode]}
          title={getText(`play.modes.${mode}.name`)}
          subtitle={describeMode(
            mode,
            getBestScore(stats, {...selection, mode}),
          )}
          isSelected={mode === selection.mode}
          onPress={() => onChange(mode)}
          testID={`playHome.mode.${mode}`}
        />
      ))}
    </ListGroup>
  );
}
