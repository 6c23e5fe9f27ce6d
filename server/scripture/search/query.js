import {getStem} from './stems.js';
import {splitWords} from './words.js';

// A clause is {words, stems, isExact}: words that a verse must have
// consecutively, as typed if `isExact` and otherwise in any form.

function createClause(words, isExact) {
  return {words, stems: words.map(getStem), isExact};
}

function parseClauses(text) {
  // Quotation marks enclose phrases, so the odd-indexed parts are quoted.
  return text
    .split(/["“”]/)
    .flatMap((part, index) => {
      const words = splitWords(part);
      return index % 2 === 1
        ? [createClause(words, true)]
        : words.map((word) => createClause([word], false));
    })
    .filter(({words}) => words.length > 0);
}

/**
 * Parses `text` into alternatives, each a list of clauses that must all match.
 * A word that the translation also hyphenates ("Bethlehem", "Beth-lehem") adds
 * a second alternative. Returns no alternatives if `text` has no words.
 */
export function parseQuery(text, partsByCompound) {
  const clauses = parseClauses(text);
  if (clauses.length === 0) {
    return [];
  }
  const hasCompound = clauses.some(({words}) =>
    words.some((word) => partsByCompound.has(word)),
  );
  if (!hasCompound) {
    return [clauses];
  }
  const hyphenatedClauses = clauses.map(({words, isExact}) =>
    createClause(
      words.flatMap((word) => partsByCompound.get(word) ?? word),
      isExact,
    ),
  );
  return [clauses, hyphenatedClauses];
}
