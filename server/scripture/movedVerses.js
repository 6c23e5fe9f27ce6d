import {parseReference} from '@threefold/rules/references.js';

// Where English Bibles number verses differently from the KJV. A variant applies
// when the translation's `probe` verse exists and matches `pattern`, if given.
// Each move is [KJV reference, the translation's reference].
const NUMBERING_VARIANTS = [
  {
    probe: 'Matthew 23:13',
    pattern: /widow/i,
    moves: [
      ['Matthew 23:13', 'Matthew 23:14'],
      ['Matthew 23:14', 'Matthew 23:13'],
    ],
  },
  {
    probe: 'Romans 14:26',
    moves: [
      ['Romans 16:25', 'Romans 14:24'],
      ['Romans 16:26', 'Romans 14:25'],
      ['Romans 16:27', 'Romans 14:26'],
    ],
  },
  {
    probe: '2 Corinthians 13:13',
    pattern: /grace/i,
    moves: [
      ['2 Corinthians 13:12', '2 Corinthians 13:12'],
      ['2 Corinthians 13:13', '2 Corinthians 13:12'],
      ['2 Corinthians 13:14', '2 Corinthians 13:13'],
    ],
  },
  {
    probe: 'Philippians 1:16',
    pattern: /love/i,
    moves: [
      ['Philippians 1:16', 'Philippians 1:17'],
      ['Philippians 1:17', 'Philippians 1:16'],
    ],
  },
  {
    probe: '3 John 1:15',
    moves: [
      ['3 John 1:14', '3 John 1:14'],
      ['3 John 1:14', '3 John 1:15'],
    ],
  },
  {
    probe: 'Revelation 12:18',
    moves: [
      ['Revelation 13:1', 'Revelation 13:1'],
      ['Revelation 13:1', 'Revelation 12:18'],
    ],
  },
];

function parseLocation(reference) {
  const {book, chapter, verse} = parseReference(reference);
  return {book, chapter, verse};
}

/** Returns the `{standard, local}` location pairs that `mapVerse` reads. */
export function detectMovedVerses(translationText) {
  return NUMBERING_VARIANTS.filter(({probe, pattern}) => {
    const verse = translationText.findVerse(parseLocation(probe));
    return verse !== null && (!pattern || pattern.test(verse.text));
  })
    .flatMap(({moves}) => moves)
    .map(([standard, local]) => ({
      standard: parseLocation(standard),
      local: parseLocation(local),
    }));
}
