import {MODES} from '@threefold/rules/trivia/modes.js';
import {getBestScore} from '@threefold/rules/trivia/stats.js';
import {Icon} from '../../components/graphics/Icon.js';
import {IconTile} from '../../components/graphics/IconTile.js';
import {Card} from '../../components/layout/Card.js';
import {Column, Row} from '../../components/layout/Flex.js';
import {AppText} from '../../components/text/AppText.js';
import {getText} from '../../logic/localization/index.js';
import {SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';

const MODE_ICONS = {classic: 'style', timed: 'timer', 'sudden-death': 'bolt'};

function ModeOption({mode, bestScore, isSelected, onPress}) {
  const styles = useStyles();

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
      testID={`playHome.mode.${mode}`}>
      <IconTile icon={MODE_ICONS[mode]} size={44} />
      <Column gap="none" isFlexible>
        <Row isWrapping gap="none" style={styles.heading}>
          <AppText variant="strong">
            {getText(`play.modes.${mode}.name`)}
          </AppText>
          {bestScore > 0 && (
            <AppText variant="small" color="reward">
              {getText('play.home.best', {score: bestScore})}
            </AppText>
          )}
        </Row>
        <AppText variant="caption" color="muted">
          {getText(`play.modes.${mode}.description`)}
        </AppText>
      </Column>
      <Icon
        name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
        color={isSelected ? 'teal' : 'muted'}
      />
    </Card>
  );
}

export function ModePicker({selection, stats, onChange}) {
  return (
    <Column gap="sm" role="radiogroup" aria-label={getText('play.home.mode')}>
      {MODES.map((mode) => (
        <ModeOption
          key={mode}
          mode={mode}
          bestScore={getBestScore(stats, {...selection, mode})}
          isSelected={mode === selection.mode}
          onPress={() => onChange(mode)}
        />
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    alignItems: 'center',
    borderColor: colors.card,
    borderWidth: 2,
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
  },
  selected: {borderColor: colors.teal},
  heading: {columnGap: SPACING.sm},
}));
