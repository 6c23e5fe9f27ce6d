const ABUSE_CRISIS_KINDS = ['abuse', 'violence'];

const DEFAULT_TOPIC_ORDER = ['suicide', 'abuse', 'general', 'children'];
const SELF_HARM_TOPIC_ORDER = ['suicide', 'general', 'abuse', 'children'];
const ABUSE_TOPIC_ORDER = ['abuse', 'children', 'suicide', 'general'];

/** Whether the danger in a crisis of `crisisKind` lies between people. */
export function isAbuseCrisis(crisisKind) {
  return ABUSE_CRISIS_KINDS.includes(crisisKind);
}

function getTopicOrder(crisisKind) {
  if (!crisisKind) {
    return DEFAULT_TOPIC_ORDER;
  }
  return isAbuseCrisis(crisisKind) ? ABUSE_TOPIC_ORDER : SELF_HARM_TOPIC_ORDER;
}

/**
 * Returns `providers` with the lines that fit `crisisKind` first, keeping the
 * given order within a topic. `crisisKind` is null when none was detected.
 */
export function sortProviders(providers, crisisKind) {
  const topicOrder = getTopicOrder(crisisKind);
  // A general pastoral line offers prayer and is not a crisis service.
  const getRank = ({kind, topic}) =>
    kind === 'pastoral' && topic === 'general'
      ? topicOrder.length
      : topicOrder.indexOf(topic);
  return [...providers].sort(
    (first, second) => getRank(first) - getRank(second),
  );
}
