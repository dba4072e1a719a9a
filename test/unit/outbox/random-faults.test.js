import assert from 'node:assert/strict';
import { it, mock } from 'node:test';

import { DAY_MS, HOUR_MS } from '@pathchitra/functions/domain';
import fc from 'fast-check';

import { parseItem } from '../../../app/services/outbox/item-format.js';
import { SAMPLE_CLASS_FIELDS } from '../../support/outbox-fakes/sample-report.js';
import {
  createSimulatedPhone,
  FAULTS,
  START_MS,
} from '../../support/outbox-fakes/simulated-phone.js';

const UIDS = ['teacher-a', 'teacher-b'];
const REQUEST_STEPS = ['putPhoto', 'writeDocuments', 'submitReport'];
const STORAGE_STEPS = ['getAllKeys', 'multiGet', 'getItem', 'setItem', 'removeItem'];
const FILE_STEPS = ['copyFromUri', 'readBytes', 'removePath'];

const buildActionArbitrary = (type, parameters = {}) =>
  fc.record({ type: fc.constant(type), ...parameters });

// A storage step that hangs until the next restart is a kill at that step.
const storageFaultArbitrary = fc.constantFrom('failStorage', 'stallStep', 'stallAfterEffect');

const actionArbitrary = fc.oneof(
  // Capture times are 4 minutes apart, so that adjacent ones violate the duplicate limit.
  {
    weight: 5,
    arbitrary: buildActionArbitrary('submitReport', {
      captureIndex: fc.nat(40),
      writeFaultName: fc.oneof({ weight: 9, arbitrary: fc.constant(null) }, storageFaultArbitrary),
    }),
  },
  buildActionArbitrary('resubmitDraft'),
  buildActionArbitrary('restartApp'),
  buildActionArbitrary('retrySending'),
  buildActionArbitrary('setOnline', { isOnline: fc.boolean() }),
  buildActionArbitrary('switchUser', { uid: fc.constantFrom(...UIDS, undefined) }),
  buildActionArbitrary('advanceTime', { durationMs: fc.constantFrom(30_000, 120_000, HOUR_MS) }),
  buildActionArbitrary('setClock', {
    epochMs: fc.constantFrom(0, START_MS - DAY_MS, START_MS + DAY_MS),
  }),
  {
    weight: 2,
    arbitrary: buildActionArbitrary('injectFault', {
      stepName: fc.constantFrom(...REQUEST_STEPS),
      faultName: fc.constantFrom('stallStep', 'stallAfterEffect', 'loseReply'),
    }),
  },
  {
    weight: 2,
    arbitrary: buildActionArbitrary('injectFault', {
      stepName: fc.constantFrom(...STORAGE_STEPS, ...FILE_STEPS),
      faultName: storageFaultArbitrary,
    }),
  },
);

/** Reports are identified by their topic, which stays the same when the uuid changes. */
function createScenario() {
  const phone = createSimulatedPhone();
  const confirmedReports = new Map();
  let reportCount = 0;

  // Not awaited: a submit never settles when its process is killed.
  function trackSubmit(submitPromise) {
    const uid = phone.getUid();
    submitPromise.then(
      (item) => confirmedReports.set(item.fields.topic, uid),
      (error) =>
        assert.match(error.code, /^(storage_failed|duplicate_report|daily_limit_reached)$/),
    );
  }

  const createFields = () => ({
    ...SAMPLE_CLASS_FIELDS,
    topic: `${phone.getUid()} ${++reportCount}`,
  });

  async function submitNewReport({ captureIndex, writeFaultName }) {
    const { id } = await phone.createDraft({ capturedAtMs: START_MS + captureIndex * 240_000 });
    if (writeFaultName) phone.injectFault('setItem', FAULTS[writeFaultName], 1);
    return phone.getOutbox().submitDraft(id, createFields());
  }

  const actions = {
    submitReport(action) {
      if (phone.getUid()) trackSubmit(submitNewReport(action));
    },
    resubmitDraft() {
      const draft = phone.getUid() && phone.getItems().find((item) => item.status === 'draft');
      if (!draft) return;
      trackSubmit(phone.getOutbox().submitDraft(draft.id, { ...createFields(), ...draft.fields }));
    },
    retrySending() {
      phone.getApp().outbox.sendForCurrentUser();
    },
    restartApp: () => phone.restartApp(),
    setOnline: ({ isOnline }) => phone.setOnline(isOnline),
    switchUser: ({ uid }) => phone.switchUser(uid),
    advanceTime: ({ durationMs }) => phone.advanceTime(durationMs),
    setClock: ({ epochMs }) => phone.setClock(epochMs),
    injectFault: ({ stepName, faultName }) => phone.injectFault(stepName, FAULTS[faultName], 1),
  };

  return { phone, confirmedReports, actions };
}

function listStoredItems(phone, uid) {
  return [...phone.storageValues]
    .filter(([key]) => key.startsWith(`outbox:v1:${uid}:item:`))
    .map(([, text]) => parseItem(text));
}

function assertReportInvariants({ phone, confirmedReports }) {
  const { receivedReports, photos } = phone.server;
  for (const { uid, reportId, data } of receivedReports) {
    assert.ok(data.topic.startsWith(uid), `"${data.topic}" is stored under ${uid}`);
    assert.ok(photos.has(`${uid}/${reportId}`), `"${data.topic}" has no photo on the server`);
  }
  for (const [topic, uid] of confirmedReports) {
    const receivedCount = receivedReports.filter(({ data }) => data.topic === topic).length;
    const isOnPhone = listStoredItems(phone, uid).some(
      (item) => item.fields.topic === topic && phone.fileTable.has(`document/${item.photoPath}`),
    );
    assert.ok(receivedCount <= 1, `"${topic}" is stored ${receivedCount} times`);
    assert.ok(receivedCount === 1 || isOnPhone, `"${topic}" is lost`);
  }
}

async function assertQueuesDrain({ phone }) {
  phone.clearFaults();
  phone.killApp();
  await phone.setOnline(true);
  for (const uid of UIDS) {
    await phone.switchUser(uid);
    assert.deepEqual(
      listStoredItems(phone, uid).filter((item) => item.status !== 'draft'),
      [],
    );
  }
}

it('keeps every confirmed report, once and under its author, through random faults', async () => {
  let confirmedCount = 0;
  const actionsArbitrary = fc.array(actionArbitrary, { minLength: 10, maxLength: 40, size: 'max' });
  const property = fc
    .asyncProperty(actionsArbitrary, async (actionList) => {
      const scenario = createScenario();
      await scenario.phone.openApp();
      for (const action of actionList) {
        await scenario.actions[action.type](action);
        await scenario.phone.flushPromises();
        assertReportInvariants(scenario);
      }
      await assertQueuesDrain(scenario);
      assertReportInvariants(scenario);
      confirmedCount += scenario.confirmedReports.size;
    })
    .beforeEach(() => mock.timers.enable({ apis: ['setTimeout'] }))
    .afterEach(() => mock.timers.reset());

  await fc.assert(property, { seed: 20270110, numRuns: 1000 });
  assert.ok(confirmedCount > 2000, `confirmedCount is ${confirmedCount}; expected over 2,000.`);
});
