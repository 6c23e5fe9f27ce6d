import {useQuery} from '@tanstack/react-query';
import {createTranslationsQuery} from '../../data/reader/scriptureQueries.js';
import {useAccount} from '../app/session.js';

/** A query of `[{id, name, copyright, revision, books, movedVerses}]`. */
export function useTranslations() {
  return useQuery(createTranslationsQuery(useAccount()));
}
