import {findBook} from '@threefold/rules/books.js';
import {chapterSchema} from '@threefold/rules/scripture/chapterSchema.js';
import {z} from 'zod';

import {createNotFoundError} from '../http/errors.js';
import {createList} from '../http/lists.js';
import {sendPrebuiltJson} from './jsonResponses.js';
import {
  requireTranslation,
  translationParametersSchema,
} from './requireTranslation.js';
import {bookSchema, translationListSchema} from './responseSchemas.js';

const bookParametersSchema = translationParametersSchema.extend({
  book: z.string(),
});
const chapterParametersSchema = bookParametersSchema.extend({
  chapter: z.string().regex(/^\d{1,9}$/, 'That isn’t a chapter number.'),
});

function requireBookName(translation, name) {
  const book = findBook(name);
  if (!book) {
    throw createNotFoundError('That isn’t a book of the Bible.');
  }
  if (!translation.books.includes(book.name)) {
    throw createNotFoundError(`${book.name} isn’t in this translation.`);
  }
  return book.name;
}

function serializeChapter(translation, {book, chapter}) {
  const {id, revision, copyright} = translation;
  const verses = translation.readVerses({book, chapter});
  return {book, chapter, translation: id, revision, copyright, verses};
}

export function createReadingRoutes(store) {
  async function sendChapter({params, request, response}) {
    const translation = await requireTranslation(store, params.translation);
    const book = requireBookName(translation, params.book);
    const chapter = Number(params.chapter);
    if (!translation.hasChapter(book, chapter)) {
      throw createNotFoundError(`${book} has no chapter ${params.chapter}.`);
    }
    await sendPrebuiltJson(request, response, {
      translation,
      cacheKey: `${book} ${chapter}`,
      createBody: () => serializeChapter(translation, {book, chapter}),
    });
  }

  async function sendBook({params, request, response}) {
    const translation = await requireTranslation(store, params.translation);
    const book = requireBookName(translation, params.book);
    await sendPrebuiltJson(request, response, {
      translation,
      cacheKey: book,
      createBody: () =>
        createList(
          translation.chapters
            .filter((entry) => entry.book === book)
            .map((entry) => serializeChapter(translation, entry)),
        ),
    });
  }

  return [
    {
      method: 'get',
      path: '/scripture/:translation/:book/:chapter',
      summary: 'Read a chapter',
      access: 'member',
      params: chapterParametersSchema,
      response: chapterSchema,
      handler: sendChapter,
    },
    {
      method: 'get',
      path: '/scripture/:translation/:book',
      summary: 'Download every chapter of a book',
      access: 'member',
      params: bookParametersSchema,
      response: bookSchema,
      handler: sendBook,
    },
    {
      method: 'get',
      path: '/scripture/translations',
      summary: 'List the translations',
      access: 'member',
      response: translationListSchema,
      handler: async () => createList(await store.listTranslations()),
    },
  ];
}
