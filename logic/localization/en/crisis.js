export const crisis = {
  leaveQuickly: 'Leave quickly',
  general: {
    title: 'You don’t have to face this alone',
    message: 'Nobody is told anything unless you choose to reach them.',
  },
  abuse: {
    title: 'Safety comes first',
    message:
      'Reach only someone who is safe. Nobody is told anything unless you choose to reach them. Calls can show in your phone’s history.',
  },
  circleTitle: 'Your Circle',
  showMoreContacts: 'Show %{count} more',
  showFewerContacts: 'Show fewer',
  helpLinesTitle: 'Help lines',
  helpLinesInCountry: 'Help lines · %{country}',
  changeCountry: 'Change',
  changeCountryLabel: 'Change country',
  noLocalLines:
    'We have no confirmed lines for this country yet. This directory lists free help around the world.',
  findMoreLines: 'Find more help lines',
  tags: {
    counselling: 'Counselling',
    pastoral: 'Pastoral',
    children: 'Children',
  },
  call: 'Call',
  callLabel: 'Call %{name}',
  open: 'Open',
  openLabel: 'Open the website of %{name}',
  emergencyCall: 'Call local emergency services\u00a0·\u00a0%{number}',
  emergencyFallback: '%{number} works from most mobile phones.',
  dialFailed: 'This device can’t make calls. Dial %{number} from a phone.',
  openFailed: 'This device can’t open the page. Visit %{url} in a browser.',
  disclaimer:
    'Threefold is not a substitute for professional care, pastoral counsel or emergency services.',
};
