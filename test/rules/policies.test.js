import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import {
  buildClientDocuments,
  buildDiagnosticsDocument,
  buildReceiptDocuments,
  CLAIMS_BY_UID,
} from './support/documents.js';
import { createRulesProject, mergeDocuments } from './support/rules-project.js';

const { clients, createClient, storeDocuments } = await createRulesProject('policies');
await storeDocuments(
  ['class', 'visit'].flatMap((kind) => [
    ...buildClientDocuments(kind, 'unreceived'),
    ...buildClientDocuments(kind, 'received'),
    ...buildReceiptDocuments(kind, 'received'),
  ]),
);

const fetchDocument = (db, path) => getDocFromServer(doc(db, path));
const fetchList = (db, name, ...constraints) =>
  getDocsFromServer(query(collection(db, name), ...constraints));
const filterByAreas = (...areaIds) => where('areaPath', 'array-contains-any', areaIds);
const createReassignedClient = (uid, changes) =>
  createClient(uid, { ...CLAIMS_BY_UID[uid], ...changes });

const VISIT_OWNERSHIP = { kind: 'visit', owner: 'officer', colleague: 'areaOfficer' };
const REPORT_COLLECTIONS = {
  classReports: { kind: 'class', owner: 'teacher', colleague: 'colleague', edit: { topic: 'New' } },
  visitReports: { ...VISIT_OWNERSHIP, edit: { activeMmcCount: 1 } },
  evaluations: { ...VISIT_OWNERSHIP, edit: { 'scores.timeUse': 5 } },
};

for (const [name, { kind, owner, colleague, edit }] of Object.entries(REPORT_COLLECTIONS)) {
  describe(`a document of ${name}`, () => {
    const db = clients[owner];
    const ownerField = `${owner}Id`;
    const isInCollection = ({ path }) => path.startsWith(`${name}/`);
    const serverFields = buildReceiptDocuments(kind, 'unreceived').find(isInCollection).data;

    function createDocument(changeData = (data) => data) {
      const documents = buildClientDocuments(kind, randomUUID());
      const document = documents.find(isInCollection);
      document.data = changeData(document.data);
      return mergeDocuments(db, documents);
    }

    it("is created in its author's name, not in a colleague's", async () => {
      await assertSucceeds(createDocument());
      await assertFails(createDocument((data) => ({ ...data, [ownerField]: colleague })));
    });

    it('is created with all of its client fields, not with fewer', async () => {
      await assertSucceeds(createDocument());
      await assertFails(createDocument(({ formatVersion, ...data }) => data));
    });

    it('is created without server fields, not with any of them', async () => {
      await assertSucceeds(createDocument());
      for (const [field, value] of Object.entries(serverFields)) {
        await assertFails(createDocument((data) => ({ ...data, [field]: value })));
      }
    });

    it('takes an empty update, but none that adds a server field', async () => {
      await assertSucceeds(updateDoc(doc(db, name, 'unreceived'), {}));
      for (const [field, value] of Object.entries(serverFields)) {
        await assertFails(updateDoc(doc(db, name, 'unreceived'), { [field]: value }));
      }
    });

    for (const reportId of ['unreceived', 'received']) {
      it(`can be sent again but not edited while it is ${reportId}`, async () => {
        await assertSucceeds(mergeDocuments(db, buildClientDocuments(kind, reportId)));
        await assertFails(updateDoc(doc(db, name, reportId), edit));
      });
    }

    it('is sent again by a merge, not by an overwrite that drops its receipt', async () => {
      const { path, data } = buildClientDocuments(kind, 'received').find(isInCollection);
      await assertSucceeds(setDoc(doc(db, path), data, { merge: true }));
      await assertFails(setDoc(doc(db, path), data));
    });

    it('is sent again by its author, not by a colleague', async () => {
      const documents = buildClientDocuments(kind, 'unreceived').filter(isInCollection);
      await assertSucceeds(mergeDocuments(db, documents));
      await assertFails(mergeDocuments(clients[colleague], documents));
    });

    it('cannot be taken over by a colleague', async () => {
      const claimDocument = (uid) =>
        updateDoc(doc(clients[uid], name, 'unreceived'), { [ownerField]: uid });
      await assertSucceeds(claimDocument(owner));
      await assertFails(claimDocument(colleague));
    });

    it("is listed by its author's id for the author only", async () => {
      await assertSucceeds(fetchList(db, name, where(ownerField, '==', owner)));
      await assertFails(fetchList(clients[colleague], name, where(ownerField, '==', owner)));
    });

    it("is hidden from the area's reviewer until it is received", async () => {
      await assertSucceeds(fetchDocument(clients.reviewer, `${name}/received`));
      await assertFails(fetchDocument(clients.reviewer, `${name}/unreceived`));
    });

    it('stays readable by an author who is transferred, not by one who becomes admin', async () => {
      const transfer = { schoolId: 'school-2', areaIds: ['gazipur'] };
      const path = `${name}/received`;
      await assertSucceeds(fetchDocument(createReassignedClient(owner, transfer), path));
      await assertFails(fetchDocument(createReassignedClient(owner, { role: 'admin' }), path));
    });
  });
}

