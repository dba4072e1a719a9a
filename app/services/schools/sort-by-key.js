/** A stable bucket sort by a numeric key. Its time is linear when many values share each key. */
export function sortByKey(values, getKey) {
  const valuesByKey = new Map();
  for (const value of values) {
    const key = getKey(value);
    if (!valuesByKey.has(key)) valuesByKey.set(key, []);
    valuesByKey.get(key).push(value);
  }
  const keys = [...valuesByKey.keys()].sort((first, second) => first - second);
  return [].concat(...keys.map((key) => valuesByKey.get(key)));
}
