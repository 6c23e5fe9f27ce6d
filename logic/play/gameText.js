import {getText} from '../localization/index.js';

export function formatGameTitle({mode, category}) {
  return getText('play.gameTitle', {
    category: getText(`play.categories.${category}`),
    mode: getText(`play.modes.${mode}.name`),
  });
}

export function formatXp(xp) {
  return getText('play.xp', {xp: xp.toLocaleString('en')});
}
