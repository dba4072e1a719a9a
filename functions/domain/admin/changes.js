/** Lists, as `{ field, from, to }`, each defined field of `next` that differs in `previous`. */
export function listChanges(previous, next) {
  return Object.entries(next)
    .map(([field, to]) => ({ field, from: previous[field] ?? null, to }))
    .filter(({ from, to }) => to !== undefined && JSON.stringify(from) !== JSON.stringify(to));
}

/** Returns the fields of `next` that differ in `previous`. */
export function pickChangedFields(previous, next) {
  return Object.fromEntries(listChanges(previous, next).map(({ field, to }) => [field, to]));
}
