// About two phone screens at the default text size.
const PARAGRAPH_MAX_LENGTH = 1800;

/** Groups verses into the one that opens a block and those that continue it. */
function groupIntoParagraphs(verses) {
  const paragraphs = [];
  for (const verse of verses) {
    const continuationLength = verse.blocks?.[0].start ?? verse.text.length;
    if (continuationLength > 0) {
      paragraphs.at(-1).continuingVerses.push(verse);
      paragraphs.at(-1).length += continuationLength;
    }
    if (verse.blocks) {
      const openingBlock = verse.blocks.at(-1);
      const length = verse.text.length - openingBlock.start;
      paragraphs.push({openingBlock, continuingVerses: [], length});
    }
  }
  return paragraphs;
}

/** Lays out each paragraph over PARAGRAPH_MAX_LENGTH as one verse per line. */
export function splitLongParagraphs(verses) {
  const longParagraphs = groupIntoParagraphs(verses).filter(
    ({length}) => length > PARAGRAPH_MAX_LENGTH,
  );
  const openingBlocks = new Set(
    longParagraphs.map(({openingBlock}) => openingBlock),
  );
  const continuingVerses = new Set(
    longParagraphs.flatMap((paragraph) => paragraph.continuingVerses),
  );

  return verses.map((verse) => {
    const blocks = (verse.blocks ?? []).map((block) =>
      openingBlocks.has(block) ? {...block, style: 'verse'} : block,
    );
    if (continuingVerses.has(verse)) {
      blocks.unshift({start: 0, style: 'verse'});
    }
    return blocks.length > 0 ? {...verse, blocks} : verse;
  });
}
