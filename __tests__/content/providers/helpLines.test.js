import assert from 'node:assert/strict';
import {test} from 'node:test';
import emergencyNumbers from '@threefold/content/helpLines/emergencyNumbers.json' with {type: 'json'};
import international from '@threefold/content/helpLines/international.json' with {type: 'json'};
import providers from '@threefold/content/helpLines/providers.json' with {type: 'json'};
import {getCountryName} from '@threefold/rules/countries.js';
import {providerInputSchema} from '@threefold/rules/providers/schemas.js';

const CORE_COUNTRIES = 'US CA GB IE AU NZ ZA NG KE PH IN SG'.split(' ');
// A line may rest on a single source only if that is its operator or a government.
const OFFICIAL_HOSTS = ['billygraham.ca'];

function listFailingKeys(isValid) {
  return providers.filter((provider) => !isValid(provider)).map(({key}) => key);
}

test('every help line passes the schema that editors are held to', () => {
  const isValid = (provider) => providerInputSchema.safeParse(provider).success;
  assert.deepEqual(listFailingKeys(isValid), []);
});

test('keys are unique', () => {
  assert.equal(new Set(providers.map(({key}) => key)).size, providers.length);
});

test('no country lists a number twice', () => {
  const numbers = providers.map(
    ({country, phone}) => country + phone.replace(/\D/g, ''),
  );
  assert.equal(new Set(numbers).size, providers.length);
});

test('every help line has sources on two hosts or an official source', () => {
  const hasEnoughSources = ({sources}) => {
    const hosts = new Set(sources.map((source) => new URL(source).hostname));
    return hosts.size >= 2 || OFFICIAL_HOSTS.some((host) => hosts.has(host));
  };
  assert.deepEqual(listFailingKeys(hasEnoughSources), []);
});

test('at least 40 countries have a help line', () => {
  assert.ok(new Set(providers.map(({country}) => country)).size >= 40);
});

for (const topic of ['suicide', 'abuse']) {
  test(`every core country has a line for the topic ${topic}`, () => {
    const coveredCountries = providers
      .filter((provider) => provider.topic === topic)
      .map(({country}) => country);
    assert.deepEqual(
      CORE_COUNTRIES.filter((country) => !coveredCountries.includes(country)),
      [],
    );
  });
}

test('the international entry is a web address', () => {
  assert.equal(international.phone, null);
  assert.equal(new URL(international.url).protocol, 'https:');
});

test('every emergency number is a short code of a known country', () => {
  const invalidEntries = Object.entries(emergencyNumbers).filter(
    ([country, number]) =>
      !getCountryName(country) || !/^\d{2,5}$/.test(number),
  );
  assert.deepEqual(invalidEntries, []);
});
