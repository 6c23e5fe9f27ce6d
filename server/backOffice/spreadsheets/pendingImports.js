import {and, eq} from 'drizzle-orm';
import {HttpError} from '../../http/errors.js';
import {pendingImports} from '../tables.js';

// The database holds the upload, since another server may receive the confirmation.
export function createPendingImportStore(db, kind) {
  const matchEditor = (editorId) =>
    and(eq(pendingImports.editorId, editorId), eq(pendingImports.kind, kind));

  return {
    async saveUpload(editorId, upload) {
      await db
        .insert(pendingImports)
        .values({editorId, kind, upload})
        .onConflictDoUpdate({
          target: [pendingImports.editorId, pendingImports.kind],
          set: {upload},
        });
    },

    async getUpload(editorId) {
      const [row] = await db
        .select()
        .from(pendingImports)
        .where(matchEditor(editorId));
      if (!row) {
        throw new HttpError(
          409,
          'no_pending_import',
          'That file is no longer waiting: it may already be imported. Choose it again to check.',
        );
      }
      return row.upload;
    },

    async removeUpload(editorId) {
      await db.delete(pendingImports).where(matchEditor(editorId));
    },
  };
}
