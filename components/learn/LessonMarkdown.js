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
import {createMarkdownStyles, mapHeadingTypes} from '../../styles/markdown.js';
import {useTheme} from '../../styles/theme.js';
import {FONTS, TYPE_SCALE} from '../../styles/typography.js';

const CAPTION_FONT = {
  fonts: FONTS.sans,
  textStyle: TYPE_SCALE.caption,
  color: 'muted',
};
const PARSER = createLessonParser(MarkdownIt);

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
