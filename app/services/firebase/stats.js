import { STATS_COLLECTIONS } from '@pathchitra/functions/domain';
import { collection, query, where } from 'firebase/firestore';

import { createFollowUpQueries } from './follow-up.js';
import { buildAreaConstraints, fetchRecords, subscribeToRecords } from './queries.js';

const SCHOOL_LIST_TIMEOUT_MS = 90_000;

// Results are kept on the phone, so each record is reduced to what its screen shows.
function toAreaStats({ areaId, levels }) {
  return { areaId, levels };
}

function toDailyStats({ periodKey, levels }) {
  const entries = Object.entries(levels).map(([level, { activeMmc }]) => [level, { activeMmc }]);
  return { periodKey, levels: Object.fromEntries(entries) };
}

/**
 * Reads a reviewer's statistics. A `filter` comes from `resolveAreaScope` and a `period` from
 * `resolvePeriod`. Every result holds all school levels, so the level filter needs no request.
 */
export function createStatsService({ db, callFunction }) {
  // Always a query: the rules deny a read of a missing document, while an empty result means zeros.
  function buildQuery(periodType, { ownAreaIds }, ...constraints) {
    const stats = collection(db, STATS_COLLECTIONS[periodType]);
    return query(stats, ...buildAreaConstraints({ ownAreaIds }), ...constraints);
  }

  function buildPeriodQuery(filter, period, areaConstraint) {
    return buildQuery(period.type, filter, areaConstraint, where('periodKey', '==', period.key));
  }

  // One query for each area: `in` beside `array-contains-any` would exceed 30 disjunctions.
  function listTotalQueries(filter, period) {
    return filter.areaIds.map((id) => buildPeriodQuery(filter, period, where('areaId', '==', id)));
  }

  function listDailyQueries(filter, { trendDateKeys }) {
    return filter.areaIds.map((areaId) =>
      buildQuery(
        'day',
        filter,
        where('areaId', '==', areaId),
        where('periodKey', '>=', trendDateKeys[0]),
        where('periodKey', '<=', trendDateKeys.at(-1)),
      ),
    );
  }

  async function fetchAllRecords(queries) {
    return (await Promise.all(queries.map(fetchRecords))).flat();
  }

  /** Calls `onData({ period, totalStats, dailyStats })` while the server confirms every query. */
  function subscribeToStats(filter, period, onData, onError) {
    const totalQueries = listTotalQueries(filter, period);
    const dailyQueries = listDailyQueries(filter, period);
    const queries = [...totalQueries, ...dailyQueries];
    const recordsByQuery = new Map();
    const getRecords = (source) => recordsByQuery.get(source);

    function subscribeToQuery(source) {
      function handleRecords(records) {
        recordsByQuery.set(source, records);
        if (recordsByQuery.size < queries.length) return;
        const totalStats = totalQueries.flatMap(getRecords).map(toAreaStats);
        onData({
          period,
          totalStats,
          dailyStats: dailyQueries.flatMap(getRecords).map(toDailyStats),
        });
      }
      function handleError(error) {
        recordsByQuery.delete(source);
        onError(error);
      }
      return subscribeToRecords(source, handleRecords, handleError);
    }

    const unsubscribeFunctions = queries.map(subscribeToQuery);
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  /** Returns the records behind a period's trend. */
  async function fetchDailyStats(filter, period) {
    return (await fetchAllRecords(listDailyQueries(filter, period))).map(toDailyStats);
  }

  /** Returns `{ areaId, levels }` for each sub-area of the scope that has reports in the period. */
  async function fetchSubAreaStats(filter, period) {
    const queries = filter.area
      ? [buildPeriodQuery(filter, period, where('parentId', '==', filter.area.id))]
      : listTotalQueries(filter, period);
    return (await fetchAllRecords(queries)).map(toAreaStats);
  }

  /** Returns each school of the scope with its `levels`; at most `MAX_LISTED_SCHOOL_COUNT`. */
  async function fetchSchoolStats({ areaIds }, period) {
    const input = { areaIds, periodKey: period.key };
    const reply = await callFunction('listSchoolStats', input, {
      timeoutMs: SCHOOL_LIST_TIMEOUT_MS,
    });
    return reply.schools;
  }

  return {
    subscribeToStats,
    fetchDailyStats,
    fetchSubAreaStats,
    fetchSchoolStats,
    ...createFollowUpQueries(db),
  };
}
