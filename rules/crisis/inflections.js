const IRREGULAR_FORMS = new Map(
  Object.entries({
    beat: ['beaten'],
    bite: ['bit', 'bitten'],
    bleed: ['bled'],
    blow: ['blew', 'blown'],
    break: ['broke', 'broken'],
    bring: ['brought'],
    burn: ['burnt'],
    buy: ['bought'],
    choose: ['chose', 'chosen'],
    come: ['came'],
    die: ['dying'],
    dig: ['dug'],
    drink: ['drank', 'drunk'],
    drive: ['drove', 'driven'],
    fall: ['fell', 'fallen'],
    feed: ['fed'],
    feel: ['felt'],
    find: ['found'],
    get: ['got', 'gotten'],
    give: ['gave', 'given'],
    go: ['went'],
    hang: ['hung'],
    have: ['has', 'had'],
    hide: ['hid', 'hidden'],
    hold: ['held'],
    keep: ['kept'],
    lay: ['laid'],
    leave: ['left'],
    lose: ['lost'],
    make: ['made'],
    run: ['ran'],
    say: ['said'],
    sell: ['sold'],
    send: ['sent'],
    shake: ['shook', 'shaken'],
    shoot: ['shot'],
    sit: ['sat'],
    sleep: ['slept'],
    stand: ['stood'],
    strike: ['struck'],
    swear: ['swore', 'sworn'],
    swing: ['swung'],
    take: ['took', 'taken'],
    tell: ['told'],
    think: ['thought'],
    throw: ['threw', 'thrown'],
    wake: ['woke', 'woken'],
    write: ['wrote', 'written'],
  }),
);

/**
 * Lists `base` with its plural, past and participle forms. Every spelling rule
 * is applied, so the list includes misspellings ("hiting") that people do type.
 */
export function listInflections(base) {
  const lastLetter = base[base.length - 1];
  const stem = base.slice(0, -1);
  const forms = [
    base,
    `${base}s`,
    `${base}ing`,
    ...(IRREGULAR_FORMS.get(base) ?? []),
  ];
  if (lastLetter === 'e') {
    return [...forms, `${stem}ed`, `${stem}ing`];
  }
  if (lastLetter === 'y') {
    return [...forms, `${base}ed`, `${stem}ied`, `${stem}ies`];
  }
  const doubled = base + lastLetter;
  return [
    ...forms,
    `${base}es`,
    `${base}ed`,
    `${base}in`,
    `${doubled}ed`,
    `${doubled}ing`,
    `${doubled}in`,
  ];
}
