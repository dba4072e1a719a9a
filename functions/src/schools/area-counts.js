import { FieldValue } from 'firebase-admin/firestore';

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
