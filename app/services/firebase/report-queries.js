import { RECEIVED_STATUSES, REPORT_KINDS } from '@pathchitra/functions/domain';
import {
  collection,
  documentId,
  endAt,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';

import { buildAreaConstraints } from './queries.js';

const DEFAULT_ORDER_FIELD = 'capturedAt';

/**
 * @typedef {object} ReportFilter The rules require `teacherId`, `officerId` or `ownAreaIds`.
 * @property {'class' | 'visit'} [kind]
 * @property {string} [teacherId]
 * @property {string} [officerId]
 * @property {string[]} [ownAreaIds]
 * @property {{ id: string, type: string }} [area] One area within `ownAreaIds`.
 * @property {string} [schoolId]
 * @property {string} [level]
 * @property {string} [contentType]
 * @property {'sent' | 'accepted' | 'flagged'} [status]
 * @property {string} [badge] One of `BADGES`, or 'any'.
 * @property {number} [fromMs] Inclusive bound on `orderField`.
 * @property {number} [toMs] Exclusive bound on `orderField`.
 * @property {'capturedAt' | 'receivedAt'} [orderField]
 */

/** Lists the report kinds, and so the collections, that can match a filter. */
export function listFilterKinds(filter) {
  const allKinds = Object.keys(REPORT_KINDS);
  const authorKind = allKinds.find((kind) => filter[REPORT_KINDS[kind].authorField]);
  const kinds = authorKind ? [authorKind] : allKinds;
  return kinds.filter((kind) => !filter.kind || kind === filter.kind);
}

/** Returns a report's position in the order of a filter. The id orders reports of equal time. */
export function getReportCursor(report, filter) {
  return { timeMs: report[`${filter.orderField ?? DEFAULT_ORDER_FIELD}Ms`], id: report.id };
}

// Every condition is an equality, so Firestore can serve any combination by merging one
// two-field index per condition.
function buildEqualityConstraints(filter) {
  const { teacherId, officerId, schoolId, level, contentType, status, badge } = filter;
  const valuesByField = {
    teacherId,
    officerId,
    schoolId,
    contentType,
    status,
    'schoolSnapshot.level': level,
  };
  if (badge) valuesByField[`hasBadge.${badge}`] = true;
  return Object.entries(valuesByField)
    .filter(([, value]) => value)
    .map(([field, value]) => where(field, '==', value));
}

// Only the server writes `areaPath` and `status`, so either excludes unreceived documents.
function buildScopeConstraints({ ownAreaIds, area, status }) {
  if (ownAreaIds) return buildAreaConstraints({ ownAreaIds, area });
  return status ? [] : [where('status', 'in', RECEIVED_STATUSES)];
}

// Cursors, because Firestore does not document index merging for range filters. A page's own
// `startAfter` replaces this one.
function buildTimeCursors({ fromMs, toMs }) {
  const cursors = [];
  if (Number.isFinite(toMs)) cursors.push(startAfter(new Date(toMs)));
  if (Number.isFinite(fromMs)) cursors.push(endAt(new Date(fromMs)));
  return cursors;
}

/** Builds the query for the received reports of one kind that match a filter, newest first. */
export function buildReportQuery(db, kind, filter) {
  return query(
    collection(db, REPORT_KINDS[kind].collection),
    ...buildScopeConstraints(filter),
    ...buildEqualityConstraints(filter),
    orderBy(filter.orderField ?? DEFAULT_ORDER_FIELD, 'desc'),
    orderBy(documentId(), 'desc'),
    ...buildTimeCursors(filter),
  );
}
