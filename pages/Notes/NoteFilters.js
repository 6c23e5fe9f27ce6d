import {
  ANNOTATION_KINDS,
  HIGHLIGHT_COLOURS,
} from '@threefold/rules/annotations/schemas.js';
import {BOOKS} from '@threefold/rules/books.js';
import {useState} from 'react';
import {Chip} from '../../components/buttons/Chip.js';
import {Icon} from '../../components/graphics/Icon.js';
import {ChipGroup} from '../../components/inputs/ChipGroup.js';
import {SearchField} from '../../components/inputs/SearchField.js';
import {Row} from '../../components/layout/Flex.js';
import {ListGroup} from '../../components/layout/ListGroup.js';
import {ListRow} from '../../components/layout/ListRow.js';
import {Sheet} from '../../components/popups/Sheet.js';
import {ColourSwatch} from '../../components/reader/ColourSwatch.js';
import {getText} from '../../logic/localization/index.js';

const ALL_KINDS = 'all';

function getBookLabel(book) {
  return book ?? getText('reader.notes.allBooks');
}

function BookFilterSheet({annotations, selectedBook, onSelect, onClose}) {
  const annotatedBooks = new Set(annotations.map(({book}) => book));
  const books = BOOKS.map(({name}) => name).filter((name) =>
    annotatedBooks.has(name),
  );
  const title = getText('reader.notes.book');

  return (
    <Sheet title={title} onClose={onClose} testID="bookFilter">
      <ListGroup role="radiogroup" aria-label={title}>
        {[null, ...books].map((book) => (
          <ListRow
            key={getBookLabel(book)}
            role="radio"
            aria-checked={book === selectedBook}
            title={getBookLabel(book)}
            trailing={
              book === selectedBook && <Icon name="check" color="teal" />
            }
            onPress={() => onSelect(book)}
            testID={`bookFilter.${book ?? 'all'}`}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

export function NoteFilters({annotations, filters, onChange}) {
  const [isChoosingBook, setIsChoosingBook] = useState(false);
  const kindOptions = [
    {value: ALL_KINDS, label: getText('reader.notes.allKinds')},
    ...ANNOTATION_KINDS.map((value) => ({
      value,
      label: getText(`reader.kinds.${value}.plural`),
    })),
  ];

  return (
    <>
      <SearchField
        label={getText('reader.notes.filterText')}
        value={filters.text}
        onChangeText={(text) => onChange({text})}
        testID="notes.text"
      />
      <ChipGroup
        isSegmented
        label={getText('reader.notes.kind')}
        isLabelVisible={false}
        options={kindOptions}
        value={filters.kind ?? ALL_KINDS}
        onChange={(kind) =>
          onChange({kind: kind === ALL_KINDS ? null : kind, colour: null})
        }
        testID="notes.kind"
      />
      <Row isWrapping gap="sm" justify="space-between">
        <Chip
          icon="filter-list"
          label={getBookLabel(filters.book)}
          aria-label={getText('reader.notes.chooseBook', {
            book: getBookLabel(filters.book),
          })}
          isSelected={filters.book !== null}
          onPress={() => setIsChoosingBook(true)}
          testID="notes.book"
        />
        {filters.kind === 'highlight' && (
          <Row gap="none">
            {HIGHLIGHT_COLOURS.map((colour) => (
              <ColourSwatch
                key={colour}
                colour={colour}
                isSelected={colour === filters.colour}
                onPress={() =>
                  onChange({colour: colour === filters.colour ? null : colour})
                }
                testID={`notes.colour.${colour}`}
              />
            ))}
          </Row>
        )}
      </Row>
      {isChoosingBook && (
        <BookFilterSheet
          annotations={annotations}
          selectedBook={filters.book}
          onSelect={(book) => {
            setIsChoosingBook(false);
            onChange({book});
          }}
          onClose={() => setIsChoosingBook(false)}
        />
      )}
    </>
  );
}
