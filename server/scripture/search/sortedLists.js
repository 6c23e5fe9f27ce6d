// Set operations on ascending Uint32Arrays.

/** Returns each `value` of `first` for which `second` has `value + offset`. */
export function intersectPair(first, second, offset) {
  const result = new Uint32Array(Math.min(first.length, second.length));
  let resultLength = 0;
  let secondIndex = 0;
  for (let firstIndex = 0; firstIndex < first.length; firstIndex++) {
    const target = first[firstIndex] + offset;
    while (secondIndex < second.length && second[secondIndex] < target) {
      secondIndex++;
    }
    if (secondIndex < second.length && second[secondIndex] === target) {
      result[resultLength++] = first[firstIndex];
    }
  }
  return result.subarray(0, resultLength);
}

/** Returns the values common to all of the ascending `lists`. */
export function intersectLists(lists) {
  return lists
    .toSorted((first, second) => first.length - second.length)
    .reduce((result, list) => intersectPair(result, list, 0));
}

/** Returns the distinct values of all `lists`. */
export function mergeLists(lists) {
  if (lists.length === 1) {
    return lists[0];
  }
  const values = new Uint32Array(
    lists.reduce((sum, list) => sum + list.length, 0),
  );
  let offset = 0;
  for (const list of lists) {
    values.set(list, offset);
    offset += list.length;
  }
  return values.sort().filter((value, index) => value !== values[index - 1]);
}
