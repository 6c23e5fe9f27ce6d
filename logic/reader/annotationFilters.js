export const NO_FILTERS = {kind: null, colour: null, book: null, text: ''};

function normalizeText(text) {
  return text.toLowerCase().replace(/[‘’]/g, "'");
}

// ISO 8601 times in UTC sort as text.
function compareNewestFirst(first, second) {
  if (first.updatedAt === second.updatedAt) {
    return 0;
  }
  return first.updatedAt > second.updatedAt ? -1 : 1;
}

export function sortNewestFirst(annotations) {
  return [...annotations].sort(compareNewestFirst);
}

/** A null `kind`, `colour` or `book` matches everything. */
export function filterByAttributes(annotations, {kind, colour, book}) {
  return annotations.filter(
    (annotation) =>
      (!kind || annotation.kind === kind) &&
      (!colour || annotation.colour === colour) &&
      (!book || annotation.book === book),
  );
}

/** Keeps the `items` whose `getSearchableText(item)` has every word of `query`. */
export function filterByText(items, query, getSearchableText) {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return items;
  }
  return items.filter((item) => {
    const text = normalizeText(getSearchableText(item));
    return words.every((word) => text.includes(word));
  });
}
