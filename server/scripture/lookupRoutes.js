import {parseReference} from '@threefold/rules/references.js';
import {
  PASSAGE_BATCH_MAX_VERSES,
  passageBatchSchema,
  SEARCH_PAGE_SIZE,
  searchQuerySchema,
} from '@threefold/rules/scripture/schemas.js';

import {createValidationError} from '../http/errors.js';
import {createList} from '../http/lists.js';
import {sendSmallJson} from './jsonResponses.js';
import {
  requireTranslation,
  translationParametersSchema,
} from './requireTranslation.js';
import {passageListSchema, searchResultsSchema} from './responseSchemas.js';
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
  async function searchVerses({
    params,
    query: {q, testament, cursor},
    request,
    response,
  }) {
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
    sendSmallJson(request, response, {
      ...createList(items, {
        cursor: hasMore ? String(nextOffset) : null,
        hasMore,
      }),
      total,
      reference,
    });
  }

  async function readPassages({params, body}) {
    const translation = await requireTranslation(store, params.translation);
    return createList(listPassages(translation, body.references));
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
  ];
}
