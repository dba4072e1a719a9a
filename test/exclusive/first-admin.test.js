import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import { setUserActive, updateUserAccount } from '../../functions/src/accounts/user-accounts.js';
import { collectOutcomes, runCreateAdmin } from '../support/administration.js';
import { fetchClaimsByPassword } from '../support/client.js';
import { createAreaTree, createUser } from '../support/factories.js';
import { serverContext } from '../support/server.js';

const ADMIN_ARGUMENTS = ['--name', 'Nasrin Akter', '--username', 'Nasrin'];

async function deleteAllUsers() {
  const { db } = serverContext;
  await Promise.all(['users', 'uniqueKeys'].map((name) => db.recursiveDelete(db.collection(name))));
}

async function fetchRoleAfterSignIn(password) {
  return (await fetchClaimsByPassword({ username: 'nasrin', password })).role;
}

describe('create-admin', () => {
  beforeEach(deleteAllUsers);

  it('names the option that is missing', async () => {
    await assert.rejects(runCreateAdmin(ADMIN_ARGUMENTS.slice(2), 'first-password'), {
      stderr: /^--name is required/,
    });
  });

  it('rejects a short password', async () => {
    await assert.rejects(runCreateAdmin(ADMIN_ARGUMENTS, 'short'), {
      stderr: /at least 8 characters/,
    });
  });

  it("does not replace an existing admin's password", async () => {
    const { password } = await createUser({ role: 'admin', username: 'nasrin' });
    await assert.rejects(runCreateAdmin(ADMIN_ARGUMENTS, 'second-password'), {
      stderr: /already exists/,
    });
    assert.equal(await fetchRoleAfterSignIn(password), 'admin');
  });

  it('completes an admin whose Auth account was never written', async () => {
    const { id } = await createUser({ role: 'admin', username: 'nasrin' });
    await serverContext.auth.deleteUser(id);
    await runCreateAdmin(ADMIN_ARGUMENTS, 'first-password');
    assert.equal(await fetchRoleAfterSignIn('first-password'), 'admin');
  });
});

describe('the last active admin', () => {
  const deactivateUser = (user) =>
    setUserActive(serverContext, user, { userId: user.id, active: false });

  let admin;
  beforeEach(async () => {
    await deleteAllUsers();
    admin = await createUser({ role: 'admin' });
    await createUser({ role: 'admin', active: false });
  });

  it('cannot be deactivated', async () => {
    await assert.rejects(deactivateUser(admin), { code: 'last_admin' });
  });

  it('cannot be given another role', async () => {
    const { division } = await createAreaTree();
    const fields = { userId: admin.id, role: 'reviewer', areaIds: [division.id] };
    await assert.rejects(updateUserAccount(serverContext, admin, fields), { code: 'last_admin' });
  });

  it('remains when two admins are deactivated at the same time', async () => {
    const secondAdmin = await createUser({ role: 'admin' });
    const outcomes = await collectOutcomes([deactivateUser(admin), deactivateUser(secondAdmin)]);
    assert.deepEqual(outcomes, ['last_admin', 'success']);
  });
});
