import {
  applyEnrollmentChange,
  createChangeTime,
  tryEnrollmentChange,
} from '@threefold/rules/plans/enrollmentChanges.js';
import {ignoreCacheWriteError} from '../store/errors.js';
import {createTaskQueue} from '../taskQueue.js';
import {loadJournalStore} from './journalStore.js';
import {createPendingView} from './pendingView.js';
import {storePlanContent} from './planQueries.js';
import {loadStoredRows} from './storedRows.js';

const OUTBOX_KIND = 'enrollment';

function createChangeRequest(enrollmentId, {type, changedAt, ...fields}) {
  const time = type === 'complete' ? {completedAt: changedAt} : {changedAt};
  return {
    method: 'POST',
    path: `/enrollments/${enrollmentId}/${type}`,
    body: {...fields, ...time},
  };
}

function applyPendingChange(enrollmentsById, {data: {enrollmentId, change}}) {
  const enrollment = enrollmentsById[enrollmentId];
  const changed =
    enrollment &&
    tryEnrollmentChange(enrollment, change, Object.values(enrollmentsById));
  return changed ? {[enrollmentId]: changed} : {};
}

/** The member's enrollments and journal, readable and writable offline. */
export async function loadEnrollmentStore(account) {
  const {api, cache, outbox, serverClock, services} = account;
  const [storedRows, journal] = await Promise.all([
    loadStoredRows(cache, 'enrollments/'),
    loadJournalStore(account),
  ]);
  const items = createPendingView({
    storedRows,
    outbox,
    kind: OUTBOX_KIND,
    applyChange: applyPendingChange,
  });
  const runTask = createTaskQueue();

  function storeEnrollments(enrollments) {
    return storedRows
      .putRows(enrollments.map((enrollment) => [enrollment.id, enrollment]))
      .catch(ignoreCacheWriteError);
  }

  /** Fetches every enrollment, and resolves to their number. */
  async function refreshEnrollments() {
    const rowsBeforeRequest = storedRows.getValue();
    const {items: fetched} = await api.get('/enrollments');
    // A row that was stored during the request is newer than the response.
    const isUnchanged = (id) =>
      storedRows.getValue()[id] === rowsBeforeRequest[id];
    const fetchedIds = new Set(fetched.map(({id}) => id));
    const missingIds = Object.keys(rowsBeforeRequest).filter(
      (id) => !fetchedIds.has(id),
    );
    await storeEnrollments(fetched.filter(({id}) => isUnchanged(id)));
    await Promise.all(missingIds.map(storedRows.removeRow));
    return fetched.length;
  }

  /** Needs a connection, so that two phones cannot each start their own copy. */
  async function startPlan({plan, pace, translation}) {
    // A queued "leave" of this plan has to arrive before the new start.
    await outbox.flush();
    const hasPendingChange = outbox.entries
      .getValue()
      .some(({kind, rejection}) => kind === OUTBOX_KIND && !rejection);
    if (hasPendingChange && outbox.lastError.getValue()) {
      throw outbox.lastError.getValue();
    }
    await storePlanContent(account, plan, translation);
    const enrollment = await api.post('/enrollments', {
      id: services.createId(),
      planId: plan.id,
      pace,
    });
    await storeEnrollments([enrollment]);
    return enrollment;
  }

  async function queueChange(enrollmentId, fields, title) {
    const enrollment = items.getValue().find(({id}) => id === enrollmentId);
    const change = {
      ...fields,
      ...(fields.type === 'complete' && {
        timeZone: services.locale.getTimeZone(),
        planVersion: enrollment.plan.version,
      }),
      changedAt: createChangeTime(enrollment, serverClock.now()),
    };
    // Throws if the server would refuse the change.
    applyEnrollmentChange(enrollment, change, items.getValue());
    await outbox.enqueue({
      kind: OUTBOX_KIND,
      request: createChangeRequest(enrollmentId, change),
      title,
      data: {enrollmentId, change},
    });
  }

  outbox.addDeliveryListener(OUTBOX_KIND, (enrollment) =>
    storeEnrollments([enrollment]),
  );

  return {
    items,
    journal,
    refreshEnrollments,
    startPlan,
    /** `fields` is `{type, lessonId?, pace?}`; `title` names it in the outbox. */
    changeEnrollment: (enrollmentId, fields, title) =>
      runTask(() => queueChange(enrollmentId, fields, title)),
  };
}
