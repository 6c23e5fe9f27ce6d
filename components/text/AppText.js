import {Text} from 'react-native';
import {useTheme} from '../../styles/theme.js';
import {MAX_HEADING_FONT_SCALES, TYPE_SCALE} from '../../styles/typography.js';

const HEADING_VARIANTS = ['display', 'title'];

/** `variant` is a key of `TYPE_SCALE`; `color` is a key of the palette. */
export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isHeading = HEADING_VARIANTS.includes(variant),
  style,
  ...textProps
}) {
  const {colors} = useTheme();

  return (
    <Text
      {...(isHeading && {role: 'heading', 'aria-level': 2})}
      maxFontSizeMultiplier={MAX_HEADING_FONT_SCALES[variant]}
      style={[
        TYPE_SCALE[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
