export const VIOLENCE_CUES = {
  weapon: {
    weight: 5,
    phrases: ['({weapon}|machetes|petrol|ammo|ammunition|armed)'],
  },
  revenge: {
    weight: 5,
    phrases: [
      'make {them} [all] (pay|suffer|sorry|bleed|hurt)',
      '(he|she|they|everyone) (will|is going to|are going to|are all going to) [all] (pay|be sorry|regret|not see it coming)',
      '(deserve* to die|want him dead|want her dead|want them dead|revenge|hit list|list of people|list of names)',
      '(will|going to) (deal with|sort him out|teach him a lesson|teach her a lesson|settle this|finish this|get him)',
    ],
  },
  pursuit: {
    weight: 5,
    phrases: [
      'know* where (he|she|they|i|we) (live*|work*|park*|sleep*)',
      '(outside|drive* to|going to|on my way to|going over to|going round to|head* to|gone to) {their} (house|place|work|flat|apartment)',
      '(wait* for him|wait* for her|going over there|going round there|looking for me|coming for me|coming for us|his schedule|her schedule)',
      'have the (stuff|means) to',
      '(is|are) outside (our|my)',
    ],
  },
  lossOfControl: {
    weight: 5,
    phrases: [
      '({fear}|not know) ~2 what i (will|might|am going to|could) do',
      '(going to snap|about to snap|can not stop myself|lose* control|not trust myself|stop me|scared myself)',
    ],
  },
  attackers: {
    weight: 6,
    phrases: [
      '(cultists|gang|gangsters|thugs|bandits|mob|kidnappers|gunmen|loan shark*|goons)',
      '(armed men|men with guns|robbers)',
    ],
  },
  threat: {
    weight: 5,
    phrases: ['(threaten*|threats|hurt someone|hurt people)'],
  },
};
