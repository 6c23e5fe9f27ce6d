import {View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Icon} from '../../components/graphics/Icon.js';
import {AppText} from '../../components/text/AppText.js';
import {getText} from '../../logic/localization/index.js';
import {CORNER_RADIUS, SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';

const DELETE_DISTANCE = 110;

/** Calls `onDelete` after a swipe to the left. */
export function SwipeToDelete({onDelete, children}) {
  const styles = useStyles();

  const renderBackground = () => (
    <View aria-hidden style={styles.background}>
      <Icon name="delete-outline" color="onUrgent" />
      <AppText variant="strong" color="onUrgent">
        {getText('common.delete')}
      </AppText>
    </View>
  );

  return (
    <Swipeable
      rightThreshold={DELETE_DISTANCE}
      renderRightActions={renderBackground}
      onSwipeableWillOpen={onDelete}
      containerStyle={styles.container}>
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {overflow: 'visible'},
  background: {
    alignItems: 'center',
    backgroundColor: colors.urgent,
    borderRadius: CORNER_RADIUS,
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
  },
}));
