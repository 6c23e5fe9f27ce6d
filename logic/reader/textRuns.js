/**
 * Splits `text.slice(start, end)` into `{text, isInRange}` runs at the edges of
 * `ranges`, which are ascending `[start, end]` offsets into `text`.
 */
export function splitIntoRuns(text, ranges = [], start = 0, end = text.length) {
  const runs = [];
  let offset = start;

  function appendRun(runEnd, isInRange) {
    const nextOffset = Math.min(runEnd, end);
    if (nextOffset > offset) {
      runs.push({text: text.slice(offset, nextOffset), isInRange});
      offset = nextOffset;
    }
  }

  for (const [rangeStart, rangeEnd] of ranges) {
    appendRun(rangeStart, false);
    appendRun(rangeEnd, true);
  }
  appendRun(end, false);
  return runs;
}
