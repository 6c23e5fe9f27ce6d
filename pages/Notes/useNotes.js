import {formatReference} from '@threefold/rules/references.js';
import {useDeferredValue, useMemo, useState} from 'react';
import {
  filterByAttributes,
  filterByText,
  NO_FILTERS,
  sortNewestFirst,
} from '../../logic/reader/annotationFilters.js';
import {useAnnotationList} from '../../logic/reader/useAnnotations.js';
import {useAnnotationPull} from '../../logic/reader/useAnnotationSync.js';
import {useCurrentTranslation} from '../../logic/reader/useCurrentTranslation.js';
import {useVerseTexts} from '../../logic/reader/useVerseTexts.js';

const PAGE_SIZE = 40;

export function useNotes() {
  const {translationId, numbering} = useCurrentTranslation();
  const annotations = useAnnotationList();
  const pullQuery = useAnnotationPull();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const {kind, colour, book} = filters;
  const query = useDeferredValue(filters.text);

  const sorted = useMemo(() => sortNewestFirst(annotations), [annotations]);
  const candidates = useMemo(
    () => filterByAttributes(sorted, {kind, colour, book}),
    [sorted, kind, colour, book],
  );
  // The text filter needs every candidate's words; browsing only those listed.
  const locationLimit = query.trim() === '' ? rowLimit : Infinity;
  const locations = useMemo(
    () => candidates.slice(0, locationLimit).map(numbering.getLocalLocation),
    [candidates, locationLimit, numbering],
  );
  const {texts, error, retryLoad} = useVerseTexts(translationId, locations);
  const matches = useMemo(
    () =>
      filterByText(candidates, query, (annotation) => {
        const reference = formatReference(
          numbering.getLocalLocation(annotation),
        );
        return [reference, annotation.text, texts.get(reference)].join(' ');
      }),
    [candidates, numbering, query, texts],
  );

  function createRow(annotation) {
    const reference = formatReference(numbering.getLocalLocation(annotation));
    return {
      annotation,
      reference,
      translationId,
      verseText: texts.get(reference),
    };
  }

  return {
    annotations,
    pullQuery,
    filters,
    rows: matches.slice(0, rowLimit).map(createRow),
    matchCount: matches.length,
    isLoadingVerseTexts:
      !error &&
      locations.some((location) => !texts.has(formatReference(location))),
    verseTextError: error,
    retryVerseTexts: retryLoad,
    showMoreRows: () => setRowLimit(rowLimit + PAGE_SIZE),
    changeFilters(changes) {
      setFilters({...filters, ...changes});
      setRowLimit(PAGE_SIZE);
    },
  };
}
