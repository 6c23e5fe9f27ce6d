import {and, eq} from 'drizzle-orm';
import {applyBulkEdit} from '../db/bulkEdit.js';
import {createNotFoundError, HttpError} from '../http/errors.js';
import {getReversalValues} from './cards.js';
import {triviaQuestions as questions} from './tables.js';

/** Adds the reversal columns to `changedRows`, of which a new one has no `id`. */
function addReversalValues(changedRows, storedRows) {
  const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));
  return changedRows.map((row) =>
    row.id
      ? {...row, ...getReversalValues(storedRowsById.get(row.id), row.isTrue)}
      : {...row, isReversed: false},
  );
}

export function createQuestionEditing({db, clock}) {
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
    const reversalValues = getReversalValues(
      await getQuestion(id),
      values.isTrue,
    );
    const {rowCount} = await db
      .update(questions)
      .set({...values, ...reversalValues, version: version + 1})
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
    getQuestion,
    createQuestion: (values) => db.insert(questions).values(values),
    updateQuestion,
    setQuestionRetired,
    importQuestions: (getChangedRows) =>
      applyBulkEdit(db, questions, (storedRows) =>
        addReversalValues(getChangedRows(storedRows), storedRows),
      ),
  };
}
