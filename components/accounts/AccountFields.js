import {
  CODE_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@threefold/rules/accounts/fields.js';
import {StyleSheet} from 'react-native';
import {getText} from '../../logic/localization/index.js';
import {FormField} from '../inputs/FormField.js';

/** The return key moves to the field `nextName`, or submits the form without one. */
export function AccountField({form, nextName, ...fieldProps}) {
  return (
    <FormField
      form={form}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint={nextName ? 'next' : 'done'}
      submitBehavior="submit"
      onSubmitEditing={
        nextName ? () => form.setFocus(nextName) : form.submitForm
      }
      {...fieldProps}
    />
  );
}

export function EmailField(fieldProps) {
  return (
    <AccountField
      name="email"
      label={getText('accounts.fields.email')}
      placeholder={getText('accounts.fields.emailPlaceholder')}
      inputMode="email"
      // Password managers save the field marked `username` as the login.
      autoComplete="username"
      {...fieldProps}
    />
  );
}

export function PasswordField(fieldProps) {
  return (
    <AccountField
      isPassword
      name="password"
      label={getText('accounts.fields.password')}
      autoComplete="current-password"
      {...fieldProps}
    />
  );
}

export function NewPasswordField(fieldProps) {
  return (
    <AccountField
      isPassword
      name="newPassword"
      label={getText('accounts.fields.newPassword')}
      hint={getText('accounts.fields.newPasswordHint', {
        length: MIN_PASSWORD_LENGTH,
      })}
      autoComplete="new-password"
      {...fieldProps}
    />
  );
}

export function DisplayNameField(fieldProps) {
  return (
    <AccountField
      name="displayName"
      label={getText('accounts.fields.displayName')}
      hint={getText('accounts.fields.displayNameHint')}
      autoCapitalize="words"
      autoComplete="given-name"
      {...fieldProps}
    />
  );
}

export function PhoneField(fieldProps) {
  return (
    <AccountField
      name="phone"
      label={getText('accounts.fields.phone')}
      inputMode="tel"
      autoComplete="tel"
      {...fieldProps}
    />
  );
}

export function CodeField(fieldProps) {
  return (
    <AccountField
      autoFocus
      name="code"
      label={getText('accounts.fields.code', {length: CODE_LENGTH})}
      inputMode="numeric"
      autoComplete="one-time-code"
      inputStyle={styles.code}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({code: {fontSize: 24, letterSpacing: 6}});
