import { FieldValue } from 'firebase-admin/firestore';

import { FORMAT_VERSION, SCHOOL_LEVELS } from '../../domain/index.js';
import { DISTRICTS, DIVISIONS } from '../imports/geography.js';

function createZeroCounts() {
  return Object.fromEntries(SCHOOL_LEVELS.map((level) => [level, 0]));
}

/** Builds the data of a new area. `parent` needs only its `areaPath`; a division has none. */
export function buildAreaDocument({ id, name, nameBn = null, type, parent, aliases = [] }) {
  const parentPath = parent?.areaPath ?? [];
  return {
    formatVersion: FORMAT_VERSION,
    name,
    nameBn,
    type,
    parentId: parentPath.at(-1) ?? null,
    areaPath: [...parentPath, id],
    aliases,
    schoolCount: createZeroCounts(),
    registeredMmcCount: createZeroCounts(),
    updatedAt: FieldValue.serverTimestamp(),
  };
}

/** Creates each division and district that does not exist yet. */
export async function ensureGeography({ db }) {
  const areas = [
    ...DIVISIONS.map((division) => ({ ...division, type: 'division' })),
    ...DISTRICTS.map((district) => ({
      ...district,
      type: 'district',
      parent: { areaPath: [district.divisionId] },
    })),
  ];
  const references = areas.map((area) => db.collection('areas').doc(area.id));

  await db.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...references);
    snapshots.forEach((snapshot, index) => {
      if (!snapshot.exists) transaction.create(snapshot.ref, buildAreaDocument(areas[index]));
    });
  });
}
