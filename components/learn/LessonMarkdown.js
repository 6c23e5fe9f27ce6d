import {
  createLessonParser,
  HELP_LINK,
  isAllowedLessonLink,
} from '@threefold/rules/plans/lessonMarkdown.js';
import {memo} from 'react';
import {Text, View} from 'react-native';
import Markdown, {MarkdownIt} from 'react-native-markdown-display';
import {useServices} from '../../logic/app/dataLayerContext.js';
import {useReadingFont} from '../../logic/app/preferences.js';
import {useToast} from '../../logic/app/toasts.js';
import {useCrisisPanel} from '../../logic/crisis/crisisPanelContext.js';
import {getText} from '../../logic/localization/index.js';
import {SPACING} from '../../styles/metrics.js';
import {useTheme} from '../../styles/theme.js';
import {FONTS, TYPE_SCALE} from '../../styles/typography.js';

const CAPTION_FONT = {
  fonts: FONTS.sans,
  textStyle: TYPE_SCALE.caption,
  color: 'muted',
};
const PARSER = createLessonParser(MarkdownIt);
const HEADING_TYPES = [1, 2, 3, 4, 5, 6].map((level) => `heading${level}`);

function mapHeadingTypes(value) {
  return Object.fromEntries(HEADING_TYPES.map((type) => [type, value]));
}

function LessonLink({url, children}) {
  const {dialer} = useServices();
  const {openCrisisPanel} = useCrisisPanel();
  const {showToast} = useToast();

  function openLink() {
    if (url === HELP_LINK) {
      openCrisisPanel();
    } else if (isAllowedLessonLink(url)) {
      dialer
        .openUrl(url)
        .catch(() => showToast(getText('learn.lesson.linkFailed')));
    }
  }

  return (
    <Text role="link" onPress={openLink} testID="lesson.link">
      {children}
    </Text>
  );
}

const RENDER_RULES = {
  ...mapHeadingTypes((node, children) => (
    <View key={node.key} accessible role="heading" aria-level={3}>
      {children}
    </View>
  )),
  link: (node, children) => (
    <LessonLink key={node.key} url={node.attributes.href}>
      {children}
    </LessonLink>
  ),
  softbreak: () => ' ',
};

function createMarkdownStyles(colors, {fonts, textStyle, color = 'text'}) {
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

function ThemedMarkdown({markdown, isCaption = false}) {
  const {colors} = useTheme();
  const readingFont = useReadingFont();
  const style = createMarkdownStyles(
    colors,
    isCaption ? CAPTION_FONT : readingFont,
  );

  return (
    <Markdown
      markdownit={PARSER}
      rules={RENDER_RULES}
      mergeStyle={false}
      style={style}>
      {markdown}
    </Markdown>
  );
}

// The library gives its nodes new keys on each render, which remounts the text.
export const LessonMarkdown = memo(ThemedMarkdown);
