import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';

import { SAMPLE_SCHOOL } from '../support/outbox-fakes/sample-report.js';
import { listCollectionNames } from '../support/production-source.js';
import {
  AREA_PATH,
  buildClientDocuments,
  buildDiagnosticsDocument,
  CLAIMS_BY_UID,
} from './support/documents.js';
import { createRulesProject, mergeDocuments } from './support/rules-project.js';

const ALL_USERS = Object.keys(CLAIMS_BY_UID);
const AREA_OFFICIALS = ['officer', 'areaOfficer', 'reviewer'];
const NON_TEACHERS = [...AREA_OFFICIALS, 'outsideOfficer', 'outsideReviewer', 'admin'];

const SERVER_ONLY = {};
const ADMIN_READS = { get: ['admin'], listArea: ['admin'], listAll: ['admin'] };
const REVIEWER_READS = { get: ['reviewer'], listArea: ['reviewer'] };
const OFFICIAL_READS = { get: AREA_OFFICIALS, listArea: AREA_OFFICIALS };

/** Who may run each operation. Every other caller is denied, and so is an unlisted operation. */
const ALLOWED_CALLERS = {
  areas: { get: ALL_USERS, listArea: ALL_USERS, listAll: ALL_USERS },
  auditLog: ADMIN_READS,
  classReports: {
    get: ['teacher', ...AREA_OFFICIALS],
    listArea: AREA_OFFICIALS,
    create: ['teacher'],
    repeatWrite: ['teacher'],
  },
  dailyStats: REVIEWER_READS,
  diagnostics: { ...ADMIN_READS, create: ['teacher'] },
  evaluations: { ...OFFICIAL_READS, create: ['officer'], repeatWrite: ['officer'] },
  loginCodes: SERVER_ONLY,
  monthlyStats: REVIEWER_READS,
  passwordAttempts: SERVER_ONLY,
  photoQuotas: SERVER_ONLY,
  photoUploads: SERVER_ONLY,
  redatedCaptures: SERVER_ONLY,
  schoolActivity: OFFICIAL_READS,
  schoolPeriodStats: REVIEWER_READS,
  schools: {
    get: ['teacher', 'otherTeacher', ...NON_TEACHERS],
    listArea: NON_TEACHERS,
    listAll: NON_TEACHERS,
  },
  uniqueKeys: SERVER_ONLY,
  users: ADMIN_READS,
  visitReports: { ...OFFICIAL_READS, create: ['officer'], repeatWrite: ['officer'] },
  weeklyStats: REVIEWER_READS,
};

// Each collection holds one document of this id in Dhaka; in `schools` it is the teacher's school.
const STORED_ID = SAMPLE_SCHOOL.id;

const OPERATIONS = {
  get: (db, collectionName) => getDocFromServer(doc(db, collectionName, STORED_ID)),
  listArea: (db, collectionName) =>
    getDocsFromServer(
      query(collection(db, collectionName), where('areaPath', 'array-contains', 'dhaka')),
    ),
  listAll: (db, collectionName) => getDocsFromServer(collection(db, collectionName)),
  create: (db, collectionName) => mergeDocuments(db, buildDocuments(collectionName, randomUUID())),
  repeatWrite: (db, collectionName) => updateDoc(doc(db, collectionName, STORED_ID), {}),
  update: (db, collectionName) =>
    updateDoc(doc(db, collectionName, STORED_ID), { note: randomUUID() }),
  delete: (db, collectionName) => deleteDoc(doc(db, collectionName, STORED_ID)),
};

const REVOCATIONS = {
  'is deactivated': (reference) => updateDoc(reference, { active: false }),
  'has stale claims': (reference) => updateDoc(reference, { claimsVersion: 2 }),
  'has no profile': deleteDoc,
};

function buildDocuments(collectionName, id) {
  if (collectionName === 'classReports') return buildClientDocuments('class', id);
  if (collectionName === 'visitReports') return buildClientDocuments('visit', id).slice(0, 1);
  if (collectionName === 'evaluations') return buildClientDocuments('visit', id);
  if (collectionName === 'diagnostics') return [buildDiagnosticsDocument('teacher', id)];
  return [{ path: `${collectionName}/${id}`, data: { uid: 'teacher', areaPath: AREA_PATH } }];
}

const collectionNames = Object.keys(ALLOWED_CALLERS);
const { clients, userDocuments, runAsServer, storeDocuments } = await createRulesProject('matrix');
await storeDocuments(
  collectionNames.flatMap((collectionName) => [
    ...buildDocuments(collectionName, STORED_ID),
    { path: `${collectionName}/${STORED_ID}`, data: { areaPath: AREA_PATH } },
  ]),
);

function listRequests(collectionName, callersByOperation) {
  return Object.entries(callersByOperation).flatMap(([operation, callers]) =>
    callers.map((caller) => ({ caller, operation, collectionName })),
  );
}

function describeRequests(requests) {
  return requests
    .map(({ caller, operation, collectionName }) => `${caller} ${operation} ${collectionName}`)
    .sort();
}

/** Sends `requests` and describes those that the rules allow. */
async function findAllowedRequests(requests) {
  const allowedRequests = [];
  // One at a time for each client, because a denied write restarts its write stream.
  async function sendRequests([caller, db]) {
    for (const request of requests.filter((candidate) => candidate.caller === caller)) {
      await OPERATIONS[request.operation](db, request.collectionName).then(
        () => allowedRequests.push(request),
        (error) => assert.equal(error.code, 'permission-denied'),
      );
    }
  }
  await Promise.all(Object.entries(clients).map(sendRequests));
  return describeRequests(allowedRequests);
}

describe('the access matrix', () => {
  const allCallersByOperation = Object.fromEntries(
    Object.keys(OPERATIONS).map((operation) => [operation, Object.keys(clients)]),
  );

  it('lists every collection that the code names', () => {
    assert.deepEqual(collectionNames.toSorted(), listCollectionNames());
  });

  for (const collectionName of collectionNames) {
    it(`allows on ${collectionName} exactly the listed operations and callers`, async () => {
      assert.deepEqual(
        await findAllowedRequests(listRequests(collectionName, allCallersByOperation)),
        describeRequests(listRequests(collectionName, ALLOWED_CALLERS[collectionName])),
      );
    });
  }

  for (const [description, revokeAccess] of Object.entries(REVOCATIONS)) {
    it(`allows no listed operation to a user who ${description}`, async (t) => {
      t.after(() => storeDocuments(userDocuments));
      await runAsServer((db) =>
        Promise.all(userDocuments.map(({ path }) => revokeAccess(doc(db, path)))),
      );
      const requests = collectionNames.flatMap((collectionName) =>
        listRequests(collectionName, ALLOWED_CALLERS[collectionName]),
      );
      assert.deepEqual(await findAllowedRequests(requests), []);
    });
  }
});
