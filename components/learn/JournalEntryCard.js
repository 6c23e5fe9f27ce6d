import {getText} from '../../logic/localization/index.js';
import {Icon} from '../graphics/Icon.js';
import {Card} from '../layout/Card.js';
import {Column, Row} from '../layout/Flex.js';
import {AppText} from '../text/AppText.js';
import {ReadingText} from '../text/ReadingText.js';
import {LessonMarkdown} from './LessonMarkdown.js';

export function JournalEntryCard({entry, overline, testID, children}) {
  return (
    <Card testID={testID}>
      <Column gap="none">
        <AppText variant="overline" color="muted">
          {overline}
        </AppText>
        <AppText variant="strong" isHeading>
          {entry.lessonTitle}
        </AppText>
      </Column>
      {Boolean(entry.answer) && (
        <>
          <AppText variant="caption" color="muted">
            {entry.question}
          </AppText>
          <ReadingText selectable>{entry.answer}</ReadingText>
        </>
      )}
      {entry.practiceOutcome && (
        <Column gap="none">
          <Row gap="xs">
            <Icon name="directions-walk" size={18} color="teal" />
            <Column isFlexible>
              <AppText variant="label" color="teal">
                {getText('learn.journal.practice', {
                  outcome: getText(`learn.outcomes.${entry.practiceOutcome}`),
                })}
              </AppText>
            </Column>
          </Row>
          <LessonMarkdown isCaption markdown={entry.practice} />
        </Column>
      )}
      {children}
    </Card>
  );
}
