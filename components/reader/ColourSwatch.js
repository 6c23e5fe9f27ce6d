import {View} from 'react-native';
import {getText} from '../../logic/localization/index.js';
import {PILL_RADIUS} from '../../styles/metrics.js';
import {createThemedStyles, useTheme} from '../../styles/theme.js';
import {Touchable} from '../buttons/Touchable.js';
import {Icon} from '../graphics/Icon.js';

export function ColourSwatch({colour, isSelected, ...touchableProps}) {
  const styles = useStyles();
  const {colors} = useTheme();

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={getText('reader.notes.colouredHighlight', {
        colour: getText(`reader.colours.${colour}`),
      })}
      style={[styles.ring, isSelected && styles.selectedRing]}
      {...touchableProps}>
      <View style={[styles.fill, {backgroundColor: colors.highlights[colour]}]}>
        {isSelected && <Icon name="check" size={22} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    borderColor: 'transparent',
    borderRadius: PILL_RADIUS,
    borderWidth: 2,
    height: 2 * PILL_RADIUS,
    padding: 2,
    width: 2 * PILL_RADIUS,
  },
  selectedRing: {borderColor: colors.teal},
  fill: {
    alignItems: 'center',
    borderColor: colors.line,
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
    flex: 1,
    justifyContent: 'center',
  },
}));
