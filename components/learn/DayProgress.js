import {findCompletion} from '@threefold/rules/plans/pacing.js';
import {View} from 'react-native';
import {getText} from '../../logic/localization/index.js';
import {STRAND_COLORS} from '../../styles/palette.js';
import {createThemedStyles} from '../../styles/theme.js';

const MAX_SPACED_DAY_COUNT = 14;

/** A segment for each day of `enrollment`, for use on a `HeroCard`. */
export function DayProgress({enrollment, currentLessonId}) {
  const styles = useStyles();
  const {lessons} = enrollment;
  const completedCount = lessons.filter(({id}) =>
    findCompletion(enrollment, id),
  ).length;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={getText('learn.daysCompleted', {
        completed: completedCount,
        days: lessons.length,
      })}
      aria-valuemin={0}
      aria-valuemax={lessons.length}
      aria-valuenow={completedCount}
      style={[
        styles.row,
        lessons.length > MAX_SPACED_DAY_COUNT && styles.denseRow,
      ]}>
      {lessons.map(({id}) => (
        <View
          key={id}
          style={[
            styles.segment,
            findCompletion(enrollment, id) && styles.completed,
            id === currentLessonId && styles.current,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {flexDirection: 'row', gap: 5},
  denseRow: {gap: 2},
  segment: {
    backgroundColor: colors.onHero,
    borderRadius: 3,
    flex: 1,
    height: 6,
    opacity: 0.3,
  },
  completed: {opacity: 1},
  current: {backgroundColor: STRAND_COLORS.god, opacity: 1},
}));
