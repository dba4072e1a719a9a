import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { ROLES } from '@pathchitra/functions/domain';
import {
  collection,
  collectionGroup,
  doc,
  getCountFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { buildClientDocuments, buildReceiptDocuments, CLAIMS_BY_UID } from './support/documents.js';
import { createRulesProject, fetchDocument, mergeDocuments } from './support/rules-project.js';

const { clients, createClient, storeDocuments } = await createRulesProject('reports');
await storeDocuments(
  ['class', 'visit'].flatMap((kind) => [
    ...buildClientDocuments(kind, 'unreceived'),
    ...buildClientDocuments(kind, 'received'),
    ...buildReceiptDocuments(kind, 'received'),
  ]),
);

const fetchList = (db, name, ...constraints) =>
  getDocsFromServer(query(collection(db, name), ...constraints));
const filterByAreas = (...areaIds) => where('areaPath', 'array-contains-any', areaIds);
const createReassignedClient = (uid, changes) =>
  createClient(uid, { ...CLAIMS_BY_UID[uid], ...changes });

const VISIT_OWNERSHIP = { kind: 'visit', owner: 'officer', otherUser: 'areaOfficer' };
const REPORT_COLLECTIONS = {
  classReports: {
    kind: 'class',
    owner: 'teacher',
    otherUser: 'otherTeacher',
    edit: { topic: 'New' },
  },
  visitReports: { ...VISIT_OWNERSHIP, edit: { activeMmcCount: 1 } },
  evaluations: { ...VISIT_OWNERSHIP, edit: { 'scores.timeUse': 5 } },
};

for (const [name, { kind, owner, otherUser, edit }] of Object.entries(REPORT_COLLECTIONS)) {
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

    it("is created with its author's id, not with another user's", async () => {
      await assertSucceeds(createDocument());
      await assertFails(createDocument((data) => ({ ...data, [ownerField]: otherUser })));
    });

    it(`is created by any ${owner}, and by no other role`, async () => {
      const createOwnDocuments = (authorId) =>
        mergeDocuments(clients[authorId], buildClientDocuments(kind, randomUUID(), { authorId }));
      await assertSucceeds(createOwnDocuments(otherUser));
      for (const uid of ROLES.filter((role) => role !== owner)) {
        await assertFails(createOwnDocuments(uid));
      }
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

    it('accepts an empty update, but none that adds a server field', async () => {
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

    it('is sent again by its author, not by another user', async () => {
      const documents = buildClientDocuments(kind, 'unreceived').filter(isInCollection);
      await assertSucceeds(mergeDocuments(db, documents));
      await assertFails(mergeDocuments(clients[otherUser], documents));
    });

    it('cannot have its author replaced by another user', async () => {
      const setAuthor = (uid) =>
        updateDoc(doc(clients[uid], name, 'unreceived'), { [ownerField]: uid });
      await assertSucceeds(setAuthor(owner));
      await assertFails(setAuthor(otherUser));
    });

    it("is listed by its author's id for the author only", async () => {
      await assertSucceeds(fetchList(db, name, where(ownerField, '==', owner)));
      await assertFails(fetchList(clients[otherUser], name, where(ownerField, '==', owner)));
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

describe('an evaluation', () => {
  async function storeVisit() {
    const visitId = randomUUID();
    await storeDocuments(buildClientDocuments('visit', visitId).slice(0, 1));
    return visitId;
  }

  function addEvaluation(authorId, visitId, changes) {
    const [, { path, data }] = buildClientDocuments('visit', visitId, { authorId });
    return setDoc(doc(clients[authorId], path), { ...data, ...changes });
  }

  it("is added to the officer's own visit, not to another officer's", async () => {
    await assertSucceeds(addEvaluation('officer', await storeVisit()));
    await assertFails(addEvaluation('areaOfficer', await storeVisit()));
  });

  it('is added to a visit only until the visit is received', async () => {
    const receivedVisitId = await storeVisit();
    await storeDocuments(buildReceiptDocuments('visit', receivedVisitId).slice(0, 1));
    await assertSucceeds(addEvaluation('officer', await storeVisit()));
    await assertFails(addEvaluation('officer', receivedVisitId));
  });

  it('needs a visit of its own id', async () => {
    await assertSucceeds(addEvaluation('officer', await storeVisit()));
    await assertFails(addEvaluation('officer', randomUUID()));
    await assertFails(addEvaluation('officer', await storeVisit(), { visitId: 'unreceived' }));
  });
});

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
