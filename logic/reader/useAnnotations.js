import {formatReference} from '@threefold/rules/references.js';
import {useMemo, useSyncExternalStore} from 'react';
import {useAccount} from '../app/session.js';
import {useToast} from '../app/toasts.js';
import {useObservable} from '../app/useObservable.js';
import {getText} from '../localization/index.js';

/** The annotation of `kind` at `location`, or null. Ignores all other changes. */
export function useAnnotation(kind, location) {
  const {snapshot} = useAccount().annotations;
  return useSyncExternalStore(snapshot.subscribe, () =>
    snapshot.getValue().findAnnotation(kind, location),
  );
}

export function useVerseAnnotations(location) {
  return {
    highlight: useAnnotation('highlight', location),
    note: useAnnotation('note', location),
    bookmark: useAnnotation('bookmark', location),
  };
}

export function useAnnotationList() {
  const snapshot = useObservable(useAccount().annotations.snapshot);
  return useMemo(() => snapshot.listAnnotations(), [snapshot]);
}

/** Each action rejects if the change cannot be stored on the device. */
export function useAnnotationActions() {
  const {annotations} = useAccount();
  const {showToast, showError} = useToast();

  function saveAnnotation(annotation) {
    const action = annotation.isDeleted ? 'deleteTitle' : 'saveTitle';
    const title = getText(`reader.kinds.${annotation.kind}.${action}`, {
      reference: formatReference(annotation),
    });
    return annotations.saveChange(annotation, title);
  }

  function deleteAnnotation(annotation) {
    return saveAnnotation({...annotation, isDeleted: true});
  }

  async function deleteAnnotationWithUndo(annotation) {
    await deleteAnnotation(annotation);
    showToast(getText(`reader.kinds.${annotation.kind}.deleted`), {
      label: getText('common.undo'),
      onPress: () => saveAnnotation(annotation).catch(showError),
    });
  }

  return {saveAnnotation, deleteAnnotation, deleteAnnotationWithUndo};
}
