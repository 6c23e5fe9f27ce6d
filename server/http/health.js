import {sql} from 'drizzle-orm';
import {z} from 'zod';

export function createHealthRoute({db}) {
  return {
    method: 'get',
    path: '/health',
    summary: 'Report that the server and its database are ready',
    access: 'public',
    response: z.object({status: z.literal('ok')}),
    handler: async () => {
      await db.execute(sql`select 1`);
      return {status: 'ok'};
    },
  };
}
