import {CATEGORIES} from '@threefold/rules/trivia/questions.js';
import {and, count, eq, isNotNull, isNull, sql} from 'drizzle-orm';
import {triviaQuestions as questions} from './tables.js';

const SEARCHED_TEXT = sql`concat_ws(' ', ${questions.statement}, ${questions.reference}, ${questions.explanation})`;

/** Matches `word` literally, in any case and with straight or curly quotes. */
function matchWord(word) {
  const pattern = word
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
    .replace(/['‘’]/g, "['‘’]")
    .replace(/["“”]/g, '["“”]');
  return sql`${SEARCHED_TEXT} ~* ${pattern}`;
}

function matchFilter({search, category, difficulty, isTrue, isRetired}) {
  return and(
    isRetired ? isNotNull(questions.retiredAt) : isNull(questions.retiredAt),
    category ? eq(questions.category, category) : undefined,
    difficulty ? eq(questions.difficulty, difficulty) : undefined,
    isTrue === undefined ? undefined : eq(questions.isTrue, isTrue),
    ...search.split(/\s+/).filter(Boolean).map(matchWord),
  );
}

export function createQuestionSearch({db}) {
  function listQuestions() {
    return db
      .select()
      .from(questions)
      .orderBy(questions.category, questions.statement, questions.id);
  }

  /** Returns `{category, trueCount, falseCount}` for the questions in play. */
  async function listAnswerBalances() {
    const {category, isTrue, retiredAt} = questions;
    const groups = await db
      .select({category, isTrue, questionCount: count()})
      .from(questions)
      .where(isNull(retiredAt))
      .groupBy(category, isTrue);
    const getCount = (name, answer) =>
      groups.find((group) => group.category === name && group.isTrue === answer)
        ?.questionCount ?? 0;
    return CATEGORIES.map((name) => ({
      category: name,
      trueCount: getCount(name, true),
      falseCount: getCount(name, false),
    }));
  }

  return {
    listQuestions,
    listStatements: () =>
      db
        .select({id: questions.id, statement: questions.statement})
        .from(questions),
    searchQuestions: (filter, {limit, offset}) =>
      listQuestions().where(matchFilter(filter)).limit(limit).offset(offset),
    countQuestions: (filter) => db.$count(questions, matchFilter(filter)),
    listAnswerBalances,
  };
}
