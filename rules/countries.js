import {countries} from 'countries-list';
import {z} from 'zod';

const COUNTRY_MESSAGE = 'Choose your country.';

/** ISO 3166 alpha-2 codes with their English names, sorted by name. */
export const COUNTRIES = Object.entries(countries)
  .map(([code, {name}]) => ({code, name}))
  .sort((first, second) => first.name.localeCompare(second.name, 'en'));

const NAMES_BY_CODE = new Map(COUNTRIES.map(({code, name}) => [code, name]));

/** Returns the English name for `code`, or null for an unknown code. */
export function getCountryName(code) {
  return NAMES_BY_CODE.get(code) ?? null;
}

function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f.'’]/g, '')
    .toLowerCase()
    .trim();
}

/** Lower is better; -1 means that the country does not match `searchText`. */
function getMatchRank(code, searchText) {
  const {name, native, alias = []} = countries[code];
  const terms = [code, name, native, ...alias].map(normalizeSearchText);
  return [
    terms.includes(searchText),
    normalizeSearchText(name).startsWith(searchText),
    terms.some((term) => term.includes(searchText)),
  ].indexOf(true);
}

/** Returns the countries whose code or any name matches `query`, best match first. */
export function searchCountries(query) {
  const searchText = normalizeSearchText(query);
  if (!searchText) {
    return COUNTRIES;
  }
  return COUNTRIES.map((country) => ({
    country,
    rank: getMatchRank(country.code, searchText),
  }))
    .filter(({rank}) => rank !== -1)
    .sort((first, second) => first.rank - second.rank)
    .map(({country}) => country);
}

export const countrySchema = z
  .string(COUNTRY_MESSAGE)
  .trim()
  .toUpperCase()
  .refine((code) => NAMES_BY_CODE.has(code), COUNTRY_MESSAGE);
