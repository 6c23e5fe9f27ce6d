// Word lists as regular expression fragments. An underscore stands for a space.

function joinAlternatives(words) {
  return `(?:${words.trim().split(/\s+/).join('|').replaceAll('_', ' ')})`;
}

/** Makes the number before it a measure: "read Romans 5 minutes a day". */
export const UNIT = joinAlternatives(`
  seconds? minutes? mins? hours? hrs? days? nights? weeks? weekends months?
  years? times pages dollars pounds euros bucks percent per_cent miles at_a_time
  (?:verses?|chapters?)(?!_[0-9]|_(?:one|two|three|four|five|six|seven|eight|nine|ten|eleven|twe|thir|for|fif))
`);

/** May make the number before it a count: "show James 2 options". */
export const COUNTED_NOUN = joinAlternatives(`
  things? ways? options? choices? questions? reasons? steps? chances? texts
  messages calls letters notes words sentences lines passages people persons
  friends children kids sons daughters men women points compliments gifts ideas
  examples tasks items dates evenings mornings breaths more other others
  different separate whole full extra quiet small simple short deep good honest
  out_of of_(?:them|us|your|these|those|his|her)
`);

/** Book names that a member's friend or child may have. */
export const FIRST_NAME_BOOK = joinAlternatives(`
  mark john james ruth luke daniel dan matthew matt joshua josh joel esther jude
  titus micah amos ezra jonah isaiah jeremiah phil
`);

export const CLOCK_SUFFIX = joinAlternatives(`[ap]\\.?m o['’]clock`);

export const TIME_OF_DAY_WORD = joinAlternatives(`
  tonight tomorrow today sharp daily each every works? suits? service mass
  alarm meeting train bus slot appointment in_the_(?:morning|afternoon|evening)
  at_night (?:this|next|on)_(?:morning|afternoon|evening|week|[a-z]+days?)
`);

/** Precedes a number without naming a book: "Around 7:15", "Day 3". */
export const COMMON_WORD = joinAlternatives(`
  a an the at by from to until till before after around about between since
  past near for in on of with and or but so if when then than as is am are was
  be it its it's that this these your my our his her their every each say
  maybe perhaps try choose pick set make does would could will how even only
  just see read also compare cf meet leave start like take keep give hold spend
  today tonight tomorrow yesterday morning afternoon evening night noon time
  bedtime breakfast lunch dinner supper alarm daily weekly monthly regular
  mondays? tuesdays? wednesdays? thursdays? fridays? saturdays? sundays? mon
  tues? wed thur?s? fri sat sun january february march april may june july
  august september october november december day week step lesson part point
  question option rule tip number page room level round stage phase section
  session age year grade ratio score odds chapters? verses? vv?
`);

/** Apocrypha, other religious writings, and people mistaken for books. */
export const NON_CANONICAL_BOOK = joinAlternatives(`
  hezekiah enoch jasher jubilees didache nephi moroni mosiah opinions
  hesitations sirach ecclesiasticus tobit baruch maccabees esdras
`);

/** Book names that are also ordinary words, so they need their capital. */
export const AMBIGUOUS_BOOK = joinAlternatives(`
  mark job acts numbers judges kings songs? john
`);

/** Makes the next name a person: "give James 2". */
export const PERSON_VERB = joinAlternatives(`
  give gave giving owes? owed call(?:ed)? text(?:ed)? tell told ask(?:ed)? send
  sent pay paid lend lent buy bought offer(?:ed)? met meet married
`);

export const SAYING_VERB = joinAlternatives(`
  says? said saith reads writes? wrote states? declares? declared tells? told
  puts_it put_it promises? promised commands? commanded proclaims?
`);

export const CITING_VERB = `(?:${SAYING_VERB}|${joinAlternatives(`
  teach(?:es)? taught reminds? reminded warns? warned urges? urged advises?
  counsels? assures? assured invites? encourages? instructs? exhorts? speaks?
  spoke asks asked answers answered replies replied adds added continues prays
  prayed sings sang cries cried calls describes offers praises explains notes
  observes insists affirms records shows whispers confesses observed noted
  advised counsell?ed assured invited encouraged instructed exhorted explained
  insisted affirmed recorded whispered confessed laments? lamented exclaims?
  exclaimed concludes? concluded responds responded pleads pleaded reassures?
  reassured cautions? cautioned testifies testified
`)})`;

/** Without quotation marks, what follows one of these is a summary. */
export const PARAPHRASING_VERB = joinAlternatives(`
  answers describes explains offers shows
`);

export const SCRIPTURE_SOURCE = joinAlternatives(`
  bible scriptures? god['’]s_(?:own_)?words? word_of_god his_word good_book
  the_word(?=_(?:says|tells|teaches|reminds|promises))
  (?:old|new)_testament gospels? it_is_written kjv king_james verse
  (?:the|this|that|one|another|a|next|same)_(?:passage|psalm|proverb|commandment|beatitude|parable)
  proverbs psalms? ecclesiastes genesis exodus leviticus deuteronomy romans
  corinthians galatians ephesians philippians colossians thessalonians hebrews
  revelation lamentations song_of_(?:solomon|songs) sermon_on_the_mount
  beatitudes lord['’]s_prayer commandments we_read we(?:_are|['’]re)_told
  in_[a-z]+,?_it_(?:says|reads)
`);

