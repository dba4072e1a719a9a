import { groupByKey } from './group-by-key.js';

/** A stable bucket sort by a numeric key. Its time is linear when many values share each key. */
export function sortByKey(values, getKey) {
  const valuesByKey = groupByKey(values, getKey);
  const keys = [...valuesByKey.keys()].sort((first, second) => first - second);
  return [].concat(...keys.map((key) => valuesByKey.get(key)));
}
