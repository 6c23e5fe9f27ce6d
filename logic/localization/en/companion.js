export const companion = {
  defaultTitle: 'Open reflection',
  newConversation: 'New conversation',
  topics: {
    free: {title: 'Open topic', hint: 'Whatever is on your heart'},
    lesson: {title: 'A lesson', hint: 'Talk through a day of a plan'},
    passage: {title: 'A passage', hint: 'Go deeper into some verses'},
  },
  list: {
    emptyTitle: 'Room to think it through',
    emptyMessage:
      'Talk over a lesson, a passage or whatever is on your heart. Every verse the companion quotes is checked against the Bible.',
    unsent: 'A message was not sent',
    yesterday: 'Yesterday',
  },
  start: {
    topic: 'What would you like to reflect on?',
    dimension: 'Which relationship is it about?',
    begin: 'Begin',
  },
  chat: {
    noteTitle: 'Not professional care.',
    noteMessage: 'You are talking with an AI.',
    unavailable:
      'The companion isn’t set up on this server, so it can’t reply. Crisis help still works: tap the help button above.',
    inputLabel: 'Your message',
    placeholder: 'Write what is on your heart…',
    send: 'Send',
    replying: 'Reflecting…',
    showEarlier: 'Show earlier messages',
    historyError: 'Earlier messages couldn’t be loaded. %{reason}',
    notSent: 'Not sent',
    unverified: 'reference not verified',
    unverifiedHint:
      'Something that didn’t match the Bible’s text was corrected or left out.',
    menu: 'Conversation options',
    failures: {
      provider: 'The companion couldn’t answer just now.',
      consent: 'The companion needs your consent to reply.',
      limit:
        'You have reached today’s limit of replies. You can carry on tomorrow.',
    },
    emptyTitles: {
      free: 'What is on your heart?',
      lesson: 'What did this lesson stir in you?',
      passage: 'What do you notice here?',
    },
    emptyMessage: 'Write in your own words, or start with one of these.',
    starters: {
      god: {
        first: 'God feels distant lately.',
        second: 'I would like to learn to pray.',
      },
      self: {
        first: 'I am tired and need rest.',
        second: 'I keep comparing myself with others.',
      },
      others: {
        first: 'We keep having the same argument.',
        second: 'I am finding it hard to forgive.',
      },
      lesson: {
        first: 'How can I practise this today?',
        second: 'I find this lesson hard.',
      },
      passage: {
        first: 'What did this mean in its setting?',
        second: 'How might I live this out?',
      },
    },
  },
  consent: {
    title: 'Before you begin',
    aiTitle: 'The companion is an AI',
    aiMessage:
      'It can be wrong, and it is no substitute for a pastor, a counsellor or the emergency services.',
    providerTitle: 'Your messages go to %{providerName}',
    providerMessage:
      'This provider writes the replies and checks whether you may need urgent help.',
    privacyTitle: 'The rest stays private',
    privacyMessage:
      'We never send your name, e-mail, notes or journal. You can withdraw consent in Settings.',
    accept: 'I agree',
    decline: 'Not now',
  },
  deletion: {
    action: 'Delete conversation',
    title: 'Delete this conversation?',
    message: 'Its messages will be removed from your account for good.',
  },
  report: {
    title: 'Report this reply',
    reported: 'Reply reported',
    message:
      'Our editors will see this one reply, without your name or your messages.',
    reason: 'What is wrong with it?',
    reasons: {
      scripture: 'Misuses Scripture',
      harmful: 'Unsafe advice',
      unkind: 'Unkind',
      other: 'Something else',
    },
    send: 'Send report',
    thanks: 'Thank you. An editor will look at it.',
  },
};
