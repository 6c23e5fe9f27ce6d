import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';

/** Returns `{plan, lessons}` for the shipped plan whose file is named `key`. */
export async function fetchPlan(member, key) {
  const {body: catalogue} = await member.get('/plans');
  const plan = catalogue.items.find((item) => item.key === key);
  const {body: lessonList} = await member.get(`/lessons?planId=${plan.id}`);
  return {plan, lessons: lessonList.items};
}

/** Starts a plan through the API, and returns a client for that enrollment. */
export async function startPlan(
  member,
  {key = 'marriage-others', pace = 'daily'} = {},
) {
  const {plan, lessons} = await fetchPlan(member, key);
  const {status, body} = await member.post('/enrollments', {
    planId: plan.id,
    pace,
  });
  assert.equal(status, 200, JSON.stringify(body));
  const {id} = body;
  const sendChange = (type, fields) =>
    member.post(`/enrollments/${id}/${type}`, fields);

  return {
    id,
    plan,
    lessons,
    sendChange,
    completeDay: (dayIndex, fields) =>
      sendChange('complete', {
        lessonId: lessons[dayIndex - 1].id,
        completedAt: new Date().toISOString(),
        timeZone: 'America/New_York',
        ...fields,
      }),
    editJournal: (dayIndex, fields) =>
      member.put(`/enrollments/${id}/journal/${lessons[dayIndex - 1].id}`, {
        editId: randomUUID(),
        updatedAt: new Date().toISOString(),
        ...fields,
      }),
    async fetchEnrollment() {
      const {body: list} = await member.get('/enrollments');
      return list.items.find((item) => item.id === id);
    },
  };
}

export async function fetchJournalAnswers(member) {
  const {body} = await member.get('/journal');
  return body.items.map(({answer}) => answer);
}
