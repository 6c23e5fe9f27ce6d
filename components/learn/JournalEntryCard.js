import {getText} from '../../logic/localization/index.js';
import {Icon} from '../graphics/Icon.js';
import {Card} from '../layout/Card.js';
import {Column, Row} from '../layout/Flex.js';
import {AppText} from '../text/AppText.js';
import {ReadingText} from '../text/ReadingText.js';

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
        <Row gap="sm">
          <Icon name="directions-walk" size={20} color="teal" />
          <Column gap="none" isFlexible>
            <AppText variant="label" color="teal">
              {getText('learn.journal.practice', {
                outcome: getText(`learn.outcomes.${entry.practiceOutcome}`),
              })}
            </AppText>
            <AppText variant="caption" color="muted">
              {entry.practice}
            </AppText>
          </Column>
        </Row>
      )}
      {children}
    </Card>
  );
}
