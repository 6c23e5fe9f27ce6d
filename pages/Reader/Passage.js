import {parseReference} from '@threefold/rules/references.js';
import {useMemo} from 'react';
import {Page} from '../../components/layout/Page.js';
import {EmptyState} from '../../components/states/EmptyState.js';
import {getText} from '../../logic/localization/index.js';
import {ChapterPage} from './ChapterPage.js';

/** A visit to `route.params.reference` that leaves the reading position alone. */
export function Passage({route}) {
  const {reference} = route.params;
  const passage = useMemo(() => parseReference(reference), [reference]);

  if (!passage) {
    return (
      <Page title={getText('reader.passage.title')} testID="passage">
        <EmptyState
          icon="menu-book"
          title={getText('reader.passage.notFoundTitle')}
          message={getText('reader.passage.notFoundMessage', {reference})}
        />
      </Page>
    );
  }
  const {book, chapter, verse} = passage;

  return (
    <ChapterPage
      key={reference}
      initialLocation={{book, chapter, verse: verse ?? 1}}
      visitedPassage={passage}
      testID="passage"
    />
  );
}
