import {useFocusEffect} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {formatReference, parseReference} from '@threefold/rules/references.js';
import {useCallback} from 'react';
import {useAccount} from '../app/session.js';
import {getDraftKey, useDraft} from '../app/useDraft.js';

const DRAFT_NAME_PREFIX = 'note/';

/** A draft is `{text, originalText}`: what was typed, and the note it began from. */
export function useNoteDraft(location) {
  return useDraft(DRAFT_NAME_PREFIX + formatReference(location));
}

/** The verses that have an unsaved note, read whenever the screen gains focus. */
export function useNoteDraftLocations() {
  const {localData} = useAccount();
  const {data = [], refetch} = useQuery({
    queryKey: ['noteDrafts'],
    async queryFn() {
      const keyPrefix = getDraftKey(DRAFT_NAME_PREFIX);
      const keys = await localData.listKeys(keyPrefix);
      return keys.map((key) => {
        const {book, chapter, verse} = parseReference(
          key.slice(keyPrefix.length),
        );
        return {book, chapter, verse};
      });
    },
  });

  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  return data;
}
