// A span is a `{start, end}` range of a text. Masking overwrites a span with a
// private-use character, so patterns treat it as one token and offsets hold.

export const REFERENCE_MASK = '\ue000';
export const QUOTATION_MASK = '\ue001';
export const ANY_MASK = new RegExp(`[${REFERENCE_MASK}${QUOTATION_MASK}]`);

/** Applies non-overlapping `{start, end, replacement}` edits to `text`. */
export function replaceSpans(text, edits) {
  const parts = [];
  let offset = 0;
  for (const {start, end, replacement} of sortSpans(edits)) {
    parts.push(text.slice(offset, start), replacement);
    offset = Math.max(offset, end);
  }
  return parts.join('') + text.slice(offset);
}

export function sortSpans(spans) {
  return spans.toSorted((first, second) => first.start - second.start);
}

/** A span that ends a sentence keeps a full stop as its last character. */
export function maskSpans(text, spans, mask) {
  return replaceSpans(
    text,
    spans.map(({start, end, endsSentence}) => ({
      start,
      end,
      replacement: mask.repeat(end - start - 1) + (endsSentence ? '.' : mask),
    })),
  );
}

/** Returns a function that lists the spans starting in `[start, end)`. */
export function indexSpans(spans) {
  const spansByStart = new Map(spans.map((span) => [span.start, span]));
  return function listSpans(start, end) {
    const found = [];
    for (let offset = start; offset < end; offset++) {
      if (spansByStart.has(offset)) {
        found.push(spansByStart.get(offset));
      }
    }
    return found;
  };
}

/** Runs a sticky `pattern` at `offset`, or a global one from `offset`. */
export function matchAt(pattern, text, offset) {
  pattern.lastIndex = offset;
  return pattern.exec(text);
}

/**
 * Lists the matches of the global `pattern`. `matchAll` would clone it, and V8
 * recompiles a clone after garbage collection, which is slow for large patterns.
 */
export function listMatches(pattern, text) {
  const matches = [];
  let match = matchAt(pattern, text, 0);
  while (match) {
    matches.push(match);
    const codePointLength = text.codePointAt(match.index) > 0xffff ? 2 : 1;
    match = matchAt(
      pattern,
      text,
      match.index + (match[0].length || codePointLength),
    );
  }
  return matches;
}

export function getTextBefore(text, offset, length) {
  return text.slice(Math.max(0, offset - length), offset);
}
