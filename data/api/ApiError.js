const RETRYABLE_CLIENT_STATUSES = [408, 429];

export class ApiError extends Error {
  /** `status` is null when no valid response arrived from the API. */
  constructor({status = null, code, message, fields = {}}) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  get isRetryable() {
    return (
      this.status === null ||
      this.status >= 500 ||
      RETRYABLE_CLIENT_STATUSES.includes(this.status)
    );
  }
}
