import { splitIntoWords } from '@pathchitra/functions/domain';

/** Returns the areas with a name, in either script or an older spelling, that matches `text`. */
export function searchAreas(areas, text) {
  const searchWords = splitIntoWords(text);
  return areas.filter(({ name, nameBn, aliases }) => {
    const nameWords = splitIntoWords([name, nameBn, ...aliases].join(' '));
    return searchWords.every((searchWord) => nameWords.some((word) => word.startsWith(searchWord)));
  });
}
