import { FieldValue } from 'firebase-admin/firestore';

import {
  buildSearchTokens,
  FORMAT_VERSION,
  listChanges,
  normalizeSearchText,
  pickChangedFields,
} from '../../domain/index.js';
import { createRandomId } from './random-id.js';

function pickSchoolFields({ eiin, name, nameBn = null, level, mmcCount, lat = null, lng = null }) {
  return { eiin, name, nameBn, level, mmcCount, lat, lng };
}

function buildSchoolData(fields, areaPath) {
  const [, districtId, areaId] = areaPath;
  return {
    ...fields,
    areaId,
    districtId,
    areaPath,
    sortName: normalizeSearchText(fields.name),
    searchTokens: buildSearchTokens([fields.eiin, fields.name, fields.nameBn]),
    updatedAt: FieldValue.serverTimestamp(),
  };
}

function buildActivityData({ eiin, name, nameBn, level, mmcCount }, areaPath) {
  const [, districtId, upazilaId] = areaPath;
  const updatedAt = FieldValue.serverTimestamp();
  return { eiin, name, nameBn, level, mmcCount, areaPath, districtId, upazilaId, updatedAt };
}

function buildMmcCountHistory(school, mmcCount, nowMs) {
  const history = [...school.mmcCountHistory];
  if (mmcCount !== school.mmcCount) history.push({ mmcCount: school.mmcCount, endedAtMs: nowMs });
  return history.map((entry) => ({ mmcCount: entry.mmcCount, endedAt: new Date(entry.endedAtMs) }));
}

/** Builds a new school's `{ id, school, activity, changes }` for `writeNewSchool`. */
export function buildSchoolDocuments({ fields, upazila, nowMs }) {
  const schoolFields = pickSchoolFields(fields);
  return {
    id: createRandomId(),
    changes: listChanges({}, { ...schoolFields, areaId: upazila.areaPath.at(-1) }),
    school: {
      formatVersion: FORMAT_VERSION,
      ...buildSchoolData(schoolFields, upazila.areaPath),
      mmcCountHistory: [],
      teacherCount: 0,
      isClosed: false,
      closedAt: null,
      lastVisitAt: null,
      createdAt: new Date(nowMs),
    },
    activity: {
      formatVersion: FORMAT_VERSION,
      ...buildActivityData(schoolFields, upazila.areaPath),
      isClosed: false,
      lastReportAt: null,
      lastVisit: null,
    },
  };
}

/**
 * Builds `{ id, school, activity, changes }` for `writeSchoolUpdate`. Whatever `fields` omits
 * keeps its value in the record `school`, and so does the area when `upazila` is omitted.
 */
export function buildSchoolUpdate({ school, fields, upazila, nowMs }) {
  const schoolFields = pickSchoolFields({ ...school, ...pickChangedFields(school, fields) });
  const { areaPath } = upazila ?? school;
  return {
    id: school.id,
    changes: listChanges(school, { ...schoolFields, areaId: areaPath.at(-1) }),
    school: {
      ...buildSchoolData(schoolFields, areaPath),
      mmcCountHistory: buildMmcCountHistory(school, schoolFields.mmcCount, nowMs),
    },
    activity: buildActivityData(schoolFields, areaPath),
  };
}

/** Builds the update, for `writeSchoolUpdate`, that closes or reopens a school. */
export function buildClosureUpdate({ school, isClosed, nowMs }) {
  const updatedAt = FieldValue.serverTimestamp();
  return {
    id: school.id,
    changes: listChanges(school, { isClosed }),
    school: { isClosed, closedAt: isClosed ? new Date(nowMs) : null, updatedAt },
    activity: { isClosed, updatedAt },
  };
}
