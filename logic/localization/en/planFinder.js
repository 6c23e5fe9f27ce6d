export const planFinder = {
  title: 'Find my plan',
  step: 'Question %{number} of %{total}',
  previous: 'Previous question',
  privacy:
    'Your answers stay on this phone, and are forgotten when you leave this screen.',
  questions: {
    relationship: {
      title: 'Which part of life is most on your mind?',
      dating: 'Dating, or hoping to',
      engagement: 'Preparing to marry',
      marriage: 'My marriage',
      parenting: 'Raising children',
      friendship: 'Friendship or loneliness',
      workplace: 'Work and colleagues',
      none: 'None in particular',
    },
    situation: {
      title: 'How are things at the moment?',
      steady: 'Steady, and I want to grow',
      tense: 'Tense, with arguments or silence',
      hurt: 'Trust has been broken',
      recovering: 'Recovering from a hard time',
    },
    safety: {
      title: 'Do you feel safe with the people close to you?',
      safe: 'Yes, I feel safe',
      unsure: 'Not always, or I’m not sure',
      unsafe: 'No, I don’t feel safe',
      skipped: 'I’d rather not say',
    },
    dimension: {
      title: 'Where would you like to begin?',
      god: 'Drawing closer to God',
      self: 'Understanding my own heart',
      others: 'Loving other people well',
    },
    experience: {
      title: 'How well do you know the Bible?',
      new: 'It’s new to me',
      some: 'I know parts of it',
      familiar: 'I read it often',
    },
  },
  helpTitle: 'Your safety comes first',
  helpMessage:
    'If someone hurts, threatens or controls you, it is not your fault, and God does not ask you to endure it. You can talk to someone today, even if you aren’t sure.',
  helpReminder:
    'A plan can’t take the place of someone who can help you stay safe.',
  continue: 'Continue',
  resultsTitle: 'Plans for you',
  startOver: 'Answer again',
  reasons: {
    general: 'A good companion in any season.',
    supportive: 'It puts comfort and support for you first.',
    newcomer:
      'The Bible is new to you, and this plan starts from the beginning.',
    relationship: {
      dating: 'Dating is on your mind.',
      engagement: 'You are preparing to marry.',
      marriage: 'Your marriage is on your mind.',
      parenting: 'You are raising children.',
      friendship: 'Friendship is on your mind.',
      workplace: 'Work is on your mind.',
    },
    situation: {
      tense: 'Things are tense just now.',
      hurt: 'Trust has been broken.',
      recovering: 'You are recovering from a hard time.',
    },
    dimension: {
      god: 'You want to draw closer to God.',
      self: 'You want to understand your own heart.',
      others: 'You want to love other people well.',
    },
  },
};
