import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { FAULTS, openSimulatedPhone } from '../../support/outbox-fakes/simulated-phone.js';

async function restartWithEmptyStorage(phone) {
  phone.storageValues.clear();
  await phone.restartApp();
}

describe("after Android deletes AsyncStorage's database", () => {
  it('queued reports are sent in their order', async (t) => {
    const phone = await openSimulatedPhone(t);
    const queuedIds = (await phone.queueOffline(3)).map((item) => item.id);
    await restartWithEmptyStorage(phone);
    await phone.setOnline(true);
    assert.deepEqual(phone.listReceivedIds(), queuedIds);
  });

  it('a draft keeps its fields', async (t) => {
    const phone = await openSimulatedPhone(t);
    const { id } = await phone.createDraft();
    await phone.getOutbox().updateDraft(id, { topic: 'Fractions' });
    await restartWithEmptyStorage(phone);
    assert.deepEqual(phone.getItems()[0]?.fields, { topic: 'Fractions' });
  });

  it('a deleted draft stays deleted', async (t) => {
    const phone = await openSimulatedPhone(t);
    const { id } = await phone.createDraft();
    await phone.getOutbox().deleteDraft(id);
    await restartWithEmptyStorage(phone);
    assert.deepEqual(phone.getItems(), []);
  });

  it('a received report is not sent again', async (t) => {
    const phone = await openSimulatedPhone(t);
    await phone.submitReport();
    await restartWithEmptyStorage(phone);
    assert.equal(phone.countSteps('submitReport'), 1);
  });

  it("another user sees none of the first user's reports", async (t) => {
    const phone = await openSimulatedPhone(t);
    await phone.queueOffline(1);
    await restartWithEmptyStorage(phone);
    await phone.switchUser('teacher-b');
    assert.deepEqual(phone.getItems(), []);
  });

  it('an unreadable backup does not block the other reports', async (t) => {
    const phone = await openSimulatedPhone(t);
    const [, secondItem] = await phone.queueOffline(2);
    phone.injectFault('readText', FAULTS.failStorage, 1);
    await restartWithEmptyStorage(phone);
    await phone.setOnline(true);
    assert.deepEqual(phone.listReceivedIds(), [secondItem.id]);
  });
});

it('sends a report whose backup cannot be written', async (t) => {
  const phone = await openSimulatedPhone(t);
  phone.injectFault('writeText', FAULTS.failStorage);
  const { id } = await phone.submitReport();
  assert.deepEqual(phone.listReceivedIds(), [id]);
});
