import emergencyNumbers from '@threefold/content/helpLines/emergencyNumbers.json' with {type: 'json'};
import international from '@threefold/content/helpLines/international.json' with {type: 'json'};
import {sortProviders} from '@threefold/rules/providers/ordering.js';
import {
  PROVIDER_KINDS,
  PROVIDER_TOPICS,
} from '@threefold/rules/providers/schemas.js';
import {z} from 'zod';
import {createList, createListSchema} from '../http/lists.js';

const INTERNATIONAL_ENTRY = {...international, id: international.key};

// An unassigned code is accepted, so that its caller still gets the international entry.
const providerQuerySchema = z.object({
  country: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^([A-Z]{2})?$/, 'Give a two-letter country code such as GB.')
    .optional(),
});

const publicProviderSchema = z.object({
  id: z.string(),
  country: z.string().nullable(),
  name: z.string(),
  kind: z.enum(PROVIDER_KINDS),
  topic: z.enum(PROVIDER_TOPICS),
  phone: z.string().nullable(),
  hours: z.string().nullable(),
  url: z.string().nullable(),
  verifiedAt: z.iso.date(),
  sources: z.array(z.string()),
});

export function createProviderRoutes({listProviders}) {
  return [
    {
      method: 'get',
      path: '/providers',
      summary:
        'List the help lines of a country, or the international entry if it has none',
      access: 'public',
      query: providerQuerySchema,
      response: createListSchema(publicProviderSchema).extend({
        emergencyNumber: z.string().nullable(),
      }),
      async handler({query: {country}}) {
        const rows = country ? await listProviders({country}) : [];
        const entries =
          rows.length > 0 ? sortProviders(rows, null) : [INTERNATIONAL_ENTRY];
        return {
          ...createList(entries.map((row) => publicProviderSchema.parse(row))),
          emergencyNumber: emergencyNumbers[country] ?? null,
        };
      },
    },
  ];
}
