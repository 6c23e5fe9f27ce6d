import {PRACTICE_OUTCOMES} from '@threefold/rules/plans/enrollmentSchemas.js';
import {ChipGroup} from '../../components/inputs/ChipGroup.js';
import {LessonMarkdown} from '../../components/learn/LessonMarkdown.js';
import {AppText} from '../../components/text/AppText.js';
import {useJournalEdit, useJournalEntry} from '../../logic/learn/journal.js';
import {getText} from '../../logic/localization/index.js';
import {PromptCard} from './PromptCard.js';

/** Asks how the practice of the earlier `lesson` went. */
export function PracticeFollowUp({enrollmentId, lesson}) {
  const entry = useJournalEntry(enrollmentId, lesson);
  const editJournal = useJournalEdit();

  return (
    <PromptCard
      icon="history"
      title={getText('learn.lesson.followUp', {day: lesson.dayIndex})}
      testID="lesson.followUp">
      <LessonMarkdown isCaption markdown={lesson.practice} />
      <ChipGroup
        isSegmented
        label={getText('learn.lesson.followUpQuestion')}
        options={PRACTICE_OUTCOMES.map((value) => ({
          value,
          label: getText(`learn.outcomes.${value}`),
        }))}
        value={entry.practiceOutcome}
        onChange={(practiceOutcome) => editJournal(entry, {practiceOutcome})}
        testID="lesson.outcome"
      />
      {entry.practiceOutcome && (
        <AppText variant="caption" color="muted" aria-live="polite">
          {getText(`learn.lesson.followUpReplies.${entry.practiceOutcome}`)}
        </AppText>
      )}
    </PromptCard>
  );
}
