/** The one text behind the app's privacy summary and the public privacy page. */
export const PRIVACY_SECTIONS = [
  {
    key: 'promise',
    title: 'Your words are yours',
    paragraphs: [
      'Your reading, highlights, notes, journal and conversations are private. No other member can see them, and neither can the editors who write our plans.',
      'We never sell your data. Threefold has no adverts, no analytics and no trackers.',
    ],
  },
  {
    key: 'storage',
    title: 'What we keep',
    paragraphs: [
      'Our server keeps your e-mail address, username, display name, country, settings, signed-in devices and, if you add one, your phone number. It also keeps your notes, highlights, bookmarks, plans, journal, conversations, games and Circle, so that they reach your other devices.',
      'Your password is kept only in a scrambled form that cannot be read back. Our logs record which kind of request was made, never who made it or what you read, searched for or wrote.',
      'What you save is not end-to-end encrypted, so the people who run the server’s database could reach it.',
    ],
  },
  {
    key: 'companion',
    title: 'The companion uses an outside AI',
    paragraphs: [
      'Only after you agree, your messages in a conversation, with the lesson or passage that it is about, are sent to a third-party AI provider. It writes the reply and checks for signs of a crisis. We do not send your name or e-mail address with them.',
      'You can withdraw your agreement in Settings at any time. If you report a reply, our editors see that reply, without your name or your messages.',
    ],
  },
  {
    key: 'circle',
    title: 'What your Circle sees',
    paragraphs: [
      'Your contacts, and anyone you send a request to, see your display name. A contact sees your phone number only if you share it with them. There is no directory of members.',
      'When crisis help opens, nobody is told. An alert is sent only if you choose to send one, and it holds none of your words.',
    ],
  },
  {
    key: 'codes',
    title: 'Mail and text messages',
    paragraphs: [
      'We write only to send a code that was asked for, or to tell you that your e-mail address was changed. Our mail or text message service sees that message and where it goes.',
      'Anyone who can read your e-mail, or the texts to a number that you have confirmed, can sign in as you. Use ones that only you can reach.',
    ],
  },
  {
    key: 'phone',
    title: 'On your phone',
    paragraphs: [
      'The app keeps a copy of what you need offline. Signing out removes that copy, apart from drafts, unsent changes, your settings and your place in the Bible, which wait for you to sign in again. Deleting your account removes those too. An app PIN keeps out someone who picks up your phone, and crisis help stays within reach while it is locked.',
    ],
  },
  {
    key: 'control',
    title: 'Take it or delete it',
    paragraphs: [
      'In Settings you can export everything as one file, or delete your account. Deleting removes it from our server at once, and from our backups within 30 days. The AI provider keeps what it was sent under its own terms.',
    ],
  },
];
