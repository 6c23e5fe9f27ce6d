import {useNavigation} from '@react-navigation/native';
import {formatReference} from '@threefold/rules/references.js';
import {memo} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {IconButton} from '../../components/buttons/IconButton.js';
import {Touchable} from '../../components/buttons/Touchable.js';
import {Icon} from '../../components/graphics/Icon.js';
import {AppText} from '../../components/text/AppText.js';
import {useServices} from '../../logic/app/dataLayerContext.js';
import {getText} from '../../logic/localization/index.js';

const MIN_FULL_TITLE_WIDTH = 360;
const MAX_FULL_TITLE_BOOK_LENGTH = 12;

/** A long book name is shortened, so that the chapter number always shows. */
export function ChapterTitle({book, chapter, onOpenSheet, testID}) {
  const {width} = useWindowDimensions();
  const isCompact =
    width < MIN_FULL_TITLE_WIDTH || book.length > MAX_FULL_TITLE_BOOK_LENGTH;
  const textProps = {
    variant: isCompact ? 'strong' : 'title',
    isHeading: false,
    maxFontSizeMultiplier: 1.4,
    numberOfLines: 1,
  };

  return (
    <Touchable
      aria-label={getText('reader.choosePassage', {
        reference: formatReference({book, chapter}),
      })}
      onPress={() => onOpenSheet('picker')}
      style={styles.title}
      testID={`${testID}.title`}>
      <AppText {...textProps} style={styles.book}>
        {book}
      </AppText>
      <AppText {...textProps} style={styles.chapter}>
        &nbsp;{chapter}
      </AppText>
      <Icon name="arrow-drop-down" />
    </Touchable>
  );
}

export const ReaderActions = memo(function ReaderActions({
  isVisit,
  onOpenSheet,
  testID,
}) {
  const navigation = useNavigation();

  return (
    <>
      {!isVisit && (
        <IconButton
          icon="search"
          label={getText('reader.search.title')}
          onPress={() => navigation.navigate('Search')}
          testID="reader.search"
        />
      )}
      <IconButton
        icon="text-fields"
        label={getText('common.readingSettings.title')}
        onPress={() => onOpenSheet('settings')}
        testID={`${testID}.settings`}
      />
      {!isVisit && (
        <IconButton
          icon="bookmarks"
          label={getText('reader.notes.title')}
          onPress={() => navigation.navigate('Notes')}
          testID="reader.notes"
        />
      )}
    </>
  );
});

/** Ends a visit by making `location` the reading position. */
export function ContinueHereButton({location}) {
  const navigation = useNavigation();
  const {createId} = useServices();

  function openReader() {
    const params = {location, requestId: createId()};
    navigation.navigate(
      'Tabs',
      {screen: 'ReadTab', params: {screen: 'Reader', params, pop: true}},
      {pop: true},
    );
  }

  return (
    <IconButton
      icon="menu-book"
      label={getText('reader.passage.continueHere')}
      onPress={openReader}
      testID="passage.continueHere"
    />
  );
}

const styles = StyleSheet.create({
  title: {alignItems: 'center', flexDirection: 'row'},
  book: {flexShrink: 1},
  chapter: {flexShrink: 0},
});
