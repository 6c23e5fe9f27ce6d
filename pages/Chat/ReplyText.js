import Markdown, {MarkdownIt} from 'react-native-markdown-display';
import {Column} from '../../components/layout/Flex.js';
import {AppText} from '../../components/text/AppText.js';
import {ReadingText} from '../../components/text/ReadingText.js';
import {useReadingFont} from '../../logic/app/preferences.js';
import {splitReply} from '../../logic/companion/replyBlocks.js';
import {createMarkdownStyles} from '../../styles/markdown.js';
import {CORNER_RADIUS, SPACING} from '../../styles/metrics.js';
import {createThemedStyles, useTheme} from '../../styles/theme.js';

// Links and images stay plain text: a reply must not open or load an address.
const parser = MarkdownIt('zero').enable([
  'blockquote',
  'emphasis',
  'hr',
  'list',
  'newline',
]);

function VerifiedQuotation({text, citations}) {
  const styles = useStyles();

  return (
    <Column gap="xs" style={styles.quotation} testID="chat.quotation">
      <ReadingText selectable face="italic">
        {text}
      </ReadingText>
      {citations.length > 0 && (
        <AppText variant="small" color="muted">
          {citations.join('; ')}
        </AppText>
      )}
    </Column>
  );
}

export function ReplyText({reply}) {
  const {colors} = useTheme();
  const markdownStyles = createMarkdownStyles(colors, useReadingFont());

  return splitReply(reply).map(({type, text, citations}, index) =>
    type === 'quotation' ? (
      // With a single chip below, the quotation's source is already clear.
      <VerifiedQuotation
        key={index}
        text={text}
        citations={reply.citations.length > 1 ? citations : []}
      />
    ) : (
      <Markdown
        key={index}
        markdownit={parser}
        mergeStyle={false}
        style={markdownStyles}>
        {text.replace(/^#{1,6} +(.+)$/gm, '**$1**')}
      </Markdown>
    ),
  );
}

const useStyles = createThemedStyles((colors) => ({
  quotation: {
    backgroundColor: colors.page,
    borderRadius: CORNER_RADIUS,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
}));
