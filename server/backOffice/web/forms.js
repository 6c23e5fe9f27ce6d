import {idSchema} from '@threefold/rules/schemas.js';
import {z} from 'zod';
import {
  createNotFoundError,
  createValidationError,
  HttpError,
} from '../../http/errors.js';
import {assertStorableInput} from '../../http/validation.js';
import {normalizeLine} from '../text.js';

const MAX_FILTER_LENGTH = 200;

// No row has version 0, so a malformed version is reported as a conflict.
const versionSchema = z.coerce.number().int().min(1).max(1e9).catch(0);

/** Returns each of `names` in `source` as a string, empty if absent or repeated. */
export function readForm(source, names, normalize = (text) => text) {
  return Object.fromEntries(
    names.map((name) => {
      const text = typeof source?.[name] === 'string' ? source[name] : '';
      return [name, normalize(text.replaceAll('\r\n', '\n'))];
    }),
  );
}

export function readFilters(request, names) {
  assertStorableInput(request.query);
  return readForm(request.query, names, (text) =>
    normalizeLine(text).slice(0, MAX_FILTER_LENGTH),
  );
}

export function parseId(text) {
  const {success, data} = idSchema.safeParse(text);
  if (!success) {
    throw createNotFoundError('We could not find that page.');
  }
  return data;
}

export function parseVersion(text) {
  return versionSchema.parse(text);
}

/** Maps each field with a zod issue to its first message. */
export function getFieldErrors(issues = []) {
  const errors = {};
  for (const {path, message} of issues) {
    errors[path[0]] ??= message;
  }
  return errors;
}

/** Returns `input` parsed, or throws a 400 with its errors and `otherErrors`. */
export function parseFields(schema, input, otherErrors) {
  assertStorableInput(input);
  const {data, error} = schema.safeParse(input);
  const errors = {...getFieldErrors(error?.issues), ...otherErrors};
  if (Object.keys(errors).length > 0) {
    throw createValidationError(errors);
  }
  return data;
}

/**
 * Returns the view data of a form. After an edit conflict it has the stored
 * `version`, so that saving again is a deliberate overwrite.
 */
export function getFormState({storedForm, typedForm, error}) {
  if (!error) {
    return {form: storedForm};
  }
  if (error.code !== 'edit_conflict') {
    return {form: typedForm, error};
  }
  return {
    form: {...typedForm, version: storedForm.version},
    conflictingForm: storedForm,
    error,
  };
}

/** Wraps `submit` so that a refusal calls `showForm(request, response, error)`. */
export function handleSubmission(showForm, submit) {
  return async (request, response) => {
    try {
      await submit(request, response);
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      await showForm(request, response.status(error.status), error);
    }
  };
}
