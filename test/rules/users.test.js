import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { ROLES } from '@pathchitra/functions/domain';
import { doc, setDoc, updateDoc } from 'firebase/firestore';

import { buildDiagnosticsDocument, CLAIMS_BY_UID } from './support/documents.js';
import { createRulesProject, fetchDocument, mergeDocuments } from './support/rules-project.js';

const { clients, createClient, storeDocuments } = await createRulesProject('users');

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
      for (const uid of ROLES) {
        await assertSucceeds(fetchDocument(clients[uid], `users/${uid}`));
        await assertFails(updateDoc(doc(clients[uid], 'users', uid), { [field]: value }));
      }
    });
  }

  it('is read by its deactivated user, who cannot reactivate it', async () => {
    await storeDocuments([
      { path: 'users/deactivated', data: { active: false, claimsVersion: 2 } },
    ]);
    const db = createClient('deactivated', CLAIMS_BY_UID.admin);
    await assertSucceeds(fetchDocument(db, 'users/deactivated'));
    await assertFails(updateDoc(doc(db, 'users/deactivated'), { active: true, claimsVersion: 1 }));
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

  it("are sent by every role with the user's own id only", async () => {
    for (const uid of ROLES) {
      await assertSucceeds(sendDiagnostics(uid));
      await assertFails(sendDiagnostics(uid, { userId: 'otherTeacher' }));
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
