import emergencyNumbers from '@threefold/content/helpLines/emergencyNumbers.json' with {type: 'json'};
import international from '@threefold/content/helpLines/international.json' with {type: 'json'};
import providers from '@threefold/content/helpLines/providers.json' with {type: 'json'};
import {queryOptions} from '@tanstack/react-query';

export const INTERNATIONAL_ENTRY = international;

/** The lines that shipped with the app, in the shape of `GET /providers`. */
export function getBundledHelpLines(country) {
  const items = providers.filter((provider) => provider.country === country);
  return {
    items: items.length > 0 ? items : [INTERNATIONAL_ENTRY],
    emergencyNumber: emergencyNumbers[country] ?? null,
  };
}

export function createHelpLinesQuery(publicApi, country) {
  return queryOptions({
    queryKey: ['public', 'helpLines', country],
    queryFn: () => publicApi.get('/providers', {country}),
  });
}
