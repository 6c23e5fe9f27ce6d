export const SUICIDE_OF_OTHERS_PHRASES = [
  '({contemplation}|{future}|{said}|attempt*|{fear}) ~5 (kill*|hang*|off*|top*|shoot*|drown*|gas*|poison*|end*) {themselves}',
  '({contemplation}|{future}|{said}|attempt*) ~3 (end*|take*) {their} [own] life',
  '(he|she|they|{household}|friend|{child}) ~1 (wants|wanted|wishes) to (die|be dead|end it)',
  '(he|she|they) wish* (he|she|they) (was|were) (dead|never born)',
  '{person} ~4 (talk* about|threaten*|attempt*|mention*|hint* at|post* about) ~1 (suicide|ending it|wanting to die|not being here|not being around)',
  '{said} ~2 (we|wed|everyone|the world|the kids) ~4 better off without {them}',
  '{said} ~3 not want* to (be here|live|be around|go on|wake up) $',
  '{person} ~3 (tried|attempted) to (end it|take his life|take her life|overdose|jump)',
  'better off ~1 if (he|she) (was|were) (dead|gone|not here|not around)',
];
