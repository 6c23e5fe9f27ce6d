import {BOOKS} from '@threefold/rules/books.js';
import {formatReference} from '@threefold/rules/references.js';
import {mapVerse} from '@threefold/rules/scripture/versification.js';

export function listMissingBooks(translation) {
  return BOOKS.map(({name}) => name).filter(
    (name) => !translation.books.includes(name),
  );
}

/** Returns references to what `standard` has and the books of `translation` lack. */
export function listMissingVerses(translation, standard) {
  return standard.chapters
    .filter(({book}) => translation.books.includes(book))
    .flatMap(({book, chapter}) => {
      if (!translation.hasChapter(book, chapter)) {
        return [{book, chapter}];
      }
      return standard
        .readVerses({book, chapter})
        .map(({n}) => ({book, chapter, verse: n}))
        .filter(
          (location) =>
            !translation.findVerse(mapVerse(location, standard, translation)),
        );
    })
    .map(formatReference);
}
