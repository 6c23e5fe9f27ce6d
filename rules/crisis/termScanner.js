/** Lists each occurrence of an indexed term as a span: `{node, first, last}`. */
function findSpans(root, words, lemmas) {
  const spans = [];

  function visitNode(node, first, last) {
    if (node.termSets.length > 0) {
      spans.push({node, first, last});
    }
    const next = last + 1;
    if (node.children === null || next === words.length) {
      return;
    }
    const wordChild = node.children.get(words[next]);
    const lemmaChild = lemmas[next] && node.children.get(lemmas[next]);
    if (wordChild) {
      visitNode(wordChild, first, next);
    }
    if (lemmaChild) {
      visitNode(lemmaChild, first, next);
    }
  }

  words.forEach((word, first) => visitNode(root, first, first - 1));
  return spans;
}

function appendToList(lists, listIndex, item) {
  if (lists[listIndex] === undefined) {
    lists[listIndex] = [item];
  } else {
    lists[listIndex].push(item);
  }
}

/**
 * Finds every indexed term in `tokens`. `spansByFirst` and `spansByLast` are
 * sparse arrays by word index; `spanGroups` and `spanCounts` are by term set id.
 */
export function scanTerms(index, {words, clauseEnds}) {
  const lemmas = words.map((word) => index.lemmasByForm.get(word));
  const spansByFirst = new Array(words.length);
  const spansByLast = new Array(words.length);
  const spansByNode = new Map();
  for (const span of findSpans(index.root, words, lemmas)) {
    appendToList(spansByFirst, span.first, span);
    appendToList(spansByLast, span.last, span);
    if (!spansByNode.has(span.node)) {
      spansByNode.set(span.node, []);
    }
    spansByNode.get(span.node).push(span);
  }

  const spanCounts = new Uint32Array(index.countTermSets());
  const spanGroups = new Array(spanCounts.length);
  spansByNode.forEach((spans, node) => {
    for (const {id} of node.termSets) {
      appendToList(spanGroups, id, spans);
      spanCounts[id] += spans.length;
    }
  });
  return {
    words,
    lemmas,
    clauseEnds,
    spansByFirst,
    spansByLast,
    spanGroups,
    spanCounts,
    maskedIndexes: new Set(),
  };
}

/** Returns `scan` with the words at `maskedIndexes` unavailable for matching. */
export function maskWords(scan, maskedIndexes) {
  return {...scan, maskedIndexes};
}

export function isSpanMasked({first, last}, {maskedIndexes}) {
  for (let wordIndex = first; wordIndex <= last; wordIndex++) {
    if (maskedIndexes.has(wordIndex)) {
      return true;
    }
  }
  return false;
}
