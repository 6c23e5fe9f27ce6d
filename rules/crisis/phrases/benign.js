/**
 * A benign phrase hides only the words that it matches, never its gaps or the
 * rest of the message, so a disclosure beside it is still found.
 */
export const BENIGN_PHRASES = [
  // The language of faith.
  'die* [daily|more] to (self|myself|my self|sin|my sin*|the flesh|my flesh|the world|my old|my own|my pride|my ego|pride|my selfish)',
  'die* (daily|with christ|for christ|for jesus|for my faith|for him|for the gospel|well|empty|in christ)',
  'take my life and (let|use|make)',
  '(god|lord|jesus|spirit|devil|satan|enemy) [is|has|was|keeps] (touch*|strike*|hit*|attack*|beat*|smack*|slap*) me',
  '(devil|satan|enemy|thief|sin) ~3 to kill',
  '(lay*|put*) [his|her|their] hand* on me ~4 (pray*|prayer|bless*|heal*|anoint*)',
  '(pray*|pastor|elder*|bishop) ~4 lay* [his|her|their] hand*',

  // Bible stories.
  '{bibleFigure} ~2 (want*|wish*|ask*|pray*|beg*) ~2 (to die|take his life|he was dead|kill him)',
  '{bibleFigure} ~6 (kill*|hang*|cut*) (himself|themselves)',
  '{bibleFigure} ~4 (take*|end*) his [own] life',
  '{bibleFigure} [was|is|feel*|being|seem*|sound*|commit*|consider*] (suicidal|suicide)',
  '{bibleFigure} ~3 (try*|want*|plan*|plot*|threaten*|going|about|vow*) to (kill|murder)',
  '{bibleFigure} [was|is|get*|being] (rape*|beat*|kill*|murder*|strike*|abuse*|flog*|whip*)',
  '{bibleFigure} ~6 (he|they|brothers) (want*|wish*|try*|plot*) (to die|to kill|he was)',

  // Denials.
  '(not|never|never been|never felt|no longer|not feeling|not feel) suicidal',
  '(would never|will never|could never|would not|am not going to|have never|no plans to|no intention of|never tried to|never wanted to) ({killMyself}|hurt* myself|harm* myself|cut* myself|self harm*)',
  '(no|not having|never had|not have) [any] (suicidal|thoughts of suicide|thoughts of self harm)',
  '(not|never|{nobody}) want* to die',
  '(never|has not|do not|did not|would not|not that he|not like he) [once] (hit*|beat*|hurt*|abuse*|slap*|touch*|threaten*|smack*) ({me}|{them}|the kids|my kids|our kids)',
  '(never|not) (lay*|raise*|put*) (a|his|her) hand*',
  '(not|never) (want*|mean*|meant|try*) to (hurt|harm) ({them}|my|someone|anyone|people|others)',

  // Suicide and abuse as subjects.
  '(suicide|self harm|domestic violence|domestic abuse) {topic}',
  '(career|social|political|financial|professional) suicide',

  // Idioms of dying.
  '(die*|dead) (of|from|with) [the] (embarrassment|shame|laughter|laughing|boredom|cringe|cuteness|old age|curiosity)',
  'die* (laughing|happy|old|alone|on this hill|on that hill|without|knowing|having|with regrets|before i|a bitter)',
  '(embarrassed|embarrassing|awkward|cringe|mortified|mortifying) ~3 (wanted to|could|could have) die*',
  'kill* myself (laughing|trying|working|to get|to make|to please|to keep|to provide|to meet|to finish|at work|at the gym|with work|studying|for this job|for a job|for a company|over this project)',
  'shoot* myself in the foot',
  'drown* myself in (work|coffee|netflix|books|music|busyness|study|distractions)',
  'hang* myself out to dry',
  'end* (it|things|it all|everything) (with|between) (him|her|us|my boyfriend|my girlfriend|my fiance|my fiancee|my partner|this guy)',
  'overdose* on (coffee|caffeine|sugar|chocolate|netflix|cake|candy|christmas|turkey|news|social media)',
  'like drink* poison',
  'take* all my {medicine} (as prescribed|on time|this morning|today|every day|like)',

  // Idioms of harm.
  '(beat*|kick*) myself',
  'cut* myself (off|some slack|a break|short|a slice|a piece|out)',
  'burn* (myself|me|himself|herself) out',
  '(cut*|burn*|hurt*|injure*|hit*|scratch*) (myself|{themselves}) ~4 {mishap}',
  '(cut*|burn*) my {skin} ~4 {mishap}',
  '(accidentally|{mishap}) ~3 (cut|burned|burnt|hurt|injured|hit|kicked|scratched) (myself|me|my)',
  'only hurting myself',
  'starve* (myself|me) (of|spiritually)',
  '{message} [has|had|is|was|keeps] (hit*|strike*|slap*|punch*|smack*|kick*|touch*|beat*|choke*|suffocate*|torture*|poison*|bite*) me',
  '(what|something|thing*) ~3 (said|wrote|shared|preached|did) (hit*|strike*|touch*) me',
  '(hit*|strike*) me (like a|that|how|as|differently|right in the feels|in the feels|up|home)',
  '(hit*|slap*|smack*) me with ~3 ({message}|{toy})',
  '(beat*|thrash*|whip*|whoop*) ({me}|{them}) ~1 (at|in|by) ~3 {game}',
  'beat* (my|our|the) ~1 ({household}|{child}|friend) (at|in) ~3 {game}',
  '{game} ~6 beat* ({me}|{them})',
  'beat* me to (it|the)',
  'beat* me over the head with ~2 (bible|scripture|verse*)',
  'kick* (me|us|him|her|them) (out|off|from)',
  'kick* {determiner} ~1 {dependant} out',
  'kick* me (when|while) i (am|was) down',
  'stab* (me|her|him) in the back',
  '(choke* me up|bite* my head off|back to bite me|hit* on me|twist* my arm into|twist* my arm to|blow* up at)',
  '(baby|toddler|puppy|dog|cat|kitten|mosquito*|newborn|2 year old|two year old|3 year old|three year old) ~3 (kick*|bite*|hit*|scratch*|headbutt*|slap*) me',
  'suffocate* me with (love|attention|questions|advice|her|his)',
  'touch* me (deeply|with his words|with her words|with her kindness|with his kindness)',
  '(mum|dad|parents|mother|wife|boss|teacher|coach|sister) (will|is going to|are going to|would) kill me ~8 (lol|haha|lmao|grade*|late|forgot|forgetting|test|exam|tattoo|dent*|scratch*|spent|bought|report card)',
  '(could|want* to|going to) (kill|strangle|murder) ~12 (lol|haha|lmao|jk|dishes|snoring|spoiling|spoiled|socks|toilet seat|leftovers|borrowing)',
  'kill* {them} with kindness',
  'hurt* ({their}|my|someones|peoples) ~1 feelings',
];
