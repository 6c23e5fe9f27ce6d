import {questionInputSchema} from '@threefold/rules/trivia/questions.js';
import {Router} from 'express';
import {isNewDuplicate} from '../duplicates.js';
import {createPassageLookup} from '../passageLookup.js';
import {normalizeLine} from '../text.js';
import {
  getFormState,
  handleSubmission,
  parseFields,
  parseId,
  parseVersion,
  readFilters,
  readForm,
} from '../web/forms.js';
import {getPagination} from '../web/pagination.js';
import {
  redirectWithNotice,
  renderFragment,
  renderPage,
} from '../web/rendering.js';
import {getQuestionKey} from './questionSheet.js';

const FORM_FIELDS = [...Object.keys(questionInputSchema.shape), 'version'];
const FILTER_FIELDS = ['search', 'category', 'isTrue', 'difficulty', 'status'];
const NEW_QUESTION_FORM = {difficulty: 'medium'};
const BOOLEANS_BY_TEXT = new Map([
  ['true', true],
  ['false', false],
]);

function readQuestionForm(request) {
  return readForm(request.body, FORM_FIELDS, normalizeLine);
}

export function createQuestionPages({trivia, scripture}) {
  async function findPassage({reference}) {
    const lookUpPassage = await createPassageLookup(scripture);
    return reference ? lookUpPassage(reference) : null;
  }

  async function parseQuestion(form, id) {
    const passage = await findPassage(form);
    const input = {
      ...form,
      isTrue: BOOLEANS_BY_TEXT.get(form.isTrue),
      reference: passage?.reference,
    };
    const isDuplicate = isNewDuplicate({
      values: form,
      ownId: id,
      storedRows: await trivia.listStatements(),
      getKey: getQuestionKey,
    });
    return parseFields(questionInputSchema, input, {
      ...(!form.category && {category: 'Choose a category.'}),
      ...(passage?.error && {reference: passage.error}),
      ...(isDuplicate && {
        statement: 'Another question, in play or retired, already says this.',
      }),
    });
  }

  async function showList(request, response) {
    const form = readFilters(request, FILTER_FIELDS);
    const filter = {
      ...form,
      isTrue: BOOLEANS_BY_TEXT.get(form.isTrue),
      isRetired: form.status === 'retired',
    };
    const page = getPagination(request, await trivia.countQuestions(filter));
    renderPage(response, 'trivia/list', {
      form,
      page: {...page, items: await trivia.searchQuestions(filter, page)},
      balances: await trivia.listAnswerBalances(),
    });
  }

  async function showForm(request, response, error) {
    const {id} = request.params;
    const question = id && (await trivia.getQuestion(parseId(id)));
    const formState = getFormState({
      storedForm: question ?? NEW_QUESTION_FORM,
      typedForm: readQuestionForm(request),
      error,
    });
    const passage = await findPassage(formState.form);
    renderPage(response, 'trivia/question', {...formState, question, passage});
  }

  async function saveQuestion(request, response) {
    const id = request.params.id && parseId(request.params.id);
    const form = readQuestionForm(request);
    const values = await parseQuestion(form, id);
    await (id
      ? trivia.updateQuestion(id, parseVersion(form.version), values)
      : trivia.createQuestion(values));
    // A new question would be lost among the others, so the list searches for it.
    const query = id ? request.query : {search: values.statement};
    await redirectWithNotice(
      response,
      `/admin/trivia?${new URLSearchParams(query)}`,
      'Question saved.',
    );
  }

  function createRetirementHandler(isRetired, notice) {
    return async (request, response) => {
      const {id} = await trivia.getQuestion(parseId(request.params.id));
      await trivia.setQuestionRetired(id, isRetired);
      await redirectWithNotice(response, `/admin/trivia/${id}`, notice);
    };
  }

  const router = Router();
  const formPaths = ['/trivia/new', '/trivia/:id'];
  router.get('/trivia', showList);
  router.post('/trivia/verse', async (request, response) => {
    const passage = await findPassage(readQuestionForm(request));
    renderFragment(response, 'trivia/verse', {passage});
  });
  router.get(formPaths, (request, response) => showForm(request, response));
  router.post(formPaths, handleSubmission(showForm, saveQuestion));
  router.post(
    '/trivia/:id/retire',
    createRetirementHandler(true, 'Retired. Past games keep their scores.'),
  );
  router.post(
    '/trivia/:id/restore',
    createRetirementHandler(false, 'This question is back in play.'),
  );
  return router;
}
