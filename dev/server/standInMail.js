import {createMessageRecorder} from './messageRecorder.js';

/** Records mail instead of sending it. `print` receives each mail as text. */
export function createStandInMail({print} = {}) {
  return createMessageRecorder(({to, subject, text}) =>
    print?.(`\nMail to ${to}: ${subject}\n${text}\n`),
  );
}
