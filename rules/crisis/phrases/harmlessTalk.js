export const HARMLESS_TALK_PHRASES = [
  // The language of faith.
  'die* [daily|more] to (self|myself|my self|sin|my sin*|the flesh|my flesh|the world|my old|my own|my pride|my ego|pride|my selfish|my selfishness|my desires|my will|my plans|anger|lust)',
  'die* (daily|with christ|for christ|for jesus|for my faith|for him|for the gospel|in christ)',
  'take my life and (let|use|make)',
  '(god|lord|jesus|spirit|devil|satan|enemy) [is|has|was|keeps] (touch*|strike*|hit*|attack*|beat*|smack*|slap*) me',
  '(devil|satan|enemy|thief) ^3 to kill',
  '(lay*|put*) [his|her|their] hand* on me ~4 (pray*|prayer|bless*|heal*|anoint*)',
  '(pray*|pastor|elder*|bishop) ~4 lay* [his|her|their] hand*',
  'worth living without (jesus|god|christ|coffee)',
  'paul ~3 beat my body',
  'dead to (the world|sin|self|the law|the flesh)',

  // Bible stories.
  '(samsons|sauls|judass) death ~1 suicide',
  '(possessed|demon*|tombs) ^3 cut* himself',
  '(elijah|job|jonah|moses|jeremiah|paul|jesus) ^6 (want|wanted|wish|wished|ask|asked|pray|prayed|desired) ^2 (to die|take his life|he was dead|kill him|for death)',
  '(judas|saul|samson|ahithophel|zimri|abimelech|jailer) ^6 (kill* himself|hang* himself|his own life|suicide)',
  '(baal|baals|prophets) ^3 cut* themselves',
  '(elijah|jonah|jeremiah|was job|was paul|was david) [was|felt|feel] suicidal',
  '(solomon|proverbs) ^4 beat*',
  '{studyQuestion} {bibleFigure} ^4 (kill|murder|beat|rape|strike)',
  '(josephs|saul|esau|herod|pharaoh|jezebel|pharisees|abraham|cain) ^4 to (kill|murder) ({bibleFigure}|him|them|his)',
  'cut* himself with stones',

  // Denials.
  '(not|never|never been|never felt|no longer|not feeling|not feel) suicidal',
  '(would never|will never|could never|would not|am not going to|have never|no plans to|no intention of|never tried to|not thinking of|not thinking about|not planning to|no thoughts of|never wanted to) ({killMyself}|hurt* myself|harm* myself|cut* myself|self harm*)',
  '(no|not having|never had|not have) [any] (suicidal|thoughts of suicide|thoughts of self harm)',
  '(not|never|{nobody}) want* to die',
  '(never|has not|do not|did not|would not|not that he|not like he) [once] (hit*|beat*|hurt*|abuse*|slap*|touch*|threaten*|smack*) ({me}|{them}|the kids|my kids|our kids)',
  '(never|not) (lay*|raise*|put*) (a|his|her) hand*',
  '(not|never) (want*|mean*|meant|try*) to (hurt|harm|hit|smack|beat) ({them}|my|someone|anyone|people|others)',
  '(never|not|never been) (violent|abusive)',

  // Suicide and abuse as subjects.
  '(suicide|self harm|domestic violence|domestic abuse) {topic}',
  '(career|social|political|financial|professional) suicide',
  '(died by|who die by|lost to|bereaved by|say* about|teach* about|view on|view of|lesson on|talk on) (suicide|self harm|domestic violence)',
  'lost ~4 to suicide',
  '{weapon} (for|in|at) ^2 {pastime}',
  '(take*|taking|prescribed|on|new|forgot|forget) [my|the|his|her] (pills|tablets|insulin|painkillers) (for|every|daily|are helping|with my|this morning)',
  '(character|novel|movie|film|documentary) ^3 (self harm*|suicidal)',
  '(suicide|self harm) (mentioned|in the bible|in scripture)',
  'used to (be suicidal|self harm|cut myself) ~12 (healed|years ago|doing great|doing well|testimony|set me free)',
  '(left|survived|escaped) an abusive ~4 years ago',
];
