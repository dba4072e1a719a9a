import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { HOUR_MS, MINUTE_MS } from '@pathchitra/functions/domain';

import { SAMPLE_CLASS_FIELDS } from '../../support/outbox-fakes/sample-report.js';
import {
  FAULTS,
  openSimulatedPhone,
  START_MS,
} from '../../support/outbox-fakes/simulated-phone.js';

describe('a draft', () => {
  it('keeps its typed fields when the app is killed', async (t) => {
    const phone = await openSimulatedPhone(t);
    const { id } = await phone.createDraft();
    await phone.getOutbox().updateDraft(id, { grade: '8' });
    await phone.getOutbox().updateDraft(id, { topic: 'Frac' });
    await phone.restartApp();
    assert.deepEqual(phone.getItems()[0].fields, { grade: '8', topic: 'Frac' });
  });

  it('keeps its capture time when it is submitted hours after a restart', async (t) => {
    const phone = await openSimulatedPhone(t);
    const { id } = await phone.createDraft({ capturedAtMs: START_MS + 5 * MINUTE_MS });
    await phone.restartApp();
    await phone.advanceTime(3 * HOUR_MS);
    await phone.getOutbox().submitDraft(id, SAMPLE_CLASS_FIELDS);
    await phone.flushPromises();
    assert.deepEqual(
      phone.server.receivedReports[0].data.capturedAt,
      new Date('2027-01-10T10:05:00+06:00'),
    );
  });

  it('is never sent without a submit', async (t) => {
    const phone = await openSimulatedPhone(t);
    const { id } = await phone.createDraft();
    await phone.getOutbox().updateDraft(id, SAMPLE_CLASS_FIELDS);
    await phone.getOutbox().sendNow();
    assert.equal(phone.countSteps('putPhoto'), 0);
  });

  it('is deleted together with its photo', async (t) => {
    const phone = await openSimulatedPhone(t);
    await phone.getOutbox().deleteDraft((await phone.createDraft()).id);
    assert.deepEqual([...phone.storageValues.keys(), ...phone.fileTable.keys()], []);
  });

  it('becomes one report when it is submitted twice at once', async (t) => {
    const phone = await openSimulatedPhone(t);
    const { id } = await phone.createDraft();
    const submitDraft = () => phone.getOutbox().submitDraft(id, SAMPLE_CLASS_FIELDS);
    await Promise.all([submitDraft(), submitDraft()]);
    await phone.flushPromises();
    assert.equal(phone.countSteps('submitReport'), 1);
  });
});

describe('a queued report', () => {
  it('cannot be deleted', async (t) => {
    const phone = await openSimulatedPhone(t);
    const [{ id }] = await phone.queueOffline(1);
    await assert.rejects(phone.getOutbox().deleteDraft(id), { code: 'forbidden' });
  });

  it('is not changed by a late save of its form', async (t) => {
    const phone = await openSimulatedPhone(t);
    const [{ id }] = await phone.queueOffline(1);
    await phone.getOutbox().updateDraft(id, { topic: 'Edited' });
    await phone.restartApp();
    assert.deepEqual(phone.getItems()[0].fields, SAMPLE_CLASS_FIELDS);
  });
});

describe('the limits on the phone', () => {
  it('reject a report 299 s from a queued one', async (t) => {
    const phone = await openSimulatedPhone(t);
    const [{ capture }] = await phone.queueOffline(1);
    await assert.rejects(phone.submitReport({ capturedAtMs: capture.capturedAtMs + 299_000 }), {
      code: 'duplicate_report',
    });
  });

  it('accept a report 300 s from a queued one', async (t) => {
    const phone = await openSimulatedPhone(t);
    const [{ capture }] = await phone.queueOffline(1);
    const item = await phone.submitReport({ capturedAtMs: capture.capturedAtMs + 300_000 });
    assert.equal(item.status, 'queued');
  });

  it('reject a duplicate of a report that was sent before a restart', async (t) => {
    const phone = await openSimulatedPhone(t);
    await phone.submitReport({ capturedAtMs: START_MS });
    await phone.restartApp();
    await assert.rejects(phone.submitReport({ capturedAtMs: START_MS + 2 * MINUTE_MS }), {
      code: 'duplicate_report',
    });
  });

  it('reject the eleventh report of a day, counting sent and queued ones', async (t) => {
    const phone = await openSimulatedPhone(t);
    const submitReportAt = (index) =>
      phone.submitReport({ capturedAtMs: START_MS + index * 10 * MINUTE_MS });
    for (let index = 0; index < 10; index += 1) {
      await phone.setOnline(index < 6);
      await submitReportAt(index);
    }
    await assert.rejects(submitReportAt(10), { code: 'daily_limit_reached' });
  });

  it('do not apply to visits', async (t) => {
    const phone = await openSimulatedPhone(t);
    const visit = { kind: 'visit', capturedAtMs: START_MS, fields: { classInProgress: false } };
    await phone.submitReport(visit);
    await phone.submitReport(visit);
    assert.equal(phone.listReceivedIds().length, 2);
  });
});

describe('with a full disk', () => {
  for (const stepName of ['copyFromUri', 'setItem']) {
    it(`a draft that fails at ${stepName} stores nothing and keeps its source photo`, async (t) => {
      const phone = await openSimulatedPhone(t);
      phone.injectFault(stepName, FAULTS.failStorage);
      await assert.rejects(phone.createDraft(), { code: 'storage_failed' });
      assert.deepEqual([...phone.getItems(), ...phone.fileTable.keys()], []);
      assert.equal(phone.countSteps('removeUri'), 0);
    });
  }

  it('a submit fails and the item stays a draft', async (t) => {
    const phone = await openSimulatedPhone(t);
    const { id } = await phone.createDraft();
    phone.injectFault('setItem', FAULTS.failStorage);
    await assert.rejects(phone.getOutbox().submitDraft(id, SAMPLE_CLASS_FIELDS), {
      code: 'storage_failed',
    });
    assert.equal(phone.getItems()[0].status, 'draft');
  });

  it('queued reports are still sent', async (t) => {
    const phone = await openSimulatedPhone(t);
    await phone.queueOffline(2);
    phone.injectFault('setItem', FAULTS.failStorage);
    await phone.setOnline(true);
    assert.equal(phone.listReceivedIds().length, 2);
  });
});
