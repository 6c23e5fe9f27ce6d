import {useMutation} from '@tanstack/react-query';
import {getErrorMessage} from '../app/errorMessages.js';
import {useToast} from '../app/toasts.js';
import {getText} from '../localization/index.js';

/** A mutation whose failure shows as a toast, with Retry where that could help. */
export function useRetryableMutation(mutationFn) {
  const {showToast, showError} = useToast();
  const mutation = useMutation({
    mutationFn,
    onError(error, variables) {
      if (!error.isRetryable) {
        showError(error);
        return;
      }
      showToast(getErrorMessage(error), {
        label: getText('common.retry'),
        onPress: () => mutation.mutate(variables),
      });
    },
  });
  return mutation;
}
