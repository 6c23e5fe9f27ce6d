import topicalIndex from '@threefold/content/topics.json' with {type: 'json'};

export const {
  defaultPassages: DEFAULT_PASSAGES,
  supportivePassages: SUPPORTIVE_PASSAGES,
} = topicalIndex;

// A keyword is a whole word or phrase; a final "*" allows any ending.
const TOPICS = topicalIndex.topics.map((topic) => ({
  ...topic,
  pattern: new RegExp(
    `\\b(?:${topic.keywords.join('|').replaceAll('*', '\\w*')})\\b`,
    'gi',
  ),
}));

/** Returns the topics that `text` mentions, by match count, then in index order. */
export function findTopics(text) {
  return TOPICS.map((topic) => ({
    topic,
    matchCount: text.match(topic.pattern)?.length ?? 0,
  }))
    .filter(({matchCount}) => matchCount > 0)
    .sort((first, second) => second.matchCount - first.matchCount)
    .map(({topic}) => topic);
}
