import { mock } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { CodedError, HOUR_MS } from '@pathchitra/functions/domain';

import { runRequest } from '../../../app/services/firebase/requests.js';
import { createNetworkState } from '../../../app/services/network-state.js';
import { createOutbox } from '../../../app/services/outbox/outbox.js';
import { createPhotoCache } from '../../../app/services/outbox/photo-cache.js';
import { createObservable } from '../../../app/utils/observable.js';
import { createMemoryFiles } from '../memory-files.js';
import { createMemoryStorage } from '../memory-storage.js';
import { createMemoryServer, createServerClients } from './memory-server.js';
import { createSampleDraft, submitSampleReport } from './sample-report.js';

export const START_MS = Date.parse('2027-01-10T10:00:00+06:00');

/** A fault replaces a step. It receives `runStep`, which performs the step's effect. */
export const FAULTS = {
  stallStep: () => new Promise(() => {}),
  stallAfterEffect: (runStep) => runStep().then(FAULTS.stallStep, FAULTS.stallStep),
  failStorage: () => Promise.reject(new Error('database or disk is full (code 13 SQLITE_FULL)')),
  failWith: (code) => () => Promise.reject(new CodedError(code, `Injected ${code}.`)),
  loseReply: (runStep) => runStep().finally(FAULTS.failWith('network_unavailable')),
};

/**
 * Returns a phone that runs the real outbox. Its storage, files and server outlive `restartApp`.
 * The caller enables `mock.timers` for setTimeout. Steps are named after the storage, file and
 * server operations, such as `setItem`, `copyFromUri` and `submitReport`.
 */
export function createSimulatedPhone() {
  const server = createMemoryServer();
  const storageValues = new Map();
  const fileTable = new Map();
  const faults = new Map();
  const stepLog = [];
  let nowMs = START_MS;
  let idCount = 0;
  let captureCount = 0;
  let app = createProcess({ uid: 'teacher-a', isConnected: true });

  function createProcess({ uid, isConnected }) {
    const session = { ...createObservable(buildSessionState(uid)), ensureStarted: async () => {} };
    const network = createNetworkState(isConnected);
    const appProcess = { session, network, appState: createObservable(true), isKilled: false };
    const getUid = () => session.getState().user?.id;

    // A killed process performs no further step.
    function runStep(name, effect) {
      if (appProcess.isKilled) return FAULTS.stallStep();
      stepLog.push(name);
      const runEffect = async () => effect();
      const entry = faults.get(name);
      if (!entry) return runEffect();
      entry.remainingCount -= 1;
      if (entry.remainingCount === 0) faults.delete(name);
      return entry.fault(runEffect);
    }

    function interceptMethods(service) {
      return new Proxy(service, {
        get:
          (target, name) =>
          (...parameters) =>
            runStep(name, () => target[name](...parameters)),
      });
    }

    function sendRequest(name, ...parameters) {
      if (!phone.isServerReachable) return FAULTS.failWith('network_unavailable')();
      return runRequest(runStep(name, () => server.handlers[name](getUid(), ...parameters)));
    }

    const memoryFiles = createMemoryFiles({ table: fileTable });
    const files = interceptMethods(memoryFiles);
    const refreshIdToken = () => runStep('refreshIdToken', () => {});
    appProcess.device = {
      files,
      network,
      appState: appProcess.appState,
      storage: interceptMethods(createMemoryStorage(storageValues)),
      clock: { now: () => nowMs },
      createId: () => `uuid-${++idCount}`,
    };
    appProcess.outbox = createOutbox({
      ...createServerClients({ files, getUid, sendRequest, refreshIdToken }),
      session,
      photoCache: createPhotoCache({ cacheFiles: memoryFiles.cache }),
      device: appProcess.device,
    });
    return appProcess;
  }

  // Three hours apart, so that no limit applies unless a test passes its own times.
  const getNextCaptureMs = () => START_MS - 3 * HOUR_MS * ++captureCount;

  const phone = {
    server,
    storageValues,
    fileTable,
    stepLog,
    isServerReachable: true,
    getApp: () => app,
    getNowMs: () => nowMs,
    getUid: () => app.session.getState().user?.id,
    getOutbox: (uid = phone.getUid()) => app.outbox.getUserOutbox(uid),
    getItems: (uid) => phone.getOutbox(uid).getState().items,
    listReceivedIds: () => server.receivedReports.map((report) => report.reportId),
    countSteps: (name) => stepLog.filter((stepName) => stepName === name).length,
    injectFault: (name, fault, remainingCount = Infinity) =>
      faults.set(name, { fault, remainingCount }),
    clearFaults: () => faults.clear(),
    flushPromises: () => setImmediate(),

    setClock(epochMs) {
      nowMs = epochMs;
    },

    async advanceTime(durationMs) {
      nowMs += durationMs;
      mock.timers.tick(durationMs);
      await phone.flushPromises();
    },

    async setOnline(isOnline) {
      phone.isServerReachable = isOnline;
      app.network.setState(isOnline);
      await phone.flushPromises();
    },

    /** Does what mounting the app does for the signed-in user. */
    async openApp() {
      app.stopSending?.();
      app.stopSending = phone.getUid() && phone.getOutbox().startSending();
      await phone.flushPromises();
    },

    /** Kills the process and starts another, which has mounted no view. */
    killApp() {
      app.isKilled = true;
      app = createProcess({ uid: phone.getUid(), isConnected: app.network.getState() });
    },

    async restartApp() {
      phone.killApp();
      await phone.openApp();
    },

    /** Signs in as `uid`, or signs out when it is undefined. */
    async switchUser(uid) {
      app.session.setState(buildSessionState(uid));
      await phone.openApp();
    },

    createDraft: (options) =>
      createSampleDraft(phone.getOutbox(), { capturedAtMs: getNextCaptureMs(), ...options }),

    async submitReport(options) {
      const item = await submitSampleReport(phone.getOutbox(), {
        capturedAtMs: getNextCaptureMs(),
        ...options,
      });
      await phone.flushPromises();
      return item;
    },

    /** Goes offline and submits `count` reports. Returns their queued items. */
    async queueOffline(count) {
      await phone.setOnline(false);
      const items = [];
      while (items.length < count) items.push(await phone.submitReport());
      return items;
    },
  };
  return phone;
}

function buildSessionState(uid) {
  return {
    status: uid ? 'signedIn' : 'signedOut',
    user: uid ? { id: uid } : null,
    needsSignIn: false,
  };
}

/** Returns a simulated phone with the app open and mocked timers, which are restored after test `t`. */
export async function openSimulatedPhone(t) {
  mock.timers.enable({ apis: ['setTimeout'] });
  t.after(() => mock.timers.reset());
  const phone = createSimulatedPhone();
  await phone.openApp();
  return phone;
}
