import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { api } from './api.js';
import { outboxSlice } from './outbox-slice.js';
import { recentErrorsSlice } from './recent-errors-slice.js';
import { savedResultsSlice } from './saved-results-slice.js';

export const rootReducer = combineSlices(api, outboxSlice, recentErrorsSlice, savedResultsSlice);

/** Returns an empty store whose endpoints call `services`. */
export function createStore(services, reducer = rootReducer) {
  return configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole state on each action, and a list can hold 5,000 rows.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // By default a query's result waits for the next animation frame before it renders.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}
