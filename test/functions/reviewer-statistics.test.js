import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { sumStats } from '@pathchitra/functions/domain';
import { disableNetwork } from 'firebase/firestore';

import { createAreasService } from '../../app/services/firebase/areas.js';
import { createStatsService } from '../../app/services/firebase/stats.js';
import { sumAreaCounts } from '../../app/utils/area-counts.js';
import { resolveAreaScope } from '../../app/utils/dashboard/area-scope.js';
import { buildFollowUpFilter } from '../../app/utils/dashboard/follow-up.js';
import { resolvePeriod } from '../../app/utils/dashboard/periods.js';
import { buildAreaRows, sumRows } from '../../app/utils/dashboard/ranking.js';
import { buildReportCsv } from '../../app/utils/monthly-report/report-csv.js';
import { fetchMonthlyReport } from '../../app/utils/monthly-report/report-data.js';
import { buildReportHtml } from '../../app/utils/monthly-report/report-html.js';
import { signInAs } from '../support/client.js';
import { createArea, createUser } from '../support/factories.js';
import { extractReportText, parseReportCsv } from '../support/report-documents.js';
import { createReportingDistrict } from '../support/reporting-district.js';
import { serverContext } from '../support/server.js';
import { waitForFirstValue } from '../support/wait.js';

const TODAY_KEY = '2026-12-03';
const NOVEMBER = resolvePeriod({ periodType: 'month', monthKey: '2026-11' }, TODAY_KEY);

async function signInWithAreas(areas) {
  const areaIds = areas.map(({ id }) => id);
  const firebase = await signInAs(await createUser({ role: 'reviewer', areaIds }));
  const services = {
    areas: createAreasService(firebase),
    stats: createStatsService(firebase),
    clock: Date,
  };
  const knownAreas = await services.areas.fetchAreas({ areaIds, extraAreaIds: [] });
  const getScope = (area) => resolveAreaScope(knownAreas, areaIds, area?.id);
  return { ...services, firebase, getScope };
}

function fetchLiveStats({ stats, getScope }) {
  return waitForFirstValue((...handlers) =>
    stats.subscribeToStats(getScope().filter, NOVEMBER, ...handlers),
  );
}

let fixture;
let reviewer;

before(async () => {
  fixture = await createReportingDistrict();
  reviewer = await signInWithAreas([fixture.district]);
});

// Each is [registered classrooms, active classrooms, teacher reports, visits].
for (const [level, expectedFigures] of [
  [null, [14, 7, 9, 1]],
  ['secondary', [9, 5, 7, 0]],
]) {
  describe(`one month of ${level ?? 'all'} schools, of which some closed, moved or changed level,`, () => {
    const listFigures = ({ mmcCount, values }) => [
      mmcCount,
      values.activeMmc,
      values.classReports,
      values.visits,
    ];
    let report;

    before(async () => {
      report = await fetchMonthlyReport(reviewer, {
        filter: reviewer.getScope().filter,
        period: NOVEMBER,
        level,
      });
    });

    it('has its figures on the dashboard', async () => {
      const values = sumStats((await fetchLiveStats(reviewer)).totalStats, level);
      const { mmcCount } = sumAreaCounts(reviewer.getScope().areas, level);
      assert.deepEqual(listFigures({ mmcCount, values }), expectedFigures);
    });

    it('has the same figures in the ranking', async () => {
      const { filter, subAreas } = reviewer.getScope();
      const rows = buildAreaRows(
        subAreas,
        await reviewer.stats.fetchSubAreaStats(filter, NOVEMBER),
        level,
      );
      assert.deepEqual(listFigures(sumRows(rows)), expectedFigures);
    });

    it('has the same figures in the PDF', () => {
      const html = buildReportHtml(report, { language: 'en', authorName: 'Reviewer', fonts: [] });
      const [, ...cells] = extractReportText(html).match(/Total \d+ (\d+) (\d+) \S+% (\d+) (\d+)/);
      assert.deepEqual(cells.map(Number), expectedFigures);
    });

    it('has the same figures in the CSV', () => {
      const rows = parseReportCsv(buildReportCsv(report, { language: 'en' }));
      const titles = [
        'Registered classrooms',
        'Active classrooms',
        'Teacher reports',
        'Officer visits',
      ];
      const sums = titles.map((title) => rows.reduce((sum, row) => sum + row[title], 0));
      assert.deepEqual(sums, expectedFigures);
    });
  });
}

