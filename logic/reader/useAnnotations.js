import {formatReference} from '@threefold/rules/references.js';
import {useMemo} from 'react';
import {useAccount} from '../app/session.js';
import {useToast} from '../app/toasts.js';
import {useObservable, useObservableSelector} from '../app/useObservable.js';
import {getText} from '../localization/index.js';

/** The `{highlight, note, bookmark}` at `location`. Each can be null. */
export function useVerseAnnotations(location) {
  return useObservableSelector(
    useAccount().annotations.snapshot,
    ({findAnnotation}) => ({
      highlight: findAnnotation('highlight', location),
      note: findAnnotation('note', location),
      bookmark: findAnnotation('bookmark', location),
    }),
  );
}

/** The annotation of `kind` at `location`, or null. */
export function useAnnotation(kind, location) {
  return useObservableSelector(
    useAccount().annotations.snapshot,
    ({findAnnotation}) => findAnnotation(kind, location),
  );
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
