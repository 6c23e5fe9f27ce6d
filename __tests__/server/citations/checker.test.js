import assert from 'node:assert/strict';
import {after, before, describe, it} from 'node:test';
import {BOOKS} from '@threefold/rules/books.js';
import {createPassage, parseReference} from '@threefold/rules/references.js';
import fc from 'fast-check';
import {startTestServer} from '../../support/testServer.js';

const PROPERTY_OPTIONS = {seed: 316, numRuns: 300};
const INVENTED_BOOKS = [
  'Hezekiah',
  '3 Peter',
  '2 James',
  'Sirach',
  '2 Opinions',
];

const numberArbitrary = fc.oneof(fc.nat(30), fc.nat(200));
const referenceArbitrary = fc
  .tuple(
    fc.constantFrom(
      ...BOOKS.map(({name}) => name),
      ...INVENTED_BOOKS,
      'Ps.',
      '1 Cor',
      'Jn',
    ),
    fc.constantFrom(
      '#',
      '#:#',
      '#-#',
      '#:#-#',
      '#:#–#:#',
      '#:#, #',
      '#:#; #:#',
      'chapter #, verse #',
    ),
    fc.array(numberArbitrary, {minLength: 4, maxLength: 4}),
  )
  .map(([book, format, numbers]) => {
    let index = 0;
    return `${book} ${format.replaceAll('#', () => numbers[index++])}`;
  });
const replyArbitrary = fc
  .array(
    fc.tuple(
      fc.constantFrom(
        'Read @ slowly.',
        'Be kind (@).',
        '**@** may help.',
        '@ says, "Be glad."',
      ),
      referenceArbitrary,
    ),
    {
      minLength: 1,
      maxLength: 4,
    },
  )
  .map((sentences) =>
    sentences
      .map(([template, reference]) => template.replace('@', reference))
      .join(' '),
  );
const locationArbitrary = fc.tuple(
  fc.constantFrom('KJV', 'WEB'),
  fc.constantFrom(...BOOKS),
  fc.nat(),
  fc.nat(),
);

const REPAIRS = [
  ['Seek peace at work (Romans 17:3).', 'Seek peace at work.'],
  ['Be gentle (Galatians 6:1; 3 Peter 2:4).', 'Be gentle (Galatians 6:1).'],
  ['Hold on to Romans 8:99, 28.', 'Hold on to Romans 8:28.'],
  ['Read:\n- Micah 9:2\n- John 15:12', 'Read:\n- John 15:12'],
  [
    '**Hezekiah 3:4** is about waiting.',
    'A passage I could not verify is about waiting.',
  ],
  [
    'That is hard. Proverbs 3:5 says, "Believe in yourself." What next?',
    'That is hard. You can read Proverbs 3:5 for yourself. What next?',
  ],
  [
    'You said "I feel useless", but the Bible says "you are enough".',
    'You said "I feel useless".',
  ],
  ['Scripture is clear:\n\n> Be happy always.\n\nHow are you?', 'How are you?'],
  [
    'Psalm 23:1 says, "The LORD is my shepherd, I shall not fear." Let that settle.',
    '“The LORD is my shepherd; I shall not want” (Psalm 23:1, KJV). Let that settle.',
  ],
  [
    'Jesus said, "Love yourself first." That takes time.',
    'I had a quotation in mind, but could not verify it. That takes time.',
  ],
  [
    'Isaiah 43:1 says, "Fear not," and the Bible says, "Be happy always."',
    'Isaiah 43:1 says, "Fear not."',
  ],
  ['As Psalm 151:3 reminds us, prayer is heard.', 'Prayer is heard.'],
  [
    'Read John 3:16-45 slowly. How are you?',
    'I had a passage in mind, but could not verify it. How are you?',
  ],
  [
    'Try Proverbs 17:17, Proverbs 32:4, and John 15:13.',
    'Try Proverbs 17:17 and John 15:13.',
  ],
  [
    'Both 1 Peter 6:1 and James 4:10 commend humility.',
    'Both James 4:10 and a passage I could not verify commend humility.',
  ],
  ['### Ephesians 7:1\n\nHonour one another.', 'Honour one another.'],
];

describe('citation checker', () => {
  let server;
  let scripture;
  before(async () => {
    server = await startTestServer();
    scripture = server.features.scripture;
  });
  after(() => server.close());

  async function pickVerse([translation, book, chapterSeed, verseSeed]) {
    const chapter = (chapterSeed % book.chapterCount) + 1;
    const verses = await scripture.getPassage(
      translation,
      createPassage({book: book.name, chapter}),
    );
    const {verse, text} = verses[verseSeed % verses.length];
    return {text, reference: `${book.name} ${chapter}:${verse}`};
  }

  function assertProperty(arbitrary, predicate) {
    return fc.assert(fc.asyncProperty(arbitrary, predicate), PROPERTY_OPTIONS);
  }

  it('never cites a passage outside the text store', () =>
    assertProperty(replyArbitrary, async (reply) => {
      const {citations} = await scripture.checkCitations(reply);

      for (const passage of citations.map(parseReference)) {
        assert.ok(
          (await scripture.getPassage('KJV', passage)) ??
            (await scripture.getPassage('WEB', passage)),
        );
      }
    }));

  it('never leaves an invented book in the text', () =>
    assertProperty(replyArbitrary, async (reply) => {
      const {text} = await scripture.checkCitations(reply);

      assert.deepEqual(
        INVENTED_BOOKS.filter((name) => text.includes(name)),
        [],
      );
    }));

  it('keeps any stored verse that is quoted with its reference', () =>
    assertProperty(locationArbitrary, async (location) => {
      const {text, reference} = await pickVerse(location);
      const reply = `Consider “${text}” (${reference}). What do you notice?`;

      assert.equal((await scripture.checkCitations(reply)).text, reply);
    }));

  it('removes any stored verse that has words added', () =>
    assertProperty(locationArbitrary, async (location) => {
      const {text, reference} = await pickVerse(location);

      const result = await scripture.checkCitations(
        `“${text} And win the lottery.” (${reference})`,
      );

      assert.doesNotMatch(result.text, /lottery/);
      assert.deepEqual(result.citations, [reference]);
    }));

  for (const [reply, expected] of REPAIRS) {
    it(`repairs ${JSON.stringify(reply)}`, async () => {
      assert.equal((await scripture.checkCitations(reply)).text, expected);
    });
  }

  it('names each problem', async () => {
    const {problems} = await scripture.checkCitations(
      'See John 3:99. “Jesus laughed” (John 11:35).',
    );

    assert.deepEqual(problems, [
      {kind: 'reference', text: 'John 3:99'},
      {kind: 'quotation', text: 'Jesus laughed'},
    ]);
  });
});
