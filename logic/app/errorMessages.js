import {ApiError} from '../../data/api/ApiError.js';
import {getText} from '../localization/index.js';

const TEXT_KEYS_BY_CODE = {
  offline: 'common.errors.offline',
  timeout: 'common.errors.timeout',
  invalid_response: 'common.errors.unavailable',
  storage_full: 'common.errors.storageFull',
  store_too_new: 'common.errors.storeTooNew',
};

export function isOfflineError(error) {
  return error?.code === 'offline';
}

/** The text that a member reads for any thrown `error`. */
export function getErrorMessage(error) {
  if (error instanceof ApiError && error.status !== null) {
    return error.message;
  }
  return getText(TEXT_KEYS_BY_CODE[error?.code] ?? 'common.errors.unexpected');
}
