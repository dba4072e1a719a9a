// A school's month document holds every day of the month, and a client SDK cannot select fields.
// The server selects the totals, so a phone downloads one short row for each school.
import {
  CodedError,
  isInAreas,
  MAX_LISTED_SCHOOL_COUNT,
  removeContainedAreas,
  toRecord,
} from '../../domain/index.js';
import { getActivityReference } from '../reports/school-activity.js';
import { CONTRIBUTIONS_COLLECTION } from '../stats/contribution-store.js';

const SCHOOL_FIELDS = ['eiin', 'name', 'nameBn', 'level', 'mmcCount', 'areaPath', 'isClosed'];
const FINDING_FIELDS = ['lastReportAt', 'lastVisit.equipmentStatus'];

async function fetchPermittedAreas(db, caller, areaIds) {
  const references = areaIds.map((areaId) => db.collection('areas').doc(areaId));
  const areas = (await db.getAll(...references)).map(toRecord);
  if (!areas.every((area) => area && isInAreas(area, caller.areaIds))) {
    throw new CodedError('forbidden', `areaIds ${areaIds} are not all within the caller's areas.`);
  }

  const schoolCount = areas
    .flatMap((area) => Object.values(area.schoolCount))
    .reduce((sum, count) => sum + count, 0);
  if (schoolCount > MAX_LISTED_SCHOOL_COUNT) {
    const message = `areaIds hold ${schoolCount} schools; the limit is ${MAX_LISTED_SCHOOL_COUNT}.`;
    throw new CodedError('invalid_input', message);
  }
  return removeContainedAreas(areas);
}

async function fetchInAreas(query, areas) {
  const restrictQuery = ({ id, type }) =>
    type === 'division'
      ? query.where('areaPath', 'array-contains', id)
      : query.where(`${type}Id`, '==', id);
  const results = await Promise.all(areas.map((area) => restrictQuery(area).get()));
  return results.flatMap(({ docs }) => docs);
}

// A moved school's findings now belong to another area, so those fields are not read.
async function fetchMovedSchools(db, schoolIds) {
  if (schoolIds.length === 0) return [];
  const references = schoolIds.map((schoolId) => getActivityReference(db, schoolId));
  return db.getAll(...references, { fieldMask: SCHOOL_FIELDS });
}

function buildSchoolEntry(activity, contribution, areaIds) {
  const { id, eiin, name, nameBn, level, mmcCount, areaPath } = activity;
  return {
    id,
    eiin,
    name,
    nameBn,
    level,
    mmcCount,
    lastReportAtMs: activity.lastReportAtMs ?? null,
    upazilaId: contribution?.upazilaId ?? areaPath.at(-1),
    equipmentStatus: activity.lastVisit?.equipmentStatus ?? null,
    isRegistered: !activity.isClosed && isInAreas(activity, areaIds),
    levels: contribution ? { [contribution.level]: contribution.values } : {},
  };
}

/**
 * Returns `{ schools }`: the open schools of `areaIds`, each with its statistics of one period in
 * `levels`. A school that reported there and has since closed or moved is included too, with
 * `isRegistered` false, so that the schools add up to the areas' totals.
 */
export async function listSchoolStats({ db }, caller, { areaIds, periodKey }) {
  const areas = await fetchPermittedAreas(db, caller, areaIds);

  const activityQuery = db.collection('schoolActivity').select(...SCHOOL_FIELDS, ...FINDING_FIELDS);
  const contributionQuery = db
    .collection(CONTRIBUTIONS_COLLECTION)
    .where('periodKey', '==', periodKey)
    .select('schoolId', 'upazilaId', 'level', 'values');
  const [activities, contributions] = await Promise.all([
    fetchInAreas(activityQuery, areas),
    fetchInAreas(contributionQuery, areas),
  ]);

  const contributionsBySchoolId = new Map(
    contributions.map((snapshot) => [snapshot.get('schoolId'), snapshot.data()]),
  );
  const presentIds = new Set(activities.map((snapshot) => snapshot.id));
  const movedIds = [...contributionsBySchoolId.keys()].filter((id) => !presentIds.has(id));

  const schools = [...activities, ...(await fetchMovedSchools(db, movedIds))]
    .map(toRecord)
    .filter(({ id, isClosed }) => !isClosed || contributionsBySchoolId.has(id))
    .map((activity) =>
      buildSchoolEntry(activity, contributionsBySchoolId.get(activity.id), areaIds),
    );
  return { schools };
}
