import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, beforeEach, test} from 'node:test';
import {fetchJournalAnswers, startPlan} from '../../support/plans.js';
import {startTestServer} from '../../support/testServer.js';

let server;
let member;
let enrollment;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  member = await server.signUpMember();
  enrollment = await startPlan(member);
});
after(() => server.close());

test('a practice outcome is saved beside the answer', async () => {
  await enrollment.editJournal(1, {answer: 'Mine'});
  const {body} = await enrollment.editJournal(1, {practiceOutcome: 'hard'});
  assert.deepEqual([body.answer, body.practiceOutcome], ['Mine', 'hard']);
});

test('a replayed edit does not bring back a deleted answer', async () => {
  const edit = {editId: randomUUID(), answer: 'Private'};
  await enrollment.editJournal(1, edit);
  await enrollment.editJournal(1, {previousAnswer: 'Private', answer: ''});
  await enrollment.editJournal(1, edit);
  assert.deepEqual(await fetchJournalAnswers(member), ['']);
});

test('an answer over 5,000 characters is refused', async () => {
  const {body} = await enrollment.editJournal(1, {answer: 'a'.repeat(5001)});
  assert.match(body.error.fields.answer, /5,000/);
});

test('two answers too long to merge leave the first in place', async () => {
  await enrollment.editJournal(1, {answer: 'a'.repeat(3000)});
  const {body} = await enrollment.editJournal(1, {answer: 'b'.repeat(3000)});
  assert.equal(body.error.code, 'answer_conflict');
  assert.deepEqual(await fetchJournalAnswers(member), ['a'.repeat(3000)]);
});

test('a cursor returns only later changes', async () => {
  await enrollment.editJournal(1, {answer: 'First'});
  const {cursor} = (await member.get('/journal')).body;
  await enrollment.editJournal(2, {answer: 'Second'});
  const {items} = (await member.get(`/journal?cursor=${cursor}`)).body;
  assert.deepEqual(
    items.map(({answer}) => answer),
    ['Second'],
  );
});

test('another member can neither read nor write the journal', async () => {
  await enrollment.editJournal(1, {answer: 'Private'});
  const other = await server.signUpMember();
  const {status} = await other.put(
    `/enrollments/${enrollment.id}/journal/${enrollment.lessons[0].id}`,
    {
      editId: randomUUID(),
      updatedAt: new Date().toISOString(),
      answer: 'Not mine',
    },
  );
  assert.equal(status, 404);
  assert.deepEqual(await fetchJournalAnswers(other), []);
});

test('the export holds enrollments and journal entries', async () => {
  await enrollment.editJournal(1, {answer: 'Mine'});
  const data = await server.features.plans.exportMemberData(member.user.id);
  assert.equal(data.enrollments[0].plan.title, enrollment.plan.title);
  assert.equal(data.journal[0].answer, 'Mine');
});

test('deleting the account deletes its enrollments and journal', async () => {
  await enrollment.editJournal(1, {answer: 'Mine'});
  await member.delete('/account', {
    password: member.password,
    confirmation: 'DELETE',
  });
  assert.deepEqual(
    await server.features.plans.exportMemberData(member.user.id),
    {enrollments: [], journal: []},
  );
});