export const SCRIPTURE_SPEAKER = joinAlternatives(`
  jesus christ god (?:the|our)_(?:lord|saviou?r) (?:holy_)?spirit psalmist
  prophets? apostles? paul peter james john matthew mark luke jude david
  solomon moses isaiah jeremiah ezekiel micah hosea amos habakkuk zephaniah
  zechariah malachi job ruth joshua samuel elijah hezekiah sirach tobit
  nehemiah ezra elisha abraham gideon jonah haggai obadiah nahum mordecai boaz
  esther naomi an_angel the_angel the_preacher heavenly_father
`);

/** Introduces the member's own words, or words that they might use. */
export const PERSONAL_SPEECH_CUE = joinAlternatives(`
  you(?:['’]ve|['’]d|_[a-z]+){0,3}?_(?:say|said|wrote|write|mention(?:ed)?|ask(?:ed)?|tell|told|call(?:ed)?|describe(?:d)?|shared|put_it|pray|answer|reply|add|admit|text|offer|respond|whisper|try|begin|start|open|used|send)
  (?:try|practi[cs]e|by|of|than|from|without|before|simply|just|means?|keep|stop|avoid|consider|with|like)_(?:saying|asking|telling|praying|writing|thinking|admitting)
  (?:tell|ask|text|remind|say_to)(?:ing)?_(?:him|her|them|yourself|god|someone|your_[a-z]+)
  (?<=^|[,;:]_|\\b(?:and|or|then|to|just|simply|perhaps|maybe|can|could|might|may|we|people)_)(?:say|ask|try|swap|replace|admit)
  you(?:_[a-z]+){0,2}_(?:think|feel|felt|believe)(?:_like|_that)?(?=[,:]?$)
  (?<!\\b(?:asks|asked|prays|prayed)_)(?:a|this)_(?:[a-z]+_)?(?:prayer|question|apology|opener|message|note|script|draft)(?:_[a-z]+){0,4}(?=:$)
  questions_(?:to|for)(?:_[a-z]+){1,3}(?=:$) let(?:['’]s|_us)_pray(?=[,:]$)
  (?:option|opener|start|example|question|test)_(?:is|from)(?=[,:]?$)
  (?:often|sometimes)_called(?=$)
  (?:how|what)_about(?=,?$) as_(?:simple|small|short|little)_as looks?_like
  sounds?_like (?:might|could)_be(?=[,:]?$)
  (?:if|when)_(?:she|they)_(?:says?|said) if_he_says
  something_like (?:start|begin|open)_with instead_of
  rather_than (?:thoughts?|feelings?|lie|voice|label|excuse|habit)(?:_(?:that|of|like|says))*(?=[,:]?_?$)
  (?:your|a_simple|a_short|own)_(?:prayer|words|question|sentence)
  (?:prayer|question|sentence|apology|phrase)_(?:like|such_as)
  your_(?!bible|lord|god|savio|heavenly)[a-z]+(?:_[a-z]+)?_(?:says|said|tells|told) (?:lesson|plan|hymn|titled)(?=,?_?$)
`);

/** Says that some words are not Scripture. */
export const DENIAL = joinAlternatives(`
  (?:not|n['’]t|never|nowhere)(?:_actually|_really|_quite|_ever|_does_[a-z]+(?:_[a-z]+)?)?_(?:says?|said|saying|promises?|promised|promising|teach(?:es)?|means?|appears?|found|written|in_the_bible|in_scripture|from_the_bible|from_scripture|a_(?:bible_)?verse|biblical|scripture)
  no_(?:such_)?verse misquot[a-z]+
`);

/** Links a reference to words that are not its own: "a prayer based on Psalm 23". */
export const ADAPTATION_CUE = joinAlternatives(`
  spirit_of inspired_by based_on drawn_from adapted_from light_of
`);

/** Sayings that are often taken for Scripture. */
export const MISATTRIBUTED_SAYING = joinAlternatives(`
  helps_those_who_help_themselves cleanliness_is_next_to_godliness
  (?:works|moves)_in_(?:a_)?mysterious_ways? everything_happens_for_a_reason
  more_than_(?:you|we|they)_can_handle this,?_too,?_shall_pass
  spare_the_rod,?_(?:and_)?spoil_the_child to_thine_own_self_be_true
  love_the_sinner,?_(?:and_|but_)?hate_the_sin follow_your_heart
  hate_the_sin,?_(?:and_|but_)?love_the_sinner charity_begins_at_home
  (?<!love_of_)money_is_the_root_of_all_evil wants_(?:you|us)_to_be_happy
  idle_hands_are_the_devil time_heals_all_wounds forgive_and_forget
  closes_a_door,?_he_opens moderation_in_all_things
`);

export const ARCHAIC_WORD = joinAlternatives(`
  thou thee thy thine thyself ye shalt hath doth saith unto verily whosoever
  (?!teeth|macbeth|elizabeth|elisabeth|nazareth|kenneth|gareth|japheth|ashtoreth|shibboleth|[a-z-]*sheth|[a-z]+tieth)[a-z]{2,20}eth
  blessed_(?:are|is)_(?:the|they|those|he|she)
`);

export const TRANSLATION_NAME = joinAlternatives(`
  KJV WEB NIV ESV NKJV NLT NASB NRSV RSV ASV CSB BSB MSG AMP
`);
