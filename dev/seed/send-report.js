// The phone's three sending steps, run in this process through the production handlers.
import { buildReportDocuments } from '@pathchitra/functions/domain';

import { storePhoto } from '../../functions/src/photos/store-photo.js';
import { submitReport } from '../../functions/src/reports/submit-report.js';
import { serverContext } from '../server-context.js';

/** Returns the server context with its clock fixed at `nowMs`. */
export function createContextAt(nowMs) {
  return { ...serverContext, clock: { now: () => nowMs } };
}

/** Writes `{ path, data }` documents in one batch, as the phone does. */
export function writeDocuments(documents) {
  const { db } = serverContext;
  const batch = db.batch();
  for (const { path, data } of documents) batch.set(db.doc(path), data, { merge: true });
  return batch.commit();
}

/** Uploads a report's photo, writes its documents and submits it. Returns the receipt. */
export async function sendReport({
  author,
  photo,
  receivedAtMs,
  deviceSentAtMs = receivedAtMs,
  ...report
}) {
  const { kind, reportId } = report;
  const context = createContextAt(receivedAtMs);
  await Promise.all([
    storePhoto(context, { uid: author.id, reportId, bytes: photo }),
    writeDocuments(buildReportDocuments({ ...report, authorId: author.id })),
  ]);
  return submitReport(context, author, { kind, reportId, deviceSentAtMs });
}
