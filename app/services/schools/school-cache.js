import { ignoreError } from '../../utils/ignore-error.js';
import { createObservable } from '../../utils/observable.js';
import { createMutex } from '../../utils/mutex.js';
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
    if (!cachesByUid.has(uid)) {
      cachesByUid.set(uid, createUserSchoolCache({ ...dependencies, uid }));
    }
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
  const { getState, setState, subscribe } = createObservable({
    schools: [],
    recentSchoolIds: [],
    refreshedAtMs: null,
    isRefreshing: false,
    error: null,
  });
  let areaIds = [];
  let loadPromise = null;
  let pendingRefresh = null;
  let nameSearch = createNameSearch([]);
  let schoolsByEiin = new Map();

  function publishState(changes) {
    const state = getState();
    const schools = store.listSchools(areaIds);
    const hasChangedSchools = !hasSameItems(schools, state.schools);
    if (hasChangedSchools) {
      nameSearch = createNameSearch(schools);
      schoolsByEiin = new Map(schools.map((school) => [school.eiin, school]));
    }
    const refreshTimes = areaIds.map((areaId) => store.getProgress(areaId).refreshedAtMs);
    const isComplete = refreshTimes.length > 0 && !refreshTimes.includes(null);
    setState({
      ...state,
      schools: hasChangedSchools ? schools : state.schools,
      refreshedAtMs: isComplete ? Math.min(...refreshTimes) : null,
      ...changes,
    });
  }

  async function loadFiles() {
    await store.loadSchools();
    publishState({ recentSchoolIds: (await cacheFiles.readFile(RECENT_SCHOOLS_NAME)) ?? [] });
  }

  function ensureLoaded() {
    loadPromise ??= loadFiles();
    return loadPromise;
  }

  /** Sets the officer's assignment and shows its saved schools. It needs no connection. */
  async function openAreas(assignedAreaIds) {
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
    await store.saveSchools();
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
  function refreshSchools() {
    pendingRefresh ??= runExclusively(runRefresh);
    return pendingRefresh;
  }

  /** Resolves to the saved school whose number is exactly `eiin`, or to null. */
  async function findByEiin(eiin) {
    await ensureLoaded();
    return schoolsByEiin.get(eiin) ?? null;
  }

  /** Resolves to the findings of the last visit to `school`. Current saved ones need no request. */
  async function loadLastVisit(school) {
    await ensureLoaded();
    const savedVisit = (await store.readLastVisits(school.areaId))[school.id];
    if (savedVisit?.capturedAtMs >= school.lastVisitAtMs) return savedVisit;
    try {
      return await schoolsService.fetchLastVisit(school.id);
    } catch (error) {
      if (savedVisit) return savedVisit;
      throw error;
    }
  }

  async function addRecentSchool(schoolId) {
    await ensureLoaded();
    const schoolIds = [...new Set([schoolId, ...getState().recentSchoolIds])];
    publishState({ recentSchoolIds: schoolIds.slice(0, MAX_RECENT_SCHOOL_COUNT) });
    await cacheFiles.writeFile(RECENT_SCHOOLS_NAME, getState().recentSchoolIds).catch(ignoreError);
  }

  return {
    getState,
    subscribe,
    openAreas,
    refreshSchools,
    findByEiin,
    buildNameIndex: () => nameSearch.buildIndex(),
    searchByName: (queryText) => nameSearch.searchNames(queryText),
    loadLastVisit,
    addRecentSchool,
  };
}
