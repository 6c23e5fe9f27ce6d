import {useWindowDimensions, View} from 'react-native';
import {CONTENT_COLUMN, CORNER_RADIUS, SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {Touchable} from '../buttons/Touchable.js';
import {AppText} from '../text/AppText.js';

/** Equal buttons, one per value, in as many columns as fit across a sheet. */
export function TileGrid({
  values,
  selectedValue,
  minTileWidth,
  getLabel = String,
  onSelect,
  testID,
}) {
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  const gridWidth = Math.min(width, CONTENT_COLUMN.maxWidth) - 2 * SPACING.md;
  const columnCount = Math.max(
    1,
    Math.floor(gridWidth / (minTileWidth * Math.max(1, fontScale))),
  );
  // Rounded down, since a total just over 100% would wrap the last column.
  const cellStyle = {width: `${Math.floor(1000 / columnCount) / 10}%`};

  return (
    <View style={styles.grid}>
      {values.map((value) => (
        <View key={value} style={[styles.cell, cellStyle]}>
          <Touchable
            aria-label={getLabel(value)}
            onPress={() => onSelect(value)}
            style={[styles.tile, value === selectedValue && styles.selected]}
            testID={`${testID}.${value}`}>
            <AppText
              variant="strong"
              align="center"
              color={value === selectedValue ? 'onTeal' : 'text'}>
              {value}
            </AppText>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs},
  cell: {padding: SPACING.xs},
  tile: {
    backgroundColor: colors.card,
    borderRadius: CORNER_RADIUS,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 48,
    padding: SPACING.xs,
  },
  selected: {backgroundColor: colors.teal},
}));
