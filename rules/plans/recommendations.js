import {DIMENSIONS} from '../dimensions.js';

const RECOMMENDATION_COUNT = 3;
const NEWCOMER_PLAN_KEY = 'friendship-with-god';
const SEASONS_BY_SITUATION = {
  tense: 'conflict',
  hurt: 'trust',
  recovering: 'rebuilding',
};
const WEIGHTS_BY_REASON = {
  newcomer: 10,
  supportive: 1,
  situation: 4,
  relationship: 4,
  dimension: 3,
};

export const FINDER_QUESTIONS = [
  {
    id: 'relationship',
    options: [
      'dating',
      'engagement',
      'marriage',
      'parenting',
      'friendship',
      'workplace',
      'none',
    ],
  },
  {id: 'situation', options: ['steady', 'tense', 'hurt', 'recovering']},
  {id: 'safety', options: ['safe', 'unsure', 'unsafe', 'skipped']},
  {id: 'dimension', options: DIMENSIONS},
  {id: 'experience', options: ['new', 'some', 'familiar']},
];

export function hasSafetyConcern({safety}) {
  return safety === 'unsafe' || safety === 'unsure';
}

/** Whether `plan` suits a member in any circumstances. */
function isGeneralPlan({season}) {
  return season === 'friendship' || season === 'trust';
}

/** Whether `plan` is about support, and not about confronting or reconciling. */
function isSupportivePlan(plan) {
  return isGeneralPlan(plan) && plan.dimension !== 'others';
}

function listReasons(plan, answers) {
  const matches = {
    supportive: hasSafetyConcern(answers),
    newcomer: answers.experience === 'new' && plan.key === NEWCOMER_PLAN_KEY,
    situation: plan.season === SEASONS_BY_SITUATION[answers.situation],
    relationship:
      plan.season === answers.relationship && plan.key !== NEWCOMER_PLAN_KEY,
    dimension: plan.dimension === answers.dimension,
  };
  return Object.keys(matches).filter((reason) => matches[reason]);
}

function isRelevant({plan, reasons}) {
  return (
    isGeneralPlan(plan) ||
    reasons.includes('situation') ||
    reasons.includes('relationship')
  );
}

function getScore({reasons}) {
  return reasons.reduce((sum, reason) => sum + WEIGHTS_BY_REASON[reason], 0);
}

/**
 * Returns three `{plan, reasons}`, best first, preferring plans outside
 * `startedPlanIds`. A member who may be in danger gets only supportive plans.
 */
export function recommendPlans({plans, answers, startedPlanIds = []}) {
  const isStarted = ({plan}) => startedPlanIds.includes(plan.id);
  const candidates = hasSafetyConcern(answers)
    ? plans.filter(isSupportivePlan)
    : plans;

  return candidates
    .map((plan) => ({plan, reasons: listReasons(plan, answers)}))
    .sort(
      (first, second) =>
        Number(isRelevant(second)) - Number(isRelevant(first)) ||
        Number(isStarted(first)) - Number(isStarted(second)) ||
        getScore(second) - getScore(first),
    )
    .slice(0, RECOMMENDATION_COUNT);
}
