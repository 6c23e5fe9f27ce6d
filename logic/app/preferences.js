import {createContext, useContext, useMemo} from 'react';
import {FONTS, LINE_SPACINGS} from '../../styles/typography.js';

export const PreferencesContext = createContext(null);

/** `{preferences, updatePreferences(changes)}` */
export function usePreferences() {
  return useContext(PreferencesContext);
}

/** The member's reading font: its `fonts` faces and a ready `textStyle`. */
export function useReadingFont() {
  const {fontFamily, fontSize, lineSpacing} = usePreferences().preferences;

  return useMemo(
    () => ({
      fonts: FONTS[fontFamily],
      textStyle: {
        fontFamily: FONTS[fontFamily].regular,
        fontSize,
        lineHeight: Math.round(fontSize * LINE_SPACINGS[lineSpacing]),
      },
    }),
    [fontFamily, fontSize, lineSpacing],
  );
}
