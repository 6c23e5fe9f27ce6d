import {addDays} from '@threefold/rules/localDates.js';
import moment from 'moment';
import {View} from 'react-native';
import {getText} from '../../logic/localization/index.js';
import {formatXp} from '../../logic/play/gameText.js';
import {SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {Icon} from '../graphics/Icon.js';
import {Card} from '../layout/Card.js';
import {Column, Row} from '../layout/Flex.js';
import {AppText} from '../text/AppText.js';
import {RewardBadge} from './RewardBadge.js';

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];
const MARKER_SIZE = 30;

function getStreakHint({playedDates, streakDays, today}) {
  if (playedDates.includes(today)) {
    return getText('play.streak.extended');
  }
  return getText(streakDays > 0 ? 'play.streak.extend' : 'play.streak.start');
}

function DayMarker({date, isPlayed, isToday}) {
  const styles = useStyles();
  const label = getText(
    isPlayed ? 'play.streak.played' : 'play.streak.notPlayed',
    {day: moment(date).format('dddd')},
  );

  return (
    <View accessible role="img" aria-label={label} style={styles.day}>
      <View
        style={[
          styles.marker,
          isToday && styles.todayMarker,
          isPlayed && styles.playedMarker,
        ]}>
        {isPlayed && <Icon name="check" size={18} color="onTeal" />}
      </View>
      <AppText
        variant="small"
        color={isToday ? 'teal' : 'muted'}
        maxFontSizeMultiplier={1.3}>
        {moment(date).format('ddd')}
      </AppText>
    </View>
  );
}

/** The streak, the total XP and the last seven days. */
export function StreakCard({stats, testID}) {
  const styles = useStyles();
  const {playedDates, streakDays, today, xp} = stats;
  const dates = DAY_OFFSETS.map((offset) => addDays(today, offset));

  return (
    <Card style={styles.card}>
      <Column gap="xs">
        <Row isWrapping gap="xs">
          <Icon
            name="local-fire-department"
            size={28}
            color={streakDays > 0 ? 'flame' : 'line'}
          />
          <AppText
            variant="title"
            style={styles.streak}
            testID={`${testID}.streak`}>
            {getText('play.streak.days', {count: streakDays})}
          </AppText>
          <RewardBadge label={formatXp(xp)} testID={`${testID}.totalXp`} />
        </Row>
        <AppText variant="caption" color="muted">
          {getStreakHint(stats)}
        </AppText>
      </Column>
      <Row
        gap="none"
        justify="space-between"
        role="group"
        aria-label={getText('play.streak.lastSevenDays')}>
        {dates.map((date) => (
          <DayMarker
            key={date}
            date={date}
            isPlayed={playedDates.includes(date)}
            isToday={date === today}
          />
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {gap: SPACING.md},
  streak: {flexGrow: 1},
  day: {alignItems: 'center', flex: 1, gap: SPACING.xs},
  marker: {
    alignItems: 'center',
    backgroundColor: colors.track,
    borderRadius: MARKER_SIZE / 2,
    height: MARKER_SIZE,
    justifyContent: 'center',
    width: MARKER_SIZE,
  },
  todayMarker: {
    backgroundColor: colors.card,
    borderColor: colors.teal,
    borderWidth: 2,
  },
  playedMarker: {backgroundColor: colors.teal},
}));
