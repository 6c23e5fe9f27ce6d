import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';
import {eq} from 'drizzle-orm';
import {lessons, plans} from '../../../server/plans/tables.js';
import {
  fetchJournalAnswers,
  fetchPlan,
  startPlan,
} from '../../support/plans.js';
import {startTestServer} from '../../support/testServer.js';

// The tests share one database, so each edits a different plan.
let server;
let member;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  member = await server.signUpMember();
});
after(() => server.close());

function updateRow(table, {id}, fields) {
  return server.db.update(table).set(fields).where(eq(table.id, id));
}

async function isListed(plan) {
  return (await member.get('/plans')).body.items.some(({id}) => id === plan.id);
}

test('a draft is hidden from members and the companion', async () => {
  const {
    plan,
    lessons: [lesson],
  } = await fetchPlan(member, 'dating-god');
  await updateRow(plans, plan, {status: 'draft'});
  assert.equal(await isListed(plan), false);
  assert.equal((await member.get(`/lessons?planId=${plan.id}`)).status, 404);
  assert.equal(
    (await member.post('/enrollments', {planId: plan.id, pace: 'self'})).status,
    404,
  );
  assert.equal(await server.features.plans.findLesson(lesson.id), null);
});

test('an archived plan is hidden from members who never started it', async () => {
  const {plan} = await fetchPlan(member, 'dating-self');
  await updateRow(plans, plan, {status: 'archived'});
  assert.equal(await isListed(plan), false);
  assert.equal((await member.get(`/lessons?planId=${plan.id}`)).status, 404);
});

test('a member can go on with a plan that was archived', async () => {
  const {plan, completeDay} = await startPlan(member, {key: 'dating-others'});
  await updateRow(plans, plan, {status: 'archived'});
  assert.equal((await member.get(`/lessons?planId=${plan.id}`)).status, 200);
  assert.equal((await completeDay(1)).body.currentDay, 2);
});

test('a journal entry keeps the question that it answered', async () => {
  const enrollment = await startPlan(member, {key: 'trust-god'});
  await enrollment.editJournal(1, {answer: 'Mine'});
  await updateRow(lessons, enrollment.lessons[0], {question: 'Another?'});
  const [entry] = (await member.get('/journal')).body.items;
  assert.equal(entry.question, enrollment.lessons[0].question);
});

test('work queued for a lesson that was then removed is kept', async () => {
  const enrollment = await startPlan(member, {key: 'trust-self'});
  await updateRow(lessons, enrollment.lessons[0], {removedAt: new Date()});
  await updateRow(plans, enrollment.plan, {version: 2});
  await enrollment.editJournal(1, {answer: 'Mine'});
  const {body} = await enrollment.completeDay(1, {planVersion: 1});
  assert.deepEqual(body.completedLessonIds, [enrollment.lessons[0].id]);
  assert.deepEqual(await fetchJournalAnswers(member), ['Mine']);
});

test('removing the only unread lesson finishes the plan', async () => {
  const enrollment = await startPlan(member, {
    key: 'trust-others',
    pace: 'self',
  });
  await Promise.all(
    [1, 2, 3, 4, 5, 6].map((dayIndex) => enrollment.completeDay(dayIndex)),
  );
  await updateRow(lessons, enrollment.lessons[6], {removedAt: new Date()});
  assert.equal((await enrollment.fetchEnrollment()).status, 'completed');
});

test('loading the library again keeps an editor’s change', async () => {
  const {plan} = await fetchPlan(member, 'conflict-god');
  await updateRow(plans, plan, {title: 'Edited'});
  await server.features.plans.loadContent();
  assert.equal((await fetchPlan(member, 'conflict-god')).plan.title, 'Edited');
});
