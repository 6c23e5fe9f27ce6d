import {useEffect, useMemo, useReducer} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {DEFAULT_PREFERENCES, savePreferences} from '../../data/preferences.js';
import {ThemeContext, THEMES} from '../../styles/theme.js';
import {useDataLayer} from './dataLayerContext.js';
import {PreferencesContext} from './preferences.js';
import {useSession} from './session.js';

function mergePreferences(preferences, changes) {
  return {...preferences, ...changes};
}

export function PreferencesProvider({children}) {
  const {store, initialPreferences} = useDataLayer();
  const {endReason} = useSession();
  const [preferences, dispatch] = useReducer(
    mergePreferences,
    initialPreferences,
  );
  const systemTheme = THEMES[useColorScheme()] ?? THEMES.light;
  const theme = THEMES[preferences.theme] ?? systemTheme;

  useEffect(() => {
    if (endReason === 'account_deleted') {
      dispatch(DEFAULT_PREFERENCES);
    }
  }, [endReason]);

  const value = useMemo(
    () => ({
      preferences,
      updatePreferences(changes) {
        dispatch(changes);
        return savePreferences(store, mergePreferences(preferences, changes));
      },
    }),
    [preferences, store],
  );

  return (
    <PreferencesContext value={value}>
      <StatusBar
        barStyle={theme.name === 'dark' ? 'light-content' : 'dark-content'}
      />
      <ThemeContext value={theme}>{children}</ThemeContext>
    </PreferencesContext>
  );
}
