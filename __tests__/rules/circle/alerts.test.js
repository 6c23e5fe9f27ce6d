import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  canSendAlert,
  getAlertStatus,
  listAlertingContacts,
  listPanelContacts,
} from '@threefold/rules/circle/alerts.js';

const NOW = Date.parse('2027-03-02T12:00:00Z');
const DAY_MINUTES = 24 * 60;

function createAlert({ageMinutes, readAgeMinutes}) {
  const toTimestamp = (minutes) =>
    new Date(NOW - minutes * 60_000).toISOString();
  return {
    createdAt: toTimestamp(ageMinutes),
    readAt: readAgeMinutes === undefined ? null : toTimestamp(readAgeMinutes),
  };
}

for (const [ages, expected] of [
  [{ageMinutes: 5}, 'sent'],
  [{ageMinutes: 5, readAgeMinutes: 1}, 'seen'],
  [{ageMinutes: 2 * DAY_MINUTES, readAgeMinutes: 1}, 'seen'],
  [{ageMinutes: 2 * DAY_MINUTES, readAgeMinutes: DAY_MINUTES}, null],
]) {
  test(`getAlertStatus is ${expected} for ${JSON.stringify(ages)}`, () => {
    assert.equal(getAlertStatus(createAlert(ages), NOW), expected);
  });
}

for (const [ages, expected] of [
  [{ageMinutes: 0.5}, false],
  [{ageMinutes: 0.5, readAgeMinutes: 0}, true],
  [{ageMinutes: 1}, true],
]) {
  test(`canSendAlert is ${expected} for ${JSON.stringify(ages)}`, () => {
    assert.equal(canSendAlert(createAlert(ages), NOW), expected);
  });
}

test('listAlertingContacts returns unread alerts, oldest first', () => {
  const contacts = listAlertingContacts([
    {id: 'none', receivedAlert: null},
    {id: 'new', receivedAlert: createAlert({ageMinutes: 1})},
    {
      id: 'read',
      receivedAlert: createAlert({ageMinutes: 9, readAgeMinutes: 2}),
    },
    {id: 'old', receivedAlert: createAlert({ageMinutes: 7 * DAY_MINUTES})},
  ]);
  assert.deepEqual(
    contacts.map(({id}) => id),
    ['old', 'new'],
  );
});

test('listPanelContacts returns shown contacts, those with a number first', () => {
  const contacts = listPanelContacts([
    {id: 'noNumber', phone: null, isHiddenFromPanel: false},
    {id: 'hidden', phone: '2025550142', isHiddenFromPanel: true},
    {id: 'number', phone: '2025550143', isHiddenFromPanel: false},
  ]);
  assert.deepEqual(
    contacts.map(({id}) => id),
    ['number', 'noNumber'],
  );
});
