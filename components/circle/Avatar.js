import {View} from 'react-native';
import {MIN_TARGET_SIZE} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {AppText} from '../text/AppText.js';

const LARGE_SIZE = 76;

export function Avatar({name, isLarge = false}) {
  const styles = useStyles();
  // Destructuring takes a whole code point, which keeps an emoji intact.
  const [initial] = name;

  return (
    <View aria-hidden style={[styles.avatar, isLarge && styles.large]}>
      <AppText
        variant={isLarge ? 'display' : 'strong'}
        isHeading={false}
        allowFontScaling={false}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    backgroundColor: colors.track,
    borderRadius: LARGE_SIZE / 2,
    height: MIN_TARGET_SIZE,
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
  },
  large: {alignSelf: 'center', height: LARGE_SIZE, width: LARGE_SIZE},
}));
