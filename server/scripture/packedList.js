/**
 * Stores `values` as JSON in one Buffer, outside the JavaScript heap. V8 lets its
 * heap grow to four times the live size, so long-lived objects cost four times theirs.
 */
export function createPackedList(values) {
  const texts = values.map((value) => JSON.stringify(value));
  const offsets = new Uint32Array(texts.length + 1);
  for (const [index, text] of texts.entries()) {
    offsets[index + 1] = offsets[index] + Buffer.byteLength(text);
  }
  const buffer = Buffer.alloc(offsets.at(-1));
  for (const [index, text] of texts.entries()) {
    buffer.write(text, offsets[index]);
  }

  return {
    /** Returns a new copy of the value at `index`. */
    readValue: (index) =>
      JSON.parse(buffer.toString('utf8', offsets[index], offsets[index + 1])),
  };
}
