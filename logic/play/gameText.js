import {getText} from '../localization/index.js';

const NO_BREAK_SPACE = '\u00a0';

export function formatGameTitle({mode, category}) {
  return getText('play.gameTitle', {
    category: getText(`play.categories.${category}`),
    mode: getText(`play.modes.${mode}.name`).replaceAll(' ', NO_BREAK_SPACE),
  });
}

export function formatXp(xp) {
  return getText('play.xp', {xp: xp.toLocaleString('en')});
}
