import {z} from 'zod';

export const errorSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

/** An expected refusal. Members read `message` and the values of `fields`. */
export class HttpError extends Error {
  name = 'HttpError';

  constructor(status, code, message, fields) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export function createNotFoundError(message = 'We could not find that.') {
  return new HttpError(404, 'not_found', message);
}

/** Returns a 400 for `fields`, which maps each field name to its message. */
export function createValidationError(fields) {
  return new HttpError(
    400,
    'invalid_request',
    Object.values(fields)[0],
    fields,
  );
}
