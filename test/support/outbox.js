import { randomUUID } from 'node:crypto';

import { createNetworkState } from '../../app/services/network-state.js';
import { createOutboxServices } from '../../app/services/outbox/index.js';
import { createObservable } from '../../app/utils/observable.js';
import { signInAs } from './clients.js';
import { createJpeg } from './jpeg.js';
import { createMemoryFiles } from './memory-files.js';
import { createMemoryStorage } from './memory-storage.js';
import { submitSampleReport } from './outbox-fakes/sample-report.js';

/**
 * Runs the app's outbox and MediaStore in Node, on a `firebase` client that is signed in as `user`.
 * Only the phone's storage and files are in memory.
 *
 * `submitReport({ kind, school, capturedAtMs, fields })` resolves once the report is queued, and
 * `outbox.sendNow()` once every queued report has been tried. `outbox.getState()` has the results.
 */
export async function createNodeOutbox({ firebase, user, photoBytes, createId = randomUUID }) {
  const device = {
    storage: createMemoryStorage(),
    files: createMemoryFiles({ photoBytes: photoBytes ?? (await createJpeg()) }),
    network: createNetworkState(true),
    appState: createObservable(true),
    clock: { now: Date.now },
    createId,
  };
  const signedInState = { status: 'signedIn', user, needsSignIn: false };
  const session = createObservable(signedInState);
  const services = createOutboxServices({ firebase, device, session });
  const outbox = services.outbox.getUserOutbox(user.id);
  const submitReport = (report) => submitSampleReport(outbox, report);

  /** Submits reports and sends none of them yet. */
  async function queueReports(reports) {
    session.setState({ status: 'signedOut', user: null });
    for (const report of reports) await submitReport(report);
    await outbox.sendNow();
    session.setState(signedInState);
  }

  return { firebase, device, outbox, mediaStore: services.mediaStore, submitReport, queueReports };
}

/** Signs in to the emulators and returns `createNodeOutbox`. End with `closeClients()`. */
export async function openOutbox(user, { ports, photoBytes } = {}) {
  return createNodeOutbox({ firebase: await signInAs(user, { ports }), user, photoBytes });
}
