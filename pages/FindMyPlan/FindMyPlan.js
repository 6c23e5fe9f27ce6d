import {Button} from '../../components/buttons/Button.js';
import {HelpButton} from '../../components/crisis/HelpButtons.js';
import {Page} from '../../components/layout/Page.js';
import {EmptyState} from '../../components/states/EmptyState.js';
import {getText} from '../../logic/localization/index.js';
import {Question} from './Question.js';
import {Recommendations} from './Recommendations.js';
import {useFindMyPlan} from './useFindMyPlan.js';

function FinderStep({finder}) {
  if (finder.isOfferingHelp) {
    return (
      <EmptyState
        icon="health-and-safety"
        title={getText('learn.finder.helpTitle')}
        message={getText('learn.finder.helpMessage')}
        testID="findMyPlan.helpOffer">
        <HelpButton crisisKind="abuse" testID="findMyPlan.getHelp" />
        <Button
          variant="secondary"
          label={getText('learn.finder.continue')}
          onPress={finder.closeHelpOffer}
          testID="findMyPlan.continue"
        />
      </EmptyState>
    );
  }
  if (!finder.question) {
    return (
      <Recommendations answers={finder.answers} onReset={finder.resetAnswers} />
    );
  }
  return (
    <Question
      question={finder.question}
      index={finder.questionIndex}
      selectedOption={finder.answers[finder.question.id]}
      onAnswer={finder.answerQuestion}
      onPrevious={finder.showPreviousQuestion}
    />
  );
}

export function FindMyPlan() {
  const finder = useFindMyPlan();

  // The key returns the page to its top for each question.
  return (
    <Page
      key={finder.questionIndex}
      title={getText('learn.finder.title')}
      leading="close"
      testID="findMyPlan">
      <FinderStep finder={finder} />
    </Page>
  );
}
