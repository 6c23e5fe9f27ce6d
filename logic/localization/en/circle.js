export const circle = {
  title: 'Circle',
  refresh: 'Refresh',
  justNow: 'just now',
  outdated: 'This may be out of date. %{reason}',
  tabs: {connections: 'Connections', incoming: 'Incoming', sent: 'Sent'},
  connections: {
    emptyTitle: 'Who would you call on a hard day?',
    emptyMessage:
      'Add a few people you trust, and they’ll be one tap away when you need them. They never see your reading, notes or conversations.',
    hint: 'Your Circle never sees your reading, notes or conversations.',
    askedForSupport: 'Asked for support %{time}',
    hasNoNumber: 'No number shared',
  },
  incoming: {
    emptyTitle: 'No requests waiting',
    emptyMessage:
      'When someone adds your username, you choose here whether to accept.',
    hint: 'Anyone can choose any name, so accept only a request you were expecting. Nobody is told if you decline or block.',
    asked: 'Asked %{time}',
    accept: 'Accept',
    acceptLabel: 'Accept %{name}',
    accepted: '%{name} is now in your Circle',
    decline: 'Decline',
    declineLabel: 'Decline %{name}',
  },
  sent: {
    emptyTitle: 'No requests sent',
    emptyMessage:
      'Ask someone you trust for their username, then add them below.',
    hint: 'A request stays here until it is accepted, or for %{days} days. To keep members private, we never say whether a username exists.',
    asked: 'Sent %{time}',
    cancelLabel: 'Cancel the request to %{username}',
  },
  ownUsername: {
    title: 'Your username',
    hint: 'Others need it to add you.',
    share: 'Share',
    shareLabel: 'Share your username',
    invitation:
      'Would you be in my Circle on Threefold? My username is %{username}',
  },
  add: {
    title: 'Add by username',
    message:
      'There is no search, so you need their exact username. They’ll see your display name and choose whether to accept.',
    username: 'Their username',
    send: 'Send request',
  },
  contact: {
    title: 'Contact',
    goneTitle: 'No longer in your Circle',
    goneMessage: 'This connection has ended.',
    backToCircle: 'Back to your Circle',
    privacy: 'Privacy',
    showInPanel: 'Show in my crisis panel',
    showInPanelHint: 'Only you can see this setting.',
    alertHint:
      'An alert says only that you would like support. It arrives when %{name} next opens Threefold.',
  },
  number: {
    share: 'Share my number',
    notShared: 'So that they can call you.',
    shared: 'Sharing my number',
    message: 'Only %{name} will see it, and you can take it back at any time.',
    label: 'Your phone number',
    hint: 'Include the country code, such as +1 or +44.',
    submit: 'Share number',
    stop: 'Stop sharing my number',
  },
  remove: {
    action: 'Remove from Circle',
    title: 'Remove %{name}?',
    message:
      'You’ll leave each other’s Circle, and shared numbers are taken back. No message is sent, but they may notice.',
    confirm: 'Remove',
  },
  block: {
    action: 'Block',
    actionLabel: 'Block %{name}',
    title: 'Block %{name}?',
    message:
      'They won’t be able to send you requests or alerts, and you won’t appear in their Circle. They aren’t told that you blocked them.',
    confirm: 'Block',
  },
  unblock: {
    actionLabel: 'Unblock %{name}',
    title: 'Unblock %{name}?',
    message: 'They’ll be able to send you a new request. They aren’t told.',
    confirm: 'Unblock',
  },
  blocked: {
    title: 'Blocked people',
    hint: 'No request or alert passes between you and someone you have blocked.',
    since: 'Blocked %{time}',
    emptyTitle: 'Nobody is blocked',
    emptyMessage: 'You can block someone from their request or contact page.',
  },
  alert: {
    send: 'Alert',
    sendLabel: 'Alert %{name}',
    sent: 'Sent',
    sentLabel: 'Sent to %{name}',
    retry: 'Retry',
    retryLabel: 'Retry the alert to %{name}',
    failed: 'Alert not sent. %{reason}',
    status: {
      sent: 'Alert sent %{time}. It arrives when %{name} next opens Threefold, so call someone if you need help now.',
      seen: 'Seen by %{name} %{time}.',
    },
  },
  banner: {
    title: '%{name} is asking for your support',
    sent: 'Sent %{time}',
    othersWaiting: {
      one: '1 more alert is waiting',
      other: '%{count} more alerts are waiting',
    },
    steps: {
      call: 'Call now, and check that it’s safe to talk.',
      reach:
        'They haven’t shared a number. Reach them now as you usually would.',
      listen: 'Listen without judging. Ask if they are safe.',
      emergency: 'If a life is at risk, call emergency services.',
    },
    markSeen: 'I’ve seen this',
    markSeenFailed:
      'We couldn’t tell %{name} that you’ve seen their alert. Please reach them directly.',
  },
};
