import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {listPlanDays} from '../../../server/backOffice/plans/readiness.js';
import {signInNewEditor} from '../../support/backOfficeClient.js';
import {createDraft, LESSON_FIELDS} from '../../support/backOfficeContent.js';
import {fetchJournalAnswers, startPlan} from '../../support/plans.js';
import {startTestServer} from '../../support/testServer.js';

const JOURNAL_ANSWER = 'A private answer.';

let server;
let editor;

before(async () => {
  server = await startTestServer();
  editor = await signInNewEditor(server);
});
after(() => server.close());

/** Starts the shipped plan `key`, with day 1 completed and answered. */
async function startAnsweredPlan(key) {
  const member = await server.signUpMember();
  const enrollment = await startPlan(member, {key, pace: 'self'});
  await enrollment.completeDay(1);
  await enrollment.editJournal(1, {answer: JOURNAL_ANSWER});
  const path = `/plans/${enrollment.plan.id}`;
  const lessonPath = `${path}/lessons/${enrollment.lessons[0].id}`;
  return {...enrollment, member, path, lessonPath};
}

async function assertProgressKept({member, lessons, fetchEnrollment}) {
  assert.deepEqual((await fetchEnrollment()).completedLessonIds, [
    lessons[0].id,
  ]);
  assert.deepEqual(await fetchJournalAnswers(member), [JOURNAL_ANSWER]);
}

test('every shipped lesson passes the checks of the lesson form', async () => {
  const {plans, scripture} = server.features;
  const problems = [];
  for (const {id, key} of await plans.listAllPlans()) {
    const plan = {...(await plans.getPlanWithLessons(id)), status: 'draft'};
    const days = await listPlanDays(scripture, plan);
    problems.push(
      ...days
        .filter(({problem}) => problem)
        .map(({dayIndex, problem}) => `${key}, day ${dayIndex}: ${problem}`),
    );
  }
  assert.deepEqual(problems, []);
});

test('editing a lesson keeps progress and the journal', async () => {
  const enrollment = await startAnsweredPlan('marriage-others');
  await editor.submitForm(enrollment.lessonPath, {
    ...LESSON_FIELDS,
    title: 'Edited',
  });
  const {lessons, plan} = await enrollment.fetchEnrollment();
  assert.deepEqual(
    [lessons[0].title, plan.version],
    ['Edited', enrollment.plan.version + 1],
  );
  await assertProgressKept(enrollment);
});

test('moving a lesson keeps progress and the journal', async () => {
  const enrollment = await startAnsweredPlan('marriage-self');
  await editor.post(`${enrollment.lessonPath}/move/2`);
  const {lessons} = await enrollment.fetchEnrollment();
  assert.deepEqual(
    [lessons[0].id, lessons[1].id],
    [enrollment.lessons[1].id, enrollment.lessons[0].id],
  );
  await assertProgressKept(enrollment);
});

test('removing a lesson renumbers the days and keeps the journal', async () => {
  const enrollment = await startAnsweredPlan('marriage-god');
  await editor.post(`${enrollment.lessonPath}/remove`);
  const {lessons, plan} = await enrollment.fetchEnrollment();
  assert.equal(plan.days, enrollment.plan.days - 1);
  assert.deepEqual(
    lessons.map(({dayIndex}) => dayIndex),
    Array.from({length: plan.days}, (_, index) => index + 1),
  );
  await assertProgressKept(enrollment);
});

test('adding a day extends the plan without a gap', async () => {
  const enrollment = await startAnsweredPlan('trust-god');
  await editor.post(`${enrollment.path}/days/60`, LESSON_FIELDS);
  const {lessons, plan} = await enrollment.fetchEnrollment();
  const expectedDays = enrollment.plan.days + 1;
  assert.deepEqual(
    [plan.days, lessons.at(-1).dayIndex],
    [expectedDays, expectedDays],
  );
});

test('a member can continue a plan after it is archived', async () => {
  const enrollment = await startAnsweredPlan('trust-self');
  await editor.post(`${enrollment.path}/archive`);
  await assertProgressKept(enrollment);
  const {status, body} = await enrollment.completeDay(2);
  assert.deepEqual([status, body.plan.status], [200, 'archived']);
});

test('a live plan refuses an unfinished lesson', async () => {
  const {lessonPath} = await startAnsweredPlan('trust-others');
  const {status} = await editor.submitForm(lessonPath, {
    intent: 'finish-later',
  });
  assert.equal(status, 409);
});

test('a live plan cannot be deleted', async () => {
  const {path} = await startAnsweredPlan('trust-others');
  assert.equal((await editor.post(`${path}/delete`)).status, 409);
});

test('a live plan keeps its only lesson', async () => {
  const {id, path} = await createDraft(editor, {days: 1, writtenDays: [1]});
  await editor.post(`${path}/publish`);
  const {lessons} = await server.features.plans.getPlanWithLessons(id);
  const {status} = await editor.post(`${path}/lessons/${lessons[0].id}/remove`);
  assert.equal(status, 409);
});

test('loading content again keeps an edited plan archived', async () => {
  const {plans} = server.features;
  const {plan, path, lessonPath} = await startAnsweredPlan('dating-self');
  await editor.submitForm(lessonPath, {...LESSON_FIELDS, title: 'Edited'});
  await editor.post(`${path}/archive`);
  await plans.loadContent();
  const {status, lessons} = await plans.getPlanWithLessons(plan.id);
  assert.deepEqual([status, lessons[0].title], ['archived', 'Edited']);
});
