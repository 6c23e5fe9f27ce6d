import {z} from 'zod';

export function createListSchema(itemSchema) {
  return z.object({
    items: z.array(itemSchema),
    cursor: z.string().nullable(),
    hasMore: z.boolean(),
  });
}

export function createList(items, {cursor = null, hasMore = false} = {}) {
  return {items, cursor, hasMore};
}
