import {CODE_LIFETIME_MINUTES} from '@threefold/rules/accounts/fields.js';

const ACTIONS_BY_PURPOSE = {
  'sign-in': 'sign in',
  'password-reset': 'reset your password',
  'email-confirmation': 'confirm your e-mail address',
  'phone-confirmation': 'confirm your phone number',
};

function describeCode(purpose, code) {
  return `${code} is your Threefold code to ${ACTIONS_BY_PURPOSE[purpose]}. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`;
}

export function composeCodeMail(purpose, code) {
  return {
    // The subject omits the code, because lock screens show subjects.
    subject: 'Your Threefold code',
    text: [
      'Hello,',
      'Someone asked Threefold for a code for this address. If that was not you, you can ignore this message.',
      describeCode(purpose, code),
      'Keep it to yourself. We will never ask you for it.',
    ].join('\n\n'),
  };
}

export function composeCodeSms(purpose, code) {
  return {text: `${describeCode(purpose, code)} Keep it to yourself.`};
}

export function composeEmailChangedMail() {
  return {
    subject: 'Your Threefold e-mail address was changed',
    text: 'Your Threefold account now uses a different e-mail address. If you did not make this change, please reply to this message.',
  };
}
