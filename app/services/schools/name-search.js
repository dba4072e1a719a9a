import { splitIntoWords } from '@pathchitra/functions/domain';

import { sortByKey } from './sort-by-key.js';
import { createWordMatcher } from './word-matcher.js';

const INDEX_BATCH_SIZE = 100;
const MAX_QUERY_WORD_COUNT = 10;

// A result matches at least these fractions of the query's weight and of the best result's.
const MIN_FRACTION_OF_QUERY = 0.4;
const MIN_FRACTION_OF_BEST = 0.7;

// Initials are joined, so that "A. K." and "AK" are the same word.
function listWords(text) {
  return new Set(splitIntoWords(text.replace(/\b([a-z])[. ]+(?=[a-z]\b)/gi, '$1')));
}

/**
 * Returns the search of the English and Bangla names of `schools`. `searchNames` lists the matches
 * of a query, best first; of two equal matches the shorter name is the closer one. `buildIndex`
 * prepares it in batches that leave the screen responsive; an earlier search indexes the rest.
 *
 * Words match in any order, as a prefix or with typing errors. A word weighs more the fewer names
 * contain it, so "Shapla High School" finds "Shapla Secondary School" and not every high school.
 */
export function createNameSearch(schools) {
  const schoolIndexesByWord = new Map();
  const nameLengths = Uint16Array.from(schools, ({ name }) => name.length);
  const { addWord, matchWord } = createWordMatcher();
  let indexedCount = 0;

  function indexSchools(count) {
    for (const { name, nameBn } of schools.slice(indexedCount, indexedCount + count)) {
      for (const word of listWords(`${name} / ${nameBn ?? ''}`)) {
        if (!schoolIndexesByWord.has(word)) {
          schoolIndexesByWord.set(word, []);
          addWord(word);
        }
        schoolIndexesByWord.get(word).push(indexedCount);
      }
      indexedCount += 1;
    }
  }

  async function buildIndex() {
    while (indexedCount < schools.length) {
      await new Promise((resolve) => setTimeout(resolve));
      indexSchools(INDEX_BATCH_SIZE);
    }
  }

  function matchSchools(queryWord) {
    const similarities = new Float32Array(schools.length);
    const schoolIndexes = [];
    for (const [word, similarity] of matchWord(queryWord)) {
      for (const schoolIndex of schoolIndexesByWord.get(word)) {
        if (similarities[schoolIndex] === 0) schoolIndexes.push(schoolIndex);
        similarities[schoolIndex] = Math.max(similarities[schoolIndex], similarity);
      }
    }
    return { schoolIndexes, similarities };
  }

  function searchNames(queryText) {
    indexSchools(schools.length);
    const scores = new Float64Array(schools.length);
    const matchedWeights = new Float64Array(schools.length);
    const matchedIndexes = [];
    let totalWeight = 0;
    let bestWeight = 0;
    for (const queryWord of [...listWords(queryText)].slice(0, MAX_QUERY_WORD_COUNT)) {
      const { schoolIndexes, similarities } = matchSchools(queryWord);
      const weight = Math.log(1 + schools.length / Math.max(1, schoolIndexes.length));
      totalWeight += weight;
      for (const schoolIndex of schoolIndexes) {
        if (matchedWeights[schoolIndex] === 0) matchedIndexes.push(schoolIndex);
        matchedWeights[schoolIndex] += weight;
        bestWeight = Math.max(bestWeight, matchedWeights[schoolIndex]);
        scores[schoolIndex] += weight * similarities[schoolIndex];
      }
    }
    const minWeight = Math.max(
      totalWeight * MIN_FRACTION_OF_QUERY,
      bestWeight * MIN_FRACTION_OF_BEST,
    );
    const resultIndexes = matchedIndexes.filter((index) => matchedWeights[index] >= minWeight);
    const shortestFirst = sortByKey(resultIndexes, (index) => nameLengths[index]);
    return sortByKey(shortestFirst, (index) => -scores[index]).map((index) => schools[index]);
  }

  return { buildIndex, searchNames };
}
