import moment from 'moment';
import {getText} from '../localization/index.js';

/** `now` can lag by a minute, so a later `timestamp` also reads "just now". */
export function formatTimeAgo(timestamp, now) {
  return moment(now).diff(timestamp, 'minutes') < 1
    ? getText('circle.justNow')
    : moment(timestamp).from(now);
}
