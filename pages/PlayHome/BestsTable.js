import {MODES} from '@threefold/rules/trivia/modes.js';
import {CATEGORIES} from '@threefold/rules/trivia/questions.js';
import {getBestScore} from '@threefold/rules/trivia/stats.js';
import {StyleSheet} from 'react-native';
import {Row} from '../../components/layout/Flex.js';
import {ListGroup} from '../../components/layout/ListGroup.js';
import {AppText} from '../../components/text/AppText.js';
import {getText} from '../../logic/localization/index.js';
import {formatGameTitle} from '../../logic/play/gameText.js';

// Four columns fit 320 points only up to this scale. ModePicker shows the same
// scores at any text size.
const MAX_FONT_SCALE = 1.2;

function TableText(textProps) {
  return <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} {...textProps} />;
}

function ScoreCell({stats, mode, category}) {
  const score = getBestScore(stats, {mode, category});
  const label = getText(
    score > 0 ? 'play.home.bestLabel' : 'play.home.noBestLabel',
    {game: formatGameTitle({mode, category}), score},
  );

  return (
    <TableText
      role="cell"
      aria-label={label}
      variant="strong"
      color={score > 0 ? 'teal' : 'muted'}
      align="center"
      style={styles.scoreColumn}
      testID={`playHome.best.${mode}.${category}`}>
      {score > 0 ? score : '–'}
    </TableText>
  );
}

export function BestsTable({stats}) {
  return (
    <ListGroup role="table" aria-label={getText('play.home.bests')}>
      <Row role="row" gap="none" style={styles.row}>
        <TableText
          role="columnheader"
          variant="small"
          color="muted"
          style={styles.nameColumn}>
          {getText('play.home.bestsUnit')}
        </TableText>
        {MODES.map((mode) => (
          <TableText
            key={mode}
            role="columnheader"
            variant="small"
            color="muted"
            align="center"
            style={styles.scoreColumn}>
            {getText(`play.modes.${mode}.name`)}
          </TableText>
        ))}
      </Row>
      {CATEGORIES.map((category) => (
        <Row key={category} role="row" gap="none" style={styles.row}>
          <TableText role="rowheader" variant="label" style={styles.nameColumn}>
            {getText(`play.categories.${category}`)}
          </TableText>
          {MODES.map((mode) => (
            <ScoreCell
              key={mode}
              stats={stats}
              mode={mode}
              category={category}
            />
          ))}
        </Row>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: 14, paddingVertical: 10},
  nameColumn: {flex: 2},
  scoreColumn: {flex: 1},
});
