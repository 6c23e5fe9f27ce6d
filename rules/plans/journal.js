const PARAGRAPH_BREAK = '\n\n';

function delimitParagraphs(text) {
  return PARAGRAPH_BREAK + text + PARAGRAPH_BREAK;
}

/**
 * Replaces `previousAnswer` with `answer` within `storedAnswer`. Text that
 * another phone stored in the meantime is kept beside it.
 */
export function mergeAnswer(storedAnswer, {previousAnswer, answer}) {
  if (storedAnswer === previousAnswer || storedAnswer === answer) {
    return answer;
  }
  const storedText = delimitParagraphs(storedAnswer);
  const replacedText = delimitParagraphs(previousAnswer);
  const index = previousAnswer ? storedText.lastIndexOf(replacedText) : -1;
  const parts =
    index === -1
      ? [storedAnswer, answer]
      : [
          storedText.slice(0, index),
          answer,
          storedText.slice(index + replacedText.length),
        ];
  return parts
    .map((part) => part.trim())
    .filter(Boolean)
    .join(PARAGRAPH_BREAK);
}

/** An entry copies its lesson's prompts, so it survives an edit of the lesson. */
export function createJournalEntry(enrollmentId, lesson) {
  return {
    enrollmentId,
    lessonId: lesson.id,
    dayIndex: lesson.dayIndex,
    lessonTitle: lesson.title,
    question: lesson.question,
    practice: lesson.practice,
    answer: '',
    practiceOutcome: null,
    writtenAt: null,
  };
}

/** Returns `entry` after `edit`, which follows `journalEditSchema`. */
export function applyJournalEdit(entry, edit) {
  return {
    ...entry,
    answer:
      edit.answer === undefined
        ? entry.answer
        : mergeAnswer(entry.answer, edit),
    practiceOutcome: edit.practiceOutcome ?? entry.practiceOutcome,
    writtenAt: entry.writtenAt ?? edit.updatedAt,
  };
}
