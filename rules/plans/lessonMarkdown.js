export const HELP_LINK = 'threefold://help';

/** The markdown-it rules that lessons use, on top of its `zero` preset. */
const LESSON_MARKDOWN_RULES = [
  'blockquote',
  'emphasis',
  'entity',
  'escape',
  'heading',
  'link',
  'list',
  'newline',
];

export function isAllowedLessonLink(url) {
  return url === HELP_LINK || /^https:\/\/[^\s/]/i.test(url);
}

/**
 * Returns a parser without images, HTML, code or tables, in which any other
 * link stays text. The phone and the server each pass their own `MarkdownIt`.
 */
export function createLessonParser(MarkdownIt) {
  const parser = new MarkdownIt('zero').enable(LESSON_MARKDOWN_RULES);
  parser.validateLink = isAllowedLessonLink;
  return parser;
}
