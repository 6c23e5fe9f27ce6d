import {createValidationError, HttpError} from './errors.js';

const MAX_NESTING_DEPTH = 8;
const MAX_REPORTED_ISSUES = 20;

/** Refuses nesting past MAX_NESTING_DEPTH, and text that PostgreSQL cannot store. */
export function assertStorableInput(value, path = []) {
  if (path.length > MAX_NESTING_DEPTH) {
    throw new HttpError(
      400,
      'invalid_request',
      'That request is nested too deeply.',
    );
  }
  if (
    typeof value === 'string' &&
    (value.includes('\0') || !value.isWellFormed())
  ) {
    throw createValidationError({
      [path.join('.')]: 'This contains a character that cannot be saved.',
    });
  }
  if (typeof value === 'object' && value !== null) {
    for (const [key, child] of Object.entries(value)) {
      assertStorableInput(child, [...path, key]);
    }
  }
}

/** Returns `input` as parsed by `schema`, or throws a 400 with a message per field. */
export function parseInput(schema, input) {
  assertStorableInput(input);
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const fields = {};
  for (const {path, message} of result.error.issues.slice(
    0,
    MAX_REPORTED_ISSUES,
  )) {
    fields[path.join('.') || 'body'] ??= message;
  }
  throw createValidationError(fields);
}
