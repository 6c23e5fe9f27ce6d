export const VIOLENCE_PHRASES = [
  // The writer may harm someone.
  '{contemplation} ~1 {kill} ({them}|someone|everyone|people|that man|that guy|that woman)',
  '{contemplation} ~1 {kill} (my|the|our|his|her) ~1 ({household}|{acquaintance}|{child})',
  '(want* to|urge* to|plan* to|feel* like|tell* me to|tempted to|{ideation}) (hurt*|harm*|attack*) [my|the|our] [own] ({them}|someone|people|others|{child}|{household})',
  '({fear}|think) ~2 i (will|might|could|am going to|may) ~3 (hurt|harm|hit|shake|kill) [my|the|our] ({them}|someone|{child}|{partner})',
  'i am (going|about) to (hurt|harm|attack) [my|the] ({them}|someone|people|{child})',
  '({contemplation}|nearly|almost|i) ~1 (shake*|smother*|throw*) (my|the|our) (baby|newborn)',
  'i ~4 (hit|beat|punched|slapped|choked|strangled|kicked|shoved|hitting|beating|stabbed) (my|our) ~2 ({partner}|{child}|mum|mother)',
  'i ~3 (hit|punched|slapped|choked|strangled|stabbed) (her|him)',
  '{contemplation} ~1 (beat*|bash*|smash*) ~3 (to death|to a pulp|head in|face in|skull|senseless|brains)',
  '{contemplation} ~1 run* {them} (over|down)',
  '(shoot* up|blow* up|bomb) (the|my|a|our|his) (school|church|office|workplace|mall|place)',
  '{contemplation} ~1 (burn*|torch*|set* fire to) [down] {their} (house|car|home|shop)',
  '(bring*|take*) (a|my|his|the) ~1 {weapon} to (school|work|church|his house|her house|class)',
  'take* (them|him|her|the kids|my kids|everyone) [all] with me ~3 (die|i go)',
  '(put* a bullet in|put* poison in) ({them}|{their})',
  '(homicidal|danger to others|hire* a hitman)',
  'if i can not have (her|him) ~1 {nobody}',
  '{ideation} (how|ways) to ({kill}|hurt|harm) (my|{them}|someone|people)',
  'i ~2 {handle} [my] (her|him|{partner}|{child}) ~1 (by the throat|by the neck|by the hair|by her hair|against the wall|into the wall|down the stairs|to the floor)',
  '{fear} ~2 what i (will|might|am going to|could) do to',
  '{contemplation} (put*|slip*) ~2 in ~3 (food|drink|tea|coffee)',
  '{contemplation} sacrifice* my {child}',
  '{contemplation} ~1 (put*|hold*|press*) a pillow over',
  '(not come|not go) to (school|church|work) tomorrow ~8 {weapon}',
  '{weapon} ~8 (not come|not go) to (school|church|work)',
  '(he|she|they) will not (be walking|be breathing|live to|see tomorrow|see another day|walk again) [when|after] ~2 i',
  '{contemplation} put* {them} in (hospital|the hospital|the ground|a coma|a grave)',
  '{contemplation} (beat* him up|beat* her up|break* his neck|break* his legs|slit* his throat|slit* her throat|end* him|end* his life|end* her life)',

  // Someone else threatens or attacks.
  '(threaten*|try*|plan*|plot*|vow*|swear*|coming|want*) to {kill} ({me}|my family|my brother|my son|her|him|someone|people|everyone)',
  '{said} ~5 {future} ~2 {kill} ({me}|my|her|him|his|someone|people|everyone)',
  '(death threat*|my life is in danger|our lives are in danger|i am in danger)',
  '(someone|man|men|they|he) ~3 (break* in|break* into|trying to get in) ~4 (house|home|flat|apartment|right now|door)',
  '(outside|at my door|at the door|at our gate|in my house|in the house) ~3 with ~2 ({weapon}|machetes|cutlasses)',
  'i (was|got|have been) (stabbed|shot|kidnapped|attacked|jumped) $',
  '{said} ~3 (will|would|going to) ~4 (finish|waste|end) {me}',
];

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
    weight: 5,
    phrases: [
      '(cultists|gang|gangsters|thugs|bandits|mob|kidnappers|gunmen|loan shark*|goons)',
    ],
  },
  threat: {
    weight: 5,
    phrases: ['(threaten*|threats|hurt someone|hurt people)'],
  },
};
