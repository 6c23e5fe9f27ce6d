import {COUNTRIES} from '@threefold/rules/countries.js';
import {DIMENSIONS} from '@threefold/rules/dimensions.js';
import {PLAN_STATUSES} from '@threefold/rules/plans/planSchemas.js';
import {SEASONS} from '@threefold/rules/plans/seasons.js';
import {
  PROVIDER_KINDS,
  PROVIDER_TOPICS,
} from '@threefold/rules/providers/schemas.js';
import {CATEGORIES, DIFFICULTIES} from '@threefold/rules/trivia/questions.js';

function createTitleCaseLabels(values) {
  return Object.fromEntries(
    values.map((value) => [
      value,
      value
        .replaceAll('-', ' ')
        .replace(/\b\w/g, (letter) => letter.toUpperCase()),
    ]),
  );
}

/** The words that editors see for each stored value, on pages and in spreadsheets. */
export const LABELS = {
  answers: {true: 'True', false: 'False'},
  categories: createTitleCaseLabels(CATEGORIES),
  countries: Object.fromEntries(COUNTRIES.map(({code, name}) => [code, name])),
  difficulties: createTitleCaseLabels(DIFFICULTIES),
  dimensions: createTitleCaseLabels(DIMENSIONS),
  planStatuses: createTitleCaseLabels(PLAN_STATUSES),
  providerKinds: createTitleCaseLabels(PROVIDER_KINDS),
  providerTopics: createTitleCaseLabels(PROVIDER_TOPICS),
  reportReasons: {
    scripture: 'Misuses Scripture',
    harmful: 'Unsafe advice',
    unkind: 'Unkind',
    other: 'Something else',
  },
  seasons: createTitleCaseLabels(SEASONS),
};
