import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  FINDER_QUESTIONS,
  hasSafetyConcern,
  recommendPlans,
} from '@threefold/rules/plans/recommendations.js';
import {readShippedPlans} from '../../../server/plans/content.js';

const plans = (await readShippedPlans()).map(({key, plan}) => ({
  ...plan,
  key,
  id: key,
}));
const ANSWERS = {
  relationship: 'marriage',
  situation: 'tense',
  safety: 'safe',
  dimension: 'others',
  experience: 'familiar',
};
const ALL_ANSWER_SETS = FINDER_QUESTIONS.reduce(
  (answerSets, {id, options}) =>
    answerSets.flatMap((answers) =>
      options.map((option) => ({...answers, [id]: option})),
    ),
  [{}],
);

function recommendKeys(answers, startedPlanIds) {
  return recommendPlans({plans, answers, startedPlanIds}).map(
    ({plan}) => plan.key,
  );
}

test('every set of answers gets three different plans', () => {
  for (const answers of ALL_ANSWER_SETS) {
    assert.equal(
      new Set(recommendKeys(answers)).size,
      3,
      JSON.stringify(answers),
    );
  }
});

test('the best plans match the relationship, the situation and the dimension', () => {
  assert.deepEqual(recommendKeys(ANSWERS).slice(0, 2).sort(), [
    'conflict-others',
    'marriage-others',
  ]);
});

test('a newcomer is first offered the plan for newcomers', () => {
  assert.equal(
    recommendKeys({...ANSWERS, experience: 'new'})[0],
    'friendship-with-god',
  );
});

test('a plan that was already started gives way to a new one', () => {
  assert.ok(
    !recommendKeys(ANSWERS, ['marriage-others']).includes('marriage-others'),
  );
});

test('a member who may be unsafe is never sent to confront or reconcile', () => {
  for (const answers of ALL_ANSWER_SETS.filter(hasSafetyConcern)) {
    assert.doesNotMatch(
      recommendKeys(answers).join(),
      /others|conflict|rebuilding|marriage/,
    );
  }
});

test('nobody is offered a life stage that they did not name', () => {
  for (const answers of ALL_ANSWER_SETS.filter(
    ({relationship}) => relationship === 'none',
  )) {
    assert.doesNotMatch(
      recommendKeys(answers).join(),
      /dating|engagement|marriage|parenting|workplace/,
    );
  }
});
