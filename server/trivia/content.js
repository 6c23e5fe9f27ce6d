import newTestament from '@threefold/content/trivia/new-testament.json' with {type: 'json'};
import oldTestament from '@threefold/content/trivia/old-testament.json' with {type: 'json'};
import people from '@threefold/content/trivia/people.json' with {type: 'json'};
import places from '@threefold/content/trivia/places.json' with {type: 'json'};
import quotes from '@threefold/content/trivia/quotes.json' with {type: 'json'};
import {questionInputSchema} from '@threefold/rules/trivia/questions.js';
import {claimNewContent} from '../db/contentLedger.js';
import {triviaQuestions} from './tables.js';

export const SHIPPED_QUESTIONS = Object.entries({
  'old-testament': oldTestament,
  'new-testament': newTestament,
  people,
  places,
  quotes,
}).flatMap(([category, questions]) =>
  questions.map((question) => ({...question, category})),
);

/** Inserts each shipped question that this database has never loaded. */
export async function loadQuestions(db) {
  await db.transaction(async (transaction) => {
    const keys = SHIPPED_QUESTIONS.map((question) => question.key);
    const newKeys = new Set(
      await claimNewContent(transaction, 'trivia-question', keys),
    );
    const rows = SHIPPED_QUESTIONS.filter((question) =>
      newKeys.has(question.key),
    ).map((question) => questionInputSchema.parse(question));
    if (rows.length > 0) {
      await transaction.insert(triviaQuestions).values(rows);
    }
  });
}