describe('the live statistics', () => {
  it("hold only the month's days", async () => {
    const { dailyStats } = await fetchLiveStats(reviewer);
    assert.deepEqual(
      dailyStats.map(({ periodKey }) => periodKey),
      ['2026-11-01', '2026-11-26', '2026-11-27'],
    );
  });

  it('add up the areas of a reviewer who has several', async () => {
    const { totalStats } = await fetchLiveStats(
      await signInWithAreas([fixture.firstUpazila, fixture.secondUpazila]),
    );
    assert.equal(sumStats(totalStats).classReports, 9);
  });

  it('fail without a connection, in place of reporting zeros', async () => {
    const offlineReviewer = await signInWithAreas([fixture.district]);
    await disableNetwork(offlineReviewer.firebase.db);
    await assert.rejects(fetchLiveStats(offlineReviewer), { code: 'network_unavailable' });
  });
});

describe('the schools to follow up', () => {
  function buildFilter(listName, { area, level } = {}) {
    return buildFollowUpFilter({
      listName,
      areaFilter: reviewer.getScope(area).filter,
      level,
      todayKey: TODAY_KEY,
    });
  }

  async function listNames(filter, cursor = null) {
    const { items, nextCursor } = await reviewer.stats.fetchFollowUpPage(filter, {
      cursor,
      pageSize: 1,
    });
    return [
      ...items.map(({ name }) => name),
      ...(nextCursor ? await listNames(filter, nextCursor) : []),
    ];
  }

  it('of 7 days are the open schools without a report since then, the latest first', async () => {
    assert.deepEqual(await listNames(buildFilter('last7Days')), [
      'Broken',
      'Upgraded',
      'Unused',
      'Unused',
    ]);
  });

  it('of 30 days leave out a school that reported a week ago', async () => {
    assert.deepEqual(await listNames(buildFilter('last30Days')), ['Upgraded', 'Unused', 'Unused']);
  });

  it('that never reported leave out every school with a report', async () => {
    assert.deepEqual(await listNames(buildFilter('never')), ['Unused', 'Unused']);
  });

  it('for equipment are those where it was not working at the last visit', async () => {
    assert.deepEqual(await listNames(buildFilter('equipment')), ['Broken']);
  });

  it('can be limited to an upazila and a level', async () => {
    const filter = buildFilter('last7Days', { area: fixture.secondUpazila, level: 'secondary' });
    assert.deepEqual(await listNames(filter), ['Unused']);
  });

  it('are counted as they are listed', async () => {
    assert.equal(await reviewer.stats.countFollowUps(buildFilter('last7Days')), 4);
  });
});

describe('listSchoolStats', () => {
  const listSchools = (user, areaIds) => user.stats.fetchSchoolStats({ areaIds }, NOVEMBER);

  it("rejects a list that includes an area outside the reviewer's", async () => {
    await assert.rejects(listSchools(reviewer, [fixture.district.id, fixture.division.id]), {
      code: 'forbidden',
    });
  });

  it('lists a school once when one of the areas contains another', async () => {
    const divisionReviewer = await signInWithAreas([fixture.division]);
    const schools = await listSchools(divisionReviewer, [fixture.division.id, fixture.district.id]);
    assert.equal(schools.length, 7);
  });

  it('rejects an unknown area with forbidden', async () => {
    await assert.rejects(listSchools(reviewer, ['unknown-area']), { code: 'forbidden' });
  });

  it('rejects an area of more than 7,000 schools', async () => {
    const division = await createArea({ type: 'division' });
    await serverContext.db.doc(`areas/${division.id}`).update({ 'schoolCount.primary': 7001 });
    await assert.rejects(listSchools(await signInWithAreas([division]), [division.id]), {
      code: 'invalid_input',
    });
  });

  it('omits the activity of a school that has moved to another area', async () => {
    const schools = await listSchools(reviewer, [fixture.firstUpazila.id]);
    assert.equal(schools.find(({ name }) => name === 'Moved').lastReportAtMs, null);
  });
});
