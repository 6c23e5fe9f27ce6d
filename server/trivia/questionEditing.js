import {CATEGORIES} from '@threefold/rules/trivia/questions.js';
import {and, count, eq, isNotNull, isNull, sql} from 'drizzle-orm';
import {applyBulkEdit} from '../db/bulkEdit.js';
import {createNotFoundError, HttpError} from '../http/errors.js';
import {triviaQuestions as questions} from './tables.js';

function matchWord(word) {
  const text = sql`concat_ws(' ', ${questions.statement}, ${questions.reference}, ${questions.explanation})`;
  const fold = (value) => sql`translate(lower(${value}), '‘’“”', ${`''""`})`;
  return sql`strpos(${fold(text)}, ${fold(word)}) > 0`;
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

export function createQuestionEditing({db, clock}) {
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

  async function getQuestion(id) {
    const [question] = await db
      .select()
      .from(questions)
      .where(eq(questions.id, id));
    if (!question) {
      throw createNotFoundError('We could not find that question.');
    }
    return question;
  }

  async function updateQuestion(id, version, values) {
    const {rowCount} = await db
      .update(questions)
      .set({...values, version: version + 1})
      .where(and(eq(questions.id, id), eq(questions.version, version)));
    if (rowCount === 0) {
      throw new HttpError(
        409,
        'edit_conflict',
        'Someone else changed this question while you were editing it.',
      );
    }
  }

  async function setQuestionRetired(id, isRetired) {
    await db
      .update(questions)
      .set({retiredAt: isRetired ? new Date(clock.now()) : null})
      .where(eq(questions.id, id));
  }

  return {
    listQuestions,
    searchQuestions: (filter, {limit, offset}) =>
      listQuestions().where(matchFilter(filter)).limit(limit).offset(offset),
    countQuestions: (filter) => db.$count(questions, matchFilter(filter)),
    listAnswerBalances,
    getQuestion,
    createQuestion: (values) => db.insert(questions).values(values),
    updateQuestion,
    setQuestionRetired,
    importQuestions: (getChangedRows) =>
      applyBulkEdit(db, questions, getChangedRows),
  };
}
