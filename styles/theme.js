import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {DARK_COLORS, LIGHT_COLORS} from './palette.js';

export const THEMES = {
  light: {name: 'light', colors: LIGHT_COLORS},
  dark: {name: 'dark', colors: DARK_COLORS},
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet `defineStyles(colors)` builds. */
export function createThemedStyles(defineStyles) {
  const sheetsByTheme = {};

  return function useStyles() {
    const {name, colors} = useTheme();
    sheetsByTheme[name] ??= StyleSheet.create(defineStyles(colors));
    return sheetsByTheme[name];
  };
}
