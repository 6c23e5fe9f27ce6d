import {HttpError} from '../../http/errors.js';
import {formatList} from '../text.js';
import {checkLesson, convertLessonToForm} from './lessonForm.js';

async function findLessonProblem(scripture, lesson) {
  const form = convertLessonToForm(lesson);
  const {errors} = await checkLesson(scripture, form, {isFinished: true});
  return Object.values(errors)[0];
}

/**
 * Returns `{dayIndex, lesson, problem}` for each day of `plan`. Only a draft can
 * have a problem: the lessons of a live plan are checked when they are saved.
 */
export async function listPlanDays(scripture, plan) {
  const days = [];
  for (let dayIndex = 1; dayIndex <= plan.days; dayIndex++) {
    const lesson = plan.lessons.find((item) => item.dayIndex === dayIndex);
    const problem =
      lesson && plan.status === 'draft'
        ? await findLessonProblem(scripture, lesson)
        : undefined;
    days.push({dayIndex, lesson, problem});
  }
  return days;
}

function describeTask(verb, days) {
  if (days.length === 0) {
    return [];
  }
  const noun = days.length === 1 ? 'day' : 'days';
  return [`${verb} ${noun} ${formatList(days.map(({dayIndex}) => dayIndex))}`];
}

/** Throws a 409 that names each missing or unfinished day of `plan`. */
export async function assertPlanComplete(scripture, plan) {
  const days = await listPlanDays(scripture, plan);
  const missingDays = days.filter(({lesson}) => !lesson);
  const unfinishedDays = days.filter(({problem}) => problem);
  const tasks = [
    ...describeTask('write', missingDays),
    ...describeTask('finish', unfinishedDays),
  ];
  if (tasks.length > 0) {
    throw new HttpError(
      409,
      'plan_incomplete',
      `This plan can’t be published yet. First ${tasks.join(', and ')}.`,
    );
  }
}
