import { STATS_COLLECTIONS } from '@pathchitra/functions/domain';

import { rollUpScopes } from '../../functions/src/stats/roll-up.js';
import { serverContext } from '../server-context.js';

/** Rolls up a division's statistics, after writes that ran with the triggers disabled. */
export async function rollUpDivision(divisionId) {
  const { db } = serverContext;
  for (const [periodType, collection] of Object.entries(STATS_COLLECTIONS)) {
    const { docs } = await db
      .collection(collection)
      .where('areaPath', 'array-contains', divisionId)
      .get();
    const scopes = docs.map((snapshot) => ({ ...snapshot.data(), periodType }));
    await rollUpScopes(
      db,
      scopes.filter(({ areaPath }) => areaPath.length === 3),
    );
  }
}
