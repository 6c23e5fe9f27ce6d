import {locateWords} from './words.js';

/** Returns the index of every term in `verseTerms` that is part of `phrase`. */
function findPhraseIndexes(verseTerms, phrase) {
  const indexes = [];
  for (let start = 0; start + phrase.length <= verseTerms.length; start++) {
    if (phrase.every((term, offset) => verseTerms[start + offset] === term)) {
      indexes.push(...phrase.map((term, offset) => start + offset));
    }
  }
  return indexes;
}

// Where the whole query occurs as a phrase, stray occurrences of its words
// ("the", "of") are not marked.
function findMatchedIndexes(verseWords, verseStems, clauses) {
  const phraseIndexes = findPhraseIndexes(
    verseStems,
    clauses.flatMap(({stems}) => stems),
  );
  if (clauses.length > 1 && phraseIndexes.length > 0) {
    return phraseIndexes;
  }
  return clauses.flatMap(({words, stems, isExact}) =>
    isExact
      ? findPhraseIndexes(verseWords, words)
      : findPhraseIndexes(verseStems, stems),
  );
}

/** Returns ascending `[start, end]` offsets in `text`; adjacent words share a range. */
export function findMatchRanges(text, alternatives, stemByWord) {
  const tokens = locateWords(text);
  const verseWords = tokens.map(({word}) => word);
  const verseStems = verseWords.map((word) => stemByWord.get(word));
  const matchedIndexes = new Set(
    alternatives.flatMap((clauses) =>
      findMatchedIndexes(verseWords, verseStems, clauses),
    ),
  );
  const ranges = [];
  tokens.forEach(({start, end}, index) => {
    if (matchedIndexes.has(index) && matchedIndexes.has(index - 1)) {
      ranges.at(-1)[1] = end;
    } else if (matchedIndexes.has(index)) {
      ranges.push([start, end]);
    }
  });
  return ranges;
}
