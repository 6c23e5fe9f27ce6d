import assert from 'node:assert/strict';
import {after, afterEach, before, beforeEach, mock, test} from 'node:test';
import {createJournalEntry} from '@threefold/rules/plans/journal.js';
import {getPlanContentQuery} from '../../../data/learn/planQueries.js';
import {
  fetchJournalAnswers,
  fetchPlan,
  startPlan,
} from '../../support/plans.js';
import {createTestDevice} from '../../support/testDevice.js';
import {startTestServer} from '../../support/testServer.js';

let server;
let member;
let enrollment;
let devices;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  devices = [];
  member = await server.signUpMember();
  enrollment = await startPlan(member, {pace: 'self'});
});
afterEach(() => devices.forEach((device) => device.close()));
after(() => server.close());

async function syncDevice({account}) {
  await account.outbox.flush();
  await account.enrollments.refreshEnrollments();
  await account.enrollments.journal.refreshJournal();
}

async function openDevice() {
  const device = await createTestDevice(server.url);
  devices.push(device);
  await device.signIn(member);
  await syncDevice(device);
  return device;
}

async function runOffline(task) {
  const fetchMock = mock.method(globalThis, 'fetch', () =>
    Promise.reject(new TypeError('Network request failed')),
  );
  try {
    await task();
    await Promise.all(devices.map(({account}) => account.outbox.flush()));
  } finally {
    fetchMock.mock.restore();
  }
}

function queueChange({account}, fields) {
  return account.enrollments.changeEnrollment(enrollment.id, fields, 'Change');
}

function completeDay(device, dayIndex) {
  return queueChange(device, {
    type: 'complete',
    lessonId: enrollment.lessons[dayIndex - 1].id,
  });
}

function getCompletedDays({account}) {
  const [{completedLessonIds}] = account.enrollments.items.getValue();
  return enrollment.lessons
    .filter(({id}) => completedLessonIds.includes(id))
    .map(({dayIndex}) => dayIndex);
}

function getJournal(device) {
  return device.account.enrollments.journal;
}

function typeAnswer(device, answer) {
  const journal = getJournal(device);
  const entry =
    journal.entries.getValue()[0] ??
    createJournalEntry(enrollment.id, enrollment.lessons[0]);
  return journal.updateDraft({entry, title: 'Journal', answer});
}

async function saveAnswer(device, answer) {
  await typeAnswer(device, answer);
  await getJournal(device).saveDrafts();
}

test('day 2 on one offline phone and day 3 on another show on both', async () => {
  const [first, second] = [await openDevice(), await openDevice()];
  await runOffline(async () => {
    await completeDay(first, 2);
    await completeDay(second, 3);
  });
  for (const device of [first, second, first]) {
    await syncDevice(device);
  }
  assert.deepEqual([first, second].map(getCompletedDays), [
    [2, 3],
    [2, 3],
  ]);
});

test('an unsent completion survives a relaunch', async () => {
  const device = await openDevice();
  await runOffline(async () => {
    await completeDay(device, 1);
    await device.relaunchApp();
    assert.deepEqual(getCompletedDays(device), [1]);
  });
});

test('complete, undo and complete again offline end as complete', async () => {
  const device = await openDevice();
  await runOffline(async () => {
    await completeDay(device, 1);
    await queueChange(device, {
      type: 'undo',
      lessonId: enrollment.lessons[0].id,
    });
    await completeDay(device, 1);
  });
  await syncDevice(device);
  assert.equal((await enrollment.fetchEnrollment()).currentDay, 2);
});

test('a locked lesson is refused on the phone and never queued', async () => {
  await enrollment.sendChange('pace', {pace: 'daily'});
  const device = await openDevice();
  await assert.rejects(completeDay(device, 2), {code: 'lesson_locked'});
  assert.deepEqual(device.account.outbox.entries.getValue(), []);
});

test('a restart waits for the leave that was queued offline', async () => {
  const device = await openDevice();
  await runOffline(() => queueChange(device, {type: 'leave'}));
  const restarted = await device.account.enrollments.startPlan({
    plan: enrollment.plan,
    pace: 'daily',
    translation: 'KJV',
  });
  assert.notEqual(restarted.id, enrollment.id);
});

test('stored passages stay readable when a new translation cannot load', async () => {
  const device = await openDevice();
  const {plan} = await fetchPlan(member, 'friendship-with-god');
  const {enrollments, queryClient} = device.account;
  await enrollments.startPlan({plan, pace: 'daily', translation: 'KJV'});
  const query = getPlanContentQuery(device.account, plan, 'WEB');
  await runOffline(() => queryClient.prefetchQuery(query));
  const {lessons, versesByReference, translation} = queryClient.getQueryData(
    query.queryKey,
  );
  assert.equal(translation, 'KJV');
  assert.ok(versesByReference[lessons[20].passages[0]].length > 0);
});

test('answers typed on two offline phones are both kept', async () => {
  const [first, second] = [await openDevice(), await openDevice()];
  await runOffline(async () => {
    await saveAnswer(first, 'From the tablet');
    await saveAnswer(second, 'From the phone');
    await saveAnswer(second, 'From the phone, edited');
  });
  await syncDevice(first);
  await syncDevice(second);
  assert.deepEqual(await fetchJournalAnswers(member), [
    'From the tablet\n\nFrom the phone, edited',
  ]);
});

test('a half-typed answer survives a killed app', async () => {
  const device = await openDevice();
  await typeAnswer(device, 'Half a thou');
  await device.relaunchApp();
  await getJournal(device).saveDrafts();
  await syncDevice(device);
  assert.deepEqual(await fetchJournalAnswers(member), ['Half a thou']);
});

test('text typed during a save is neither lost nor doubled', async () => {
  const device = await openDevice();
  const unsubscribe = device.account.outbox.entries.subscribe(() => {
    unsubscribe();
    typeAnswer(device, 'One and two');
  });
  await saveAnswer(device, 'One');
  await getJournal(device).saveDrafts();
  await syncDevice(device);
  assert.deepEqual(await fetchJournalAnswers(member), ['One and two']);
});

test('an answer that is too long stays as a draft', async () => {
  const device = await openDevice();
  await saveAnswer(device, 'a'.repeat(5001));
  await device.relaunchApp();
  const [draft] = Object.values(getJournal(device).drafts.getValue());
  assert.equal(draft.answer.length, 5001);
});

test('an unsent answer is sent after signing in again', async () => {
  const device = await openDevice();
  await runOffline(() => saveAnswer(device, 'Kept'));
  await device.dataLayer.session.endSession('unauthorized');
  await device.signIn(member);
  await syncDevice(device);
  assert.deepEqual(await fetchJournalAnswers(member), ['Kept']);
});
