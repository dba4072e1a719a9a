import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { buildReportDocuments, HOUR_MS } from '@pathchitra/functions/domain';
import { disableNetwork } from 'firebase/firestore';

import { createReportsService } from '../../app/services/firebase/reports.js';
import { signInAs } from '../support/client.js';
import { createArea, createSchool, createUser } from '../support/factories.js';
import { createSchoolWithTeacher } from '../support/reporting-school.js';
import { buildReport, reviewReport, sendClassReport, sendVisitReport } from '../support/reports.js';
import { serverContext, waitUntil } from '../support/server.js';

const SHARED_TIME_MS = Date.now() - 2 * HOUR_MS;

const listIds = (reports) => reports.map((report) => report.id);

describe('reports service', () => {
  let district, school, teacher, officer, reviewer, otherUpazila;
  let oldestReport, equalTimeReports, newestVisit, allIds;
  let reviewerReports, teacherReports;

  before(async () => {
    ({ district, school, teacher } = await createSchoolWithTeacher());
    otherUpazila = await createArea({ type: 'upazila', parent: district });
    const primarySchool = await createSchool(otherUpazila, { level: 'primary' });
    officer = await createUser({ role: 'officer', areaIds: [district.id] });
    reviewer = await createUser({ role: 'reviewer', areaIds: [district.id] });

    oldestReport = await sendClassReport({
      teacher,
      school,
      capturedAtMs: SHARED_TIME_MS - HOUR_MS,
      capture: { accuracyM: 250 },
      fields: { contentType: 'video' },
    });
    await reviewReport({ reviewer, report: oldestReport, status: 'flagged' });
    newestVisit = await sendVisitReport({
      officer,
      school: primarySchool,
      capturedAtMs: SHARED_TIME_MS + HOUR_MS,
    });
    equalTimeReports = [await sendClassReport({ teacher, school, capturedAtMs: SHARED_TIME_MS })];
    while (equalTimeReports.length < 5) {
      equalTimeReports.push(
        await sendVisitReport({ officer, school, capturedAtMs: SHARED_TIME_MS }),
      );
    }
    allIds = [newestVisit.id, ...listIds(equalTimeReports).sort().reverse(), oldestReport.id];

    const [unreceivedDocument] = buildReportDocuments(
      buildReport({ kind: 'class', author: teacher, school }),
    );
    await serverContext.db.doc(unreceivedDocument.path).set(unreceivedDocument.data);

    reviewerReports = createReportsService(await signInAs(reviewer));
    teacherReports = createReportsService(await signInAs(teacher));
  });

  async function fetchDistrictReportIds(filter) {
    return listIds(
      (await reviewerReports.fetchPage({ ownAreaIds: [district.id], ...filter })).items,
    );
  }

  it('pages through both kinds without skipping or repeating reports of equal time', async () => {
    const pagedIds = [];
    let cursor = null;
    do {
      const page = await reviewerReports.fetchPage(
        { ownAreaIds: [district.id] },
        { cursor, pageSize: 2 },
      );
      pagedIds.push(...listIds(page.items));
      cursor = page.nextCursor;
    } while (cursor);
    assert.deepEqual(pagedIds, allIds);
  });

  it('gives no cursor when the last page is exactly full', async () => {
    const page = await reviewerReports.fetchPage(
      { ownAreaIds: [district.id] },
      { pageSize: allIds.length },
    );
    assert.equal(page.nextCursor, null);
  });

  it('does not list a teacher’s unreceived document', async () => {
    const { items } = await teacherReports.fetchPage({ teacherId: teacher.id });
    assert.deepEqual(listIds(items), [equalTimeReports[0].id, oldestReport.id]);
  });

  it('does not count a teacher’s unreceived document', async () => {
    assert.equal(await teacherReports.countReports({ teacherId: teacher.id }), 2);
  });

  it('counts an officer’s own visits', async () => {
    const officerReports = createReportsService(await signInAs(officer));
    assert.equal(await officerReports.countReports({ officerId: officer.id }), 5);
  });

  it('filters by kind', async () => {
    assert.deepEqual(await fetchDistrictReportIds({ kind: 'class' }), [
      equalTimeReports[0].id,
      oldestReport.id,
    ]);
  });

  it('filters by school', async () => {
    assert.deepEqual(await fetchDistrictReportIds({ schoolId: school.id }), allIds.slice(1));
  });

  it('filters by an area within the user’s own', async () => {
    assert.deepEqual(await fetchDistrictReportIds({ area: otherUpazila }), [newestVisit.id]);
  });

  it('filters by school level', async () => {
    assert.deepEqual(await fetchDistrictReportIds({ level: 'primary' }), [newestVisit.id]);
  });

  it('filters by content type', async () => {
    const page = await teacherReports.fetchPage({ teacherId: teacher.id, contentType: 'video' });
    assert.deepEqual(listIds(page.items), [oldestReport.id]);
  });

  it('filters by status', async () => {
    assert.deepEqual(await fetchDistrictReportIds({ status: 'flagged' }), [oldestReport.id]);
  });

  it('filters by badge', async () => {
    assert.deepEqual(await fetchDistrictReportIds({ badge: 'weak_gps' }), [oldestReport.id]);
  });

  it('includes fromMs and excludes toMs', async () => {
    assert.deepEqual(
      await fetchDistrictReportIds({ fromMs: oldestReport.capturedAtMs, toMs: SHARED_TIME_MS }),
      [oldestReport.id],
    );
  });

  it('keeps a later page within the time bounds', async () => {
    const filter = { ownAreaIds: [district.id], fromMs: SHARED_TIME_MS, toMs: SHARED_TIME_MS + 1 };
    const { nextCursor } = await reviewerReports.fetchPage(filter, { pageSize: 3 });
    const { items } = await reviewerReports.fetchPage(filter, { cursor: nextCursor });
    assert.deepEqual(listIds(items), allIds.slice(4, 6));
  });

  it('counts only the reports within the time bounds', async () => {
    const filter = {
      ownAreaIds: [district.id],
      fromMs: SHARED_TIME_MS,
      toMs: newestVisit.capturedAtMs,
    };
    assert.equal(await reviewerReports.countReports(filter), 5);
  });

  it('orders by receivedAt when orderField names it', async () => {
    const [firstId] = await fetchDistrictReportIds({ orderField: 'receivedAt' });
    assert.equal(firstId, equalTimeReports.at(-1).id);
  });

  it('delivers the latest reports only once both kinds have a snapshot', async (t) => {
    const deliveries = [];
    t.after(
      reviewerReports.subscribeToLatest(
        { ownAreaIds: [district.id] },
        6,
        (reports) => deliveries.push(reports),
        assert.ifError,
      ),
    );
    await waitUntil(() => deliveries.length > 0);
    assert.deepEqual(listIds(deliveries[0]), allIds.slice(0, 6));
  });

  it('fails offline, where Firestore would give an empty page', async () => {
    const client = await signInAs(teacher);
    await disableNetwork(client.db);
    await assert.rejects(createReportsService(client).fetchPage({ teacherId: teacher.id }), {
      code: 'network_unavailable',
    });
  });
});
