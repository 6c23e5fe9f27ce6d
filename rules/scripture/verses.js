/** Returns the verse of `record` that covers `verseNumber`, or null. */
export function findVerse(record, verseNumber) {
  return (
    record.verses.find(
      ({n, lastN = n}) => n <= verseNumber && verseNumber <= lastN,
    ) ?? null
  );
}
