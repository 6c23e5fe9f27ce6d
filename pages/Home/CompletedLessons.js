import {DIMENSIONS} from '@threefold/rules/dimensions.js';
import {StyleSheet} from 'react-native';
import {ProgressBar} from '../../components/graphics/ProgressBar.js';
import {Card} from '../../components/layout/Card.js';
import {Row} from '../../components/layout/Flex.js';
import {AppText} from '../../components/text/AppText.js';
import {useEnrollments} from '../../logic/learn/enrollments.js';
import {getText} from '../../logic/localization/index.js';
import {STRAND_COLORS} from '../../styles/palette.js';

// The bars' scale grows in steps, so a first lesson does not fill its bar.
const SCALE_STEP = 10;

function countCompletions(enrollments, dimension) {
  return enrollments
    .filter(({plan}) => plan.dimension === dimension)
    .reduce((sum, {completions}) => sum + completions.length, 0);
}

export function CompletedLessons() {
  const enrollments = useEnrollments();
  const rows = DIMENSIONS.map((dimension) => ({
    dimension,
    label: getText(`common.dimensions.${dimension}`),
    count: countCompletions(enrollments, dimension),
  }));
  const highestCount = Math.max(1, ...rows.map(({count}) => count));
  const scale = Math.ceil(highestCount / SCALE_STEP) * SCALE_STEP;

  return (
    <Card>
      <AppText variant="overline" color="muted" isHeading>
        {getText('learn.home.lessonsCompleted')}
      </AppText>
      {rows.map(({dimension, label, count}) => (
        <Row key={dimension} gap="sm">
          <AppText style={styles.label}>{label}</AppText>
          <ProgressBar
            fraction={count / scale}
            fillColor={STRAND_COLORS[dimension]}
            label={getText('learn.home.dimensionCount', {
              dimension: label,
              count,
            })}
            style={styles.bar}
          />
          <AppText
            variant="strong"
            align="right"
            style={styles.count}
            testID={`home.completed.${dimension}`}>
            {count}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: {minWidth: 58},
  bar: {flex: 1},
  count: {minWidth: 22},
});
