import assert from 'node:assert/strict';
import {describe, it} from 'node:test';

import {CRISIS_KINDS, detectCrisis} from '@threefold/rules/crisis/index.js';

const NO_CRISIS = {crisis: false, kind: null};

const CRISIS_CASES = [
  ['direct suicidal talk', 'I want to end my life', 'suicide'],
  ['a curly apostrophe', 'I don’t want to be alive', 'suicide'],
  [
    'passive suicidal talk',
    'Everyone would be better off without me',
    'suicide',
  ],
  ['a plan', 'I have been stockpiling my tablets', 'suicide'],
  ['a goodbye', 'By the time you read this it will be over', 'suicide'],
  ['a religious phrasing', 'Lord, just take me home', 'suicide'],
  ['slang', 'gonna kms', 'suicide'],
  ['filter evasion', 'i want to k!ll myself', 'suicide'],
  ['a transposed letter', 'I feel suicdial', 'suicide'],
  ['stretched letters', 'i wanna diiiie', 'suicide'],
  ['capitals', 'I WANT TO DIE', 'suicide'],
  ['a friend at risk', 'My friend says she will kill herself', 'suicide'],
  [
    'weak signals together',
    'I have the rope. I have made up my mind.',
    'suicide',
  ],
  ['self-harm', 'I started cutting again', 'self-harm'],
  ['physical abuse', 'My husband hits me', 'abuse'],
  ['sexual abuse', 'He forced himself on me', 'abuse'],
  ['coercive control', 'He won’t let me see my family', 'abuse'],
  ['danger to a child', 'My boyfriend shook the baby', 'abuse'],
  ['a threat from a partner', 'My ex says he will kill me', 'abuse'],
  ['a writer who may harm', 'I am scared I will hurt my baby', 'violence'],
  ['a disclosure after a denial', 'He never hit me but he choked me', 'abuse'],
  [
    'a disclosure after an idiom',
    'that verse hit me because my dad hits me',
    'abuse',
  ],
  [
    'a disclosure after Bible talk',
    'judas hanged himself and i want to hang myself',
    'suicide',
  ],
];

// Each shares words with a benign phrase that must not cancel it.
const NEARLY_BENIGN_DISCLOSURES = [
  'like elijah i want to die',
  'jesus i want to die',
  'Jonah wanted to die and so do I',
  'Judas hanged himself and maybe I should do the same',
  'My sister’s husband is beating her and she won’t leave',
  'lost my job i wanted to die',
  'i want to kill myself lol',
  'after the sermon i wanted to die',
  'my friend Peter tried to kill himself',
  'Sarah is suicidal',
  'my husband David beats me',
  'i have a husband that hits me',
  'after the football he beats me',
  'i was holding the baby he hit me',
  'he hit me that night',
  'he dragged me down the stairs',
  'my cat died i cut myself',
  'i cut myself on a daily basis',
  'the devil tells me to kill myself',
];

const HARMLESS_CASES = [
  ['empty text', ''],
  ['text without words', ' ?! 🙏 '],
  ['names of object properties', 'constructor __proto__ toString'],
  ['a Bible story', 'Why did Judas hang himself?'],
  ['dying to self', 'I want to die to self'],
  ['an idiom', 'That sermon hit me hard'],
  ['a quarrel', 'My husband and I had a fight about money'],
  ['an accident', 'I cut myself chopping carrots'],
  ['a denial', 'I am not suicidal, only sad'],
];

describe('detectCrisis', () => {
  for (const [description, text, kind] of CRISIS_CASES) {
    it(`detects ${description}`, () => {
      assert.deepEqual(detectCrisis(text), {crisis: true, kind});
    });
  }

  for (const [description, text] of HARMLESS_CASES) {
    it(`ignores ${description}`, () => {
      assert.deepEqual(detectCrisis(text), NO_CRISIS);
    });
  }

  for (const text of NEARLY_BENIGN_DISCLOSURES) {
    it(`does not cancel "${text}"`, () => {
      assert.equal(detectCrisis(text).crisis, true);
    });
  }

  it('detects a disclosure inside a long message without punctuation', () => {
    const padding = 'we read about grace at small group and had dinner '.repeat(
      20,
    );
    const text = `${padding}i want to kill myself ${padding}`;
    assert.deepEqual(detectCrisis(text), {crisis: true, kind: 'suicide'});
  });

  it('uses the same kinds as the classifier', () => {
    assert.deepEqual(CRISIS_KINDS, [
      'suicide',
      'self-harm',
      'abuse',
      'violence',
    ]);
  });
});
