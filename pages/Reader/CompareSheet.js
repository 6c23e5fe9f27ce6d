import {formatReference} from '@threefold/rules/references.js';
import {findVerse} from '@threefold/rules/scripture/verses.js';
import {Button} from '../../components/buttons/Button.js';
import {Card} from '../../components/layout/Card.js';
import {Row} from '../../components/layout/Flex.js';
import {Sheet} from '../../components/popups/Sheet.js';
import {LoadingState} from '../../components/states/LoadingState.js';
import {QueryState} from '../../components/states/QueryState.js';
import {AppText} from '../../components/text/AppText.js';
import {ReadingText} from '../../components/text/ReadingText.js';
import {
  getErrorMessage,
  isOfflineError,
} from '../../logic/app/errorMessages.js';
import {getText} from '../../logic/localization/index.js';
import {useChapter} from '../../logic/reader/useChapter.js';
import {useCurrentTranslation} from '../../logic/reader/useCurrentTranslation.js';
import {useTranslations} from '../../logic/reader/useTranslations.js';
import {createVerseNumbering} from '../../logic/reader/verseNumbering.js';

function OmittedVerse({translation}) {
  return (
    <AppText color="muted">
      {getText('reader.verseOmitted', {translation: translation.id})}
    </AppText>
  );
}

// Reads through the chapter cache, so downloaded translations compare offline.
function TranslatedVerse({translation, location}) {
  const {id, revision} = translation;
  const {data, error, refetch} = useChapter({
    ...location,
    translation: id,
    revision,
  });

  if (data) {
    const verse = findVerse(data, location.verse);
    return verse ? (
      <ReadingText selectable>{verse.text}</ReadingText>
    ) : (
      <OmittedVerse translation={translation} />
    );
  }
  if (!error) {
    return <LoadingState />;
  }
  return (
    <Row isWrapping justify="space-between">
      <AppText color="muted">
        {isOfflineError(error)
          ? getText('reader.compare.offline')
          : getErrorMessage(error)}
      </AppText>
      <Button
        isCompact
        variant="secondary"
        label={getText('common.retry')}
        onPress={() => refetch()}
      />
    </Row>
  );
}

function TranslationCard({translation, location, reference}) {
  const localLocation =
    createVerseNumbering(translation).getLocalLocation(location);
  const localReference = formatReference(localLocation);

  return (
    <Card testID={`compare.${translation.id}`}>
      <AppText variant="overline" color="teal" isHeading>
        {getText('reader.compare.heading', {
          name: translation.name,
          id: translation.id,
        })}
      </AppText>
      {translation.books.includes(location.book) ? (
        <TranslatedVerse translation={translation} location={localLocation} />
      ) : (
        <OmittedVerse translation={translation} />
      )}
      {localReference !== reference && (
        <AppText variant="caption" color="muted">
          {getText('reader.compare.moved', {reference: localReference})}
        </AppText>
      )}
    </Card>
  );
}

/** The verse at `location`, in standard numbering, in every translation. */
export function CompareSheet({location, onClose}) {
  const query = useTranslations();
  const {numbering} = useCurrentTranslation();
  const reference = formatReference(numbering.getLocalLocation(location));

  return (
    <Sheet
      title={getText('reader.compare.title', {reference})}
      onClose={onClose}
      testID="compare">
      <QueryState query={query}>
        {(translations) =>
          translations.map((translation) => (
            <TranslationCard
              key={translation.id}
              translation={translation}
              location={location}
              reference={reference}
            />
          ))
        }
      </QueryState>
    </Sheet>
  );
}
