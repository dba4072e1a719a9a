import { createSlice } from '@reduxjs/toolkit';

// The slice is one AsyncStorage value, and Android cannot read a value of over 2 MB. A Bangla
// character takes three bytes.
const MAX_TOTAL_LENGTH = 500_000;

function evictOldestResults(results) {
  const entries = Object.entries(results);
  let totalLength = entries.reduce((sum, [, result]) => sum + result.jsonLength, 0);
  const evictableEntries = entries
    .filter(([, result]) => !result.isPinned)
    .sort(([, a], [, b]) => a.savedAtMs - b.savedAtMs);

  for (const [cacheKey, { jsonLength }] of evictableEntries) {
    if (totalLength <= MAX_TOTAL_LENGTH) return;
    delete results[cacheKey];
    totalLength -= jsonLength;
  }
}

/** The latest result of each query, shown while the server cannot be reached. */
export const savedResultsSlice = createSlice({
  name: 'savedResults',
  initialState: {},
  reducers: {
    saveResult(results, { payload: { cacheKey, ...result } }) {
      const jsonLength = JSON.stringify(result.data).length;
      // Such a result would evict every other one, and then itself.
      if (jsonLength > MAX_TOTAL_LENGTH) return;

      results[cacheKey] = { ...result, jsonLength };
      evictOldestResults(results);
    },
  },
  selectors: {
    selectSavedResult: (results, cacheKey) => results[cacheKey],
  },
});

export const { saveResult } = savedResultsSlice.actions;
export const { selectSavedResult } = savedResultsSlice.selectors;
