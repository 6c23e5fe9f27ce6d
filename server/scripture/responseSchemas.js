import {
  chapterSchema,
  rangesSchema,
} from '@threefold/rules/scripture/chapterSchema.js';
import {z} from 'zod';

import {createListSchema} from '../http/lists.js';

const locationSchema = z.object({
  book: z.string(),
  chapter: z.int(),
  verse: z.int(),
});

export const bookSchema = createListSchema(chapterSchema);

export const translationListSchema = createListSchema(
  z.object({
    id: z.string(),
    name: z.string(),
    copyright: z.string(),
    revision: z.string(),
    books: z.array(z.string()),
    movedVerses: z.array(
      z.object({standard: locationSchema, local: locationSchema}),
    ),
  }),
);

export const passageListSchema = createListSchema(
  z.object({
    reference: z.string(),
    verses: z.array(
      z.object({chapter: z.int(), verse: z.int(), text: z.string()}),
    ),
  }),
);

export const searchResultsSchema = createListSchema(
  locationSchema.extend({text: z.string(), matches: rangesSchema}),
).extend({total: z.int(), reference: z.string().nullable()});
