import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { createSignedInHarness, TEACHER } from './session-harness.js';

describe("the listener on the user's document", () => {
  for (const code of ['server_error', 'timeout']) {
    it(`reports a deactivation after ${code} ended it`, async (t) => {
      t.mock.timers.enable({ apis: ['setTimeout'] });
      const { session, profileSource, emitEvent } = await createSignedInHarness();
      await emitEvent('profileError', { code });
      profileSource.storedProfile = { ...TEACHER, active: false };
      t.mock.timers.tick(5000);
      await flushPromises();
      assert.equal(session.getState().status, 'deactivated');
    });
  }

  it('is kept while the network is unavailable', async (t) => {
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const { profileSource, emitEvent } = await createSignedInHarness();
    await emitEvent('profileError', { code: 'network_unavailable' });
    t.mock.timers.tick(5000);
    assert.equal(profileSource.subscribeToProfile.mock.callCount(), 1);
  });
});
