import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { DAY_MS, getRetryDelayMs, HOUR_MS, MINUTE_MS } from '@pathchitra/functions/domain';

import { REQUEST_TIMEOUT_MS } from '../../../app/services/firebase/requests.js';
import {
  FAULTS,
  openSimulatedPhone,
  START_MS,
} from '../../support/outbox-fakes/simulated-phone.js';

/** Returns a phone with one report that has failed `attemptCount` times, each on schedule. */
async function openPhoneWithFailures(t, attemptCount) {
  const phone = await openSimulatedPhone(t);
  phone.injectFault('putPhoto', FAULTS.failWith('timeout'), attemptCount);
  await phone.submitReport();
  for (let attempt = 1; attempt < attemptCount; attempt += 1) {
    await phone.advanceTime(getRetryDelayMs(attempt));
  }
  return phone;
}

describe('getRetryDelayMs', () => {
  it('returns 30 s, 2 min, 10 min, then 1 h, and null from 8 failures', () => {
    const expected = [30_000, 2 * MINUTE_MS, 10 * MINUTE_MS, ...Array(4).fill(HOUR_MS), null, null];
    assert.deepEqual([1, 2, 3, 4, 5, 6, 7, 8, 9].map(getRetryDelayMs), expected);
  });

  it('rejects a negative count', () => {
    assert.throws(() => getRetryDelayMs(-1), RangeError);
  });
});

describe('the retry schedule', () => {
  it('retries exactly when the delay has passed', async (t) => {
    const phone = await openPhoneWithFailures(t, 2);
    await phone.advanceTime(2 * MINUTE_MS - 1);
    assert.equal(phone.listReceivedIds().length, 0);
    await phone.advanceTime(1);
    assert.equal(phone.listReceivedIds().length, 1);
  });

  for (const [attemptCount, expected] of [
    [7, false],
    [8, true],
  ]) {
    it(`sets needsAttention to ${expected} after ${attemptCount} failures`, async (t) => {
      const phone = await openPhoneWithFailures(t, attemptCount);
      assert.equal(phone.getItems()[0].needsAttention, expected);
    });
  }

  it('retries an item that needs attention every hour', async (t) => {
    const phone = await openPhoneWithFailures(t, 8);
    await phone.advanceTime(HOUR_MS);
    assert.equal(phone.listReceivedIds().length, 1);
  });

  it('keeps the attempt count when the app restarts', async (t) => {
    const phone = await openPhoneWithFailures(t, 3);
    await phone.setOnline(false);
    await phone.restartApp();
    assert.equal(phone.getItems()[0].attempts, 3);
  });

  it('uses no attempts while offline', async (t) => {
    const phone = await openSimulatedPhone(t);
    await phone.queueOffline(1);
    await phone.advanceTime(5 * DAY_MS);
    await phone.getOutbox().sendNow();
    assert.equal(phone.getItems()[0].attempts, 0);
  });

  for (const stepName of ['putPhoto', 'writeDocuments', 'submitReport']) {
    it(`schedules a retry when ${stepName} never responds`, async (t) => {
      const phone = await openSimulatedPhone(t);
      phone.injectFault(stepName, FAULTS.stallStep);
      await phone.submitReport();
      await phone.advanceTime(REQUEST_TIMEOUT_MS);
      const [{ status, lastError, nextTryAtMs }] = phone.getItems();
      assert.deepEqual(
        [status, lastError, nextTryAtMs],
        ['queued', 'timeout', phone.getNowMs() + 30_000],
      );
    });
  }

  for (const [description, epochMs] of [
    ['to 1970', 0],
    ['back a day', START_MS - DAY_MS],
  ]) {
    it(`still retries after the clock jumps ${description}`, async (t) => {
      const phone = await openPhoneWithFailures(t, 1);
      phone.setClock(epochMs);
      await phone.advanceTime(30_000);
      assert.equal(phone.listReceivedIds().length, 1);
    });
  }

  it('retries an earlier failure when the clock jumps back during the same run', async (t) => {
    const phone = await openSimulatedPhone(t);
    await phone.queueOffline(2);
    phone.injectFault('putPhoto', FAULTS.failWith('server_error'), 1);
    phone.injectFault('submitReport', (runStep) =>
      runStep().finally(() => phone.setClock(START_MS - DAY_MS)),
    );
    await phone.setOnline(true);
    await phone.advanceTime(30_000);
    assert.equal(phone.listReceivedIds().length, 2);
  });
});

