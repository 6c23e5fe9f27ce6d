import {z} from 'zod';

export const rangesSchema = z.array(z.tuple([z.int(), z.int()]));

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
  verses: z.array(verseSchema).min(1),
});
