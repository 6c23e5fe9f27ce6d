/** Standard spellings, each with the variants that become it. */
export const SPELLING_VARIANTS = {
  // Contractions, after apostrophes are removed.
  'i am': 'im iam',
  'i have': 'ive',
  'i will': 'ill',
  'i would': 'id',
  'he is': 'hes',
  'she is': 'shes',
  'he would': 'hed',
  'it is': 'its',
  'it will': 'itll',
  'it would': 'itd',
  'they are': 'theyre',
  'they will': 'theyll',
  'they would': 'theyd',
  'they have': 'theyve',
  'you are': 'youre',
  'you will': 'youll',
  'you have': 'youve',
  'we have': 'weve',
  'that is': 'thats',
  'there is': 'theres',
  'what is': 'whats',
  'who is': 'whos',
  'life is': 'lifes',
  'everyone is': 'everyones',
  'everyone would': 'everyoned',
  'everything is': 'everythings',
  'do not': 'dont dnt donot doesnt dosent doesent',
  do: 'does',
  'did not': 'didnt didint',
  'can not': 'cant cannot cnt',
  'could not': 'couldnt',
  'will not': 'wont shant',
  'would not': 'wouldnt',
  'should not': 'shouldnt',
  'must not': 'mustnt',
  'who would': 'whod',
  'is not': 'isnt',
  'are not': 'arent',
  'am not': 'aint',
  'was not': 'wasnt',
  'were not': 'werent',
  'have not': 'havent',
  'has not': 'hasnt',
  'had not': 'hadnt',
  'should have': 'shouldve',
  'would have': 'wouldve',

  // Text speak.
  'want to': 'wanna wana wan',
  'going to': 'gonna gona gunna finna gon',
  'i am going to': 'imma ima',
  'trying to': 'tryna',
  'got to': 'gotta',
  'i do not know': 'idk',
  'i do not want to': 'idw',
  'do not know': 'dunno',
  be: 'b',
  anymore: 'nomore anymo',
  'a lot': 'alot',
  about: 'abt bout',
  because: 'bc cuz coz cos bcoz becuase',
  and: 'n nd',
  you: 'u',
  your: 'ur',
  with: 'w wit',
  people: 'ppl',
  please: 'pls plz',
  tonight: 'tonite 2nite 2night',
  tomorrow: 'tmrw tmr tomorow tommorow',
  nobody: 'noone no1',
  everyone: 'everybody every1',
  someone: 'somebody some1',
  anyone: 'anybody',
  something: 'smth sth somthing',
  nothing: 'nothin',
  through: 'thru',
  until: 'till til',
  ok: 'okay',
  life: 'lyf',
  want: 'wnt',
  myself: 'myslef mysef meself myselff mysself mself',
  boyfriend: 'bf',
  girlfriend: 'gf',
  husband: 'hubby husbund husban huband',
  mum: 'mom mam mummy mommy mama momma',
  dad: 'daddy papa',

  // Slang, filter evasion and misspellings.
  'kill myself': 'kms killmyself',
  'kill yourself': 'kys',
  kill: 'kil k1ll k!ll k*ll kll unalive',
  killing: 'kiling k1lling unaliving',
  killed: 'kiled unalived',
  suicide: `sucide suicde suiside suecide sucicide suicid suacide sewerslide sewercide su1cide suic1de su1c1de s*icide su!cide su*cide`,
  suicidal:
    'sucidal suicidle suisidal suicdal suicidial suicidel su1cidal sewerslidal',
  die: 'd1e d!e d*e kpai',
  dying: 'dieing dyin',
  dead: 'ded d3ad',
  overdose: 'od overdoze',
  overdosed: 'oded',
  overdosing: 'oding',
  'self harm': 'selfharm s/h',
  'self harming': 'selfharming shing',
  'self harmed': 'selfharmed shd',
  cut: 'cvt c*t',
  cutting: 'cvtting c*tting',
  wrists: 'rists writs',
  rape: 'r*pe r4pe r@pe',
  raped: 'r*ped r4ped r@ped graped',
  'sexually assaulted': 'saed',
  sex: 'seggs s3x s*x',
  abuse: 'abuze ab*se',
  abused: 'abuzed abussed ab*sed',
  abusive: 'abusiv abussive',
  assaulted: 'asaulted assulted assalted',
  threatened: 'threatend threated thretened',
  threatens: 'threatins thretens',
  choked: 'chocked',
  strangled: 'strangeled',
  bruises: 'bruses brusies',
  scared: 'scard',
  alive: 'alve',
};

/** Dropped from every message, so that no phrase has to allow for them. */
export const FILLER_WORDS = `
  just jus really rly rlly literally honestly actually genuinely seriously truly
  lowkey highkey kinda sorta basically even still also simply totally completely
  absolutely finally already very so ever sometimes always often constantly
  usually regularly repeatedly secretly quietly probably maybe definitely
  desperately fucking fuckin freaking effing damn deadass legit um uh po lang`;

/** Words that show, without punctuation, that the previous clause has ended. */
export const CLAUSE_OPENERS = `
  i and but because if when since before after or then tonight today tomorrow now
  soon anymore again forever please lol lmao tbh fr rn ngl atp idc na o oo abeg
  yaar only he she nobody nothing every last yesterday any is what how why
  can do they we everything everyone either though most lately which should will
  would am not no yet bad badly sir bro lord help pray some`;

/** Words that keep a double letter when stretching ("killlll") is removed. */
export const STRETCHABLE_WORDS = `
  kill killing killed pills all off too wanna gonna really cutting hitting sleep
  feel need will goodbye sorry hopeless worthless disappear bleed bleeding blood
  better soon good`;

/** Words whose one-letter typos are not other words, and so are corrected. */
export const TYPO_TOLERANT_WORDS = `
  suicide suicidal myself himself herself anymore overdose overdosed goodbye
  tonight tablets paracetamol burden disappear hopeless worthless killing
  cutting hurting hitting strangled strangles threatened threatens threatening
  molested molesting assaulted abusive abusing violent bruises terrified afraid
  husband boyfriend girlfriend daughter inappropriately sexually everyone`;
