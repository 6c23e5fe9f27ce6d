import {formatReference, parseReference} from '@threefold/rules/references.js';

/**
 * Returns `lookUpPassage(typedText)`, which resolves to `{reference, translation,
 * verses}` from the first translation that has the passage, or to `{error}`.
 */
export async function createPassageLookup(scripture) {
  const translations = await scripture.listTranslations();

  return async function lookUpPassage(typedText) {
    const passage =
      parseReference(typedText) ?? scripture.parseTypedReference(typedText);
    if (!passage) {
      return {
        error: `We can’t find “${typedText}” in the Bible. Write a passage like Ruth 2:3 or James 1:19-20.`,
      };
    }
    const reference = formatReference(passage);
    for (const {id} of translations) {
      const verses = await scripture.getPassage(id, passage);
      if (verses) {
        return {reference, translation: id, verses};
      }
    }
    return {error: `There is no ${reference}. Check the verse numbers.`};
  };
}
