import MarkdownIt from 'markdown-it';

const {unescapeAll} = new MarkdownIt().utils;

// Control, format and private-use characters, except the joiner inside an emoji.
const INVISIBLE_CHARACTERS =
  /(?![\n\t]|\u200d\p{Extended_Pictographic})[\p{Cc}\p{Cf}\p{Co}\p{Cs}]/gu;
const PLAIN_CHARACTER = /[a-zA-Z\d .,]/;
const IGNORED_CHARACTERS = /[*_`\p{M}]/gu;
const LOOKALIKES = 'АВЕКМНОРСТХЅІЈаеорсухѕіјһΑΒΕΖΗΙΚΜΝΟΡΤΥΧοινα∶꞉ː։−';
const LOOKALIKE_TARGETS = 'ABEKMHOPCTXSIJaeopcyxsijhABEZHIKMNOPTYXoiva::::-';

/** Decodes escapes and removes characters that a reader cannot see. */
export function sanitizeText(text) {
  return unescapeAll(text).replace(INVISIBLE_CHARACTERS, '');
}

function foldCharacter(character) {
  if (PLAIN_CHARACTER.test(character)) {
    return character;
  }
  return (
    LOOKALIKE_TARGETS[LOOKALIKES.indexOf(character)] ??
    character
      .normalize('NFKD')
      .replace(IGNORED_CHARACTERS, '')
      .replace(/\p{Pd}/u, '-')
      .replace(/[^\S\n]/, ' ')
  );
}

/**
 * Returns `text` as a reader sees it: no emphasis markers, single spaces, and
 * ASCII for lookalike characters. `offsets[i]` is the `{start, end}` in `text`
 * of character `i` of `foldedText`.
 */
export function foldText(text) {
  const characters = [];
  const offsets = [];
  let start = 0;
  for (const character of text) {
    const end = start + character.length;
    for (const folded of foldCharacter(character).split('')) {
      if (folded !== ' ' || characters.at(-1) !== ' ') {
        characters.push(folded);
        offsets.push({start, end});
      }
    }
    start = end;
  }
  return {foldedText: characters.join(''), offsets};
}
