// Saving in a code page without Bangla turns each letter into a question mark.
const LOST_TEXT_PATTERN = /\?{3}/;

function findLostText(cells) {
  const column = Object.keys(cells).find((name) => LOST_TEXT_PATTERN.test(cells[name]));
  return column && { code: 'lost_text', column };
}

function findConflictingColumn(signatures) {
  return Object.keys(signatures[0]).find(
    (column) => new Set(signatures.map((signature) => signature[column]).filter(Boolean)).size > 1,
  );
}

/** Returns the groups of `rows` that share a key, in order of their first row. */
export function groupRows(rows, getKey) {
  const groups = new Map();
  for (const row of rows) {
    const key = getKey(row);
    if (groups.has(key)) groups.get(key).push(row);
    else groups.set(key, [row]);
  }
  return [...groups.values()];
}

/**
 * Parses table rows into rows that have either `fields` or the `cause` of their rejection.
 *
 * `parseCells(cells)` returns the properties to add to a row. Rows with the same
 * `fields[keyField]` become one when their `getSignature(row)`, a comparable value by column,
 * agrees wherever both have a value. Otherwise all are rejected, since any of them could be right.
 */
export function parseRows(tableRows, { parseCells, keyField, getSignature }) {
  const rows = tableRows.map((row) => {
    const cause = row.cause ?? findLostText(row.cells);
    return cause ? { ...row, cause } : { ...row, ...parseCells(row.cells) };
  });

  return groupRows(rows, (row) => row.fields?.[keyField] ?? row).flatMap((group) => {
    if (group.length === 1) return group;
    const signatures = group.map(getSignature);
    const column = findConflictingColumn(signatures);
    if (!column) {
      const cells = group.reduce((merged, row) => ({ ...row.cells, ...merged }), {});
      return { ...group[0], cells, ...parseCells(cells) };
    }
    const values = signatures.map((signature) => signature[column]);
    return group.map((row, index) => {
      const other = group[values.findIndex((value) => value && value !== values[index])];
      return {
        ...row,
        cause: { code: `${keyField}_conflict`, column, otherRowNumber: other.rowNumber },
      };
    });
  });
}
