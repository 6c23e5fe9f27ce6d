import {createLessonParser} from '@threefold/rules/plans/lessonMarkdown.js';
import {
  lessonInputSchema,
  MAX_LESSON_PASSAGES,
} from '@threefold/rules/plans/planSchemas.js';
import MarkdownIt from 'markdown-it';
import {createNotFoundError, createValidationError} from '../../http/errors.js';
import {assertStorableInput} from '../../http/validation.js';
import {createPassageLookup} from '../passageLookup.js';
import {normalizeLine} from '../text.js';
import {getFieldErrors, readForm} from '../web/forms.js';
import {
  findScriptureErrors,
  MAX_CHECKED_TEXT_LENGTH,
} from './scriptureCheck.js';

const TEXT_FIELDS = ['title', 'bodyMarkdown', 'question', 'practice', 'prayer'];
// A comma separates passages only before a book name, unlike in "John 3:16, 18".
const PASSAGE_SEPARATOR = /[;\n]|,(?= ?\d? ?[a-z]{2})/i;

const lessonContentSchema = lessonInputSchema.omit({dayIndex: true});
const markdownParser = createLessonParser(MarkdownIt);

function renderMarkdown(text) {
  return markdownParser.render(text.slice(0, MAX_CHECKED_TEXT_LENGTH));
}

export function parseDayIndex(text) {
  const {data} = lessonInputSchema.shape.dayIndex.safeParse(Number(text));
  if (!data) {
    throw createNotFoundError('This plan has no such day.');
  }
  return data;
}

export function readLessonForm(body) {
  return readForm(body, [...TEXT_FIELDS, 'passages', 'version']);
}

export function convertLessonToForm(lesson) {
  return {...lesson, passages: lesson.passages.join('; ')};
}

/** Returns what the phone would show for `form`, and its `scriptureErrors`. */
export async function previewLesson(scripture, form) {
  const lookUpPassage = await createPassageLookup(scripture);
  const typedPassages = form.passages
    .split(PASSAGE_SEPARATOR)
    .map(normalizeLine)
    .filter(Boolean);
  // One passage past the limit is enough for the schema to refuse the list.
  const passages = await Promise.all(
    [...new Set(typedPassages)]
      .slice(0, MAX_LESSON_PASSAGES + 1)
      .map(lookUpPassage),
  );
  const passageError = passages.find(({error}) => error)?.error;
  return {
    ...form,
    passages,
    bodyHtml: renderMarkdown(form.bodyMarkdown),
    practiceHtml: renderMarkdown(form.practice),
    scriptureErrors: {
      ...(passageError && {passages: passageError}),
      ...(await findScriptureErrors(scripture, form, TEXT_FIELDS)),
    },
  };
}

/**
 * Returns `{content, errors}`. Unless `isFinished`, fields may be empty and
 * quotations unverified, since publishing checks every lesson again.
 */
export async function checkLesson(scripture, form, {isFinished}) {
  const {passages, scriptureErrors} = await previewLesson(scripture, form);
  const content = {
    ...readForm(form, TEXT_FIELDS, (text) => text.trim()),
    passages: [...new Set(passages.flatMap(({reference}) => reference ?? []))],
  };
  const issues = lessonContentSchema.safeParse(content).error?.issues ?? [];
  const errors = {
    ...getFieldErrors(
      issues.filter(({code}) => isFinished || code !== 'too_small'),
    ),
    ...(scriptureErrors.passages && {passages: scriptureErrors.passages}),
    ...(isFinished && scriptureErrors),
  };
  return {content, errors};
}

/** Returns the lesson content of `form`, or throws a 400 with every field error. */
export async function parseLessonForm(scripture, form, options) {
  assertStorableInput(form);
  const {content, errors} = await checkLesson(scripture, form, options);
  if (Object.keys(errors).length > 0) {
    throw createValidationError(errors);
  }
  return content;
}
