import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {addTranslationDeliveryListener} from '../../data/reader/translationChoice.js';
import {useDataLayer} from '../app/dataLayerContext.js';
import {useAccount} from '../app/session.js';
import {useTranslations} from './useTranslations.js';

/** A query that pulls other devices' changes on mount, resume and reconnect. */
export function useAnnotationPull() {
  const {annotations} = useAccount();

  return useQuery({
    queryKey: ['annotationPull'],
    async queryFn() {
      await annotations.pullChanges();
      return true;
    },
    staleTime: 0,
  });
}

/** Keeps the Read tab's data current, and ready before the tab first opens. */
export function useAnnotationSync() {
  const {session} = useDataLayer();
  const {outbox} = useAccount();

  useAnnotationPull();
  useTranslations();
  useEffect(
    () => addTranslationDeliveryListener(outbox, session.updateUser),
    [outbox, session],
  );
}
