import {BOOKS, getBookIndex, TESTAMENTS} from '@threefold/rules/books.js';
import {
  findAbbreviatedBook,
  normalizeBookName,
} from '@threefold/rules/scripture/bookAbbreviations.js';
import {useState} from 'react';
import {getText} from '../../logic/localization/index.js';
import {SearchField} from '../inputs/SearchField.js';
import {Section} from '../layout/Section.js';
import {EmptyState} from '../states/EmptyState.js';
import {TileGrid} from './TileGrid.js';

const MIN_TILE_WIDTH = 140;
// These show without scrolling, so they need no shortcut.
const FIRST_SCREEN_BOOK_COUNT = 8;

function filterBooks(query) {
  // "John 3" and "jn 3:16" both find John.
  const name = normalizeBookName(query).replace(/([a-z])[\d:]+$/, '$1');
  const abbreviatedBook = findAbbreviatedBook(name);
  return BOOKS.filter(
    (book) =>
      book === abbreviatedBook || normalizeBookName(book.name).includes(name),
  );
}

export function BookList({currentBook, onSelect}) {
  const [query, setQuery] = useState('');
  const books = filterBooks(query);
  const hasCurrentBookShortcut =
    query === '' &&
    Boolean(currentBook) &&
    getBookIndex(currentBook) >= FIRST_SCREEN_BOOK_COUNT;

  const renderSection = (title, names, testID) =>
    names.length > 0 && (
      <Section key={title} title={title}>
        <TileGrid
          values={names}
          selectedValue={currentBook}
          minTileWidth={MIN_TILE_WIDTH}
          onSelect={onSelect}
          testID={testID}
        />
      </Section>
    );

  return (
    <>
      <SearchField
        label={getText('reader.picker.findBook')}
        value={query}
        onChangeText={setQuery}
        testID="picker.search"
      />
      {hasCurrentBookShortcut &&
        renderSection(
          getText('reader.picker.currentBook'),
          [currentBook],
          'picker.currentBook',
        )}
      {TESTAMENTS.map((testament) =>
        renderSection(
          getText(`reader.testaments.${testament}`),
          books
            .filter((book) => book.testament === testament)
            .map((book) => book.name),
          'picker.book',
        ),
      )}
      {books.length === 0 && (
        <EmptyState
          icon="menu-book"
          title={getText('reader.picker.emptyTitle')}
          message={getText('reader.picker.emptyMessage')}
        />
      )}
    </>
  );
}
