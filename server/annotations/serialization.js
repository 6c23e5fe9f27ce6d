import {HIGHLIGHT_COLOURS} from '@threefold/rules/annotations/schemas.js';
import {z} from 'zod';

const rowSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  book: z.string(),
  chapter: z.int(),
  verse: z.int(),
  editId: z.uuid().nullable(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  deletedAt: z.iso.datetime().nullable(),
});

export const ROW_SCHEMA_BY_KIND = {
  highlight: rowSchema.extend({colour: z.enum(HIGHLIGHT_COLOURS).nullable()}),
  note: rowSchema.extend({text: z.string().nullable()}),
  bookmark: rowSchema,
};

export function serializeAnnotation(row) {
  return {
    id: row.id,
    userId: row.userId,
    book: row.book,
    chapter: row.chapter,
    verse: row.verse,
    ...(row.kind === 'highlight' && {colour: row.colour}),
    ...(row.kind === 'note' && {text: row.text}),
    editId: row.editId,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    deletedAt: row.deletedAt?.toISOString() ?? null,
  };
}
