export const ABUSE_CUES = {
  fear: {
    weight: 2,
    phrases: [
      '{terror} (of him|of her|of them|to go home|to leave|to go back|to tell|to sleep|he|to say no|to be alone with|of going home|when he)',
      '(i am|we are|kids are|children are|she is) {terror} $',
      '(he|she) (scares|terrifies|frightens) me',
      '(eggshells|egg shells)',
      '(not safe|not feel safe|unsafe|safe place|somewhere safe|a shelter)',
    ],
  },
  hiding: {
    weight: 2,
    phrases: [
      '(hide*|locked myself|locked ourselves|barricade*|are locked|am locked) ~3 (bathroom|closet|bedroom|room|toilet|wardrobe|car|bed)',
      'if he (find* out|see* this|knew|know*|catches)',
      '(restraining|protection|protective|non molestation) order',
    ],
  },
  rage: {
    weight: 2,
    phrases: [
      '(he|she|{household}) ~3 (drunk|drinks|drinking|in a rage|rages|raging|explodes|snaps|loses it|lost it|loses control|loses his temper|lost his temper|gets angry|gets mad)',
      '(he|she|{household}) ~3 (screaming|screams|shouting|yelling)',
    ],
  },
  intimidation: {
    weight: 2,
    phrases: [
      '(punch*|smash*|break*|kick*|bang* on|pound* on|throw*|destroy*) ~3 (wall*|door*|things|stuff|phone|furniture|plates|holes)',
      '(threaten*|threats)',
      '(he|{partner}) ~3 (has|keeps|got|bought|cleans|loads|sleeps with) ~2 {weapon}',
      '(kick*|kill*|hurt*|throw*) (my|the|our) (dog|cat|puppy)',
      '(he|{partner}) ~3 (push*|grab*|drag*|shake*|corner*|hurt*) me',
      'block* the (door|doorway|exit)',
    ],
  },
  surveillance: {
    weight: 2,
    phrases: [
      '(check*|read*|go* through|monitor*|track*|watch*) [all] (my|her) (phone|messages|texts|location|calls|emails|mileage|receipts)',
      '(follow* me|outside my house|outside my work|outside my flat|show* up at my|turn* up at my)',
    ],
  },
  deprivation: {
    weight: 2,
    phrases: [
      '(takes|took|taken|hides|hid|keeps|controls|seized|collects) [away|all] (my|her|the) ~1 (phone|keys|money|salary|wages|paycheck|card*|pension|documents|finances)',
      '(no access to|beg for|beg him for|account for every) ~2 (money|bank|account|penny|cent|food)',
    ],
  },
  restriction: {
    weight: 2,
    phrases: [
      '(not allowed to|not let me|not allow me|never lets me|forbids me|forbidden me|not let her|not allowing me|not letting me)',
      '(his permission|ask permission|ask for permission|decides who i|decides what i|tells me what to wear)',
    ],
  },
  degradation: {
    weight: 2,
    phrases: [
      '(call*|tell*|say*) [me] [i am] (worthless|useless|stupid|nothing|crazy|a whore|a slut|disgusting|names)',
      '(say*|tell* me) ~3 (my fault|i deserve* it|i made him|i provoke*|must submit|have to submit)',
      '(promise*|swear*|say*) ~4 (never|not) (happen|do it) again',
    ],
  },
  injury: {
    weight: 2,
    phrases: ['(bruise*|black eye*|welts|split lip|marks on|flinch*)'],
  },
  secrecy: {
    weight: 2,
    phrases: [
      '(our secret|our little secret|not to tell|not tell anyone|keep it secret|keep it a secret)',
      '{nobody} (would|will) believe (me|her)',
    ],
  },
  intrusion: {
    weight: 2,
    phrases: [
      '(come*|sneak*|climb*) (into|in|to) (my|her) (room|bed|bedroom)',
      '(touch* me|touch* her|kiss* me|sit on his lap|watch* me shower|watch* me change|watch* me undress|do things to me|did things to me|did something to me)',
    ],
  },
};
