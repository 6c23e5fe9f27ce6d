import moment from 'moment';

export const DATE_FORMAT = 'D MMM YYYY';

export function formatDate(time) {
  return moment(time).format(DATE_FORMAT);
}
