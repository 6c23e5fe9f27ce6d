import {
  MAX_EXPLANATION_LENGTH,
  MAX_STATEMENT_LENGTH,
  questionInputSchema,
} from '@threefold/rules/trivia/questions.js';
import {LABELS} from '../labels.js';
import {createPassageLookup} from '../passageLookup.js';
import {
  createChoiceReader,
  readBoolean,
  readText,
} from '../spreadsheets/cells.js';
import {ID_COLUMN} from '../spreadsheets/idColumn.js';
import {createMatchKey, formatList} from '../text.js';
import {getFieldErrors} from '../web/forms.js';

const STATEMENT_COLUMN = {
  name: 'statement',
  heading: 'Statement',
  aliases: ['Question'],
  isRequired: true,
  hint: `What the card says, in up to ${MAX_STATEMENT_LENGTH} characters`,
  width: 70,
  readCell: readText,
};

const COLUMNS = [
  {
    name: 'category',
    heading: 'Category',
    isRequired: true,
    hint: formatList(Object.values(LABELS.categories), 'disjunction'),
    readCell: createChoiceReader(LABELS.categories, {
      aliases: {
        OT: 'old-testament',
        NT: 'new-testament',
        Person: 'people',
        Place: 'places',
        Quote: 'quotes',
      },
    }),
    formatValue: (category) => LABELS.categories[category],
  },
  STATEMENT_COLUMN,
  {
    name: 'isTrue',
    heading: 'Answer',
    aliases: ['True or false', 'True/false', 'T/F', 'Correct answer'],
    isRequired: true,
    hint: 'True or False. Yes, No, 1 and 0 work too.',
    readCell: readBoolean,
    formatValue: (isTrue) => LABELS.answers[isTrue],
  },
  {
    name: 'reference',
    heading: 'Reference',
    aliases: ['Ref', 'Verse', 'Passage', 'Scripture', 'Bible reference'],
    isRequired: true,
    hint: 'The verse that settles it, such as Ruth 2:3',
    width: 24,
    readCell: readText,
  },
  {
    name: 'explanation',
    heading: 'Explanation',
    hint: `Shown after the answer, in up to ${MAX_EXPLANATION_LENGTH} characters`,
    width: 60,
    readCell: readText,
  },
  {
    name: 'difficulty',
    heading: 'Difficulty',
    aliases: ['Level'],
    hint: 'Easy, Medium or Hard. A new question without one is Medium.',
    readCell: createChoiceReader(LABELS.difficulties),
    formatValue: (difficulty) => LABELS.difficulties[difficulty],
  },
  {
    name: 'isRetired',
    heading: 'Retired',
    hint: 'Yes keeps a question out of new games',
    readCell: readBoolean,
    formatValue: (isRetired) => (isRetired ? 'Yes' : 'No'),
  },
  ID_COLUMN,
];

/** Two questions with the same key are duplicates. */
export function getQuestionKey({statement}) {
  return createMatchKey(statement);
}

function convertQuestionToRow(question) {
  return {...question, isRetired: question.retiredAt !== null};
}

export function createQuestionSheet({clock}, {trivia, scripture}) {
  function convertRowToQuestion({isRetired, retiredAt, ...values}) {
    const retirementTime = retiredAt ?? new Date(clock.now());
    return {...values, retiredAt: isRetired ? retirementTime : null};
  }

  async function createValidator() {
    const lookUpPassage = await createPassageLookup(scripture);
    return async (cellValues) => {
      const passage = await lookUpPassage(cellValues.reference ?? '');
      const values = {...cellValues, reference: passage.reference};
      const errors = {
        ...getFieldErrors(questionInputSchema.safeParse(values).error?.issues),
        ...(passage.error && {reference: passage.error}),
      };
      return {values, errors};
    };
  }

  return {
    kind: 'trivia',
    title: 'Trivia',
    noun: 'question',
    fileName: 'threefold-trivia',
    columns: COLUMNS,
    defaults: {explanation: '', difficulty: 'medium', isRetired: false},
    keyColumn: STATEMENT_COLUMN,
    getKey: getQuestionKey,
    createValidator,
    listRows: async () =>
      (await trivia.listQuestions()).map(convertQuestionToRow),
    importRows: (getChangedRows) =>
      trivia.importQuestions((questions) =>
        getChangedRows(questions.map(convertQuestionToRow)).map(
          convertRowToQuestion,
        ),
      ),
  };
}
