import {parsePhoneNumberFromString} from 'libphonenumber-js';
import {createValidationError} from '../http/errors.js';

/** Returns `text` in E.164 form, reading a national number as one of `country`. */
export function normalizePhoneNumber(text, country) {
  const phoneNumber = parsePhoneNumberFromString(text, country);
  if (!phoneNumber?.isValid()) {
    throw createValidationError({
      phone:
        'We do not recognise that number. Try it with its country code, such as +44 7400 123456.',
    });
  }
  return phoneNumber.number;
}
