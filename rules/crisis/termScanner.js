/**
 * Finds every indexed term in `tokens`, except terms that include a word at one
 * of `excludedIndexes`. A span is one occurrence: `{node, first, last}`.
 * `spanGroups` and `spanCounts` are indexed by term set id.
 */
export function scanTerms(index, tokens, excludedIndexes = new Set()) {
  const {words, clauseEnds} = tokens;
  const lemmas = words.map((word) => index.lemmasByForm.get(word));
  const spansByFirst = words.map(() => []);
  const spansByLast = words.map(() => []);
  const spansByNode = new Map();

  function addSpan(span) {
    spansByFirst[span.first].push(span);
    spansByLast[span.last].push(span);
    if (!spansByNode.has(span.node)) {
      spansByNode.set(span.node, []);
    }
    spansByNode.get(span.node).push(span);
  }

  function visitNode(node, first, last) {
    if (node === undefined) {
      return;
    }
    if (node.termSets.length > 0) {
      addSpan({node, first, last});
    }
    const next = last + 1;
    if (node.children && next < words.length && !excludedIndexes.has(next)) {
      visitNode(node.children.get(words[next]), first, next);
      visitNode(node.children.get(lemmas[next]), first, next);
    }
  }

  words.forEach((word, first) => visitNode(index.root, first, first - 1));

  const spanCounts = new Uint32Array(index.countTermSets());
  const spanGroups = new Array(spanCounts.length);
  spansByNode.forEach((spans, node) => {
    for (const {id} of node.termSets) {
      if (spanCounts[id] === 0) {
        spanGroups[id] = [spans];
      } else {
        spanGroups[id].push(spans);
      }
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
  };
}
