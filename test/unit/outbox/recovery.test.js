import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { SAMPLE_CLASS_FIELDS } from '../../support/outbox-fakes/sample-report.js';
import { FAULTS, openSimulatedPhone } from '../../support/outbox-fakes/simulated-phone.js';

const listIds = (items) => items.map((item) => item.id);
const listStates = (phone) => phone.getItems().map(({ status, lastError }) => [status, lastError]);

describe('when the first storage read', () => {
  it('throws, the queue is read again and sent', async (t) => {
    const phone = await openSimulatedPhone(t);
    const items = await phone.queueOffline(2);
    phone.injectFault('getAllKeys', FAULTS.failStorage, 1);
    phone.isServerReachable = true;
    await phone.restartApp();
    assert.equal(phone.getOutbox().getState().loadStatus, 'failed');
    await phone.advanceTime(30_000);
    assert.deepEqual(phone.listReceivedIds(), listIds(items));
  });

  it('takes 6 s, a report submitted meanwhile joins the queue', async (t) => {
    const phone = await openSimulatedPhone(t);
    const items = await phone.queueOffline(2);
    const delayStep = (runStep) =>
      new Promise((resolve) => setTimeout(resolve, 6000)).then(runStep);
    phone.injectFault('getAllKeys', delayStep, 1);
    await phone.restartApp();
    const [newItem] = await Promise.all([phone.submitReport(), phone.advanceTime(6000)]);
    await phone.setOnline(true);
    assert.deepEqual(phone.listReceivedIds(), listIds([...items, newItem]));
  });
});

describe('a report is stored once and leaves the outbox', () => {
  for (const stepName of ['putPhoto', 'writeDocuments', 'submitReport', 'setItem', 'removeItem']) {
    for (const [timing, fault] of [
      ['before', FAULTS.stallStep],
      ['after', FAULTS.stallAfterEffect],
    ]) {
      it(`when the app is killed ${timing} ${stepName}`, async (t) => {
        const phone = await openSimulatedPhone(t);
        const items = await phone.queueOffline(1);
        phone.injectFault(stepName, fault, 1);
        await phone.setOnline(true);
        await phone.restartApp();
        assert.deepEqual([phone.listReceivedIds(), phone.getItems()], [listIds(items), []]);
      });
    }
  }

  it('when its receipt is lost', async (t) => {
    const phone = await openSimulatedPhone(t);
    phone.injectFault('submitReport', FAULTS.loseReply, 1);
    const { id } = await phone.submitReport();
    await phone.advanceTime(30_000);
    assert.deepEqual([phone.listReceivedIds(), phone.getItems()], [[id], []]);
  });

  it('when the system has emptied the cache directory', async (t) => {
    const phone = await openSimulatedPhone(t);
    const items = await phone.queueOffline(1);
    const cacheKeys = [...phone.fileTable.keys()].filter((key) => !key.startsWith('document/'));
    cacheKeys.forEach((key) => phone.fileTable.delete(key));
    await phone.setOnline(true);
    assert.deepEqual([phone.listReceivedIds(), phone.getItems()], [listIds(items), []]);
  });
});

describe('after a receipt', () => {
  it('the photo moves from the outbox to the cache of its author', async (t) => {
    const phone = await openSimulatedPhone(t);
    const { id } = await phone.submitReport();
    assert.deepEqual(
      [...phone.fileTable.keys()],
      [`cache/photos/teacher-a/full/teacher-a_${id}.jpg`],
    );
  });

  it('for another uuid, the report stays queued', async (t) => {
    const phone = await openSimulatedPhone(t);
    phone.injectFault('submitReport', async () => ({ reportId: 'another-uuid' }));
    await phone.submitReport();
    assert.deepEqual(listStates(phone), [['queued', 'network_unavailable']]);
  });
});

