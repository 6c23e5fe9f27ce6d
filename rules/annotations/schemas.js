import {z} from 'zod';

import {idSchema, timestampSchema} from '../schemas.js';

export const ANNOTATION_KINDS = ['highlight', 'note', 'bookmark'];
export const HIGHLIGHT_COLOURS = ['yellow', 'green', 'blue', 'pink'];
export const NOTE_MAX_LENGTH = 5000;

export const noteTextSchema = z
  .string('Write your note first.')
  .max(NOTE_MAX_LENGTH, 'A note can be up to 5,000 characters long.')
  .refine((text) => text.trim() !== '', 'Write your note first.');

/** The fields of every write, deletions included. */
export const editSchema = z.object({
  updatedAt: timestampSchema,
  editId: idSchema.optional(),
});

export const EDIT_SCHEMA_BY_KIND = {
  highlight: editSchema.extend({
    colour: z.enum(HIGHLIGHT_COLOURS, 'Choose yellow, green, blue or pink.'),
  }),
  note: editSchema.extend({text: noteTextSchema}),
  bookmark: editSchema,
};
