import {ANNOTATION_KINDS} from '@threefold/rules/annotations/schemas.js';
import {compareVerses} from '@threefold/rules/references.js';

import {listUndeletedAnnotations} from './queries.js';
import {createAnnotationRoutes} from './routes.js';
import {serializeAnnotation} from './serialization.js';

export function createAnnotationsFeature(context, {scripture}) {
  async function exportMemberData(userId) {
    const rows = await listUndeletedAnnotations(context.db, userId);
    const serializeKind = (kind) =>
      rows
        .filter((row) => row.kind === kind)
        .sort(compareVerses)
        .map(serializeAnnotation);
    return {
      highlights: serializeKind('highlight'),
      notes: serializeKind('note'),
      bookmarks: serializeKind('bookmark'),
    };
  }

  return {
    routes: ANNOTATION_KINDS.flatMap((kind) =>
      createAnnotationRoutes(context, scripture, kind),
    ),
    exportMemberData,
  };
}
