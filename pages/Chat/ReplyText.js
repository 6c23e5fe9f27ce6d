import Markdown, {MarkdownIt} from 'react-native-markdown-display';
import {Column} from '../../components/layout/Flex.js';
import {AppText} from '../../components/text/AppText.js';
import {ReadingText} from '../../components/text/ReadingText.js';
import {splitReply} from '../../logic/companion/replyBlocks.js';
import {CORNER_RADIUS, SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {FONTS, TYPE_SCALE} from '../../styles/typography.js';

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
      <ReadingText selectable face="italic" style={styles.quotationText}>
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
  const markdownStyles = useMarkdownStyles();

  return splitReply(reply).map(({type, text, citations}, index) =>
    type === 'quotation' ? (
      // With a single chip below, the quotation's source is already clear.
      <VerifiedQuotation
        key={index}
        text={text}
        citations={reply.citations.length > 1 ? citations : []}
      />
    ) : (
      <Markdown key={index} markdownit={parser} style={markdownStyles}>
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
  quotationText: {fontSize: 17, lineHeight: 25},
}));

const useMarkdownStyles = createThemedStyles((colors) => ({
  body: {...TYPE_SCALE.body, color: colors.text, gap: SPACING.sm},
  paragraph: {marginBottom: 0, marginTop: 0},
  strong: {fontFamily: FONTS.sans.bold, fontWeight: 'normal'},
  em: {fontFamily: FONTS.sans.italic, fontStyle: 'normal'},
  hr: {backgroundColor: colors.line},
  blockquote: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderLeftWidth: 2,
    marginLeft: 0,
    paddingHorizontal: SPACING.md,
  },
}));
