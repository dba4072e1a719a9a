// An unreceived report has no `status`, and Firestore cannot query for a missing field. But a count
// costs one read per 1,000 documents, so the search compares counts over ranges of ids, and reads
// only a small range whose counts differ.
import { FieldPath } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { RECEIVED_STATUSES, REPORT_KINDS } from '../../domain/index.js';

const HEX_DIGITS = [...'0123456789abcdef'];
const MAX_SCAN_SIZE = 100;
// Keeps one count far from Firestore's deadline of 60 s.
const MAX_COUNT = 500_000;
// Ends the splitting of ids that are not hexadecimal, which no prefix separates.
const MAX_PREFIX_LENGTH = 8;

const DOCUMENT_TYPES = [
  ...Object.values(REPORT_KINDS),
  { collection: 'evaluations', authorField: 'officerId' },
];

// The outer parts keep the range's bounds, so ids that are not uuids also fall into a part.
function splitRange({ prefix, startId, endId }) {
  const bounds = [startId, ...HEX_DIGITS.slice(1).map((digit) => prefix + digit), endId];
  return HEX_DIGITS.map((digit, index) => ({
    prefix: prefix + digit,
    startId: bounds[index],
    endId: bounds[index + 1],
  }));
}

/** Sixteen ranges that cover every document id, one for each first digit of a uuid. */
export const ID_RANGES = splitRange({ prefix: '', startId: null, endId: null });

function buildRangeQuery(collection, { startId, endId }) {
  const query = startId ? collection.where(FieldPath.documentId(), '>=', startId) : collection;
  return endId ? query.where(FieldPath.documentId(), '<', endId) : query;
}

async function countDocuments(query) {
  return (await query.limit(MAX_COUNT).count().get()).data().count;
}

async function scanRange(collection, range) {
  const { docs } = await buildRangeQuery(collection, range).limit(MAX_SCAN_SIZE).get();
  return docs.filter((report) => !report.get('status'));
}

async function searchParts(collection, range) {
  if (range.prefix.length === MAX_PREFIX_LENGTH) return scanRange(collection, range);
  const searchPart = (part) => findUnreceivedReports(collection, part);
  return (await pMap(splitRange(range), searchPart, { concurrency: 4 })).flat();
}

/** Returns the snapshots of the unreceived reports of `collection` in one of `ID_RANGES`. */
export async function findUnreceivedReports(collection, range) {
  const query = buildRangeQuery(collection, range);
  const totalCount = await countDocuments(query);
  if (totalCount === 0) return [];
  if (totalCount === MAX_COUNT) return searchParts(collection, range);

  const receivedCount = await countDocuments(query.where('status', 'in', RECEIVED_STATUSES));
  if (receivedCount === totalCount) return [];
  if (totalCount > MAX_SCAN_SIZE) return searchParts(collection, range);
  return scanRange(collection, range);
}

/** Deletes the report and evaluation that user `uid` wrote as `reportId`, unless they are received. */
export async function deleteUnreceivedDocuments(db, transaction, { uid, reportId }) {
  const documents = await transaction.getAll(
    ...DOCUMENT_TYPES.map(({ collection }) => db.collection(collection).doc(reportId)),
  );
  for (const [index, document] of documents.entries()) {
    const isAuthor = document.get(DOCUMENT_TYPES[index].authorField) === uid;
    if (isAuthor && !document.get('receivedAt')) transaction.delete(document.ref);
  }
}
