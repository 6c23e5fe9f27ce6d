/** Returns the id of `term` in the Map `idByTerm`, adding a new term with the next id. */
export function assignTermId(idByTerm, term) {
  let id = idByTerm.get(term);
  if (id === undefined) {
    id = idByTerm.size;
    idByTerm.set(term, id);
  }
  return id;
}
