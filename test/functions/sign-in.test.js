import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { MINUTE_MS, toBanglaDigits } from '@pathchitra/functions/domain';
import { doc, getDocFromCache } from 'firebase/firestore';

import { fetchRecord } from '../../app/services/firebase/queries.js';
import { setUserActive, updateUserAccount } from '../../functions/src/accounts/user-accounts.js';
import { verifyPhonePassword } from '../../functions/src/sign-in/verify-phone-password.js';
import { createAreaTree, createPhone, createSchool, createUser } from '../support/factories.js';
import { endFirebaseSession } from '../support/firebase-session.js';
import { replyWithOperatorPage, startLoopbackServer } from '../support/loopback-server.js';
import { serverContext, waitUntil } from '../support/server.js';
import { createEmulatorSessionServices, signInOnNewPhone } from '../support/session-services.js';
import { waitForFirstValue } from '../support/wait.js';

const INVALID_CREDENTIALS = { code: 'invalid_credentials' };

const { upazila } = await createAreaTree();
const school = await createSchool(upazila);
const teacher = await createTeacher();

function createTeacher(overrides) {
  return createUser({ role: 'teacher', schoolId: school.id, ...overrides });
}

/** Signs in on a new phone and returns the id of the session's user. */
async function signIn(identifier, password, clientOptions) {
  const { session } = createEmulatorSessionServices(clientOptions);
  await session.signInWithPassword({ identifier, password });
  return session.getState().user.id;
}

function fetchSchool(firebase, schoolId) {
  return fetchRecord(doc(firebase.db, 'schools', schoolId));
}

describe('signing in with a password', () => {
  for (const [description, identifier] of [
    ['a known username', teacher.username],
    ['an unknown username', 'nobody'],
    ['a known phone number', teacher.phone],
    ['an unknown phone number', createPhone()],
  ]) {
    it(`rejects a wrong password for ${description}`, async () => {
      await assert.rejects(signIn(identifier, 'wrong-password'), INVALID_CREDENTIALS);
    });
  }

  it('reaches one account from each notation of its phone number', async () => {
    const localNumber = teacher.phone.slice(3);
    const dashedNumber = `${localNumber.slice(0, 5)}-${localNumber.slice(5)}`;
    for (const identifier of [dashedNumber, teacher.phone, toBanglaDigits(localNumber)]) {
      assert.equal(await signIn(identifier, teacher.password), teacher.id);
    }
  });

  it('accepts a username in upper case with outer spaces', async () => {
    assert.equal(await signIn(` ${teacher.username.toUpperCase()} `, teacher.password), teacher.id);
  });

  it('accepts the phone number of an account without a username', async () => {
    const user = await createTeacher({ username: null });
    assert.equal(await signIn(user.phone, user.password), user.id);
  });
});

describe('after ten wrong passwords for a phone number', () => {
  let credentials;

  before(async () => {
    const { phone, password } = await createTeacher();
    credentials = { phone, password };
    for (let index = 0; index < 10; index += 1) {
      const attempt = verifyPhonePassword(serverContext, { phone, password: 'wrong-password' });
      await assert.rejects(attempt, INVALID_CREDENTIALS);
    }
  });

  it('rejects the correct password', async () => {
    await assert.rejects(verifyPhonePassword(serverContext, credentials), {
      code: 'too_many_attempts',
    });
  });

  it('accepts the correct password 15 minutes later', async () => {
    const context = { ...serverContext, clock: { now: () => Date.now() + 15 * MINUTE_MS } };
    assert.ok((await verifyPhonePassword(context, credentials)).customToken);
  });
});

describe('when a captive portal replies 200 with HTML', () => {
  for (const field of ['username', 'phone']) {
    it(`reports no network, not a wrong password, for a sign-in by ${field}`, async (t) => {
      const port = await startLoopbackServer(t, replyWithOperatorPage);
      const attempt = signIn(teacher[field], teacher.password, {
        ports: { auth: port, functions: port },
      });
      await assert.rejects(attempt, { code: 'network_unavailable' });
    });
  }
});

describe('an open session', () => {
  it('can read the new school as soon as it publishes a transfer', async () => {
    const [user, newSchool] = await Promise.all([createTeacher(), createSchool(upazila)]);
    const { session, firebase } = await signInOnNewPhone(user);
    const schoolPromise = waitForFirstValue((resolve) =>
      session.subscribe((state) => resolve(fetchSchool(firebase, state.user.schoolId))),
    );
    await updateUserAccount(serverContext, null, { userId: user.id, schoolId: newSchool.id });
    assert.equal((await schoolPromise).id, newSchool.id);
  });

  it('recovers from a deactivation without a new sign-in', async () => {
    const user = await createTeacher();
    const { session, firebase } = await signInOnNewPhone(user);
    await setUserActive(serverContext, null, { userId: user.id, active: false });
    await waitUntil(() => session.getState().status === 'deactivated');

    await setUserActive(serverContext, null, { userId: user.id, active: true });
    await waitUntil(() => session.getState().status === 'signedIn');
    assert.equal((await fetchSchool(firebase, school.id)).id, school.id);
  });

  it('stays signed in, and asks for a new sign-in, when Firebase ends the session', async () => {
    const user = await createTeacher();
    const { session } = await signInOnNewPhone(user);
    await endFirebaseSession(user, () => waitUntil(() => session.getState().needsSignIn));
    assert.equal(session.getState().status, 'signedIn');
  });

  it("leaves nothing in Firestore's memory cache for the phone's next user", async () => {
    const nextUser = await createTeacher();
    const { session, firebase } = await signInOnNewPhone(teacher);
    await session.signOut();
    await session.signInWithPassword({
      identifier: nextUser.username,
      password: nextUser.password,
    });
    await assert.rejects(getDocFromCache(doc(firebase.db, 'users', teacher.id)), {
      code: 'unavailable',
    });
  });

  it('stores diagnostics with only the allowed fields', async () => {
    const { diagnostics } = await signInOnNewPhone(teacher);
    const permissions = { camera: 'granted', location: 'approximate' };
    const queueCounts = { draft: 1, queued: 2, needsAttention: 0 };
    await diagnostics.sendDiagnostics({
      user: teacher,
      permissions: { ...permissions, lat: 23.8 },
      queueCounts,
      errorCodes: ['timeout', 'timeout'],
    });

    const { docs } = await serverContext.db
      .collection('diagnostics')
      .where('userId', '==', teacher.id)
      .get();
    assert.deepEqual(docs[0].data(), {
      formatVersion: 1,
      userId: teacher.id,
      userName: teacher.name,
      role: 'teacher',
      appVersion: '1.0.0',
      platform: 'android',
      permissions,
      queueCounts,
      errorCodes: ['timeout'],
      createdAt: docs[0].get('createdAt'),
    });
  });
});

describe('changing the password', () => {
  const newPassword = 'new-password-2';

  it('rejects a wrong current password', async () => {
    const { account } = await signInOnNewPhone(teacher);
    const change = account.changePassword({ currentPassword: 'wrong-password', newPassword });
    await assert.rejects(change, { code: 'incorrect_password' });
  });

  it('replaces the old password', async () => {
    const user = await createTeacher();
    const { account } = await signInOnNewPhone(user);
    await account.changePassword({ currentPassword: user.password, newPassword });
    assert.equal(await signIn(user.username, newPassword), user.id);
    await assert.rejects(signIn(user.username, user.password), INVALID_CREDENTIALS);
  });
});
