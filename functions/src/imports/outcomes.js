/** Returns the outcome of a row that is not imported. `cause` is `{ code, ...details }`. */
export function planRejection(cause) {
  return { status: 'rejected', cause };
}

/** Returns the outcome of a row that differs from its stored record by `changes`. */
export function planExistingRecord(changes, { updatesExisting }) {
  if (changes.length === 0) return { status: 'unchanged' };
  return { status: updatesExisting ? 'changed' : 'skipped', changes };
}
