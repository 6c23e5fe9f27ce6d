import {useEffect, useState} from 'react';
import {useAccount} from './session.js';
import {useToast} from './toasts.js';

export function getDraftKey(name) {
  return `drafts/${name}`;
}

/**
 * Typed text that is stored on every change, so it survives a killed app.
 * `draft` is null when nothing has been typed since `clearDraft`.
 */
export function useDraft(name) {
  const {localData} = useAccount();
  const {showError} = useToast();
  const key = getDraftKey(name);
  const [state, setState] = useState({key: null, text: null});

  useEffect(() => {
    let isCurrent = true;
    localData.read(key).then((text) => {
      if (isCurrent) {
        // Text typed before the read finished takes precedence.
        setState((previous) => (previous.key === key ? previous : {key, text}));
      }
    }, showError);
    return () => {
      isCurrent = false;
    };
  }, [key, localData, showError]);

  const isLoaded = state.key === key;

  return {
    draft: isLoaded ? state.text : null,
    isLoaded,
    setDraft(text) {
      setState({key, text});
      return localData.write(key, text).catch(showError);
    },
    clearDraft() {
      setState({key, text: null});
      return localData.remove(key).catch(showError);
    },
  };
}
