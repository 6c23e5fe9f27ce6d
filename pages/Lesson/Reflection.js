import {ANSWER_MAX_LENGTH} from '@threefold/rules/plans/enrollmentSchemas.js';
import {Keyboard, StyleSheet} from 'react-native';
import {Button} from '../../components/buttons/Button.js';
import {Icon} from '../../components/graphics/Icon.js';
import {TextField} from '../../components/inputs/TextField.js';
import {Column, Row} from '../../components/layout/Flex.js';
import {AppText} from '../../components/text/AppText.js';
import {useAnswerDraft, useJournalEntry} from '../../logic/learn/journal.js';
import {getText} from '../../logic/localization/index.js';
import {MIN_TARGET_SIZE} from '../../styles/metrics.js';
import {PromptCard} from './PromptCard.js';

export function Reflection({enrollmentId, lesson}) {
  const entry = useJournalEntry(enrollmentId, lesson);
  const {answer, isUnsaved, errorMessage, setAnswer, saveAnswer} =
    useAnswerDraft(entry);
  const isSaved = !isUnsaved && answer !== '';

  return (
    <PromptCard icon="edit-note" title={getText('learn.lesson.reflect')}>
      <AppText variant="strong">{lesson.question}</AppText>
      <TextField
        multiline
        label={getText('learn.lesson.answerLabel')}
        isLabelVisible={false}
        placeholder={getText('learn.lesson.answerPlaceholder')}
        value={answer}
        onChangeText={setAnswer}
        onBlur={saveAnswer}
        error={errorMessage}
        characterLimit={ANSWER_MAX_LENGTH}
        inputStyle={styles.input}
        testID="lesson.answer"
      />
      <Row gap="sm" style={styles.status}>
        <Icon
          name={isSaved ? 'check' : 'lock-outline'}
          size={18}
          color="muted"
        />
        <Column isFlexible>
          <AppText
            variant="caption"
            color="muted"
            aria-live="polite"
            testID="lesson.answerStatus">
            {getText(
              isSaved ? 'learn.lesson.answerSaved' : 'learn.lesson.answerHint',
            )}
          </AppText>
        </Column>
        {isUnsaved && (
          <Button
            isCompact
            variant="secondary"
            label={getText('common.save')}
            disabled={Boolean(errorMessage)}
            onPress={() => {
              saveAnswer();
              Keyboard.dismiss();
            }}
            testID="lesson.saveAnswer"
          />
        )}
      </Row>
    </PromptCard>
  );
}

const styles = StyleSheet.create({
  // A long answer scrolls inside the box, which then still fits above the keyboard.
  input: {maxHeight: 220},
  status: {minHeight: MIN_TARGET_SIZE},
});
