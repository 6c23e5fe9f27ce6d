import {queryOptions} from '@tanstack/react-query';
import {formatReference, parseReference} from '@threefold/rules/references.js';
import {mapStandardPassage} from '@threefold/rules/scripture/versification.js';
import {splitIntoBatches} from '../batches.js';
import {ignoreCacheWriteError} from '../store/errors.js';

// Small enough that a batch of long chapters stays within the API's verse limit.
const REFERENCES_PER_REQUEST = 25;

export function getCatalogueQuery({api}) {
  return queryOptions({
    queryKey: ['public', 'plans'],
    queryFn: async () => (await api.get('/plans')).items,
  });
}

/** `references` are in standard numbering, as the Reader's links are. */
async function fetchVersesByReference(api, translationId, references) {
  const {items: translations} = await api.get('/scripture/translations');
  const translation = translations.find(({id}) => id === translationId);
  const localReferences = references.map((reference) =>
    formatReference(mapStandardPassage(parseReference(reference), translation)),
  );
  const responses = await Promise.all(
    splitIntoBatches(localReferences, REFERENCES_PER_REQUEST).map((batch) =>
      api.post(`/scripture/${translationId}/passages`, {references: batch}),
    ),
  );
  return Object.fromEntries(
    responses
      .flatMap(({items}) => items)
      .map(({verses}, index) => [references[index], verses]),
  );
}

async function fetchPlanContent(api, plan, translation) {
  const {items: lessons} = await api.get('/lessons', {planId: plan.id});
  const references = [...new Set(lessons.flatMap(({passages}) => passages))];
  return {
    version: plan.version,
    translation,
    lessons,
    versesByReference: await fetchVersesByReference(
      api,
      translation,
      references,
    ),
  };
}

function getContentKey(plan) {
  return `planContent/${plan.id}`;
}

function isCurrentContent(content, plan, translation) {
  return (
    content?.translation === translation && content.version >= plan.version
  );
}

/** Resolves once the lessons of `plan` and their passages are on the device. */
export async function storePlanContent({api, cache}, plan, translation) {
  const key = getContentKey(plan);
  if (!isCurrentContent(await cache.read(key), plan, translation)) {
    await cache.write(key, await fetchPlanContent(api, plan, translation));
  }
}

/** The query for `{lessons, versesByReference, translation}` of `plan`. */
export function getPlanContentQuery({api, cache}, plan, translation) {
  return queryOptions({
    queryKey: ['planContent', plan.id, plan.version, translation],
    async queryFn({client, queryKey}) {
      const storedContent = await cache.read(getContentKey(plan));
      if (isCurrentContent(storedContent, plan, translation)) {
        return storedContent;
      }
      if (storedContent) {
        // The outdated copy stays readable during the request, and if it fails.
        client.setQueryData(queryKey, storedContent, {updatedAt: 0});
      }
      const content = await fetchPlanContent(api, plan, translation);
      await cache
        .write(getContentKey(plan), content)
        .catch(ignoreCacheWriteError);
      return content;
    },
    staleTime: 0,
  });
}
