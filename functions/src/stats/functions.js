import { onDocumentWritten } from 'firebase-functions/firestore';

import { STATS_COLLECTIONS } from '../../domain/index.js';
import { rollUpChange } from './roll-up.js';

/** Returns the triggers that carry statistics from upazilas to districts and divisions. */
export function createStatsFunctions(context) {
  const defineRollUp = (periodType) =>
    onDocumentWritten(
      { document: `${STATS_COLLECTIONS[periodType]}/{statsId}`, retry: true },
      (event) => rollUpChange(context, periodType, event.data.after),
    );

  return {
    rollUpDailyStats: defineRollUp('day'),
    rollUpWeeklyStats: defineRollUp('week'),
    rollUpMonthlyStats: defineRollUp('month'),
  };
}
