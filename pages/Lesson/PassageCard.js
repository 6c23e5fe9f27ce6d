import {Fragment, useState} from 'react';
import {Button} from '../../components/buttons/Button.js';
import {ReferenceChip} from '../../components/buttons/ReferenceChip.js';
import {Card} from '../../components/layout/Card.js';
import {Row} from '../../components/layout/Flex.js';
import {AppText} from '../../components/text/AppText.js';
import {ReadingText} from '../../components/text/ReadingText.js';
import {VerseNumber} from '../../components/text/VerseNumber.js';
import {getText} from '../../logic/localization/index.js';

const MAX_EXPANDED_VERSE_COUNT = 12;
const COLLAPSED_VERSE_COUNT = 6;
const NO_BREAK_SPACE = '\u00a0';

export function PassageCard({reference, verses, translation}) {
  const [isExpanded, setIsExpanded] = useState(
    verses.length <= MAX_EXPANDED_VERSE_COUNT,
  );
  const visibleVerses = isExpanded
    ? verses
    : verses.slice(0, COLLAPSED_VERSE_COUNT);

  return (
    <Card testID="lesson.passage">
      {verses.length === 0 ? (
        <AppText color="muted">
          {getText('learn.lesson.passageMissing', {translation})}
        </AppText>
      ) : (
        <ReadingText>
          {visibleVerses.map(({chapter, verse, text}) => (
            <Fragment key={`${chapter}:${verse}`}>
              {verses.length > 1 && (
                <>
                  <VerseNumber label={String(verse)} />
                  {NO_BREAK_SPACE}
                </>
              )}
              {`${text} `}
            </Fragment>
          ))}
        </ReadingText>
      )}
      {!isExpanded && (
        <Button
          isCompact
          variant="text"
          icon="expand-more"
          label={getText('learn.lesson.showAllVerses', {count: verses.length})}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Row isWrapping justify="space-between">
        <ReferenceChip reference={reference} testID="lesson.reference" />
        <AppText variant="small" color="muted">
          {translation}
        </AppText>
      </Row>
    </Card>
  );
}
