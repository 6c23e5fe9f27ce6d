import {
  FINDER_QUESTIONS,
  hasSafetyConcern,
} from '@threefold/rules/plans/recommendations.js';
import {useState} from 'react';

/** The answers are held in memory only: they are never stored or sent. */
export function useFindMyPlan() {
  const [answers, setAnswers] = useState({});
  const [questionIndex, setQuestionIndex] = useState(0);
  const [isOfferingHelp, setIsOfferingHelp] = useState(false);
  const question = FINDER_QUESTIONS[questionIndex];

  return {
    answers,
    question,
    questionIndex,
    isOfferingHelp,
    answerQuestion(option) {
      const answer = {[question.id]: option};
      setAnswers({...answers, ...answer});
      setIsOfferingHelp(hasSafetyConcern(answer));
      setQuestionIndex(questionIndex + 1);
    },
    closeHelpOffer: () => setIsOfferingHelp(false),
    showPreviousQuestion: () => setQuestionIndex(questionIndex - 1),
    resetAnswers() {
      setAnswers({});
      setQuestionIndex(0);
    },
  };
}
