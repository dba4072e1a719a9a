/** Returns a Map from each key to its values, in their order. Hermes has no `Map.groupBy`. */
export function groupByKey(values, getKey) {
  const valuesByKey = new Map();
  for (const value of values) {
    const key = getKey(value);
    if (!valuesByKey.has(key)) valuesByKey.set(key, []);
    valuesByKey.get(key).push(value);
  }
  return valuesByKey;
}
