import {useMemo} from 'react';
import {
  enqueueTranslationChoice,
  getPendingTranslationId,
} from '../../data/reader/translationChoice.js';
import {useAccount, useUser} from '../app/session.js';
import {useObservableSelector} from '../app/useObservable.js';
import {getText} from '../localization/index.js';
import {useTranslations} from './useTranslations.js';
import {createVerseNumbering} from './verseNumbering.js';

/** The member's translation, including a choice that is not yet sent. */
export function useCurrentTranslation() {
  const {outbox} = useAccount();
  const user = useUser();
  const pendingId = useObservableSelector(
    outbox.entries,
    getPendingTranslationId,
  );
  const translationId = pendingId ?? user.translation;
  const translation = useTranslations().data?.find(
    ({id}) => id === translationId,
  );
  const numbering = useMemo(
    () => createVerseNumbering(translation),
    [translation],
  );

  return {
    translationId,
    revision: translation?.revision,
    numbering,
    selectTranslation: ({id, name}) =>
      enqueueTranslationChoice(
        outbox,
        id,
        getText('reader.translation.change', {name}),
      ),
  };
}
