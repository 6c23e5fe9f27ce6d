export const ABUSE_CUES = {
  assault: {
    weight: 8,
    phrases: [
      '(he|she|{household}) ~2 (slap*|choke*|strangle*|hits|beats|lash* out)',
      '(he|{partner}|stepdad|dad) ~3 (grabbed|grabs|drags|shook|corner*|pin*|restrain*|yank*|pinch*) me',
      '(push*|hold*|knock*|throw*) (me|you|her) (over|down|around)',
      '(being|get*|been) (hit|beaten|slapped|whipped|kicked|punched)',
      '(his fist*|the beating|beatings|beatings|his belt|violent|the abuse|abusive|get* rough|this abuse|that abuse|it abuse)',
      '(black eye*|welts|split lip|bruise*|finger marks|hand print*|handprint*)',
      '(cover*|hide*|leave*) [the|a] (mark|marks)',
      'marks (on|around|round|all over) (my|her|his|him|them|me)',
      'broken (jaw|nose|rib*|cheekbone|eye socket)',
    ],
  },
  danger: {
    weight: 8,
    phrases: [
      '{terror} (of him|to go home|of going home|to be alone with|to say no to him|when he|of what he|to sleep)',
      '(he|husband|dad|boyfriend) (scares|terrifies|frightens|is scaring) me',
      '(i am|we are|she is|i do|we do) not [feel] safe',
      '(restraining|protection|protective|non molestation) order',
      '(womens shelter|a refuge|safe house|escape plan|safety plan|leave safely|get out safely)',
    ],
  },
  fear: {
    weight: 5,
    phrases: [
      '{terror} (of her|of them|to leave|to go back|to move|for her|for the kids|for my kids)',
      '(kids|children|we) are {terror}',
      '(terrified|petrified|i am shaking|eggshells|flinch*|unsafe|somewhere safe|can not get out|nowhere to go)',
    ],
  },
  hiding: {
    weight: 6,
    phrases: [
      '(hide*|locked myself|locked ourselves|barricade*|locked in|this from) ~3 (bathroom|closet|bedroom|room|toilet|wardrobe|car|bed)',
      'if he (find* out|see* this|catches|finds me|finds us)',
      '(chair|dresser|drawers) (against|under) (the|my) door',
      '(tell*|say*) ~3 i (fell|walked into|tripped|slipped)',
      'before he (get* home|come* home|get* back|come* back|wakes up)',
    ],
  },
  intimidation: {
    weight: 6,
    phrases: [
      '(punch*|smash*|break*|kick*|bang* on|pound* on|throw*|destroy*) ~3 (wall*|door*|things|stuff|phone|furniture|plates|hole*|window*)',
      '(kick*|kill*|hurt*|throw*|shot) (my|the|our) (dog|cat|puppy)',
      '(block* the door|block* the doorway|stand* over me|slashed my)',
    ],
  },
  threat: {
    weight: 6,
    phrases: [
      '(threaten*|threats|next time it|next time he|i am next|i would be next|or else|unless i|what happens if i)',
      '(i|you) (will|would) (regret|be sorry|pay for)',
      '(teach me a lesson|deal with me|punish* me|i pay for it|consequences if)',
    ],
  },
  weapon: {
    weight: 8,
    phrases: ['(his|a|the) ({firearm}|knife|machete|cutlass|bullet)'],
  },
  surveillance: {
    weight: 6,
    phrases: [
      '(check*|read*|go* through|monitor*|track*|watch*|times) [all] (my|her|the) (phone|messages|texts|location|calls|emails|mileage|receipts)',
      '(put|installed|has) cameras',
      '(prove where i am|every hour|all my passwords|share my location)',
    ],
  },
  stalking: {
    weight: 6,
    phrases: [
      '(follow* me|outside my|show* up at my|turn* up at my|drive* past the house|drive* past my|found out where|found our new)',
    ],
  },
  deprivation: {
    weight: 6,
    phrases: [
      '(takes|took|taken|hides|hid|keeps|controls|seized|collects|confiscated) [away|all] (my|her|the) ~1 {possession}',
      '(no access to|beg for|beg him for|account for every|show him every) ~2 (money|bank|account|penny|cent|food|receipt)',
    ],
  },
  restriction: {
    weight: 5,
    phrases: [
      '(not allowed|not permitted|not let* me go|not let* me see|not let* me have|not let* me work|not let* me talk|not let* me sleep|not let* me leave the|not let* me out|not let* me use|not allow* me|never lets me|forbids me|forbidden me|not let her|stopped me seeing)',
      '(his permission|ask permission|ask for permission|decides who|decides what|decides when|tells me what to wear|made me quit)',
    ],
  },
  degradation: {
    weight: 6,
    phrases: [
      '(call*|tell*|say*) [me] [i am] (worthless|useless|stupid|crazy|a whore|a slut|disgusting|his property)',
      '(say*|tell* me) ~3 (i deserve*|i made him|i make him|i provoke*|must submit|have to submit|should submit|he owns me)',
      '(promise*|swear*|say*) ~4 (never|not) (happen|do it) again',
      '(discipline*|correct*) (me|his wife)',
    ],
  },
  injury: {
    weight: 5,
    phrases: [
      '(burns|stitches|concussion|bleeding|swollen|blacked out|could not breathe|fractured|hardly sit|hardly walk)',
      '(bottom|bum|privates) (hurts|is sore)',
    ],
  },
  secrecy: {
    weight: 8,
    phrases: [
      '(our secret|our little secret|not to tell|must not tell|keep it secret|keep it a secret|delete the messages)',
      '{nobody} (would believe|will believe|believes)',
      '(it is a secret|special secret|special friend|meet him alone)',
    ],
  },
  intrusion: {
    weight: 6,
    phrases: [
      '(come*|sneak*|climb*) (into|in|to) (my|her) (room|bed|bedroom)',
      '(touch* me|touch* her|kiss* me|on his lap|mature for my age|send more|pics of me|pictures of me|photos of me|videos of me)',
      '(no clothes on|clothes off|naked|her pants|my underwear|her underwear)',
    ],
  },
  noConsent: {
    weight: 5,
    phrases: [
      '(i froze|i said no|i did not want it|not consent*|not remember anything|not stop him|pretend* to be asleep|i feel dirty)',
    ],
  },
  possibleAbuser: {
    weight: 2,
    phrases: [
      '({partner}|he|dad|stepdad|stepfather|stepmum|uncle|in law*|carer|employer|madam|next door|teacher|coach|babysitter|grandpa|grandad|cousin|older man)',
    ],
  },
  volatility: {
    weight: 2,
    phrases: [
      '(drunk|drinks|drinking|a drink|rage*|explodes|snaps|loses it|loses control|his temper|get* angry|get* mad|scream*|jealous)',
      'i am [only] {minorAge} $',
      '(at church|before church|makeup|here|at home)',
      '(go* crazy|go* mad|go* mental|flips out|kicks off|last time)',
    ],
  },
  domination: {
    weight: 8,
    phrases: [
      '(teach me a lesson|discipline* me|hear me scream|his property|he owns me|put me in my place|know* how to hurt|where it will not show|where it do not show)',
    ],
  },
};
