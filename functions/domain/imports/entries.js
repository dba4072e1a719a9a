// What an import does with a row. `skipped` differs from a stored record that is left as it is.
const IMPORT_STATUSES = ['new', 'changed', 'unchanged', 'skipped', 'rejected'];

/** Tells whether an import writes anything for one of its entries. */
export function needsWrite({ status }) {
  return status === 'new' || status === 'changed';
}

/** Returns the number of `entries` that have each of `IMPORT_STATUSES`. */
export function countImportStatuses(entries) {
  const counts = Object.fromEntries(IMPORT_STATUSES.map((status) => [status, 0]));
  for (const { status } of entries) counts[status] += 1;
  return counts;
}

/** Splits `entries` into consecutive arrays of at most `batchSize`. */
export function splitIntoBatches(entries, batchSize) {
  return Array.from({ length: Math.ceil(entries.length / batchSize) }, (_, index) =>
    entries.slice(index * batchSize, (index + 1) * batchSize),
  );
}
