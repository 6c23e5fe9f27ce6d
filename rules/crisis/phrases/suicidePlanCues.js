export const SUICIDE_PLAN_CUES = {
  means: {
    weight: 6,
    phrases: [
      '({ligature}|{firearm}|{poison}|pills|tablets|morphine|insulin|paracetamol|painkillers|tylenol|oxy|bullet*)',
      '(on|to|at|by|about|off|from|past) (the|a|that) [top of the|edge of the] ({height}|{railway}|edge|train tracks|beam|rafter*|ceiling fan)',
      '(engine running|car running|the hose|exhaust|carbon monoxide|the belt|the trigger|train times|fast train)',
    ],
  },
  fixation: {
    weight: 5,
    phrases: [
      '(keep*|can not stop|been) ~2 (look* at|stare* at|count*|hold*|going back to|drive* to|walk* to|take* it out)',
      '(think* about|stare* at|sit* with|sit* here with|holding) {determiner} ({ligature}|{firearm}|{medicine}|bottle|bridge)',
      '(how easy it would be|would be easy|the nerve|the guts|what is stopping me|chickened out|talk me down|talk me out)',
      '(practise*|practice*|rehearse*|test*) (with|the|it|how|tying)',
      '(google*|search*|look* up|research*|work* out|calculate*|wonder*) (how tall|how high|how many|how much|how long it|which|if it would hurt)',
      '(high|tall|strong|have|saved) enough',
      '(is|are) (ready|loaded|next to me|beside me|right here|right there|in my bag|in my pocket)',
      '(i am|stand*|sit*|parked) ~3 (on|at|by) (the|a) ({height}|{railway}|edge)',
      '(shed|barn|woods|garage|truck|car|room|here|field|motel) with (the|my|a) ({firearm}|{ligature}|pills|bottle of)',
      '(bought|ordered|loaded) [a|the|some|my] ({poison}|{ligature})',
    ],
  },
  preparation: {
    weight: 6,
    phrases: [
      '(give* away|rehome*) ~3 (things|stuff|belongings|possessions|everything|dog|cat)',
      'give* ~3 (things|stuff|belongings|possessions|everything|dog|cat) away',
      '(affairs|everything|things|papers) [is|are] (in order|arranged|sorted)',
      '(write*|leave*|finish*|sort*|update*) ~2 (note*|letters|my will|the will|passwords|instructions)',
      '(note*|letter*) (is|are) (written|ready|done|on the|in the)',
      '(pick*|choose*|set*) (a|the|my) (date|day|place|spot)',
      '(have|got|made) (a|the|my) plan $',
      '(look after|take care of|feed*|take) (my|the) (dog|cat|kids|children|pets|babies|mum) (when|after|for me|once)',
      'stop* (taking|eating|my) ~3 ({medicine}|dialysis|treatment)',
      '(everything ready|everything is ready|all planned|planned out|said my goodbyes|deleted all my|closed my accounts)',
    ],
  },
  farewell: {
    weight: 5,
    phrases: [
      '(goodbye*|good bye|farewell|last message|one last|for the last time|for after)',
      'tell ~3 (i love*|i am sorry|i tried)',
      '(thank you|thanks|sorry|forgive me) for (everything|being|trying|listening)',
      'forgive me for what i am (about|going) to do',
      '(see you on the other side|remember me|i tried my best|i tried hard)',
    ],
  },
  absence: {
    weight: 5,
    phrases: [
      '(will not|not going to|not think i will) (hear from me|see me again|be here|be around|need them|need it|be needing|matter|bother you|be coming back)',
      '(not|stopped) (picking up|answering|replying|responding)',
      '(and not come back|where i am going|where she is going|where he is going)',
    ],
  },
  decision: {
    weight: 5,
    phrases: [
      '(made|make) (my decision|up my mind|my peace|peace with it)',
      '(i have decided|my mind is made up|i am ready|i am ready to go|it is time|it is my time) $',
      '(calm|peace|peaceful|relief|lighter) ~4 (decided|decision|first time|now)',
      'know what i (have|need) to do',
      '(not plan to|not going to|will not) wait',
    ],
  },
  finalAct: {
    weight: 6,
    phrases: [
      'tonight is the night',
      '(it|everything|this|pain) ~3 (be over|end*|stop*) {soon}',
      '{soon} (it|everything|this|the pain) ~3 (over|end*|stop*)',
      '(going to|will|about to|ready to|courage to|might|want to|enough to) (do it|go through with it|use it|take them|jump|let go) $',
      '(do|doing|done) something (stupid|drastic|silly|permanent|final|i can not undo|i can not take back)',
      '(do it|this time) (properly|right this time|it will work|i will not fail)',
      '(hurry|speed) (things|it) (along|up)',
      'only (thing|reason) ~2 (stopping me|keeping me here|i am here|i have not)',
    ],
  },
};
