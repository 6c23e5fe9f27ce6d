import {useAnnouncement} from '../../logic/app/useAnnouncement.js';
import {getText} from '../../logic/localization/index.js';
import {formatVerdict} from '../../logic/play/feedbackText.js';

function formatAnnouncement({answers, endReason}, question) {
  if (endReason === 'quit') {
    return '';
  }
  const prompt = endReason
    ? getText(`play.game.endings.${endReason}`)
    : question?.statement;
  if (answers.length === 0 || endReason === 'timeout') {
    return prompt;
  }
  const {explanation, reference} = answers.at(-1).question;
  return [formatVerdict(answers), explanation, reference, prompt].join('\n');
}

/** Reads out each verdict and the next card, so focus can stay on the buttons. */
export function useGameAnnouncements(game, question) {
  useAnnouncement(formatAnnouncement(game, question));
}
