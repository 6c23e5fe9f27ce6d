import {codeConfirmationSchema} from '@threefold/rules/accounts/forms.js';
import {useValidatedForm} from '../app/useValidatedForm.js';

export function useCodeForm(onSubmit) {
  return useValidatedForm({
    schema: codeConfirmationSchema,
    defaultValues: {code: ''},
    onSubmit,
  });
}
