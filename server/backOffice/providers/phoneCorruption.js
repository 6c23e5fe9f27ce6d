import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';

const NORTH_AMERICAN_CALLING_CODE = '1';
const CORRECTION_HINT = 'Format the column as Text and type the number again.';
// "4.48082E+11", "988.0" and "8,082,000,247".
const FORMATTED_NUMBER_PATTERN =
  /^(?:[\d.,]+E\+?\d+|\d+[.,]0{1,2}|\d{1,3}(?:,\d{3})+)$/i;

function getCallingCode(country) {
  return isSupportedCountry(country) ? getCountryCallingCode(country) : null;
}

/** Returns the "0" or "+" that `digits` needs to be dialled in `country`, or null. */
function findMissingPrefix(digits, country) {
  const parsed = parsePhoneNumberFromString(digits, country);
  if (!parsed?.isValid()) {
    return null;
  }
  if (parsed.number === `+${digits}`) {
    return '+';
  }
  const nationalDigits = parsed.formatNational().replace(/\D/g, '');
  return nationalDigits === `0${digits}` ? '0' : null;
}

/**
 * Returns a message if a spreadsheet program may have changed `phone`, which is
 * a string or the value of a number cell. Returns null if it is intact.
 */
export function describePhoneCorruption(phone, country) {
  const text = String(phone);
  if (FORMATTED_NUMBER_PATTERN.test(text)) {
    return `The spreadsheet has rewritten this as an amount. ${CORRECTION_HINT}`;
  }
  // No North American number starts with 0, and "1 800…" dials without its "+".
  if (getCallingCode(country) === NORTH_AMERICAN_CALLING_CODE) {
    return null;
  }
  if (typeof phone === 'number') {
    return `The spreadsheet stored this as an amount, which drops any 0 or + at the start. ${CORRECTION_HINT}`;
  }
  const prefix = /^[1-9]\d*$/.test(text) && findMissingPrefix(text, country);
  return prefix
    ? `This number seems to have lost the ${prefix} at its start. Type it with its spaces, as it is printed.`
    : null;
}
