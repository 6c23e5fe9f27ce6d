import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {getText} from '../../logic/localization/index.js';
import {SPACING} from '../../styles/metrics.js';
import {useTheme} from '../../styles/theme.js';

export function LoadingState() {
  const {colors} = useTheme();

  return (
    <View style={styles.container} testID="loadingState">
      <ActivityIndicator
        size="large"
        color={colors.teal}
        aria-label={getText('common.loading')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, justifyContent: 'center', padding: SPACING.xxl},
});
