import {ScrollView, StyleSheet, useColorScheme} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {BundledHelp} from '../components/crisis/BundledHelp.js';
import {WovenMark} from '../components/graphics/WovenMark.js';
import {ErrorState} from '../components/states/ErrorState.js';
import {AppText} from '../components/text/AppText.js';
import {getText} from '../logic/localization/index.js';
import {PAGE_CONTENT} from '../styles/metrics.js';
import {ThemeContext, THEMES} from '../styles/theme.js';

/** Shown until the on-device store is open, or when it cannot be opened. */
export function Startup({services, error, onRetry}) {
  const theme = THEMES[useColorScheme()] ?? THEMES.light;

  return (
    <ThemeContext value={theme}>
      <SafeAreaView
        style={[styles.page, {backgroundColor: theme.colors.page}]}
        testID="startup">
        <ScrollView contentContainerStyle={styles.content}>
          {error ? (
            <>
              <AppText variant="title" aria-level={1}>
                {getText('common.appName')}
              </AppText>
              <ErrorState
                title={getText('common.startup.title')}
                error={error}
                onRetry={onRetry}
              />
              <BundledHelp services={services} />
            </>
          ) : (
            <WovenMark style={styles.mark} />
          )}
        </ScrollView>
      </SafeAreaView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  content: {...PAGE_CONTENT, justifyContent: 'center'},
  mark: {alignSelf: 'center'},
});
