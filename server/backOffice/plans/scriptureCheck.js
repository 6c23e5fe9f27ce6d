// Longer text fails its field's length limit, so checking it would be wasted work.
export const MAX_CHECKED_TEXT_LENGTH = 12_000;
const MAX_REPORTED_PROBLEM_COUNT = 5;

function describeProblem({kind, text}) {
  return kind === 'reference'
    ? `We can’t find “${text}” in the Bible.`
    : `“${text}” reads as Scripture, but the words don’t match. Copy them exactly from the verse, or put it in your own words without quotation marks.`;
}

/** Runs the companion's checker on `names` in `values`; returns errors by field. */
export async function findScriptureErrors(scripture, values, names) {
  const errors = {};
  for (const name of names) {
    const text = values[name].trim();
    if (text && text.length <= MAX_CHECKED_TEXT_LENGTH) {
      const {problems} = await scripture.checkCitations(text);
      if (problems.length > 0) {
        errors[name] = problems
          .slice(0, MAX_REPORTED_PROBLEM_COUNT)
          .map(describeProblem)
          .join(' ');
      }
    }
  }
  return errors;
}
