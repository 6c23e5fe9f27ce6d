/**
 * Splits a reply into `{type: 'markdown', text}` blocks and, for each verified
 * quotation on a line of its own, a `{type: 'quotation', text, citations}`.
 */
export function splitReply({text, quotations}) {
  const blocks = [];
  let offset = 0;
  for (const quotation of quotations) {
    const startsLine = /(?:^|\n) *$/.test(text.slice(0, quotation.start));
    const restOfLine = /^[. ]*(?:\n|$)/.exec(text.slice(quotation.end));
    if (startsLine && restOfLine) {
      blocks.push(
        {type: 'markdown', text: text.slice(offset, quotation.start).trim()},
        {
          type: 'quotation',
          text: quotation.text,
          citations: quotation.citations,
        },
      );
      offset = quotation.end + restOfLine[0].length;
    }
  }
  blocks.push({type: 'markdown', text: text.slice(offset).trim()});
  return blocks.filter((block) => block.text !== '');
}
