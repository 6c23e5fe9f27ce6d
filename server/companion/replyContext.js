import {formatReference, parseReference} from '@threefold/rules/references.js';
import {buildSystemPrompt} from './systemPrompt.js';
import {
  DEFAULT_PASSAGES,
  SUPPORTIVE_PASSAGES,
  findTopics,
} from './topicalIndex.js';

export const MAX_HISTORY_TURN_COUNT = 10;
const MAX_HISTORY_LENGTH = 12000;
const MAX_PASSAGE_COUNT = 10;
const MAX_FIRST_PASSAGE_VERSE_COUNT = 60;
const MAX_PASSAGE_VERSE_COUNT = 12;
const TOPIC_COUNT = 2;
const PASSAGE_COUNT_PER_SOURCE = 2;
// An imported translation may lack books.
const FALLBACK_TRANSLATION = 'KJV';

/** Returns the messages to send, oldest first. `earlierTurns` is newest first. */
export function buildHistory(earlierTurns, text) {
  const messages = [{role: 'user', text}];
  let historyLength = text.length;
  for (const turn of earlierTurns) {
    historyLength += turn.text.length + turn.reply.text.length;
    if (historyLength > MAX_HISTORY_LENGTH) {
      break;
    }
    messages.unshift(
      {role: 'user', text: turn.text},
      {role: 'assistant', text: turn.reply.text},
    );
  }
  return messages;
}

/** Searches for a phrase that the member quoted, or else their two longest words. */
function buildSearchQuery(text) {
  const quotedPhrase = /["“][^"“”]{8,120}["”]/.exec(text)?.[0];
  const words = text.match(/\p{L}{5,20}/gu) ?? [];
  return (
    quotedPhrase ??
    words
      .sort((first, second) => second.length - first.length)
      .slice(0, 2)
      .join(' ')
  );
}

/** Returns `buildReplyContext`, which gives the `context` of the gateway's `reply`. */
export function createReplyContextBuilder({scripture, plans}) {
  async function loadPassage(translation, reference, maxVerseCount) {
    const passage = parseReference(reference);
    const verses =
      (await scripture.getPassage(translation, passage)) ??
      (await scripture.getPassage(FALLBACK_TRANSLATION, passage)) ??
      [];
    return {
      reference,
      verses: verses.slice(0, maxVerseCount).map(({chapter, verse, text}) => ({
        reference: formatReference({book: passage.book, chapter, verse}),
        text,
      })),
    };
  }

  async function listRelevantReferences(translation, text) {
    const {citations} = await scripture.checkCitations(text);
    const searchResults = await scripture.searchVerses({
      translation,
      query: buildSearchQuery(text),
      limit: PASSAGE_COUNT_PER_SOURCE,
    });
    return {
      mentioned: citations.slice(0, PASSAGE_COUNT_PER_SOURCE),
      topical: findTopics(text)
        .slice(0, TOPIC_COUNT)
        .flatMap(({passages}) => passages),
      searched: searchResults.map(formatReference),
    };
  }

  async function selectMaterial(
    {topicType, topicRef, dimension},
    translation,
    text,
  ) {
    const lesson =
      topicType === 'lesson' ? await plans.findLesson(topicRef) : null;
    const topicReference = topicType === 'passage' ? topicRef : null;
    const {mentioned, topical, searched} = await listRelevantReferences(
      translation,
      text,
    );
    const references = [
      ...(topicReference ? [topicReference] : (lesson?.passages ?? [])),
      ...mentioned,
      ...(topical.length > 0 ? topical : DEFAULT_PASSAGES[dimension]),
      ...searched,
    ];
    return {lesson, topicReference, references};
  }

  return async function buildReplyContext({conversation, translation, text}) {
    const {dimension, crisisFlag: isSupportiveOnly} = conversation;
    // A lesson on reconciliation must not steer a reply to someone in danger.
    const {references, ...topic} = isSupportiveOnly
      ? {references: SUPPORTIVE_PASSAGES}
      : await selectMaterial(conversation, translation, text);
    const loadedPassages = await Promise.all(
      [...new Set(references)]
        .slice(0, MAX_PASSAGE_COUNT)
        .map((reference, index) =>
          loadPassage(
            translation,
            reference,
            index === 0
              ? MAX_FIRST_PASSAGE_VERSE_COUNT
              : MAX_PASSAGE_VERSE_COUNT,
          ),
        ),
    );
    const passages = loadedPassages.filter(({verses}) => verses.length > 0);
    const context = {dimension, passages, isSupportiveOnly};
    return {
      ...context,
      systemPrompt: buildSystemPrompt({...context, ...topic, translation}),
    };
  };
}
