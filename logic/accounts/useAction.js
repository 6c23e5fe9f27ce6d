import {useMutation} from '@tanstack/react-query';
import {useToast} from '../app/toasts.js';

/** Wraps the async `action` of a button: it has a busy state, and a failure shows as a toast. */
export function useAction(action) {
  const {showError} = useToast();
  const {mutate, isPending} = useMutation({
    mutationFn: action,
    onError: showError,
  });
  return {run: () => mutate(), isPending};
}
