export const SEASONS = [
  'dating',
  'engagement',
  'marriage',
  'parenting',
  'friendship',
  'workplace',
  'conflict',
  'trust',
  'rebuilding',
];
