// A version is a stored row or an edit: {updatedAt, editId?}, where `updatedAt`
// is an ISO 8601 string or a Date.

function getEditTimeMs(version) {
  return new Date(version.updatedAt).getTime();
}

function getTiebreaker(version) {
  return version.editId?.toLowerCase() ?? '';
}

/**
 * Returns whether `edit` replaces `current`, which can be null. Equal times are
 * ordered by `editId`, so the result does not depend on the order of arrival.
 */
export function isWinningEdit(edit, current) {
  if (!current) {
    return true;
  }
  const differenceMs = getEditTimeMs(edit) - getEditTimeMs(current);
  return differenceMs === 0
    ? getTiebreaker(edit) > getTiebreaker(current)
    : differenceMs > 0;
}

/**
 * Returns the ISO 8601 `updatedAt` for an edit made at `nowMs` (server time).
 * It is always later than `current`, the version being edited, if there is one.
 */
export function createEditTimestamp(nowMs, current) {
  const editTimeMs = current
    ? Math.max(nowMs, getEditTimeMs(current) + 1)
    : nowMs;
  return new Date(editTimeMs).toISOString();
}

/** Returns the Date at which `edit` counts: a future time counts as `nowMs`. */
export function clampEditTime(edit, current, nowMs) {
  const latestTimeMs = Date.parse(createEditTimestamp(nowMs, current));
  return new Date(Math.min(getEditTimeMs(edit), latestTimeMs));
}
