export class StorageWriteError extends Error {
  constructor(cause) {
    super('Device storage rejected the write', {cause});
    this.name = 'StorageWriteError';
    this.code = 'storage_full';
  }
}

export class StoreVersionError extends Error {
  constructor(storedVersion, supportedVersion) {
    super(
      `Store version ${storedVersion} exceeds supported version ${supportedVersion}`,
    );
    this.name = 'StoreVersionError';
    this.code = 'store_too_new';
  }
}

/** Rejection handler for writes of data that the server can supply again. */
export function ignoreCacheWriteError(error) {
  if (!(error instanceof StorageWriteError)) {
    throw error;
  }
}
