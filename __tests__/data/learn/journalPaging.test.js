import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {JOURNAL_PAGE_SIZE} from '../../../server/plans/journal.js';
import {startPlan} from '../../support/plans.js';
import {createTestDevice} from '../../support/testDevice.js';
import {startTestServer} from '../../support/testServer.js';

let server;
let member;
let expectedAnswers;

/** Answers each lesson of the plan `key` with its id, and returns those answers. */
async function answerPlan({key}) {
  const {lessons, editJournal} = await startPlan(member, {key, pace: 'self'});
  for (const {id, dayIndex} of lessons) {
    await editJournal(dayIndex, {answer: id});
  }
  return lessons.map(({id}) => id);
}

before(async () => {
  server = await startTestServer();
  member = await server.signUpMember();
  expectedAnswers = [];
  for (const plan of (await member.get('/plans')).body.items) {
    expectedAnswers.push(...(await answerPlan(plan)));
  }
});
after(() => server.close());

test('a journal longer than one page reports that it has more', async () => {
  const {items, hasMore} = (await member.get('/journal')).body;
  assert.deepEqual([items.length, hasMore], [JOURNAL_PAGE_SIZE, true]);
});

test('a new phone stores every page of the journal', async (context) => {
  const device = await createTestDevice(server.url);
  context.after(() => device.close());
  await device.signIn(member);

  await device.account.enrollments.journal.refreshJournal();
  await device.relaunchApp();

  const entries = device.account.enrollments.journal.entries.getValue();
  assert.deepEqual(
    new Set(entries.map(({answer}) => answer)),
    new Set(expectedAnswers),
  );
});
