const ITALIC_SCOPES = ['span/add', 'span/it'];
const QUOTATION_SOURCE_SCOPE = 'span/rq';
const DIVINE_NAME_SCOPE = 'span/nd';

/**
 * Replaces each block's `items` with `tokens`: `{text, isItalic, chapter, verses}`.
 * `verses` is `[n]` or `[n, lastN]`, and one verse's tokens share that array.
 */
export function resolveScopes(blocks) {
  const openScopes = new Set();
  let chapter = null;
  let verses = null;

  function openScope(scope) {
    openScopes.add(scope);
    const [name, value] = scope.split('/');
    if (name === 'chapter') {
      chapter = Number(value);
      verses = null;
    } else if (name === 'verses') {
      verses = value.split('-').map(Number);
    }
  }

  function createToken(text) {
    return {
      // Plain text has no small capitals, so the divine name becomes "LORD".
      text: openScopes.has(DIVINE_NAME_SCOPE) ? text.toUpperCase() : text,
      isItalic: ITALIC_SCOPES.some((scope) => openScopes.has(scope)),
      chapter,
      verses,
    };
  }

  return blocks.map(({marker, level, items}) => {
    const tokens = [];
    for (const {type, subType, payload} of items) {
      if (type === 'token' && !openScopes.has(QUOTATION_SOURCE_SCOPE)) {
        tokens.push(createToken(payload));
      } else if (type === 'scope' && subType === 'start') {
        openScope(payload);
      } else if (type === 'scope') {
        openScopes.delete(payload);
      }
    }
    return {marker, level, tokens};
  });
}
