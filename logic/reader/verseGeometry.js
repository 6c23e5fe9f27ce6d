// iOS and Android cannot measure nested Text. So blocks are measured, and the
// line on which a verse starts is interpolated from its character offset.

// Narrower than any reading font, so that height estimates err on the low side.
const MIN_CHARACTER_WIDTH_EM = 0.4;

export function isMeasured({headingHeight, textHeight}) {
  return headingHeight !== undefined && textHeight !== undefined;
}

/**
 * Returns `{verseNumber, top, bottom}` for the verses of the leading blocks that
 * have been measured. `measurements[index]` is `{headingHeight, textHeight}`.
 */
export function listVerseBounds(blocks, measurements, lineHeight) {
  const bounds = [];
  let blockTop = 0;
  for (const [index, block] of blocks.entries()) {
    if (!isMeasured(measurements[index])) {
      break;
    }
    const {headingHeight, textHeight} = measurements[index];
    const textTop = blockTop + block.marginTop + headingHeight;
    const lineCount = Math.max(1, Math.round(textHeight / lineHeight));
    // On average, a block's last line is half full.
    const getLineIndex = (offset) =>
      Math.floor((offset / block.characterCount) * (lineCount - 0.5));

    for (const segment of block.segments) {
      if (segment.isVerseStart) {
        const top = textTop + getLineIndex(segment.startOffset) * lineHeight;
        bounds.push({verseNumber: segment.verseNumber, top});
      }
      bounds.at(-1).bottom =
        textTop + (getLineIndex(segment.endOffset) + 1) * lineHeight;
    }
    blockTop = textTop + textHeight;
  }
  return bounds;
}

/** Returns the number of the last verse that starts at or above `offset`. */
export function findVerseAtOffset(bounds, offset) {
  return (bounds.findLast(({top}) => top <= offset) ?? bounds[0]).verseNumber;
}

/** Returns `verseNumber` or, if `record` omits it, the closest verse before it. */
export function findClosestVerseNumber({verses}, verseNumber) {
  return (verses.findLast(({n}) => n <= verseNumber) ?? verses[0]).n;
}

export function containsVerseNumber(block, verseNumber) {
  return block.segments.some((segment) => segment.verseNumber === verseNumber);
}

/** Returns how many leading blocks fill a viewport that starts at `verseNumber`. */
export function countInitialBlocks(
  blocks,
  verseNumber,
  {width, height, fontSize, lineHeight},
) {
  const charactersPerLine = width / (fontSize * MIN_CHARACTER_WIDTH_EM);
  let filledHeight = 0;
  for (const [index, block] of blocks.entries()) {
    const firstSegment = block.segments.find(
      (segment) => segment.verseNumber >= verseNumber,
    );
    if (firstSegment) {
      const characterCount = block.characterCount - firstSegment.startOffset;
      const lineCount = Math.ceil(characterCount / charactersPerLine);
      filledHeight += block.marginTop + lineCount * lineHeight;
    }
    if (filledHeight >= height) {
      return index + 1;
    }
  }
  return blocks.length;
}
