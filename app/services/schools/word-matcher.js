import Fuse from 'fuse.js/basic';

import { sortByKey } from './sort-by-key.js';

const MIN_FUZZY_WORD_LENGTH = 4;
const MAX_FUZZY_CANDIDATE_COUNT = 120;
const MIN_SHARED_BIGRAM_FRACTION = 0.3;
const PREFIX_SIMILARITY = 0.9;
const FUZZY_SIMILARITY = 0.85;
const LENGTH_DIFFERENCE_PENALTY = 0.01;

// About one wrong letter in three: transliterations differ that much (Madrasa, Madrasha).
const FUSE_OPTIONS = { includeScore: true, shouldSort: false, threshold: 0.35, distance: 50 };

function listBigrams(word) {
  const paddedWord = ` ${word}`;
  const bigrams = new Set();
  for (let index = 0; index < word.length; index += 1) {
    bigrams.add(paddedWord.slice(index, index + 2));
  }
  return bigrams;
}

/**
 * Returns a vocabulary. `addWord` takes each distinct normalised word once. `matchWord` maps a
 * query word to the words that it may mean, each with a similarity above 0 and up to 1.
 *
 * Fuse compares a pattern with every entry that it is given, which is too slow on a cheap phone
 * for a division's vocabulary. A bigram index selects the few words worth comparing.
 */
export function createWordMatcher() {
  const words = [];
  const wordIndexesByBigram = new Map();

  function addWord(word) {
    for (const bigram of listBigrams(word)) {
      if (!wordIndexesByBigram.has(bigram)) wordIndexesByBigram.set(bigram, []);
      wordIndexesByBigram.get(bigram).push(words.length);
    }
    words.push(word);
  }

  function listWordsWithPrefix(prefix) {
    const wordIndexes = wordIndexesByBigram.get(` ${prefix[0]}`) ?? [];
    return wordIndexes.map((index) => words[index]).filter((word) => word.startsWith(prefix));
  }

  function listFuzzyCandidates(queryWord) {
    const bigrams = listBigrams(queryWord);
    const minSharedCount = Math.ceil(bigrams.size * MIN_SHARED_BIGRAM_FRACTION);
    const sharedCounts = new Uint16Array(words.length);
    const wordIndexes = [];
    for (const bigram of bigrams) {
      for (const wordIndex of wordIndexesByBigram.get(bigram) ?? []) {
        sharedCounts[wordIndex] += 1;
        if (sharedCounts[wordIndex] === minSharedCount) wordIndexes.push(wordIndex);
      }
    }
    const getOverlap = (index) => sharedCounts[index] / (words[index].length + queryWord.length);
    return sortByKey(wordIndexes, (index) => -getOverlap(index))
      .slice(0, MAX_FUZZY_CANDIDATE_COUNT)
      .map((index) => words[index]);
  }

  function matchWord(queryWord) {
    const similarityByWord = new Map();
    // In a short word or a number, one different character makes another word.
    if (queryWord.length >= MIN_FUZZY_WORD_LENGTH && !/\d/.test(queryWord)) {
      const fuse = new Fuse(listFuzzyCandidates(queryWord), FUSE_OPTIONS);
      for (const { item: word, score } of fuse.search(queryWord)) {
        const lengthFactor =
          (1 - LENGTH_DIFFERENCE_PENALTY) ** Math.abs(word.length - queryWord.length);
        similarityByWord.set(word, FUZZY_SIMILARITY * (1 - score) * lengthFactor);
      }
    }
    for (const word of listWordsWithPrefix(queryWord)) {
      similarityByWord.set(word, word === queryWord ? 1 : PREFIX_SIMILARITY);
    }
    return similarityByWord;
  }

  return { addWord, matchWord };
}
