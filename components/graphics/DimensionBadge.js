import {StyleSheet, View} from 'react-native';
import {getText} from '../../logic/localization/index.js';
import {PILL_RADIUS, SPACING} from '../../styles/metrics.js';
import {useTheme} from '../../styles/theme.js';
import {AppText} from '../text/AppText.js';
import {Icon} from './Icon.js';

export const DIMENSION_ICONS = {god: 'wb-sunny', self: 'spa', others: 'people'};

export function DimensionBadge({dimension}) {
  const {fill, text} = useTheme().colors.dimensions[dimension];

  return (
    <View style={[styles.badge, {backgroundColor: fill}]}>
      <Icon name={DIMENSION_ICONS[dimension]} size={14} color={text} />
      <AppText variant="small" style={{color: text}}>
        {getText(`common.dimensions.${dimension}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: PILL_RADIUS,
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
});
