import {useState} from 'react';
import {getText} from '../localization/index.js';

/**
 * Wraps the `dialer` service. If the device cannot dial or open an address,
 * `errorMessage` spells it out for use on another device.
 */
export function useDialer(dialer) {
  const [errorMessage, setErrorMessage] = useState(null);

  function reportResult(attempt, failureMessage) {
    return attempt.then(
      () => setErrorMessage(null),
      () => setErrorMessage(failureMessage),
    );
  }

  return {
    errorMessage,
    dialNumber: (number) =>
      reportResult(
        dialer.dialNumber(number),
        getText('crisis.dialFailed', {number}),
      ),
    openUrl: (url) =>
      reportResult(dialer.openUrl(url), getText('crisis.openFailed', {url})),
  };
}
