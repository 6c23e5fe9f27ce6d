import {z} from 'zod';

import {createListSchema} from '../http/lists.js';

const rangesSchema = z.array(z.tuple([z.int(), z.int()]));
const locationSchema = z.object({
  book: z.string(),
  chapter: z.int(),
  verse: z.int(),
});

const headingSchema = z.object({
  kind: z.enum(['section', 'title', 'letter', 'speaker']),
  text: z.string(),
});

const blockSchema = z.object({
  start: z.int(),
  style: z.enum(['paragraph', 'verse', 'line']),
  indent: z.int().optional(),
  stanza: z.literal(true).optional(),
  headings: z.array(headingSchema).optional(),
});

const verseSchema = z.object({
  n: z.int(),
  lastN: z.int().optional(),
  text: z.string(),
  blocks: z.array(blockSchema).optional(),
  italics: rangesSchema.optional(),
});

export const chapterSchema = z.object({
  book: z.string(),
  chapter: z.int(),
  translation: z.string(),
  revision: z.string(),
  copyright: z.string(),
  verses: z.array(verseSchema),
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

export const comparisonSchema = createListSchema(
  locationSchema.extend({
    translation: z.string(),
    name: z.string(),
    copyright: z.string(),
    text: z.string().nullable(),
  }),
);

export const searchResultsSchema = createListSchema(
  locationSchema.extend({text: z.string(), matches: rangesSchema}),
).extend({total: z.int(), reference: z.string().nullable()});
