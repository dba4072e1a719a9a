import { isInAreas } from '@pathchitra/functions/domain';

import { groupByKey } from './group-by-key.js';

const MANIFEST_NAME = 'manifest';
const INITIAL_PROGRESS = { schoolCursor: null, activityCursor: null, refreshedAtMs: null };

const getSchoolsName = (upazilaId) => `${upazilaId}.schools`;
const getVisitsName = (upazilaId) => `${upazilaId}.visits`;

/** Tells whether two arrays hold the same objects in the same order. */
export function hasSameItems(first, second) {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/**
 * Holds one user's schools in memory and in two files an upazila: its schools, and the findings of
 * their last visits. Findings can be long, so they are read only when a school is opened. The
 * manifest lists the files and each assigned area's download progress.
 */
export function createSchoolStore(cacheFiles) {
  const schoolsById = new Map();
  const progressByAreaId = new Map();
  const savedSchoolsByUpazilaId = new Map();
  const visitedUpazilaIds = new Set();

  /** Keeps the newer copy of each school: an interrupted save can leave one in two files. */
  function putSchools(schools) {
    for (const school of schools) {
      const isOutdated = school.updatedAtMs < schoolsById.get(school.id)?.updatedAtMs;
      if (!isOutdated) schoolsById.set(school.id, school);
    }
  }

  function removeSchools(predicate) {
    for (const school of schoolsById.values()) {
      if (predicate(school)) schoolsById.delete(school.id);
    }
  }

  function listSchools(areaIds) {
    return [...schoolsById.values()].filter((school) => isInAreas(school, areaIds));
  }

  function getProgress(areaId) {
    return progressByAreaId.get(areaId) ?? INITIAL_PROGRESS;
  }

  function updateProgress(areaId, changes) {
    progressByAreaId.set(areaId, { ...getProgress(areaId), ...changes });
  }

  /** Drops the schools and the progress of every area but `areaIds`. */
  function retainAreas(areaIds) {
    removeSchools((school) => !isInAreas(school, areaIds));
    for (const areaId of progressByAreaId.keys()) {
      if (!areaIds.includes(areaId)) progressByAreaId.delete(areaId);
    }
  }

  async function loadSchools() {
    const manifest = await cacheFiles.readFile(MANIFEST_NAME);
    if (!manifest) return;

    manifest.progress.forEach(([areaId, progress]) => progressByAreaId.set(areaId, progress));
    manifest.visitedUpazilaIds.forEach((upazilaId) => visitedUpazilaIds.add(upazilaId));
    await Promise.all(manifest.upazilaIds.map(loadUpazila));
  }

  async function loadUpazila(upazilaId) {
    const schools = await cacheFiles.readFile(getSchoolsName(upazilaId));
    // Without cursors, the next refresh downloads what the lost file held.
    if (!schools) progressByAreaId.clear();
    savedSchoolsByUpazilaId.set(upazilaId, schools ?? []);
    putSchools(schools ?? []);
  }

  /** Writes the upazilas that changed. The manifest is last, so no cursor is ahead of its data. */
  async function saveSchools() {
    const schoolsByUpazilaId = groupByKey(schoolsById.values(), (school) => school.areaId);
    for (const [upazilaId, schools] of schoolsByUpazilaId) {
      if (hasSameItems(schools, savedSchoolsByUpazilaId.get(upazilaId) ?? [])) continue;
      await cacheFiles.writeFile(getSchoolsName(upazilaId), schools);
      savedSchoolsByUpazilaId.set(upazilaId, schools);
    }
    for (const upazilaId of savedSchoolsByUpazilaId.keys()) {
      if (!schoolsByUpazilaId.has(upazilaId)) await removeUpazilaFiles(upazilaId);
    }
    await cacheFiles.writeFile(MANIFEST_NAME, {
      upazilaIds: [...savedSchoolsByUpazilaId.keys()],
      visitedUpazilaIds: [...visitedUpazilaIds],
      progress: [...progressByAreaId],
    });
  }

  async function removeUpazilaFiles(upazilaId) {
    await cacheFiles.removeFile(getVisitsName(upazilaId));
    await cacheFiles.removeFile(getSchoolsName(upazilaId));
    visitedUpazilaIds.delete(upazilaId);
    savedSchoolsByUpazilaId.delete(upazilaId);
  }

  /** Resolves to an upazila's last visits, keyed by school id. A lost file resets the cursors. */
  async function readLastVisits(upazilaId) {
    const visitsBySchoolId = await cacheFiles.readFile(getVisitsName(upazilaId));
    if (!visitsBySchoolId && visitedUpazilaIds.has(upazilaId)) {
      visitedUpazilaIds.delete(upazilaId);
      progressByAreaId.forEach((_, areaId) => updateProgress(areaId, { activityCursor: null }));
    }
    return visitsBySchoolId ?? {};
  }

  async function saveLastVisits(activities) {
    const visitedActivities = activities.filter((activity) => activity.lastVisit);
    const activitiesByUpazilaId = groupByKey(visitedActivities, (activity) => activity.upazilaId);
    for (const [upazilaId, group] of activitiesByUpazilaId) {
      const visitsBySchoolId = await readLastVisits(upazilaId);
      for (const { id, lastVisit } of group) visitsBySchoolId[id] = lastVisit;
      await cacheFiles.writeFile(getVisitsName(upazilaId), visitsBySchoolId);
      visitedUpazilaIds.add(upazilaId);
    }
  }

  return {
    loadSchools,
    saveSchools,
    listSchools,
    putSchools,
    removeSchools,
    retainAreas,
    getProgress,
    updateProgress,
    readLastVisits,
    saveLastVisits,
  };
}
