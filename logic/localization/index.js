import {I18n} from 'i18n-js';
import {accounts} from './en/accounts.js';
import {circle} from './en/circle.js';
import {common} from './en/common.js';
import {companion} from './en/companion.js';
import {crisis} from './en/crisis.js';
import {learn} from './en/learn.js';
import {play} from './en/play.js';
import {reader} from './en/reader.js';

const i18n = new I18n(
  {en: {accounts, circle, common, companion, crisis, learn, play, reader}},
  {missingBehavior: 'error'},
);

/** `values.count` selects the plural form; all `values` fill `%{name}`. */
export function getText(key, values) {
  return i18n.t(key, values);
}
