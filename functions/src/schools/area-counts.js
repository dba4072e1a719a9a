import { FieldValue } from 'firebase-admin/firestore';

import { SCHOOL_LEVELS, toRecord } from '../../domain/index.js';

// An `in` filter takes at most 30 values.
const UPAZILAS_PER_TRANSACTION = 30;

/** Returns what a school adds to its areas' counts, or removes from them when `sign` is -1. */
export function getCountChange({ areaPath, level, mmcCount, isClosed }, sign) {
  const schoolCount = isClosed ? 0 : sign;
  return { areaPath, level, schoolCount, registeredMmcCount: schoolCount * mmcCount };
}

function sumByArea(countChanges) {
  const sumsByAreaId = {};
  for (const { areaPath, level, ...counts } of countChanges) {
    for (const areaId of areaPath) {
      const sums = (sumsByAreaId[areaId] ??= {});
      for (const [countName, count] of Object.entries(counts)) {
        const fieldPath = `${countName}.${level}`;
        sums[fieldPath] = (sums[fieldPath] ?? 0) + count;
      }
    }
  }
  return sumsByAreaId;
}

/** Applies count changes to every area on their paths, with increments, so none is lost. */
export function writeCountChanges(db, transaction, countChanges) {
  for (const [areaId, sums] of Object.entries(sumByArea(countChanges))) {
    const increments = Object.entries(sums)
      .filter(([, sum]) => sum !== 0)
      .map(([fieldPath, sum]) => [fieldPath, FieldValue.increment(sum)]);
    if (increments.length === 0) continue;
    transaction.update(db.collection('areas').doc(areaId), {
      ...Object.fromEntries(increments),
      updatedAt: FieldValue.serverTimestamp(),
    });
  }
}

function listCountRemovals(upazila) {
  return SCHOOL_LEVELS.map((level) => ({
    areaPath: upazila.areaPath,
    level,
    schoolCount: -upazila.schoolCount[level],
    registeredMmcCount: -upazila.registeredMmcCount[level],
  }));
}

async function recountUpazilas(db, transaction, upazilaIds) {
  const schools = await transaction.get(
    db
      .collection('schools')
      .where('areaId', 'in', upazilaIds)
      .select('areaPath', 'level', 'mmcCount', 'isClosed'),
  );
  const upazilas = await transaction.getAll(
    ...upazilaIds.map((id) => db.collection('areas').doc(id)),
  );
  writeCountChanges(db, transaction, [
    ...upazilas.map(toRecord).flatMap(listCountRemovals),
    ...schools.docs.map((snapshot) => getCountChange(snapshot.data(), 1)),
  ]);
}

/**
 * Counts the schools of the given upazilas after bulk writes, and corrects their districts and
 * divisions by the difference.
 */
export async function recomputeAreaCounts({ db }, upazilaIds) {
  const distinctIds = [...new Set(upazilaIds)];
  for (let start = 0; start < distinctIds.length; start += UPAZILAS_PER_TRANSACTION) {
    const ids = distinctIds.slice(start, start + UPAZILAS_PER_TRANSACTION);
    await db.runTransaction((transaction) => recountUpazilas(db, transaction, ids));
  }
}
