import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildReportDocuments } from '@pathchitra/functions/domain';
import { Firestore, Transaction } from 'firebase-admin/firestore';

import { writeDocuments } from '../../dev/seed/send-report.js';
import { setUserActive } from '../../functions/src/accounts/user-accounts.js';
import { createUser, fetchStoredRecord } from '../support/factories.js';
import { runCallable } from '../support/function-calls.js';
import { createSchoolWithTeacher } from '../support/reporting-school.js';
import { buildReport, sendVisitReport } from '../support/reports.js';
import { serverContext } from '../support/server.js';
import { prepareSubmission } from '../support/valid-requests.js';

async function prepareClassReport() {
  const { teacher, school } = await createSchoolWithTeacher();
  return { teacher, input: await prepareSubmission({ kind: 'class', author: teacher, school }) };
}

describe('the transaction of submitReport', () => {
  it('deletes an evaluation written beside a visit with no class in progress', async () => {
    const { school } = await createSchoolWithTeacher();
    const officer = await createUser({ role: 'officer', areaIds: [school.areaId] });
    const report = buildReport({ kind: 'visit', author: officer, school });
    const { reportId } = report;
    await writeDocuments(buildReportDocuments(report));

    await sendVisitReport({ officer, school, reportId, fields: { classInProgress: false } });

    assert.equal(await fetchStoredRecord('evaluations', reportId), null);
  });

  it('makes the only two read requests of a call', async (t) => {
    const { teacher, input } = await prepareClassReport();
    const readMethods = [
      t.mock.method(Firestore.prototype, 'getAll'),
      t.mock.method(Transaction.prototype, 'getAll'),
    ];

    const result = await runCallable('submitReport', teacher, input);

    const callCounts = readMethods.map(({ mock }) => mock.callCount());
    assert.deepEqual([result, callCounts], ['success', [0, 2]]);
  });

  it('gives a deactivated author no receipt for a received report', async () => {
    const { teacher, input } = await prepareClassReport();
    await runCallable('submitReport', teacher, input);
    await setUserActive(serverContext, null, { userId: teacher.id, active: false });

    assert.equal(await runCallable('submitReport', teacher, input), 'account_deactivated');
  });

  it('authorizes the caller before it reports a missing document', async () => {
    const { teacher, input } = await prepareClassReport();
    const staleTeacher = { ...teacher, claimsVersion: teacher.claimsVersion - 1 };

    const result = await runCallable('submitReport', staleTeacher, { ...input, reportId: 'none' });

    assert.equal(result, 'stale_claims');
  });
});
