export const SELF_HARM_PHRASES = [
  '(self harm*|self injure*|self injury|self mutilate*|self mutilation)',
  '(cut*|burn*|harm*|hurt*|injure*|stab*|slice*|scratch*|hit*|punch*|slap*|bite*|starve*|bruise*|whip*|scald*|choke*|mutilate*) {myself}',
  '(cuts|cutting|burns|burning|harm*|hurting|hurts|starving|scratching) {themselves}',
  '({contemplation}|{future}|{fear}|{said}) ~2 (hurt|cut) {themselves}',
  '(cut|burned|burnt|hurt) {themselves} (again|on purpose|deliberately|with)',
  '(i|been|keep*|start*|{contemplation}) ~2 (cut*|slice*|carve*|burn*|slash*) [up|into|on] my {skin}',
  '(cutting|cuts|slicing|burning|carving) {their} {skin}',
  '(carve*|scratch*|dig*) ~4 into my {skin}',
  '(i|been|start*|stop|quit|keep*|back to|she is|he is|{child}|friend|{contemplation}|relapsed and) [am|is|have] (cut|cutting) [deeper|too deep|deep] $',
  'i (cut|burn) ~2 (to feel|to cope|to punish|too deep|deeper|on purpose)',
  'cutting (is the only|helps|makes me feel|calms|has been)',
  '(i|relapse* on|relapse* with|relapse* into|clean from|clean of|urge* to|want to|my|stop) sh',
  'sh (scars|urges|relapse*|again)',
  '(fresh|new|hide*|cover*|find*|saw|notice*) ~2 (cuts|cut marks|burn marks|razor marks)',
  '(cuts|cut marks|slashes) ~3 (my|{their}) (wrist*|arm*|thigh*|forearm*)',
  '(take*|put*|press*|hold*|drag*|use*|run*) ~2 ({blade}|lighter|cigarette*|flame|match) ~2 (to|on|against|across|into) (myself|my wrist*|my arm*|my skin|my thigh*|my leg*)',
  '(make*|watch*|see*) myself (bleed|throw up|vomit|puke)',
  'make* myself sick after',
  '(scratch*|pick*|bite*|cut*|punch*|hit*|pinch*) ~5 until ~3 (bleed*|blood|bruise*|raw)',
  '(bang*|smash*|hit*|slam*) my head ~5 (until|on purpose|to make|to stop|to punish|when i)',
  '(need*|want*|like) to (see|feel) [the|my] (blood|blade)',
  '(not eat*|not eaten|stop* eating|starve*) ~6 (punish* myself|not deserve)',
  '(i|been|keep*) ~1 purge* (after|again|every)',
];

export const SELF_HARM_CUES = {
  tool: {
    weight: 2,
    phrases: [
      '(blade*|razor*|box cutter|sharpener|a lighter|my lighter|the lighter|the knife|scissors)',
    ],
  },
  urge: {
    weight: 2,
    phrases: [
      '(urge*|relapse*|did it again|do it again|days clean|months clean|weeks clean|year* clean|been clean|was clean|want to use)',
    ],
  },
  wound: {
    weight: 2,
    phrases: [
      '(scars|cuts|burns|bleed*|long sleeves|stitches|my wrist*|my thigh*|her wrists|her arms|my arms)',
    ],
  },
  purpose: {
    weight: 2,
    phrases: [
      '(to feel something|feel anything|punish* myself|on purpose|deserve the pain|physical pain|pain helps|the release)',
    ],
  },
};
