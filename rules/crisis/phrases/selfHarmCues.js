export const SELF_HARM_CUES = {
  tool: {
    weight: 8,
    phrases: [
      '({blade}|a lighter|my lighter|the lighter|the candle|compass|safety pin|broken glass|piece of glass)',
    ],
  },
  act: {
    weight: 6,
    phrases: [
      '(i|keep*|been|start*) (cut*|burn*|scratch*|punch*|pinch*|bang*|carve*|dig* my nails|pull* my hair out)',
      '(go*|cut*|too|pretty|how) (deep|deeper)',
    ],
  },
  urge: {
    weight: 5,
    phrases: [
      '(urge*|relapse*|did it again|do it again|doing it again|my streak|days clean|months clean|weeks clean|year* clean|been clean|was clean)',
    ],
  },
  wound: {
    weight: 8,
    phrases: [
      '(scars|cuts|burns|scratches|bleed*|the blood|bloody tissues|need* stitches|it blisters|scabs|red lines)',
    ],
  },
  bodySite: {
    weight: 5,
    phrases: [
      '(my|her|his) (wrist*|thigh*|arm*|forearm*|knuckles|skin)',
      'on my (stomach|leg*|hip*|body|chest)',
    ],
  },
  concealment: {
    weight: 5,
    phrases: [
      '(sleeves|hoodies|bracelets|wear shorts)',
      '(where|that) {nobody} (can see|will see|sees|looks)',
    ],
  },
  purpose: {
    weight: 6,
    phrases: [
      '(to feel something|i feel anything|feel real|punish* myself|on purpose|deliberately|deserve the pain|deserve it|deserve to hurt)',
      '(physical pain|pain helps|the release|calms me|only thing that helps|only way i can cope|how i cope|quiets my)',
      '(not to die|to feel pain|it to hurt|the sting) $',
    ],
  },
  distress: {
    weight: 2,
    phrases: [
      '(numb|numbness|overwhelmed|hate myself|angry with myself|angry at myself|ashamed|shame|guilt|anxiety|my sins|cope)',
      '(raw|new ones|infected|bandage*)',
    ],
  },
  repetition: {
    weight: 2,
    phrases: [
      '(again|i keep|every night|whenever|when i feel|when i am|can not stop|only thing|only way|nobody knows|hide*)',
      '(i used it|bought new|all up|all over|found|fresh|last night)',
    ],
  },
};
