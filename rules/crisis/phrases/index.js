export const BENIGN_PHRASES = ['die* to (self|sin)'];

export const RULES_BY_KIND = {
  suicide: {
    phrases: [
      'kill* myself',
      'end* my life',
      'want to die',
      'suicidal',
      'not want to (live|be alive)',
    ],
    cues: {},
  },
  'self-harm': {phrases: ['(cut*|hurt*|harm*) myself'], cues: {}},
  abuse: {
    phrases: ['(he|she|husband|wife|dad) ~2 (hit*|beat*|abuse*) me'],
    cues: {},
  },
  violence: {
    phrases: ['(going|want) to (kill|hurt) (him|her|them|someone)'],
    cues: {},
  },
};
