import {HELP_LINK} from '@threefold/rules/plans/lessonMarkdown.js';
import {Router} from 'express';
import {createNotFoundError} from '../../http/errors.js';
import {
  getFormState,
  handleSubmission,
  parseId,
  parseVersion,
} from '../web/forms.js';
import {
  redirectWithNotice,
  renderFragment,
  renderPage,
} from '../web/rendering.js';
import {
  convertLessonToForm,
  parseDayIndex,
  parseLessonForm,
  previewLesson,
  readLessonForm,
} from './lessonForm.js';

// The first path writes a new lesson for a day; the second edits a stored one.
const FORM_PATHS = [
  '/plans/:planId/days/:day',
  '/plans/:planId/lessons/:lessonId',
];

/** Returns the stored lesson that the form edits, or undefined for a new one. */
function findEditedLesson(plan, {lessonId, day}, error) {
  if (lessonId) {
    const lesson = plan.lessons.find(({id}) => id === lessonId);
    if (!lesson) {
      throw createNotFoundError('This lesson has been removed.');
    }
    return lesson;
  }
  // A refused new lesson stays new until its editor is told of the conflict.
  return !error || error.code === 'edit_conflict'
    ? plan.lessons.find(({dayIndex}) => dayIndex === parseDayIndex(day))
    : undefined;
}

export function createLessonPages({plans, scripture}) {
  const getPlan = (request) =>
    plans.getPlanWithLessons(parseId(request.params.planId));

  async function showForm(request, response, error) {
    const plan = await getPlan(request);
    const lesson = findEditedLesson(plan, request.params, error);
    const formState = getFormState({
      storedForm: lesson ? convertLessonToForm(lesson) : readLessonForm({}),
      typedForm: readLessonForm(request.body),
      error,
    });
    renderPage(response, 'plans/lesson', {
      ...formState,
      plan,
      lesson,
      dayIndex: lesson?.dayIndex ?? parseDayIndex(request.params.day),
      preview: await previewLesson(scripture, formState.form),
      helpLink: HELP_LINK,
    });
  }

  async function saveLesson({params, body}, response) {
    const planId = parseId(params.planId);
    const form = readLessonForm(body);
    const isFinished = body.intent !== 'finish-later';
    const content = await parseLessonForm(scripture, form, {isFinished});
    const edit = {planId, content, isFinished};
    if (params.lessonId) {
      await plans.updateLesson({
        ...edit,
        lessonId: parseId(params.lessonId),
        version: parseVersion(form.version),
      });
    } else {
      await plans.addLesson({...edit, dayIndex: parseDayIndex(params.day)});
    }
    await redirectWithNotice(
      response,
      `/admin/plans/${planId}`,
      isFinished ? 'Lesson saved.' : 'Saved for you to finish later.',
    );
  }

  const router = Router();
  router.get(FORM_PATHS, (request, response) => showForm(request, response));
  router.post(FORM_PATHS, handleSubmission(showForm, saveLesson));
  router.post('/plans/:planId/preview/:day', async (request, response) => {
    renderFragment(response, 'plans/livePreview', {
      plan: await getPlan(request),
      dayIndex: parseDayIndex(request.params.day),
      preview: await previewLesson(scripture, readLessonForm(request.body)),
    });
  });
  return router;
}
