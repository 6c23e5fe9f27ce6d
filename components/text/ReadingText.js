import {useReadingFont} from '../../logic/app/preferences.js';
import {AppText} from './AppText.js';

/** Text in the member's reading font. `face` is regular, italic or bold. */
export function ReadingText({face = 'regular', style, ...textProps}) {
  const {fonts, textStyle} = useReadingFont();

  return (
    <AppText
      style={[textStyle, {fontFamily: fonts[face]}, style]}
      {...textProps}
    />
  );
}