describe("a district's reviewer", () => {
  const db = clients.reviewer;

  it('reads a report but cannot write a review on it', async () => {
    for (const path of ['classReports/received', 'visitReports/received']) {
      await assertSucceeds(fetchDocument(db, path));
      await assertFails(updateDoc(doc(db, path), { status: 'accepted', reviewerId: 'reviewer' }));
    }
  });

  it("lists the district's reports, not those of its division", async () => {
    await assertSucceeds(fetchList(db, 'classReports', filterByAreas('dhaka')));
    await assertFails(fetchList(db, 'classReports', filterByAreas('dhaka-division')));
  });

  it('counts reports of the district, not together with another district', async () => {
    const countReports = (...areaIds) =>
      getCountFromServer(query(collection(db, 'classReports'), filterByAreas(...areaIds)));
    await assertSucceeds(countReports('dhaka'));
    await assertFails(countReports('dhaka', 'gazipur'));
  });

  it("lists an upazila's reports only within the district", async () => {
    const upazilaFilter = where('upazilaId', '==', 'savar');
    await assertSucceeds(fetchList(db, 'classReports', filterByAreas('dhaka'), upazilaFilter));
    await assertFails(fetchList(db, 'classReports', upazilaFilter));
  });

  it('queries a collection, not a collection group', async () => {
    const areaFilter = filterByAreas('dhaka');
    await assertSucceeds(fetchList(db, 'dailyStats', areaFilter));
    await assertFails(getDocsFromServer(query(collectionGroup(db, 'dailyStats'), areaFilter)));
  });
});

describe('a user document', () => {
  const CHANGED_RIGHTS = {
    role: 'reviewer',
    areaIds: ['dhaka-division'],
    schoolId: 'school-3',
    active: false,
    claimsVersion: 2,
  };

  for (const [field, value] of Object.entries(CHANGED_RIGHTS)) {
    it(`is read by its user, who cannot write its ${field} even as an admin`, async () => {
      for (const uid of ['teacher', 'officer', 'reviewer', 'admin']) {
        await assertSucceeds(fetchDocument(clients[uid], `users/${uid}`));
        await assertFails(updateDoc(doc(clients[uid], 'users', uid), { [field]: value }));
      }
    });
  }

  it('is read by its deactivated user, who cannot reactivate it', async () => {
    await storeDocuments([{ path: 'users/retired', data: { active: false, claimsVersion: 2 } }]);
    const db = createClient('retired', CLAIMS_BY_UID.admin);
    await assertSucceeds(fetchDocument(db, 'users/retired'));
    await assertFails(updateDoc(doc(db, 'users/retired'), { active: true, claimsVersion: 1 }));
  });

  it('is looked up, but not created, by an account without claims', async () => {
    const db = createClient('unregistered');
    await assertSucceeds(fetchDocument(db, 'users/unregistered'));
    await assertFails(setDoc(doc(db, 'users/unregistered'), { role: 'admin', active: true }));
  });
});

describe('diagnostics', () => {
  const sendDiagnostics = (uid, changes) =>
    mergeDocuments(clients[uid], [buildDiagnosticsDocument(uid, randomUUID(), changes)]);

  it("are sent by every role in the user's own name only", async () => {
    for (const uid of ['teacher', 'officer', 'reviewer', 'admin']) {
      await assertSucceeds(sendDiagnostics(uid));
      await assertFails(sendDiagnostics(uid, { userId: 'colleague' }));
    }
  });

  for (const [description, changes] of Object.entries({
    "a role that is not the user's": { role: 'reviewer' },
    "a time that is not the server's": { createdAt: new Date(0) },
    'more than 20 error codes': { errorCodes: Array(21).fill('timeout') },
    'a position': { lat: 23.85, lng: 90.26 },
  })) {
    it(`cannot hold ${description}`, async () => {
      await assertSucceeds(sendDiagnostics('teacher', { errorCodes: Array(20).fill('timeout') }));
      await assertFails(sendDiagnostics('teacher', changes));
    });
  }
});
