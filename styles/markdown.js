import {SPACING} from './metrics.js';

const HEADING_TYPES = [1, 2, 3, 4, 5, 6].map((level) => `heading${level}`);

export function mapHeadingTypes(value) {
  return Object.fromEntries(HEADING_TYPES.map((type) => [type, value]));
}

/** A complete style map for react-native-markdown-display, in a reading font. */
export function createMarkdownStyles(
  colors,
  {fonts, textStyle, color = 'text'},
) {
  return {
    ...mapHeadingTypes({fontFamily: fonts.bold}),
    body: {
      ...textStyle,
      color: colors[color],
      gap: SPACING.lg,
      paddingVertical: SPACING.xs,
    },
    paragraph: {},
    textgroup: textStyle,
    strong: {fontFamily: fonts.bold},
    em: {fontFamily: fonts.italic},
    hr: {backgroundColor: colors.line, height: 1},
    link: {color: colors.teal, textDecorationLine: 'underline'},
    blockquote: {
      borderLeftColor: colors.line,
      borderLeftWidth: 3,
      fontFamily: fonts.italic,
      gap: SPACING.md,
      paddingLeft: SPACING.md,
    },
    list_item: {flexDirection: 'row', gap: SPACING.sm},
    bullet_list_content: {flex: 1},
    ordered_list_content: {flex: 1},
  };
}