describe('a report whose next attempt is due in an hour', () => {
  const triggers = {
    'on Retry': (phone) => phone.getOutbox().sendNow(),
    'on reconnect': (phone) => phone.setOnline(false).then(() => phone.setOnline(true)),
    'on return to the app': (phone) => phone.getApp().appState.setState(true),
    'when the app starts': (phone) => phone.restartApp(),
    'after a renewed sign-in': (phone) => {
      const { session } = phone.getApp();
      session.setState({ ...session.getState(), needsSignIn: true });
      session.setState({ ...session.getState(), needsSignIn: false });
    },
  };
  for (const [description, triggerSend] of Object.entries(triggers)) {
    it(`is sent at once ${description}`, async (t) => {
      const phone = await openPhoneWithFailures(t, 4);
      await triggerSend(phone);
      await phone.flushPromises();
      assert.equal(phone.listReceivedIds().length, 1);
    });
  }

  for (const networkState of [false, null]) {
    for (const description of ['on Retry', 'when the app starts']) {
      it(`is sent ${description} while NetInfo wrongly stays ${networkState}`, async (t) => {
        const phone = await openPhoneWithFailures(t, 4);
        phone.getApp().network.setState(networkState);
        await triggers[description](phone);
        assert.equal(phone.listReceivedIds().length, 1);
      });
    }
  }

  it('is sent by a background process, which starts the session itself', async (t) => {
    const phone = await openPhoneWithFailures(t, 4);
    phone.killApp();
    const { session, outbox } = phone.getApp();
    const cachedState = session.getState();
    session.setState({ status: 'starting', user: null });
    session.ensureStarted = async () => session.setState(cachedState);
    await outbox.sendForCurrentUser();
    assert.equal(phone.listReceivedIds().length, 1);
  });
});

describe('the order of sending', () => {
  it('is the order of submission, also after a restart', async (t) => {
    const phone = await openSimulatedPhone(t);
    await phone.setOnline(false);
    const expectedIds = [];
    for (const hourCount of [2, 1, 3]) {
      expectedIds.push(
        (await phone.submitReport({ capturedAtMs: START_MS - hourCount * HOUR_MS })).id,
      );
    }
    await phone.restartApp();
    await phone.setOnline(true);
    assert.deepEqual(phone.listReceivedIds(), expectedIds);
  });

  it('holds when the connection fails on the first report', async (t) => {
    const phone = await openSimulatedPhone(t);
    const items = await phone.queueOffline(3);
    phone.injectFault('putPhoto', FAULTS.failWith('timeout'), 1);
    await phone.setOnline(true);
    await phone.advanceTime(30_000);
    assert.deepEqual(
      phone.listReceivedIds(),
      items.map((item) => item.id),
    );
  });

  it('skips a report that needs attention', async (t) => {
    const phone = await openPhoneWithFailures(t, 8);
    phone.injectFault('putPhoto', FAULTS.failWith('timeout'), 1);
    const { id } = await phone.submitReport();
    assert.deepEqual(phone.listReceivedIds(), [id]);
  });

  it('has one upload in flight, however often sending is requested', async (t) => {
    const phone = await openSimulatedPhone(t);
    phone.injectFault('putPhoto', FAULTS.stallStep);
    await phone.submitReport();
    await phone.submitReport();
    phone.getApp().outbox.sendForCurrentUser();
    await phone.flushPromises();
    assert.equal(phone.countSteps('putPhoto'), 1);
  });
});
