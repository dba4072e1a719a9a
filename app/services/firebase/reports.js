import { REPORT_KINDS } from '@pathchitra/functions/domain';
import { doc, limit, query, startAfter } from 'firebase/firestore';

import {
  fetchCount,
  fetchRecord,
  fetchRecords,
  subscribeToRecord,
  subscribeToRecords,
} from './queries.js';
import { buildReportQuery, getReportCursor, listFilterKinds } from './report-queries.js';

export const REPORT_PAGE_SIZE = 20;

function addKind(records, kind) {
  return records.map((record) => ({ ...record, kind }));
}

/** Merges lists in the order that Firestore gives each of them: by time, then by id, descending. */
function mergeNewestFirst(reportLists, filter) {
  return reportLists.flat().sort((leftReport, rightReport) => {
    const left = getReportCursor(leftReport, filter);
    const right = getReportCursor(rightReport, filter);
    return right.timeMs - left.timeMs || (left.id < right.id ? 1 : -1);
  });
}

/**
 * Reads received class and visit reports as one list, newest first. Each record has a `kind`.
 * A `filter` is a `ReportFilter` (report-queries.js).
 */
export function createReportsService({ db }) {
  /** Returns `{ items, nextCursor }`; `nextCursor` is null on the last page. */
  async function fetchPage(filter, { cursor = null, pageSize = REPORT_PAGE_SIZE } = {}) {
    // One extra document tells whether another page follows.
    const pageConstraints = [limit(pageSize + 1)];
    if (cursor) pageConstraints.push(startAfter(new Date(cursor.timeMs), cursor.id));

    const reportLists = await Promise.all(
      listFilterKinds(filter).map(async (kind) => {
        const pageQuery = query(buildReportQuery(db, kind, filter), ...pageConstraints);
        return addKind(await fetchRecords(pageQuery), kind);
      }),
    );
    const reports = mergeNewestFirst(reportLists, filter);
    const items = reports.slice(0, pageSize);
    const nextCursor = reports.length > pageSize ? getReportCursor(items.at(-1), filter) : null;
    return { items, nextCursor };
  }

  /** Calls `onData` with the newest `count` reports, once every collection has answered. */
  function subscribeToLatest(filter, count, onData, onError) {
    const kinds = listFilterKinds(filter);
    const reportsByKind = new Map();

    function publishReports() {
      if (reportsByKind.size < kinds.length) return;
      onData(mergeNewestFirst([...reportsByKind.values()], filter).slice(0, count));
    }

    const unsubscribeFunctions = kinds.map((kind) =>
      subscribeToRecords(
        query(buildReportQuery(db, kind, filter), limit(count)),
        (records) => {
          reportsByKind.set(kind, addKind(records, kind));
          publishReports();
        },
        onError,
      ),
    );
    if (kinds.length === 0) publishReports();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  /** Calls `onData` with a report after every change, or with null while it is not received. */
  function subscribeToReport({ kind, reportId }, onData, onError) {
    return subscribeToRecord(
      doc(db, REPORT_KINDS[kind].collection, reportId),
      (record) => onData(record?.status ? { ...record, kind } : null),
      onError,
    );
  }

  /** The rules deny a missing document, so call this only for a visit with a class in progress. */
  function fetchEvaluation(reportId) {
    return fetchRecord(doc(db, 'evaluations', reportId));
  }

  async function countReports(filter) {
    const counts = await Promise.all(
      listFilterKinds(filter).map((kind) => fetchCount(buildReportQuery(db, kind, filter))),
    );
    return counts.reduce((sum, count) => sum + count, 0);
  }

  return { fetchPage, subscribeToLatest, subscribeToReport, fetchEvaluation, countReports };
}
