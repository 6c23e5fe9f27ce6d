import {useState} from 'react';
import {useAccount} from '../../logic/app/session.js';
import {useToast} from '../../logic/app/toasts.js';
import {useStoredValue} from '../../logic/app/useStoredValue.js';

const DEFAULT_SELECTION = {category: 'old-testament', mode: 'classic'};

/** The chosen category and mode, remembered between launches. */
export function useGameSelection() {
  const {showError} = useToast();
  const stored = useStoredValue(
    useAccount().localData,
    'gameSelection',
    DEFAULT_SELECTION,
  );
  // Applies a change at once, without waiting for the write to finish.
  const [changedSelection, setChangedSelection] = useState(null);
  const selection = changedSelection ?? stored.value;

  function updateSelection(changes) {
    const nextSelection = {...selection, ...changes};
    setChangedSelection(nextSelection);
    stored.saveValue(nextSelection).catch(showError);
  }

  return {selection, updateSelection};
}
