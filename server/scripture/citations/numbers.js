const CARDINALS = `one two three four five six seven eight nine ten eleven
  twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty
  thirty forty fifty sixty seventy eighty ninety`.split(/\s+/);
const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth
  tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth
  eighteenth nineteenth twentieth thirtieth fortieth fiftieth sixtieth
  seventieth eightieth ninetieth`.split(/\s+/);
const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv'];

// Each list counts by ones to twenty, then by tens.
const VALUES_BY_WORD = new Map(
  [CARDINALS, ORDINALS, ROMAN_NUMERALS].flatMap((words) =>
    words.map((word, index) => [
      word,
      index < 20 ? index + 1 : (index - 17) * 10,
    ]),
  ),
);

function createSpelledPattern(words) {
  const tens = CARDINALS.slice(19).join('|');
  const units = words.slice(0, 9).join('|');
  return `(?:(?:one |two )?hundred (?:and )?)?(?:(?:${tens})[- ](?:${units})|${words.join('|')})\\b`;
}

export const CARDINAL = `(?:\\d{1,9}(?!\\d)|${createSpelledPattern(CARDINALS)}(?: hundred\\b)?)`;
export const ORDINAL = `(?:\\d{1,4}(?:st|nd|rd|th)\\b|${createSpelledPattern(ORDINALS)})`;

/** Parses "23", "23rd", "twenty-third" or "II"; returns null for undefined. */
export function parseNumber(text) {
  if (text === undefined) {
    return null;
  }
  if (/^\d/.test(text)) {
    return parseInt(text, 10);
  }
  return text
    .toLowerCase()
    .split(/[- ]/)
    .reduce(
      (total, word) =>
        word === 'hundred'
          ? Math.max(total, 1) * 100
          : total + (VALUES_BY_WORD.get(word) ?? 0),
      0,
    );
}
