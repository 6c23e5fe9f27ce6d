import {formatReference, parseReference} from '@threefold/rules/references.js';
import {
  PASSAGE_BATCH_MAX_VERSES,
  passageBatchSchema,
  SEARCH_PAGE_SIZE,
  searchQuerySchema,
  verseParametersSchema,
} from '@threefold/rules/scripture/schemas.js';
import {mapVerse} from '@threefold/rules/scripture/versification.js';
import {z} from 'zod';

import {createNotFoundError, createValidationError} from '../http/errors.js';
import {createList} from '../http/lists.js';
import {
  requireTranslation,
  translationIdSchema,
  translationParametersSchema,
} from './requireTranslation.js';
import {
  comparisonSchema,
  passageListSchema,
  searchResultsSchema,
} from './responseSchemas.js';
import {searchTranslation} from './search/searchTranslation.js';

function listPassages(translation, references) {
  const passages = [];
  let verseCount = 0;
  for (const reference of references) {
    const passage = parseReference(reference);
    if (!passage) {
      throw createValidationError({
        references: `“${reference}” isn’t a Bible reference.`,
      });
    }
    const verses = translation.listVerses(passage);
    verseCount += verses.length;
    if (verseCount > PASSAGE_BATCH_MAX_VERSES) {
      throw createValidationError({
        references: `Ask for ${PASSAGE_BATCH_MAX_VERSES} verses or fewer at a time.`,
      });
    }
    passages.push({reference, verses});
  }
  return passages;
}

export function createLookupRoutes(store) {
  async function searchVerses({params, query: {q, testament, cursor}}) {
    const translation = await requireTranslation(store, params.translation);
    const offset = Number(cursor ?? 0);
    const {items, total, reference} = await searchTranslation(translation, {
      query: q,
      testament,
      offset,
      limit: SEARCH_PAGE_SIZE,
    });
    const nextOffset = offset + items.length;
    const hasMore = nextOffset < total;
    return {
      ...createList(items, {
        cursor: hasMore ? String(nextOffset) : null,
        hasMore,
      }),
      total,
      reference,
    };
  }

  async function readPassages({params, body}) {
    const translation = await requireTranslation(store, params.translation);
    return createList(listPassages(translation, body.references));
  }

  async function compareVerse({params, query}) {
    const source = await requireTranslation(store, query.from);
    const items = (await store.loadAllTranslations()).map((target) => {
      const location = mapVerse(params, source, target);
      const {id, name, copyright} = target;
      return {
        translation: id,
        name,
        copyright,
        ...location,
        text: target.findVerse(location)?.text ?? null,
      };
    });
    if (items.every(({text}) => text === null)) {
      throw createNotFoundError(
        `${formatReference(params)} isn’t a verse of the Bible.`,
      );
    }
    return createList(items);
  }

  return [
    {
      method: 'get',
      path: '/scripture/:translation/search',
      summary: 'Search by reference, words or phrase',
      access: 'member',
      params: translationParametersSchema,
      query: searchQuerySchema,
      response: searchResultsSchema,
      handler: searchVerses,
    },
    {
      method: 'post',
      path: '/scripture/:translation/passages',
      summary: 'Read several passages at once',
      access: 'member',
      params: translationParametersSchema,
      body: passageBatchSchema,
      response: passageListSchema,
      handler: readPassages,
    },
    {
      method: 'get',
      path: '/scripture/compare/:book/:chapter/:verse',
      summary: 'Read a verse in every translation',
      access: 'member',
      params: verseParametersSchema,
      query: z.object({from: translationIdSchema.default('KJV')}),
      response: comparisonSchema,
      handler: compareVerse,
    },
  ];
}
