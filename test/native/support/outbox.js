import { submitSampleReport } from '../../support/outbox-fakes/sample-report.js';
import { NOW_MS } from './records.js';

/** Returns the outbox of the signed-in user. */
export function getOutbox({ outbox, session }) {
  return outbox.getUserOutbox(session.getState().user.id);
}

/** Disconnects the network and submits a class report, which stays queued. */
export function queueReportOffline(services, capturedAtMs = NOW_MS) {
  services.network.setState(false);
  return submitSampleReport(getOutbox(services), { capturedAtMs });
}

/** Makes every later write to `storage` fail as it does on a full disk. */
export function failStorageWrites({ storage }) {
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
}
