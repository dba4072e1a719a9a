import { CodedError } from '@pathchitra/functions/domain';

const PAGE_SIZE = 100;

/**
 * Returns an in-memory `schools` service. `writeSchool` changes a school or its `lastVisit`;
 * `usage.readCount` counts the records sent, and requests fail once `usage.requestLimit` reaches 0.
 */
export function createMemorySchools(initialSchools = []) {
  const recordsById = new Map();
  const usage = { readCount: 0, requestLimit: Infinity };
  let updatedAtMs = 0;

  function writeSchool(changes) {
    updatedAtMs += 1;
    const record = { lastVisit: null, ...recordsById.get(changes.id), ...changes, updatedAtMs };
    // Deleting first keeps the map in the order of `updatedAtMs`.
    recordsById.delete(record.id);
    recordsById.set(record.id, record);
  }

  function queryRecords(predicate) {
    if (usage.requestLimit <= 0) throw new CodedError('network_unavailable', 'requestLimit is 0.');
    usage.requestLimit -= 1;
    return [...recordsById.values()].filter(predicate);
  }

  function queryChanges(areaId, cursor, toItem) {
    const isChanged = (record) => record.updatedAtMs > cursor && record.areaPath.includes(areaId);
    const records = queryRecords(isChanged).slice(0, PAGE_SIZE);
    usage.readCount += records.length;
    return {
      items: records.map(toItem),
      cursor: records.at(-1)?.updatedAtMs ?? cursor,
      hasMore: records.length === PAGE_SIZE,
    };
  }

  const toSchool = ({ lastVisit, ...school }) => school;
  const toActivity = ({ id, areaId, lastVisit }) => ({ id, upazilaId: areaId, lastVisit });
  const findSchool = (predicate) => queryRecords(predicate).map(toSchool)[0] ?? null;

  initialSchools.forEach(writeSchool);
  return {
    usage,
    writeSchool,
    fetchSchool: async (id) => findSchool((record) => record.id === id),
    fetchSchoolByEiin: async (eiin) => findSchool((record) => record.eiin === eiin),
    fetchLastVisit: async (id) => queryRecords((record) => record.id === id)[0].lastVisit,
    countSchools: async (areaId) =>
      queryRecords(({ areaPath }) => areaPath.includes(areaId)).length,
    fetchSchoolChanges: async (areaId, cursor) => queryChanges(areaId, cursor, toSchool),
    fetchActivityChanges: async (areaId, cursor) => queryChanges(areaId, cursor, toActivity),
  };
}
