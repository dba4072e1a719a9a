import { createSlice, isRejectedWithValue } from '@reduxjs/toolkit';

const MAX_CODE_COUNT = 10;

/** The codes of the latest failed requests, newest first, for "Send diagnostics". */
export const recentErrorsSlice = createSlice({
  name: 'recentErrors',
  initialState: [],
  reducers: {},
  extraReducers: (builder) => {
    builder.addMatcher(isRejectedWithValue, (codes, { payload }) =>
      [payload.code, ...codes].slice(0, MAX_CODE_COUNT),
    );
  },
});

export const selectRecentErrorCodes = recentErrorsSlice.selectSlice;
