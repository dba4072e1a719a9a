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
    retry: ['teacher'],
  },
  dailyStats: REVIEWER_READS,
  diagnostics: { ...ADMIN_READS, create: ['teacher'] },
  evaluations: { ...OFFICIAL_READS, create: ['officer'], retry: ['officer'] },
  loginCodes: SERVER_ONLY,
  monthlyStats: REVIEWER_READS,
  passwordAttempts: SERVER_ONLY,
  photoQuotas: SERVER_ONLY,
  photoUploads: SERVER_ONLY,
  redatedCaptures: SERVER_ONLY,
  schoolActivity: OFFICIAL_READS,
  schoolPeriodStats: REVIEWER_READS,
  schools: {
    get: ['teacher', 'colleague', ...NON_TEACHERS],
    listArea: NON_TEACHERS,
    listAll: NON_TEACHERS,
  },
  uniqueKeys: SERVER_ONLY,
  users: ADMIN_READS,
  visitReports: { ...OFFICIAL_READS, create: ['officer'], retry: ['officer'] },
  weeklyStats: REVIEWER_READS,
};

// Each collection holds one document of this id in Dhaka; in `schools` it is the teacher's school.
const STORED_ID = SAMPLE_SCHOOL.id;

const OPERATIONS = {
  get: (db, name) => getDocFromServer(doc(db, name, STORED_ID)),
  listArea: (db, name) =>
    getDocsFromServer(query(collection(db, name), where('areaPath', 'array-contains', 'dhaka'))),
  listAll: (db, name) => getDocsFromServer(collection(db, name)),
  create: (db, name) => mergeDocuments(db, buildDocuments(name, randomUUID())),
  retry: (db, name) => updateDoc(doc(db, name, STORED_ID), {}),
  update: (db, name) => updateDoc(doc(db, name, STORED_ID), { note: randomUUID() }),
  delete: (db, name) => deleteDoc(doc(db, name, STORED_ID)),
};

const REVOCATIONS = {
  'is deactivated': (reference) => updateDoc(reference, { active: false }),
  'has stale claims': (reference) => updateDoc(reference, { claimsVersion: 2 }),
  'has no profile': deleteDoc,
};

function buildDocuments(name, id) {
  if (name === 'classReports') return buildClientDocuments('class', id);
  if (name === 'visitReports') return buildClientDocuments('visit', id).slice(0, 1);
  if (name === 'evaluations') return buildClientDocuments('visit', id);
  if (name === 'diagnostics') return [buildDiagnosticsDocument('teacher', id)];
  return [{ path: `${name}/${id}`, data: { uid: 'teacher', areaPath: AREA_PATH } }];
}

const collectionNames = Object.keys(ALLOWED_CALLERS);
const { clients, userDocuments, runAsServer, storeDocuments } = await createRulesProject('matrix');
await storeDocuments(
  collectionNames.flatMap((name) => [
    ...buildDocuments(name, STORED_ID),
    { path: `${name}/${STORED_ID}`, data: { areaPath: AREA_PATH } },
  ]),
);

function listRequests(name, callersByOperation) {
  return Object.entries(callersByOperation).flatMap(([operation, callers]) =>
    callers.map((caller) => ({ caller, operation, name })),
  );
}

function describeRequests(requests) {
  return requests.map(({ caller, operation, name }) => `${caller} ${operation} ${name}`).sort();
}

/** Sends `requests` and describes those that the rules allow. */
async function findAllowedRequests(requests) {
  const allowedRequests = [];
  // One at a time for each client, because a denied write restarts its write stream.
  async function sendRequests([caller, db]) {
    for (const request of requests.filter((candidate) => candidate.caller === caller)) {
      await OPERATIONS[request.operation](db, request.name).then(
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

  for (const name of collectionNames) {
    it(`opens ${name} to exactly the listed callers`, async () => {
      assert.deepEqual(
        await findAllowedRequests(listRequests(name, allCallersByOperation)),
        describeRequests(listRequests(name, ALLOWED_CALLERS[name])),
      );
    });
  }

  for (const [description, revokeAccess] of Object.entries(REVOCATIONS)) {
    it(`allows none of it to a user who ${description}`, async (context) => {
      context.after(() => storeDocuments(userDocuments));
      await runAsServer((db) =>
        Promise.all(userDocuments.map(({ path }) => revokeAccess(doc(db, path)))),
      );
      const requests = collectionNames.flatMap((name) => listRequests(name, ALLOWED_CALLERS[name]));
      assert.deepEqual(await findAllowedRequests(requests), []);
    });
  }
});
