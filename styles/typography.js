// Each name is both a file name in assets/fonts (Android) and the font's
// PostScript name (iOS), so styles never set `fontWeight`.
export const FONTS = {
  serif: {
    regular: 'Literata-Regular',
    italic: 'Literata-Italic',
    bold: 'Literata-SemiBold',
  },
  sans: {
    regular: 'SourceSans3-Regular',
    italic: 'SourceSans3-Italic',
    bold: 'SourceSans3-SemiBold',
  },
  // OpenDyslexic 3 has no italic face.
  dyslexic: {
    regular: 'OpenDyslexicThree-Regular',
    italic: 'OpenDyslexicThree-Regular',
    bold: 'OpenDyslexicThree-Bold',
  },
};

export const TYPE_SCALE = {
  display: {fontFamily: FONTS.serif.bold, fontSize: 27, lineHeight: 35},
  title: {fontFamily: FONTS.serif.bold, fontSize: 21, lineHeight: 28},
  strong: {fontFamily: FONTS.sans.bold, fontSize: 17, lineHeight: 23},
  body: {fontFamily: FONTS.sans.regular, fontSize: 17, lineHeight: 23},
  label: {fontFamily: FONTS.sans.bold, fontSize: 15, lineHeight: 20},
  caption: {fontFamily: FONTS.sans.regular, fontSize: 15, lineHeight: 20},
  small: {fontFamily: FONTS.sans.bold, fontSize: 13, lineHeight: 18},
  overline: {
    fontFamily: FONTS.sans.bold,
    fontSize: 12,
    letterSpacing: 1,
    lineHeight: 17,
    textTransform: 'uppercase',
  },
};

// Headings scale less than body text, so that long words still fit a line.
export const MAX_HEADING_FONT_SCALES = {display: 1.5, title: 1.7};

/** The limit for text that does not scroll, which must leave room for content. */
export const MAX_PINNED_FONT_SCALE = 1.3;

export const READING_FONT_SIZES = {min: 14, max: 28, step: 2};
export const LINE_SPACINGS = {compact: 1.4, normal: 1.65, relaxed: 1.95};
