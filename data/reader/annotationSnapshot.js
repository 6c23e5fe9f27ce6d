import {isWinningEdit} from '@threefold/rules/annotations/lastWriteWins.js';

export function getAnnotationPath(kind, {book, chapter, verse}) {
  return `/${kind}s/${book}/${chapter}/${verse}`;
}

/** A view of `serverState`, overlaid with the `unsentEdits` that win over it. */
export function createAnnotationSnapshot(serverState, unsentEdits) {
  const editsByPath = new Map(
    unsentEdits
      .filter((edit) =>
        isWinningEdit(edit, serverState.findVersion(edit.kind, edit)),
      )
      .map((edit) => [getAnnotationPath(edit.kind, edit), edit]),
  );

  function findVersion(kind, location) {
    return (
      editsByPath.get(getAnnotationPath(kind, location)) ??
      serverState.findVersion(kind, location)
    );
  }

  return {
    unsentEdits,
    findVersion,
    findAnnotation(kind, location) {
      const version = findVersion(kind, location);
      return version?.isDeleted ? null : version;
    },
    listAnnotations: () =>
      serverState
        .listVersions()
        .filter(
          (version) =>
            !editsByPath.has(getAnnotationPath(version.kind, version)),
        )
        .concat([...editsByPath.values()])
        .filter((version) => !version.isDeleted),
  };
}
