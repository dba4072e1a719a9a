import { toRecord } from '@pathchitra/functions/domain';
import {
  collection,
  doc,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';

import { fetchCount, fetchRecord, fetchRecords } from './queries.js';
import { runRequest } from './requests.js';

// Each page must arrive within one request timeout on a weak connection.
const CHANGES_PAGE_SIZE = 100;

// The document also holds the administrator's search tokens, which are most of its size.
function toSchool(record) {
  if (!record) return null;
  const { id, eiin, name, nameBn, level, mmcCount, areaId, areaPath, lat, lng } = record;
  const { lastVisitAtMs, closedAtMs, updatedAtMs } = record;
  const times = { lastVisitAtMs, closedAtMs, updatedAtMs };
  return { id, eiin, name, nameBn, level, mmcCount, areaId, areaPath, lat, lng, ...times };
}

/** Returns the queries on schools and on the findings of their last visit. */
export function createSchoolsService({ db }) {
  function buildAreaQuery(collectionName, areaId) {
    return query(collection(db, collectionName), where('areaPath', 'array-contains', areaId));
  }

  async function fetchChanges(collectionName, areaId, cursor) {
    // A batch gives all its documents one `updatedAt`, so the cursor also needs the id.
    const constraints = [orderBy('updatedAt'), orderBy(documentId()), limit(CHANGES_PAGE_SIZE)];
    if (cursor) {
      constraints.push(startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id));
    }
    const pageQuery = query(buildAreaQuery(collectionName, areaId), ...constraints);
    const { docs } = await runRequest(getDocsFromServer(pageQuery));
    if (docs.length === 0) return { items: [], cursor, hasMore: false };

    const { seconds, nanoseconds } = docs.at(-1).get('updatedAt');
    return {
      items: docs.map(toRecord),
      cursor: { seconds, nanoseconds, id: docs.at(-1).id },
      hasMore: docs.length === CHANGES_PAGE_SIZE,
    };
  }

  return {
    /** Resolves to the school, or to null when it does not exist. */
    async fetchSchool(schoolId) {
      return toSchool(await fetchRecord(doc(db, 'schools', schoolId)));
    },

    /** Resolves to the school whose number is exactly `eiin`, or to null. */
    async fetchSchoolByEiin(eiin) {
      const eiinQuery = query(collection(db, 'schools'), where('eiin', '==', eiin), limit(1));
      const [record] = await fetchRecords(eiinQuery);
      return toSchool(record);
    },

    /** Resolves to the findings of a school's last visit, or to null before its first. */
    async fetchLastVisit(schoolId) {
      const activity = await fetchRecord(doc(db, 'schoolActivity', schoolId));
      return activity.lastVisit;
    },

    /** Counts an area's schools, closed ones included. */
    countSchools: (areaId) => fetchCount(buildAreaQuery('schools', areaId)),

    /**
     * Resolves to one page, `{ items, cursor, hasMore }`, of an area's schools written after
     * `cursor`. A null `cursor` starts from the first.
     */
    async fetchSchoolChanges(areaId, cursor) {
      const page = await fetchChanges('schools', areaId, cursor);
      return { ...page, items: page.items.map(toSchool) };
    },

    /** Like `fetchSchoolChanges`, for the records that hold each school's `lastVisit`. */
    fetchActivityChanges: (areaId, cursor) => fetchChanges('schoolActivity', areaId, cursor),
  };
}