describe('later reports are sent, and the first is kept with a reason, when it', () => {
  it('is rejected', async (t) => {
    const phone = await openSimulatedPhone(t);
    const [, ...laterItems] = await phone.queueOffline(3);
    phone.injectFault('submitReport', FAULTS.failWith('duplicate_report'), 1);
    await phone.setOnline(true);
    await phone.restartApp();
    assert.deepEqual(phone.listReceivedIds(), listIds(laterItems));
    assert.deepEqual(listStates(phone), [['draft', 'duplicate_report']]);
  });

  it('lacks its photo', async (t) => {
    const phone = await openSimulatedPhone(t);
    const [firstItem, ...laterItems] = await phone.queueOffline(3);
    phone.fileTable.delete(`document/${firstItem.photoPath}`);
    await phone.setOnline(true);
    assert.deepEqual(phone.listReceivedIds(), listIds(laterItems));
    assert.deepEqual(listStates(phone), [['draft', 'local_photo_missing']]);
  });

  it('is corrupt', async (t) => {
    const phone = await openSimulatedPhone(t);
    const [firstItem, ...laterItems] = await phone.queueOffline(3);
    phone.storageValues.set(`outbox:v1:teacher-a:item:${firstItem.id}`, '{"formatVersion":1,"id');
    await phone.restartApp();
    await phone.setOnline(true);
    assert.deepEqual(phone.listReceivedIds(), listIds(laterItems));
    assert.deepEqual(phone.getOutbox().getState().corruptItemIds, [firstItem.id]);
  });
});

describe('a rejected report', () => {
  async function openPhoneWithRejection(t) {
    const phone = await openSimulatedPhone(t);
    phone.injectFault('submitReport', FAULTS.failWith('wrong_school'), 1);
    return { phone, item: await phone.submitReport() };
  }

  it('gets a new uuid when it is submitted again', async (t) => {
    const { phone, item } = await openPhoneWithRejection(t);
    const { reportId } = await phone.getOutbox().submitDraft(item.id, SAMPLE_CLASS_FIELDS);
    await phone.flushPromises();
    assert.notEqual(reportId, item.reportId);
    assert.deepEqual(phone.listReceivedIds(), [reportId]);
  });

  it('leaves no photo on the server', async (t) => {
    const { phone } = await openPhoneWithRejection(t);
    assert.equal(phone.server.photos.size, 0);
  });
});

describe('an account error', () => {
  for (const code of ['unauthenticated', 'stale_claims', 'rate_limited', 'forbidden']) {
    it(`${code} leaves the report queued`, async (t) => {
      const phone = await openSimulatedPhone(t);
      phone.injectFault('submitReport', FAULTS.failWith(code));
      await phone.submitReport();
      assert.deepEqual(listStates(phone), [['queued', code]]);
    });
  }
});

describe('on a shared phone', () => {
  it('another user neither sees nor sends the queue', async (t) => {
    const phone = await openSimulatedPhone(t);
    await phone.queueOffline(3);
    await phone.switchUser('teacher-b');
    await phone.setOnline(true);
    assert.deepEqual([phone.getItems(), phone.countSteps('putPhoto')], [[], 0]);
  });

  it('the queue is sent when its owner signs in again', async (t) => {
    const phone = await openSimulatedPhone(t);
    const items = await phone.queueOffline(3);
    await phone.switchUser(undefined);
    await phone.setOnline(true);
    await phone.restartApp();
    await phone.switchUser('teacher-a');
    assert.deepEqual(phone.listReceivedIds(), listIds(items));
  });

  it('a change of user during an upload ends the run before its next request', async (t) => {
    const phone = await openSimulatedPhone(t);
    await phone.queueOffline(2);
    phone.injectFault('putPhoto', (runStep) =>
      runStep().finally(() => phone.switchUser('teacher-b')),
    );
    phone.isServerReachable = true;
    await phone.getOutbox().sendNow();
    assert.deepEqual([phone.countSteps('putPhoto'), phone.countSteps('writeDocuments')], [1, 0]);
  });

  it('a rejection that arrives after a change of user leaves the report queued', async (t) => {
    const phone = await openSimulatedPhone(t);
    await phone.queueOffline(1);
    phone.injectFault('submitReport', () =>
      phone.switchUser('teacher-b').then(FAULTS.failWith('wrong_school')),
    );
    phone.isServerReachable = true;
    await phone.getOutbox().sendNow();
    assert.equal(phone.getItems('teacher-a')[0].status, 'queued');
  });
});
