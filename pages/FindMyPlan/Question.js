import {FINDER_QUESTIONS} from '@threefold/rules/plans/recommendations.js';
import {Button} from '../../components/buttons/Button.js';
import {Icon} from '../../components/graphics/Icon.js';
import {ProgressBar} from '../../components/graphics/ProgressBar.js';
import {ListGroup} from '../../components/layout/ListGroup.js';
import {ListRow} from '../../components/layout/ListRow.js';
import {Notice} from '../../components/states/Notice.js';
import {AppText} from '../../components/text/AppText.js';
import {getText} from '../../logic/localization/index.js';

export function Question({
  question,
  index,
  selectedOption,
  onAnswer,
  onPrevious,
}) {
  const getQuestionText = (key) =>
    getText(`learn.finder.questions.${question.id}.${key}`);
  const stepLabel = getText('learn.finder.step', {
    number: index + 1,
    total: FINDER_QUESTIONS.length,
  });

  return (
    <>
      <AppText variant="overline" color="muted">
        {stepLabel}
      </AppText>
      <ProgressBar
        fraction={(index + 1) / FINDER_QUESTIONS.length}
        label={stepLabel}
      />
      <AppText variant="display">{getQuestionText('title')}</AppText>
      <ListGroup>
        {question.options.map((option) => (
          <ListRow
            key={option}
            title={getQuestionText(option)}
            trailing={
              option === selectedOption ? (
                <Icon name="check" color="teal" />
              ) : undefined
            }
            onPress={() => onAnswer(option)}
            testID={`findMyPlan.${question.id}.${option}`}
          />
        ))}
      </ListGroup>
      <Notice icon="lock-outline" message={getText('learn.finder.privacy')} />
      {index > 0 && (
        <Button
          variant="text"
          icon="arrow-back"
          label={getText('learn.finder.previous')}
          onPress={onPrevious}
          testID="findMyPlan.previous"
        />
      )}
    </>
  );
}
