/**
 * Whether saving `values` as row `ownId` would add a second row with its key.
 * Rows that already share a key, which a later release can cause, stay editable.
 */
export function isNewDuplicate({values, ownId, storedRows, getKey}) {
  const key = getKey(values);
  const matches = storedRows.filter((row) => getKey(row) === key);
  return matches.length > 0 && !matches.some(({id}) => id === ownId);
}
