import { setTimeout as sleep } from 'node:timers/promises';

import pMap from 'p-map';

import { STATS_COLLECTIONS } from '../../domain/index.js';
import {
  buildAreaStats,
  getAreaStatsReference,
  listDistinctScopes,
  sumLevels,
} from './area-stats.js';

/** Firestore sustains about one write a second on a document. */
const ROLL_UP_DELAY_MS = 1000;
const ROLL_UP_CONCURRENCY = 8;

const runningSumsByPath = new Map();

function hasParent({ areaPath }) {
  return areaPath.length > 1;
}

function getParentScope(scope) {
  return { ...scope, areaPath: scope.areaPath.slice(0, -1) };
}

// Timestamps compare to the nanosecond with `>=`; milliseconds could hide a later write.
function isCovered(parentSnapshot, changeTime) {
  const sourceReadTime = parentSnapshot.get('sourceReadTime');
  return Boolean(sourceReadTime) && sourceReadTime >= changeTime;
}

/** Stores the sum of a scope's children, unless a sum read at `changeTime` or later is stored. */
async function sumChildren(db, scope, changeTime) {
  const children = await db
    .collection(STATS_COLLECTIONS[scope.periodType])
    .where('parentId', '==', scope.areaPath.at(-1))
    .where('periodKey', '==', scope.periodKey)
    .get();
  const stats = buildAreaStats(scope, sumLevels(children.docs.map((child) => child.data())));

  const reference = getAreaStatsReference(db, scope);
  await db.runTransaction(async (transaction) => {
    const stored = await transaction.get(reference);
    if (isCovered(stored, changeTime ?? children.readTime)) return;
    if (children.empty && !stored.exists) return;
    transaction.set(reference, { ...stats, sourceReadTime: children.readTime });
  });
}

// One instance runs many triggers at once. Their transactions on one parent would abort each
// other, so a trigger waits for the sum in progress and then checks again.
async function ensureChangeIsSummed(db, scope, changeTime) {
  const reference = getAreaStatsReference(db, scope);
  const { path } = reference;
  if (isCovered(await reference.get(), changeTime)) return;
  if (runningSumsByPath.has(path)) {
    await runningSumsByPath.get(path);
    await ensureChangeIsSummed(db, scope, changeTime);
    return;
  }
  const sum = sumChildren(db, scope, changeTime).finally(() => runningSumsByPath.delete(path));
  runningSumsByPath.set(path, sum);
  await sum;
}

/**
 * Carries a write of a statistics document to its parent. Waiting first lets one sum cover every
 * write of that second; the triggers of the others, and any repeated trigger, then write nothing.
 */
export async function rollUpChange({ db, clock }, periodType, snapshot) {
  if (!snapshot.exists || !hasParent(snapshot.data())) return;
  const { periodKey, areaPath } = snapshot.data();
  const parentScope = getParentScope({ periodType, periodKey, areaPath });
  const changeTime = snapshot.updateTime;

  const elapsedMs = Math.max(0, clock.now() - changeTime.toMillis());
  if (elapsedMs < ROLL_UP_DELAY_MS) await sleep(ROLL_UP_DELAY_MS - elapsedMs);

  await ensureChangeIsSummed(db, parentScope, changeTime);
}

/** Recomputes the districts and then the divisions above upazila `scopes`, without triggers. */
export async function rollUpScopes(db, scopes) {
  const parentScopes = listDistinctScopes(scopes.filter(hasParent).map(getParentScope));
  if (parentScopes.length === 0) return;
  await pMap(parentScopes, (scope) => sumChildren(db, scope), { concurrency: ROLL_UP_CONCURRENCY });
  await rollUpScopes(db, parentScopes);
}
