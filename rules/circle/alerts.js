import {ALERT_REPEAT_INTERVAL_MS} from './limits.js';

// After this, "seen" could be mistaken for a response to a new need.
const ALERT_STATUS_LIFETIME_MS = 24 * 60 * 60 * 1000;

/** Returns 'sent' or 'seen', or null if `alert` is null or no longer recent. */
export function getAlertStatus(alert, now) {
  if (!alert) {
    return null;
  }
  const changedAt = Date.parse(alert.readAt ?? alert.createdAt);
  if (now - changedAt >= ALERT_STATUS_LIFETIME_MS) {
    return null;
  }
  return alert.readAt ? 'seen' : 'sent';
}

/** Whether a new alert would be delivered rather than merged into `latestAlert`. */
export function canSendAlert(latestAlert, now) {
  return (
    !latestAlert ||
    latestAlert.readAt !== null ||
    now - Date.parse(latestAlert.createdAt) >= ALERT_REPEAT_INTERVAL_MS
  );
}

/** Returns the connections with an unread alert, longest waiting first. */
export function listAlertingContacts(connections) {
  const getAlertTime = ({receivedAlert}) => Date.parse(receivedAlert.createdAt);
  return connections
    .filter(({receivedAlert}) => receivedAlert?.readAt === null)
    .sort((first, second) => getAlertTime(first) - getAlertTime(second));
}

/** Returns the contacts for the crisis panel, those who can be called first. */
export function listPanelContacts(connections) {
  const contacts = connections.filter((contact) => !contact.isHiddenFromPanel);
  return [
    ...contacts.filter((contact) => contact.phone),
    ...contacts.filter((contact) => !contact.phone),
  ];
}
