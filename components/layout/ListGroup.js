import {Children} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../styles/theme.js';
import {Card} from './Card.js';

/** A card of rows with a divider between each pair. */
export function ListGroup({children, ...cardProps}) {
  const styles = useStyles();

  return (
    <Card style={styles.group} {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {gap: 0, padding: 0},
  divider: {borderTopColor: colors.page, borderTopWidth: 1},
}));
