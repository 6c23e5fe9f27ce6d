import {randomUUID} from 'node:crypto';

/** Returns the `editId` and `updatedAt` of an edit made now. */
export function createEditStamp() {
  return {editId: randomUUID(), updatedAt: new Date().toISOString()};
}
