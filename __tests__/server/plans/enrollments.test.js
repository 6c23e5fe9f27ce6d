import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';
import {fetchPlan, startPlan} from '../../support/plans.js';
import {startTestServer} from '../../support/testServer.js';

let server;
let member;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.reset();
  member = await server.signUpMember();
});
after(() => server.close());

function assertError({status, body}, expectedStatus, expectedCode) {
  assert.deepEqual([status, body.error?.code], [expectedStatus, expectedCode]);
}

async function completeDays(enrollment, dayCount) {
  for (let dayIndex = 1; dayIndex <= dayCount; dayIndex++) {
    await enrollment.completeDay(dayIndex);
  }
}

test('starting another plan leaves the first on day 5', async () => {
  const first = await startPlan(member, {pace: 'self'});
  await completeDays(first, 4);
  await startPlan(member, {key: 'trust-god'});
  assert.equal((await first.fetchEnrollment()).currentDay, 5);
});

test('two simultaneous completions complete one day', async () => {
  const enrollment = await startPlan(member);
  const responses = await Promise.all([
    enrollment.completeDay(1),
    enrollment.completeDay(1),
  ]);
  for (const {body} of responses) {
    assert.deepEqual(body.completedLessonIds, [enrollment.lessons[0].id]);
  }
});

test('simultaneous completions of different days are all kept', async () => {
  const enrollment = await startPlan(member, {pace: 'self'});
  await Promise.all(
    enrollment.lessons.map(({dayIndex}) => enrollment.completeDay(dayIndex)),
  );
  assert.equal((await enrollment.fetchEnrollment()).status, 'completed');
});

test('a locked lesson is refused and nothing changes', async () => {
  const enrollment = await startPlan(member);
  const {body: expected} = await enrollment.completeDay(1);
  assertError(await enrollment.completeDay(3), 409, 'lesson_locked');
  assert.deepEqual(await enrollment.fetchEnrollment(), expected);
});

test('pacing is judged at completedAt, by the local midnight', async () => {
  server.clock.setTime(Date.parse('2027-11-09T12:00:00Z'));
  const {completeDay} = await startPlan(await server.signUpMember());
  await completeDay(1, {completedAt: '2027-11-07T00:10:00-04:00'});
  const beforeMidnight = await completeDay(2, {
    completedAt: '2027-11-07T23:30:00-05:00',
  });
  const atMidnight = await completeDay(2, {
    completedAt: '2027-11-08T00:00:00-05:00',
  });
  assert.deepEqual([beforeMidnight.status, atMidnight.status], [409, 200]);
});

test('a daily plan accepts days dated before the account was created', async () => {
  const enrollment = await startPlan(member);
  for (const {dayIndex} of enrollment.lessons) {
    await enrollment.completeDay(dayIndex, {
      completedAt: `2020-01-0${dayIndex}T12:00:00Z`,
    });
  }
  assert.equal((await enrollment.fetchEnrollment()).status, 'completed');
});

test('a future completedAt counts as now', async () => {
  server.clock.setTime(Date.parse('2027-01-04T17:00:00Z'));
  const {completeDay} = await startPlan(member);
  await completeDay(1, {completedAt: '2099-01-01T12:00:00Z'});
  assertError(
    await completeDay(2, {completedAt: '2099-01-02T12:00:00Z'}),
    409,
    'lesson_locked',
  );
});

test('two phones that start one plan share an enrollment', async () => {
  const [first, second] = await Promise.all([
    startPlan(member),
    startPlan(member),
  ]);
  assert.equal(first.id, second.id);
});

test('repeating a start id after leaving makes no second enrollment', async () => {
  const {id, plan, sendChange} = await startPlan(member);
  await sendChange('leave');
  await member.post('/enrollments', {id, planId: plan.id, pace: 'daily'});
  assert.equal((await member.get('/enrollments')).body.items.length, 1);
});

test('a plan that was left continues where it stopped', async () => {
  const {completeDay, sendChange} = await startPlan(member);
  await completeDay(1);
  await sendChange('leave');
  const {body} = await sendChange('resume');
  assert.deepEqual([body.status, body.currentDay], ['active', 2]);
});

test('a restart begins at day 1 and keeps the earlier history', async () => {
  const earlier = await startPlan(member);
  await earlier.completeDay(1);
  await earlier.sendChange('leave');
  const restarted = await startPlan(member);
  assert.equal((await restarted.fetchEnrollment()).currentDay, 1);
  assert.equal((await earlier.fetchEnrollment()).currentDay, 2);
});

test('an earlier enrollment cannot resume beside its restart', async () => {
  const earlier = await startPlan(member);
  await earlier.sendChange('leave');
  await startPlan(member);
  assertError(await earlier.sendChange('resume'), 409, 'plan_restarted');
});

test('a paused plan refuses a completion', async () => {
  const {completeDay, sendChange} = await startPlan(member);
  await sendChange('pause');
  assertError(await completeDay(1), 409, 'plan_paused');
});

test('a plan that was left cannot be paused', async () => {
  const {sendChange} = await startPlan(member);
  await sendChange('leave');
  assertError(await sendChange('pause'), 409, 'plan_left');
});

test('a finished plan cannot be paused, resumed or left', async () => {
  const enrollment = await startPlan(member, {pace: 'self'});
  await completeDays(enrollment, 7);
  for (const type of ['pause', 'resume', 'leave']) {
    assertError(await enrollment.sendChange(type), 409, 'plan_completed');
  }
});

test('a lesson of another plan cannot be completed', async () => {
  const {completeDay} = await startPlan(member, {pace: 'self'});
  const {lessons} = await fetchPlan(member, 'trust-god');
  assertError(
    await completeDay(1, {lessonId: lessons[0].id}),
    404,
    'not_found',
  );
});

test('an unknown time zone is refused by name', async () => {
  const {completeDay} = await startPlan(member);
  const {body} = await completeDay(1, {timeZone: 'Mars/Olympus'});
  assert.deepEqual(Object.keys(body.error.fields), ['timeZone']);
});

test('another member cannot list, change or claim an enrollment', async () => {
  const {id, plan} = await startPlan(member);
  const other = await server.signUpMember();
  assertError(await other.post(`/enrollments/${id}/leave`), 404, 'not_found');
  assertError(
    await other.post('/enrollments', {id, planId: plan.id, pace: 'self'}),
    404,
    'not_found',
  );
  assert.deepEqual((await other.get('/enrollments')).body.items, []);
});
