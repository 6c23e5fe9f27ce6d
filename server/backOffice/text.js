/** Returns `text` on one line, with composed accents and no zero-width spaces. */
export function normalizeLine(text) {
  return text
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a key that ignores case, Latin accents, spacing and punctuation. */
export function createMatchKey(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[^\p{L}\p{M}\p{N}]/gu, '');
}

export function formatNumber(number) {
  return number.toLocaleString('en-GB');
}

export function formatCount(count, singularNoun) {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Joins `items` with "and", or with "or" when `type` is 'disjunction'. */
export function formatList(items, type = 'conjunction') {
  return new Intl.ListFormat('en-GB', {type}).format(items.map(String));
}
