import {createMessageRecorder} from './messageRecorder.js';

/** Records SMS instead of sending it. `print` receives each message as text. */
export function createStandInSms({print} = {}) {
  return createMessageRecorder(({to, text}) =>
    print?.(`\nSMS to ${to}: ${text}\n`),
  );
}
