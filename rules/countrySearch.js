import {countries} from 'countries-list';
import {COUNTRIES} from './countries.js';

const COMMON_NAMES = {
  AE: ['UAE'],
  GB: [
    'UK',
    'Great Britain',
    'England',
    'Scotland',
    'Wales',
    'Northern Ireland',
  ],
  NL: ['Holland'],
  US: ['USA', 'United States of America'],
};

function normalizeName(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s.'’-]/g, '')
    .toLowerCase();
}

function listNames({code, name}) {
  return [name, countries[code].native, ...(COMMON_NAMES[code] ?? [])].map(
    normalizeName,
  );
}

/** Returns the `COUNTRIES` that match `query`: exact matches, then prefixes, then the rest. */
export function searchCountries(query) {
  const term = normalizeName(query);
  if (!term) {
    return COUNTRIES;
  }
  const filterByName = (isMatch) =>
    COUNTRIES.filter((country) => listNames(country).some(isMatch));
  return [
    ...new Set([
      ...filterByName((name) => name === term),
      ...COUNTRIES.filter(({code}) => code.toLowerCase() === term),
      ...filterByName((name) => name.startsWith(term)),
      ...filterByName((name) => name.includes(term)),
    ]),
  ];
}
