// Text that a spreadsheet program would run as a formula ("=", "+", "-", "@") or
// convert to a number ("024") or a date ("24/7"). Leading apostrophes match too,
// so that removing one apostrophe always reverses the escape.
export const UNSAFE_TEXT_PATTERN = /^'*(?:[=+\-@\t\r]|0\d+$|\d+\/\d+$)/;

export function isEscapedText(text) {
  return text.startsWith("'") && UNSAFE_TEXT_PATTERN.test(text);
}

export function unescapeText(text) {
  return isEscapedText(text) ? text.slice(1) : text;
}
