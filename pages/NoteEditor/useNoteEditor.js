import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {noteTextSchema} from '@threefold/rules/annotations/schemas.js';
import {useState} from 'react';
import {getErrorMessage} from '../../logic/app/errorMessages.js';
import {
  useAnnotation,
  useAnnotationActions,
} from '../../logic/reader/useAnnotations.js';
import {useAnnotationPull} from '../../logic/reader/useAnnotationSync.js';
import {useNoteDraft} from '../../logic/reader/useNoteDrafts.js';

export function useNoteEditor(location) {
  const navigation = useNavigation();
  const note = useAnnotation('note', location);
  const {saveAnnotation, deleteAnnotationWithUndo} = useAnnotationActions();
  const {draft, isLoaded, setDraft, clearDraft} = useNoteDraft(location);
  const [errorMessage, setErrorMessage] = useState(null);
  const savedText = note?.text ?? '';
  const text = draft?.text ?? savedText;
  const originalText = draft?.originalText ?? savedText;
  const hasConflict =
    note !== null && savedText !== originalText && savedText !== text;

  // Another phone can have changed this note since the last pull.
  useAnnotationPull();

  // The draft is cleared only after `storeChange` has put the change on disk.
  const completion = useMutation({
    async mutationFn(storeChange) {
      await storeChange();
      await clearDraft();
    },
    onError: (error) => setErrorMessage(getErrorMessage(error)),
  });
  const isSaving = completion.isPending || completion.isSuccess;
  const finishEditing = (storeChange) =>
    completion.mutate(storeChange, {onSuccess: () => navigation.goBack()});

  return {
    text,
    errorMessage,
    isLoaded,
    isSaving,
    hasNote: note !== null,
    hasDraft: draft !== null,
    canDelete: note !== null && (draft === null || text.trim() === ''),
    /** The saved note, if it changed after the draft began; otherwise null. */
    conflictingText: hasConflict ? savedText : null,
    keepBothTexts: () =>
      setDraft({text: `${savedText}\n\n${text}`, originalText: savedText}),
    changeText(nextText) {
      // A keyboard can commit an autocorrection as the field loses focus, which
      // would leave a new draft behind the saved note.
      if (isSaving) {
        return;
      }
      setErrorMessage(null);
      if (nextText === savedText) {
        clearDraft();
      } else {
        setDraft({text: nextText, originalText});
      }
    },
    saveNote() {
      const {error} = noteTextSchema.safeParse(text);
      if (error) {
        setErrorMessage(error.issues[0].message);
      } else if (draft === null) {
        // Saving unchanged text could overwrite another phone's unseen edit.
        navigation.goBack();
      } else {
        finishEditing(() => saveAnnotation({kind: 'note', ...location, text}));
      }
    },
    deleteNote: () => finishEditing(() => deleteAnnotationWithUndo(note)),
    async discardDraft() {
      await clearDraft();
      navigation.goBack();
    },
  };
}
