import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {getErrorMessage} from './errorMessages.js';

/** A form checked by `schema`. The server's field errors land on its fields. */
export function useValidatedForm({schema, defaultValues, onSubmit}) {
  const form = useForm({defaultValues, resolver: zodResolver(schema)});
  const {errors, isSubmitting} = form.formState;

  function showSubmitError(error) {
    const fieldErrors = Object.entries(error.fields ?? {}).filter(
      ([name]) => name in defaultValues,
    );
    fieldErrors.forEach(([name, message], index) =>
      form.setError(name, {message}, {shouldFocus: index === 0}),
    );
    if (fieldErrors.length === 0) {
      form.setError('root', {message: getErrorMessage(error)});
    }
  }

  const validateAndSubmit = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      showSubmitError(error);
    }
  });

  return {
    ...form,
    isSubmitting,
    submitError: errors.root?.message,
    async submitForm() {
      // The keyboard's return key stays active while the button is busy.
      if (!isSubmitting) {
        await validateAndSubmit();
      }
    },
  };
}
