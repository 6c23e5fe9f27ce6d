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

export const countrySchema = z
  .string(COUNTRY_MESSAGE)
  .trim()
  .toUpperCase()
  .refine((code) => NAMES_BY_CODE.has(code), COUNTRY_MESSAGE);
