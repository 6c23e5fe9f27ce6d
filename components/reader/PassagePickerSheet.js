import {findBook} from '@threefold/rules/books.js';
import {formatReference} from '@threefold/rules/references.js';
import {useState} from 'react';
import {getText} from '../../logic/localization/index.js';
import {
  useCachedBookPreload,
  useChapter,
} from '../../logic/reader/useChapter.js';
import {useCurrentTranslation} from '../../logic/reader/useCurrentTranslation.js';
import {PAGE_CONTENT} from '../../styles/metrics.js';
import {Button} from '../buttons/Button.js';
import {Section} from '../layout/Section.js';
import {Sheet} from '../popups/Sheet.js';
import {SheetScrollView} from '../popups/SheetScrollViews.js';
import {QueryState} from '../states/QueryState.js';
import {BookList} from './BookList.js';
import {TileGrid} from './TileGrid.js';

const MIN_NUMBER_TILE_WIDTH = 58;

function ChapterStep({book, currentChapter, onSelect}) {
  const {chapterCount} = findBook(book);
  useCachedBookPreload(useCurrentTranslation().translationId, book);

  return (
    <TileGrid
      values={Array.from({length: chapterCount}, (_, index) => index + 1)}
      selectedValue={currentChapter}
      minTileWidth={MIN_NUMBER_TILE_WIDTH}
      getLabel={(chapter) => formatReference({book, chapter})}
      onSelect={onSelect}
      testID="picker.chapter"
    />
  );
}

function VerseStep({book, chapter, onSelect}) {
  const {translationId} = useCurrentTranslation();
  const query = useChapter({translation: translationId, book, chapter});

  return (
    <>
      <Button
        label={getText('reader.picker.wholeChapter')}
        onPress={() => onSelect(null)}
        testID="picker.wholeChapter"
      />
      <QueryState
        query={query}
        offlineTitle={getText('reader.unavailableOffline')}>
        {({verses}) => (
          <Section title={getText('reader.picker.orVerse')}>
            <TileGrid
              values={verses.map(({n}) => n)}
              minTileWidth={MIN_NUMBER_TILE_WIDTH}
              getLabel={(verse) => formatReference({book, chapter, verse})}
              onSelect={onSelect}
              testID="picker.verse"
            />
          </Section>
        )}
      </QueryState>
    </>
  );
}

/**
 * Asks for a book, a chapter and, if `hasVerseStep`, an optional verse. Then it
 * calls `onSelect(reference)`; the caller unmounts it. `current`, a
 * `{book, chapter}`, is shown as selected.
 */
export function PassagePickerSheet({
  current,
  hasVerseStep = true,
  onSelect,
  onClose,
}) {
  const [{book, chapter}, setSelection] = useState({});
  const title = chapter
    ? formatReference({book, chapter})
    : (book ?? getText('reader.picker.title'));

  function selectChapter(selection) {
    if (hasVerseStep) {
      setSelection(selection);
    } else {
      onSelect(formatReference(selection));
    }
  }

  function selectBook(name) {
    if (findBook(name).chapterCount === 1) {
      selectChapter({book: name, chapter: 1});
    } else {
      setSelection({book: name});
    }
  }

  const showPreviousStep = () => setSelection(chapter ? {book} : {});

  return (
    <Sheet
      title={title}
      backLabel={getText(
        chapter ? 'reader.picker.allChapters' : 'reader.picker.allBooks',
      )}
      onBack={book ? showPreviousStep : null}
      isScrollable={false}
      onClose={onClose}
      testID="picker">
      <SheetScrollView
        key={title}
        contentContainerStyle={PAGE_CONTENT}
        keyboardShouldPersistTaps="handled">
        {!book && (
          <BookList currentBook={current?.book} onSelect={selectBook} />
        )}
        {book && !chapter && (
          <ChapterStep
            book={book}
            currentChapter={current?.book === book ? current.chapter : null}
            onSelect={(number) => selectChapter({book, chapter: number})}
          />
        )}
        {chapter && (
          <VerseStep
            book={book}
            chapter={chapter}
            onSelect={(verse) =>
              onSelect(formatReference({book, chapter, verse}))
            }
          />
        )}
      </SheetScrollView>
    </Sheet>
  );
}
