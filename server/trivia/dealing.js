import {randomUUID} from 'node:crypto';
import {
  CLASSIC_CARD_COUNT,
  MAX_CARD_COUNT,
} from '@threefold/rules/trivia/modes.js';
import {CATEGORIES, DIFFICULTIES} from '@threefold/rules/trivia/questions.js';
import {createList} from '../http/lists.js';
import {formatDealCursor, parseDealCursor} from './dealCursor.js';
import {listAnsweredQuestions, listUnseenQuestions} from './dealQueries.js';

const PAGE_SIZE = 100;

function interleaveLists(first, second) {
  const length = Math.max(first.length, second.length);
  return Array.from({length}, (_, index) => [first[index], second[index]])
    .flat()
    .filter(Boolean);
}

/** Shuffles `questions` with a bias that tends to put easier ones first. */
function shuffleQuestions(questions) {
  return questions
    .map((question) => ({
      question,
      sortKey:
        DIFFICULTIES.indexOf(question.difficulty) +
        Math.random() * DIFFICULTIES.length,
    }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({question}) => question);
}

/**
 * Returns one page of a category. The order of pages is fixed by `startId`:
 * missed and unseen questions alternate, and correctly answered ones follow.
 */
async function dealPage(db, userId, {category, startId, offset}, pageSize) {
  const filter = {userId, category, limit: offset + pageSize};
  const [missed, unseen] = await Promise.all([
    listAnsweredQuestions(db, {...filter, isCorrect: false}),
    listUnseenQuestions(db, {...filter, startId}),
  ]);
  const prioritized = interleaveLists(missed, unseen).slice(0, filter.limit);
  const missingCount = filter.limit - prioritized.length;
  const answeredCorrectly =
    missingCount > 0
      ? await listAnsweredQuestions(db, {
          ...filter,
          isCorrect: true,
          limit: missingCount,
        })
      : [];
  const correctOffset = Math.max(0, offset - prioritized.length);
  return [
    ...shuffleQuestions(prioritized.slice(offset)),
    ...shuffleQuestions(answeredCorrectly.slice(correctOffset)),
  ];
}

/** Returns the position of the next page, or null once every category is dealt. */
function getNextPosition(position, dealtCount, firstCategory) {
  const offset = position.offset + dealtCount;
  if (dealtCount === PAGE_SIZE && offset < MAX_CARD_COUNT) {
    return {...position, offset};
  }
  const category =
    CATEGORIES[(CATEGORIES.indexOf(position.category) + 1) % CATEGORIES.length];
  return category === firstCategory ? null : {...position, category, offset: 0};
}

/**
 * Deals a whole Classic game, or one page of a Timed or Sudden Death game.
 * Those continue into the other categories when `category` is exhausted.
 */
export async function dealQuestions(db, userId, {mode, category, cursor}) {
  const firstPosition = {category, startId: randomUUID(), offset: 0};
  if (mode === 'classic') {
    return createList(
      await dealPage(db, userId, firstPosition, CLASSIC_CARD_COUNT),
    );
  }
  const position = cursor ? parseDealCursor(cursor) : firstPosition;
  const questions = await dealPage(db, userId, position, PAGE_SIZE);
  const isCategoryEmpty = !cursor && questions.length === 0;
  const nextPosition = getNextPosition(position, questions.length, category);
  if (isCategoryEmpty || !nextPosition) {
    return createList(questions);
  }
  const nextCursor = formatDealCursor(nextPosition);
  // An empty page is skipped, since it would leave the game without a card.
  return questions.length === 0
    ? dealQuestions(db, userId, {mode, category, cursor: nextCursor})
    : createList(questions, {cursor: nextCursor, hasMore: true});
}
