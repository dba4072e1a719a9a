/** Fetches every page after `startCursor`. A failure is returned with the pages before it. */
async function fetchPages(fetchPage, areaId, startCursor) {
  const items = [];
  let page = { cursor: startCursor, hasMore: true };
  try {
    while (page.hasMore) {
      page = await fetchPage(areaId, page.cursor);
      items.push(...page.items);
    }
    return { items, cursor: page.cursor, error: null };
  } catch (error) {
    return { items, cursor: page.cursor, error };
  }
}

/**
 * Brings the store's schools of one assigned area up to date, fetching only what changed. What
 * arrived before a failure is saved, so a weak connection completes over several refreshes.
 */
export async function refreshAreaSchools({ schoolsService, store, areaId }) {
  const { schoolCursor } = store.getProgress(areaId);
  const changes = await fetchPages(schoolsService.fetchSchoolChanges, areaId, schoolCursor);
  if (changes.items.length > 0) {
    store.putSchools(changes.items);
    store.updateProgress(areaId, { schoolCursor: changes.cursor });
    await store.saveSchools();
  }
  if (changes.error) throw changes.error;
  await removeMovedSchools({ schoolsService, store, areaId });
}

/** Like `refreshAreaSchools`, for the findings of each school's last visit. */
export async function refreshAreaVisits({ schoolsService, store, areaId }) {
  const { activityCursor } = store.getProgress(areaId);
  const changes = await fetchPages(schoolsService.fetchActivityChanges, areaId, activityCursor);
  await store.saveLastVisits(changes.items);
  // The store resets the cursor when it finds a file lost, and that reset must not be overwritten.
  if (store.getProgress(areaId).activityCursor === activityCursor) {
    store.updateProgress(areaId, { activityCursor: changes.cursor });
  }
  await store.saveSchools();
  if (changes.error) throw changes.error;
}

// A school that moved away no longer matches the area's query, so no change reports it. It shows
// as a difference in the count, which costs one read for each 1,000 schools.
async function removeMovedSchools({ schoolsService, store, areaId }) {
  async function hasExpectedCount(countedAreaId) {
    const serverCount = await schoolsService.countSchools(countedAreaId);
    return serverCount === store.listSchools([countedAreaId]).length;
  }

  if (await hasExpectedCount(areaId)) return;
  for (const upazilaId of new Set(store.listSchools([areaId]).map((school) => school.areaId))) {
    if (await hasExpectedCount(upazilaId)) continue;
    const { items, error } = await fetchPages(schoolsService.fetchSchoolChanges, upazilaId, null);
    if (error) throw error;
    store.removeSchools((school) => school.areaId === upazilaId);
    store.putSchools(items);
  }
}
