import {Text} from 'react-native';
import {usePreferences} from '../../logic/app/preferences.js';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const SMALL_NUMBER_SCALE = 0.62;

/**
 * Nested Text cannot be raised on iOS or Android, so this uses the font's own
 * superscript digits. OpenDyslexic has none, and no font has a raised hyphen.
 */
export function VerseNumber({label}) {
  const {fontFamily, fontSize} = usePreferences().preferences;

  if (fontFamily === 'dyslexic' || label.includes('-')) {
    return (
      <Text style={{fontSize: fontSize * SMALL_NUMBER_SCALE}}>{label}</Text>
    );
  }
  return label.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[digit]);
}
