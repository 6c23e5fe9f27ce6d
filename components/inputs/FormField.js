import {useController} from 'react-hook-form';
import {TextField} from './TextField.js';

/** A `TextField` bound to the field `name` of a `useValidatedForm` form. */
export function FormField({form, name, ...textFieldProps}) {
  const {field, fieldState} = useController({control: form.control, name});

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
