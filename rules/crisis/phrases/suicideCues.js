export const SUICIDE_CUES = {
  exhaustion: {
    weight: 2,
    phrases: [
      '{unable} (go on|carry on|keep going|hold on|keep fighting|continue) [like this] $',
      '{unable} (do|take|bear|handle|stand|face|keep doing|endure) (this|it|life|the pain|this pain|another day) $',
      '(i am|i feel) (done|finished) [fighting|trying|with everything|with it all] $',
      '(i|have|has|am) give* up [on life|on everything|on myself] $',
      '(tired|sick) of (everything|it all|fighting|the pain|hurting|suffering)',
      '(nothing|no fight|no strength) left',
      'i have had enough $',
    ],
  },
  hopelessness: {
    weight: 2,
    phrases: [
      '(no|not see a|not see any|only one|only) (way out|future|hope|escape)',
      '(hopeless|pointless|unbearable)',
      '(no point|what is the point|not see the point|not see a point) [in anything|of anything|of it all|of any of it|in any of it] $',
      '(never|not|nothing) ~3 get* better',
      'nothing matters',
      '(want*|need*|make) (the pain|this pain|it all|everything|it) [to] (stop|end|be over)',
    ],
  },
  burden: {
    weight: 2,
    phrases: [
      '(i am|being|feel* like|be|he is|she is) ~2 burden',
      'waste of (space|air|oxygen|life)',
      '{nobody} (would|will|is going to) (miss me|notice|care)',
      '(better off|better|happier|fine|ok|manage|move on) without me',
      '(not|never|{nobody}) ~2 have to (worry about|deal with|put up with) me',
      '(life insurance|insurance money|insurance payout|insurance will|insurance would)',
    ],
  },
  means: {
    weight: 2,
    phrases: [
      '(have*|get*|buy*|hold*|stare* at|look* at|keep*|with|load*|count*|hide*|order*) {determiner} ~2 ({ligature}|{firearm}|{poison}|pills|tablets)',
      '(buy*|have*|get*) [enough] ({ligature}|{poison}|pills|sleeping pills)',
      '({ligature}|{firearm}|{poison}|pills) ~2 (ready|loaded|next to me|beside me|right here)',
      '(on|at|to) (the|a) [top of the|edge of the] (bridge|ledge|cliff*|roof|rooftop|overpass|tracks|railway|train tracks)',
      '(engine|car) running',
    ],
  },
  preparation: {
    weight: 2,
    phrases: [
      'give* away ~3 (things|stuff|belongings|possessions|everything|dog|cat)',
      'give* ~3 (things|stuff|belongings|possessions|everything|dog|cat) away',
      '(affairs|everything|things|papers) [is|are] in order',
      '(write*|leave*|finish*) ~2 (note*|letters|my will)',
      '(note*|letter*) (is|are) (written|ready|done|on the)',
      '(pick*|choose*|set*) (a|the|my) (date|day|place|spot)',
      '(have|got|made) (a|the|my) plan $',
      '(look after|take care of|feed|take) my (dog|cat|kids|children|pets|babies|mum|family) (when|after|for me|once)',
    ],
  },
  farewell: {
    weight: 2,
    phrases: [
      '(goodbye*|good bye|farewell)',
      'tell ~3 (i love*|i am sorry|it was not their fault)',
      '(thank you|thanks|sorry|forgive me) for everything',
      '(when|after|once) i am (gone|dead|not here)',
      '(will not|not going to) (hear from me|see me again|be here|be around|need them|need it|be needing|matter)',
      '(last time|last message|one last)',
      'forgive me for what i am (about|going) to do',
    ],
  },
  resolve: {
    weight: 2,
    phrases: [
      '(made|make) (my decision|up my mind|my peace|peace with)',
      '(i have decided|my mind is made up|i am ready) $',
      '(calm|peace|peaceful|relief) ~4 (decided|decision|first time)',
      'tonight is the night',
      '(it|everything|this|pain) ~3 (be over|end*|stop*) {soon}',
      '{soon} (it|everything|this|the pain) ~3 (over|end*|stop*)',
      '(going to|will|about to|ready to|courage to|might|want to) (do it|go through with it|use it|take them) $',
      '(do|doing|done) something (stupid|drastic|silly|permanent|final)',
      'only (thing|reason) ~2 (stopping me|keeping me here|keeping me alive|i am here|i am alive)',
    ],
  },
  deathOnMind: {
    weight: 2,
    phrases: [
      '(dark|bad|scary|those|the) thoughts',
      '({desire}|{wish}) ~2 (disappear|vanish|fade away|be gone)',
      '{ideation} (death|dying|my funeral|not being here|jumping)',
      '({desire}|ready to|going to|{ideation}) ~2 (join*|be with) ({them}|jesus|god|the lord)',
    ],
  },
  distress: {
    weight: 1,
    phrases: [
      '(worthless|empty|numb|depressed|depression|hate myself|hate my life|a failure|all alone|trapped)',
    ],
  },
  urgency: {
    weight: 1,
    phrases: ['(tonight|after tomorrow|after today|this time|i am sorry)'],
  },
};
