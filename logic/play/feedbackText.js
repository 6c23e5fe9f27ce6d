import {
  BONUS_RUN_LENGTH,
  scoreAnswers,
} from '@threefold/rules/trivia/scoring.js';
import {getText} from '../localization/index.js';

/** The verdict on the last of `answers`, with the XP that it earned. */
export function formatVerdict(answers) {
  const {question, isCorrect} = answers.at(-1);
  if (!isCorrect) {
    return getText(`play.feedback.incorrect.${question.isTrue}`);
  }
  const {runLength, xp: totalXp} = scoreAnswers(answers);
  const xp = totalXp - scoreAnswers(answers.slice(0, -1)).xp;
  return runLength % BONUS_RUN_LENGTH === 0
    ? getText('play.feedback.bonus', {runLength, xp})
    : getText(`play.feedback.correct.${question.isTrue}`, {xp});
}
