import {useNavigation} from '@react-navigation/native';
import {formatReference} from '@threefold/rules/references.js';
import {memo} from 'react';
import {Text, View} from 'react-native';
// React Native's own Pressable also fires at the end of a swipe.
import {Pressable} from 'react-native-gesture-handler';
import {IconButton} from '../../components/buttons/IconButton.js';
import {Icon} from '../../components/graphics/Icon.js';
import {Card} from '../../components/layout/Card.js';
import {Column, Row} from '../../components/layout/Flex.js';
import {VerseExcerpt} from '../../components/reader/VerseExcerpt.js';
import {AppText} from '../../components/text/AppText.js';
import {useToast} from '../../logic/app/toasts.js';
import {formatDate} from '../../logic/localization/dates.js';
import {getText} from '../../logic/localization/index.js';
import {useAnnotationActions} from '../../logic/reader/useAnnotations.js';
import {CORNER_RADIUS, MIN_TARGET_SIZE, SPACING} from '../../styles/metrics.js';
import {createThemedStyles, useTheme} from '../../styles/theme.js';
import {SwipeToDelete} from './SwipeToDelete.js';

const ICONS_BY_KIND = {
  highlight: 'brush',
  note: 'sticky-note-2',
  bookmark: 'bookmark',
};

function describeAnnotation({kind, colour, updatedAt}) {
  return getText('reader.notes.details', {
    kind: colour
      ? getText('reader.notes.colouredHighlight', {
          colour: getText(`reader.colours.${colour}`),
        })
      : getText(`reader.kinds.${kind}.name`),
    date: formatDate(updatedAt),
  });
}

/** `text` is undefined until loaded, and null if the translation omits it. */
function AnnotatedVerse({text, colour, translationId}) {
  const {colors} = useTheme();

  if (text === undefined) {
    return null;
  }
  if (text === null) {
    return (
      <AppText variant="caption" color="muted">
        {getText('reader.verseOmitted', {translation: translationId})}
      </AppText>
    );
  }
  return (
    <VerseExcerpt>
      <Text style={{backgroundColor: colors.highlights[colour]}}>{text}</Text>
    </VerseExcerpt>
  );
}

export const AnnotationRow = memo(function AnnotationRow({
  annotation,
  reference,
  verseText,
  translationId,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {showError} = useToast();
  const {deleteAnnotationWithUndo} = useAnnotationActions();
  const {kind, book, chapter, verse} = annotation;
  const deleteRow = () => deleteAnnotationWithUndo(annotation).catch(showError);

  return (
    <SwipeToDelete onDelete={deleteRow}>
      <Card style={styles.card} testID="notes.row">
        <Pressable
          role="button"
          onPress={() =>
            navigation.navigate('Passage', {
              reference: formatReference(annotation),
            })
          }
          style={({pressed}) => [styles.body, pressed && styles.pressed]}
          testID="notes.open">
          <AppText variant="strong" testID="notes.reference">
            {reference}
          </AppText>
          <AnnotatedVerse
            text={verseText}
            colour={annotation.colour}
            translationId={translationId}
          />
          {kind === 'note' && (
            <View style={styles.note}>
              <AppText numberOfLines={6}>{annotation.text}</AppText>
            </View>
          )}
        </Pressable>
        <Row gap="xs" style={styles.footer}>
          <Icon name={ICONS_BY_KIND[kind]} size={18} color="teal" />
          <Column isFlexible>
            <AppText variant="caption" color="muted">
              {describeAnnotation(annotation)}
            </AppText>
          </Column>
          {kind === 'note' && (
            <IconButton
              icon="edit"
              color="muted"
              label={getText('reader.notes.edit', {reference})}
              onPress={() =>
                navigation.navigate('NoteEditor', {
                  location: {book, chapter, verse},
                })
              }
              testID="notes.edit"
            />
          )}
          <IconButton
            icon="delete-outline"
            color="muted"
            label={getText(`reader.kinds.${kind}.deleteTitle`, {reference})}
            onPress={deleteRow}
            testID="notes.delete"
          />
        </Row>
      </Card>
    </SwipeToDelete>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {gap: 0, padding: 0},
  body: {
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingTop: SPACING.md,
  },
  pressed: {opacity: 0.65},
  note: {
    backgroundColor: colors.page,
    borderRadius: CORNER_RADIUS,
    padding: SPACING.md,
  },
  footer: {paddingLeft: 14, paddingRight: SPACING.xs},
}));
