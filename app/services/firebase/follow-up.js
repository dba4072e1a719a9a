import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';

import { buildAreaConstraints, fetchCount, fetchRecords } from './queries.js';

const PAGE_SIZE = 30;

/**
 * Returns the queries on open schools that need attention. A `filter` has `ownAreaIds`, `area` and
 * `level`, and either `noReportSinceMs` or the `equipmentStatus` found at the last visit.
 */
export function createFollowUpQueries(db) {
  function buildQuery(filter) {
    const { level, equipmentStatus, noReportSinceMs } = filter;
    const constraints = [
      ...buildAreaConstraints(filter),
      where('isClosed', '==', false),
      level && where('level', '==', level),
      equipmentStatus && where('lastVisit.equipmentStatus', '==', equipmentStatus),
      orderBy('lastReportAt', 'desc'),
      orderBy(documentId(), 'desc'),
      // A `<` filter would skip schools that never reported. Null sorts last, so a cursor keeps them.
      noReportSinceMs !== undefined && startAfter(new Date(noReportSinceMs)),
    ];
    return query(collection(db, 'schoolActivity'), ...constraints.filter(Boolean));
  }

  /** Returns `{ items, nextCursor }`, the most recently reporting school first. */
  async function fetchFollowUpPage(filter, { cursor = null, pageSize = PAGE_SIZE } = {}) {
    const constraints = [limit(pageSize)];
    if (cursor) {
      const lastReportAt = cursor.lastReportAtMs === null ? null : new Date(cursor.lastReportAtMs);
      constraints.push(startAfter(lastReportAt, cursor.id));
    }
    const items = await fetchRecords(query(buildQuery(filter), ...constraints));
    if (items.length < pageSize) return { items, nextCursor: null };

    const { id, lastReportAtMs } = items.at(-1);
    return { items, nextCursor: { id, lastReportAtMs } };
  }

  return { fetchFollowUpPage, countFollowUps: (filter) => fetchCount(buildQuery(filter)) };
}
