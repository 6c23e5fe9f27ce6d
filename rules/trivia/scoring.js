export const XP_PER_CORRECT_ANSWER = 10;
export const XP_PER_BONUS = 5;
export const BONUS_RUN_LENGTH = 5;

/**
 * Scores `answers`, each `{isCorrect}`, in the order played. A run is a series
 * of consecutive correct answers; `runLength` is that of the run still open.
 */
export function scoreAnswers(answers) {
  let correctCount = 0;
  let bonusCount = 0;
  let runLength = 0;
  let longestRunLength = 0;

  for (const {isCorrect} of answers) {
    if (!isCorrect) {
      runLength = 0;
      continue;
    }
    correctCount += 1;
    runLength += 1;
    longestRunLength = Math.max(longestRunLength, runLength);
    if (runLength % BONUS_RUN_LENGTH === 0) {
      bonusCount += 1;
    }
  }

  const baseXp = correctCount * XP_PER_CORRECT_ANSWER;
  const bonusXp = bonusCount * XP_PER_BONUS;
  return {
    correctCount,
    bonusCount,
    runLength,
    longestRunLength,
    baseXp,
    bonusXp,
    xp: baseXp + bonusXp,
  };
}
