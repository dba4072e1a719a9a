import { createMutex } from '../outbox/mutex.js';
import { ignoreError } from '../outbox/storage-operation.js';
import { refreshAreaSchools, refreshAreaVisits } from './area-refresh.js';
import { createCacheFiles } from './cache-files.js';
import { createNameSearch } from './name-search.js';
import { createSchoolStore, hasSameItems } from './school-store.js';

const RECENT_SCHOOLS_NAME = 'recent';
const MAX_RECENT_SCHOOL_COUNT = 4;

/** Returns the `schoolCache` service. `dependencies` is `{ schoolsService, files, clock }`. */
export function createSchoolCache(dependencies) {
  const cachesByUid = new Map();

  /** One instance a user, so that no two write the same files. */
  function getUserCache(uid) {
    if (!cachesByUid.has(uid))
      cachesByUid.set(uid, createUserSchoolCache({ ...dependencies, uid }));
    return cachesByUid.get(uid);
  }

  return { getUserCache };
}

/**
 * Returns the offline copy of the schools in the areas of the officer `uid`. Its state is
 * `{ schools, recentSchoolIds, refreshedAtMs, isRefreshing, error }`, where `refreshedAtMs` is
 * null until every assigned area has been downloaded in full.
 */
function createUserSchoolCache({ uid, schoolsService, files, clock }) {
  const cacheFiles = createCacheFiles({ files, uid });
  const store = createSchoolStore(cacheFiles);
  const runExclusively = createMutex();
  const listeners = new Set();
  let state = {
    schools: [],
    recentSchoolIds: [],
    refreshedAtMs: null,
    isRefreshing: false,
    error: null,
  };
  let areaIds = [];
  let loadPromise = null;
  let pendingRefresh = null;
  let searchNames = null;

  function publishState(changes) {
    const schools = store.listSchools(areaIds);
    const hasChangedSchools = !hasSameItems(schools, state.schools);
    if (hasChangedSchools) searchNames = null;
    const refreshTimes = areaIds.map((areaId) => store.getProgress(areaId).refreshedAtMs);
    const isComplete = refreshTimes.length > 0 && !refreshTimes.includes(null);
    state = {
      ...state,
      schools: hasChangedSchools ? schools : state.schools,
      refreshedAtMs: isComplete ? Math.min(...refreshTimes) : null,
      ...changes,
    };
    listeners.forEach((listener) => listener());
  }

  async function loadFiles() {
    await store.load();
    publishState({ recentSchoolIds: (await cacheFiles.read(RECENT_SCHOOLS_NAME)) ?? [] });
  }

  function ensureLoaded() {
    loadPromise ??= loadFiles();
    return loadPromise;
  }

  /** Sets the officer's assignment and shows its saved schools. It needs no connection. */
  async function open(assignedAreaIds) {
    areaIds = assignedAreaIds;
    await ensureLoaded();
    publishState();
  }

  async function downloadChanges(refreshedAreaIds) {
    store.retainAreas(refreshedAreaIds);
    // Schools come first, because a visit can be recorded without the last one's findings.
    for (const areaId of refreshedAreaIds) {
      await refreshAreaSchools({ schoolsService, store, areaId });
      publishState();
    }
    for (const areaId of refreshedAreaIds) {
      await refreshAreaVisits({ schoolsService, store, areaId });
      store.updateProgress(areaId, { refreshedAtMs: clock.now() });
    }
    await store.save();
  }

  async function runRefresh() {
    pendingRefresh = null;
    await ensureLoaded();
    publishState({ isRefreshing: true, error: null });
    try {
      await downloadChanges(areaIds);
      publishState({ isRefreshing: false });
    } catch (error) {
      publishState({ isRefreshing: false, error });
    }
  }

  /**
   * Downloads what changed. A failure becomes `error` in the state and keeps the saved schools.
   * Calls during a refresh share one further refresh, since the running one may miss their change.
   */
  function refresh() {
    pendingRefresh ??= runExclusively(runRefresh);
    return pendingRefresh;
  }

  /** Resolves to the saved school whose number is exactly `eiin`, or to null. */
  async function findByEiin(eiin) {
    await ensureLoaded();
    return state.schools.find((school) => school.eiin === eiin) ?? null;
  }

  /** Lists the saved schools that match a Bangla or English name, best first. */
  function searchByName(queryText) {
    searchNames ??= createNameSearch(state.schools);
    return searchNames(queryText);
  }

  /** Resolves to the saved findings of the last visit to `school`, or to null. */
  async function readLastVisit(school) {
    await ensureLoaded();
    return (await store.readLastVisits(school.areaId))[school.id] ?? null;
  }

  async function addRecentSchool(schoolId) {
    await ensureLoaded();
    const schoolIds = [...new Set([schoolId, ...state.recentSchoolIds])];
    publishState({ recentSchoolIds: schoolIds.slice(0, MAX_RECENT_SCHOOL_COUNT) });
    await cacheFiles.write(RECENT_SCHOOLS_NAME, state.recentSchoolIds).catch(ignoreError);
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    getState: () => state,
    subscribe,
    open,
    refresh,
    findByEiin,
    searchByName,
    readLastVisit,
    addRecentSchool,
  };
}
