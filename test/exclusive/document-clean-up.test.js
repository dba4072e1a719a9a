import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import { buildReportDocuments, DAY_MS } from '@pathchitra/functions/domain';
import { Query } from 'firebase-admin/firestore';

import { createContextAt, writeDocuments } from '../../dev/seed/send-report.js';
import {
  removeAbandonedDocuments,
  UPLOAD_RETENTION_MS,
} from '../../functions/src/photos/clean-up.js';
import {
  findUnreceivedReports,
  ID_RANGES,
} from '../../functions/src/photos/unreceived-documents.js';
import { buildReport } from '../support/reports.js';
import { serverContext } from '../support/server.js';

const { db } = serverContext;

/** Writes a report's documents as a phone does, without an upload. Returns their references. */
async function writeReport({ kind = 'class', reportId } = {}) {
  const school = { id: 'school-1', level: 'secondary' };
  const documents = buildReportDocuments(
    buildReport({ kind, reportId, school, author: { id: 'user-1' } }),
  );
  await writeDocuments(documents);
  return documents.map(({ path }) => db.doc(path));
}

async function listStoredPaths(references) {
  return (await db.getAll(...references)).filter(({ exists }) => exists).map(({ ref }) => ref.path);
}

/** Runs the clean-up on as many consecutive days as it needs to search every id. */
async function runCleanUpCycle(startMs = Date.now() + UPLOAD_RETENTION_MS + DAY_MS) {
  for (const dayIndex of ID_RANGES.keys()) {
    await removeAbandonedDocuments(createContextAt(startMs + dayIndex * DAY_MS));
  }
}

/** Returns a new collection of 256 reports, of which only the one at `unreceivedIndex` has no status. */
async function createReportCollection({ getId, unreceivedIndex }) {
  const statuses = ['sent', 'accepted', 'flagged'];
  const collection = db.collection(randomUUID());
  await writeDocuments(
    Array.from({ length: 256 }, (_, index) => ({
      path: collection.doc(getId(index)).path,
      data: index === unreceivedIndex ? {} : { status: statuses[index % statuses.length] },
    })),
  );
  return collection;
}

describe('the clean-up of documents without an upload', () => {
  it('deletes an unreceived report, whatever its id', async () => {
    const reportIds = ['-first', '0', '7fffffff', '8', 'NotAUuid', 'zzz'];
    const references = await Promise.all(reportIds.map((reportId) => writeReport({ reportId })));
    await runCleanUpCycle();
    assert.deepEqual(await listStoredPaths(references.flat()), []);
  });

  it('deletes an unreceived visit with its evaluation', async () => {
    const references = await writeReport({ kind: 'visit' });
    await runCleanUpCycle();
    assert.deepEqual(await listStoredPaths(references), []);
  });

  it('keeps an unreceived report for the retention period', async () => {
    const [reference] = await writeReport();
    await runCleanUpCycle(Date.now() + UPLOAD_RETENTION_MS - ID_RANGES.length * DAY_MS);
    assert.deepEqual(await listStoredPaths([reference]), [reference.path]);
  });

  it('keeps a report that is received after the search found it', async (t) => {
    const [reference] = await writeReport();
    const runTransaction = db.runTransaction.bind(db);
    t.mock.method(db, 'runTransaction', async (update) => {
      await reference.update({ status: 'sent', receivedAt: new Date() });
      return runTransaction(update);
    });
    await runCleanUpCycle();
    assert.equal((await reference.get()).get('status'), 'sent');
  });
});

describe('the search for unreceived reports', () => {
  it('finds one among 256 by reading 16', async (t) => {
    const getId = (index) => (0x1000 + index).toString(16);
    const collection = await createReportCollection({ getId, unreceivedIndex: 200 });
    const queryMethod = t.mock.method(Query.prototype, 'get');

    const [report] = await findUnreceivedReports(collection, ID_RANGES[1]);
    const scans = await Promise.all(queryMethod.mock.calls.map(({ result }) => result));
    assert.deepEqual([report.id, scans.map(({ size }) => size)], [getId(200), [16]]);
  });

  it('terminates on ids that no hexadecimal prefix separates', async () => {
    const getId = (index) => `report-${index}`;
    const collection = await createReportCollection({ getId, unreceivedIndex: 0 });
    const [report] = await findUnreceivedReports(collection, ID_RANGES.at(-1));
    assert.equal(report.id, getId(0));
  });
});
