function splitWords(text) {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/['‘’\p{M}]/gu, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

/** Returns the `items` in whose text each word of `query` begins some word. */
export function searchItems(items, query, getItemText) {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) {
    return items;
  }
  return items.filter((item) => {
    const words = splitWords(getItemText(item));
    return queryWords.every((queryWord) =>
      words.some((word) => word.startsWith(queryWord)),
    );
  });
}
