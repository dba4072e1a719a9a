import {
  diagnosticsRecordSchema,
  listQueryTokens,
  normalizePhoneNumber,
  normalizeSearchText,
  parseEiin,
} from '@pathchitra/functions/domain';
import {
  collection,
  documentId,
  FieldPath,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';

import { fetchRecords } from './queries.js';

const DEFAULT_PAGE_SIZE = 25;

/** The constraints of each `status` filter of the school list. */
export const SCHOOL_STATUS_CONSTRAINTS = {
  open: [where('isClosed', '==', false)],
  closed: [where('isClosed', '==', true)],
  withoutTeacher: [where('isClosed', '==', false), where('teacherCount', '==', 0)],
  withoutPosition: [where('isClosed', '==', false), where('lat', '==', null)],
};

const NAME_ORDER = {
  constraints: [orderBy('sortName'), orderBy(documentId())],
  getCursor: (record) => [record.sortName, record.id],
  buildStart: (cursor) => startAfter(...cursor),
};

// Without a sort field, Firestore merges its automatic indexes for any number of search words.
const ID_ORDER = {
  constraints: [orderBy(documentId())],
  getCursor: (record) => [record.id],
  buildStart: (cursor) => startAfter(...cursor),
};

const NEWEST_FIRST_ORDER = {
  constraints: [orderBy('createdAt', 'desc'), orderBy(documentId(), 'desc')],
  getCursor: (record) => [record.createdAtMs, record.id],
  buildStart: ([createdAtMs, id]) => startAfter(new Date(createdAtMs), id),
};

/** Drops the search tokens of a school or user record, which only queries need. */
export function omitSearchTokens({ searchTokens, ...record }) {
  return record;
}

async function fetchPage(filteredQuery, order, { cursor, pageSize = DEFAULT_PAGE_SIZE } = {}) {
  const start = cursor ? [order.buildStart(cursor)] : [];
  const records = await fetchRecords(
    query(filteredQuery, ...order.constraints, ...start, limit(pageSize + 1)),
  );
  const items = records.slice(0, pageSize).map(omitSearchTokens);
  return { items, nextCursor: records.length > pageSize ? order.getCursor(items.at(-1)) : null };
}

function buildEqualities(valuesByField) {
  return Object.entries(valuesByField)
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([field, value]) => where(field, '==', value));
}

// A number that is typed in groups, such as `+880 1712-34`, is one search word.
function joinDigitGroups(text) {
  const compactText = normalizeSearchText(text).replace(/[\s()-]/g, '');
  return /^\+?\d+$/.test(compactText) ? compactText.replace(/^\+88|^88(?=01\d{3})/, '') : text;
}

function fetchMatchingPage(filteredQuery, text, paging) {
  const wordConstraints = listQueryTokens(joinDigitGroups(text)).map((token) =>
    where(new FieldPath('searchTokens', token), '==', true),
  );
  const order = wordConstraints.length > 0 ? ID_ORDER : NAME_ORDER;
  return fetchPage(query(filteredQuery, ...wordConstraints), order, paging);
}

/** Returns a page of the schools whose EIIN or names start with every word of `text`. */
export function fetchSchoolPage(db, { text = '', level, areaId, status }, paging) {
  const schools = query(
    collection(db, 'schools'),
    ...buildEqualities({ level }),
    ...(areaId ? [where('areaPath', 'array-contains', areaId)] : []),
    ...(SCHOOL_STATUS_CONSTRAINTS[status] ?? []),
  );
  return fetchMatchingPage(schools, text, paging);
}

/** Returns a page of users by words of their name, by username or phone, or by a school's EIIN. */
export async function fetchUserPage(db, { text = '', role, schoolId, active }, paging) {
  const users = query(collection(db, 'users'), ...buildEqualities({ role, schoolId, active }));

  const phone = normalizePhoneNumber(text);
  if (phone) return fetchPage(query(users, where('phone', '==', phone)), ID_ORDER, paging);

  const eiin = parseEiin(text);
  const [school] = eiin
    ? await fetchRecords(query(collection(db, 'schools'), where('eiin', '==', eiin)))
    : [];
  if (school) {
    return fetchPage(query(users, where('schoolId', '==', school.id)), NAME_ORDER, paging);
  }

  return fetchMatchingPage(users, text, paging);
}

/** Returns a page of the audit log, optionally of one `subjectType` or one `subjectId`. */
export function fetchAuditPage(db, { subjectType, subjectId }, paging) {
  const entries = query(collection(db, 'auditLog'), ...buildEqualities({ subjectType, subjectId }));
  return fetchPage(entries, NEWEST_FIRST_ORDER, paging);
}

/** Returns a page of the diagnostics that users have sent, optionally of one `userId`. */
export async function fetchDiagnosticsPage(db, { userId }, paging) {
  const diagnostics = query(collection(db, 'diagnostics'), ...buildEqualities({ userId }));
  const page = await fetchPage(diagnostics, NEWEST_FIRST_ORDER, paging);
  return { ...page, items: page.items.map((record) => diagnosticsRecordSchema.parse(record)) };
}
