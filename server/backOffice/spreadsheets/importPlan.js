import {createHash} from 'node:crypto';

/** Returns the text that an export or a preview shows for `column` of `row`. */
export function formatCell(column, row) {
  const value = row[column.name];
  return column.formatValue ? column.formatValue(value) : (value ?? '');
}

/** Merges `values` into `base`. An undefined value, such as a blank choice, is skipped. */
function mergeValues(base, values) {
  const row = {...base};
  for (const [name, value] of Object.entries(values)) {
    if (name !== 'id' && value !== undefined) {
      row[name] = value;
    }
  }
  return row;
}

function listDifferences(columns, storedRow, row) {
  return columns
    .map((column) => ({
      heading: column.heading,
      before: formatCell(column, storedRow),
      after: formatCell(column, row),
    }))
    .filter(({before, after}) => before !== after);
}

/** Pairs each record with its stored row, by id and else by key, or with a `problem`. */
function matchRecords(sheet, records, storedRows) {
  const storedById = new Map(storedRows.map((row) => [row.id, row]));
  // A later release can ship a row that an editor has already added. Sorting
  // makes the preview and the import choose the same one of the two.
  const storedByKey = new Map(
    storedRows
      .toSorted((first, second) => (first.id < second.id ? -1 : 1))
      .map((row) => [sheet.getKey(row), row]),
  );
  const rowNumbersByKey = new Map();
  const rowNumbersById = new Map();

  function findProblem(key, storedRow) {
    if (rowNumbersByKey.has(key)) {
      return `This is the same ${sheet.noun} as row ${rowNumbersByKey.get(key)}. Remove one of the two.`;
    }
    if (storedRow && rowNumbersById.has(storedRow.id)) {
      return `This row and row ${rowNumbersById.get(storedRow.id)} would change the same ${sheet.noun}. Empty the ID cell of the one that is new.`;
    }
    if (storedByKey.has(key) && sheet.getKey(storedRow) !== key) {
      return `Another ${sheet.noun} in Threefold already has this ${sheet.keyColumn.name}.`;
    }
    return null;
  }

  return records.map(({rowNumber, values}) => {
    const key = sheet.getKey(values);
    const storedRow = storedById.get(values.id) ?? storedByKey.get(key);
    const problem = findProblem(key, storedRow);
    rowNumbersByKey.set(key, rowNumber);
    rowNumbersById.set(storedRow?.id, rowNumber);
    return {rowNumber, values, storedRow, problem};
  });
}

/**
 * Returns what importing `records` would do to `storedRows`. `digest` identifies
 * that outcome, so an import can prove that it matches its preview.
 */
export function planImport(sheet, records, storedRows) {
  const plan = {additions: [], updates: [], problems: [], unchangedCount: 0};
  for (const match of matchRecords(sheet, records, storedRows)) {
    const {rowNumber, values, storedRow, problem} = match;
    const row = mergeValues(storedRow ?? sheet.defaults, values);
    if (problem) {
      const {heading, name} = sheet.keyColumn;
      const cellText = values[name];
      plan.problems.push({rowNumber, heading, cellText, message: problem});
    } else if (!storedRow) {
      plan.additions.push({rowNumber, row});
    } else {
      const differences = listDifferences(sheet.columns, storedRow, row);
      if (differences.length > 0) {
        plan.updates.push({rowNumber, row, differences});
      } else {
        plan.unchangedCount += 1;
      }
    }
  }
  const digest = createHash('sha256')
    .update(JSON.stringify(plan))
    .digest('hex');
  return {...plan, digest};
}
