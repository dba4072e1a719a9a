import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { listAreaFilterSteps, resolveAreaScope } from '../../../app/utils/dashboard/area-scope.js';
import { buildFollowUpFilter } from '../../../app/utils/dashboard/follow-up.js';
import { resolvePeriod } from '../../../app/utils/dashboard/periods.js';
import { buildSchoolRows, rankRows } from '../../../app/utils/dashboard/ranking.js';
import { buildTrend, calculateDailyAverage } from '../../../app/utils/dashboard/trend.js';
import {
  buildDailyStats,
  buildSchoolStats,
  buildStats,
  SAMPLE_AREAS,
} from '../../support/sample-statistics.js';

describe('a period', () => {
  it('spans an earlier month from midnight to midnight in Bangladesh', () => {
    const { fromMs, toMs } = resolvePeriod(
      { periodType: 'month', monthKey: '2024-02' },
      '2027-01-10',
    );
    assert.deepEqual(
      [fromMs, toMs],
      [Date.parse('2024-01-31T18:00Z'), Date.parse('2024-02-29T18:00Z')],
    );
  });

  it('is not marked isEarlier on its last day', () => {
    assert.equal(resolvePeriod({ periodType: 'month' }, '2027-01-31').isEarlier, false);
  });

  it("charts the 14 days that end today for today's statistics", () => {
    const { trendDateKeys } = resolvePeriod({ periodType: 'day' }, '2027-01-10');
    assert.deepEqual([trendDateKeys[0], trendDateKeys.at(-1)], ['2026-12-28', '2027-01-10']);
  });
});

describe('a trend', () => {
  function buildSampleTrend(periodType, todayKey, countsByDateKey) {
    const period = resolvePeriod({ periodType }, todayKey);
    return buildTrend({ period, dailyStats: buildDailyStats(countsByDateKey) }, null);
  }

  it('has zero for a day without reports and no value for a future day', () => {
    const trend = buildSampleTrend('week', '2027-01-12', { '2027-01-11': 4 });
    assert.deepEqual(
      trend.map(({ activeMmc }) => activeMmc),
      [0, 4, 0, null, null, null, null],
    );
  });

  it('averages only the school days up to today', () => {
    const trend = buildSampleTrend('week', '2027-01-12', { '2027-01-10': 2, '2027-01-11': 3 });
    assert.equal(calculateDailyAverage(trend), 1.7);
  });

  it('excludes a Saturday class from the daily average', () => {
    const trend = buildSampleTrend('week', '2027-01-16', { '2027-01-10': 5, '2027-01-16': 3 });
    assert.equal(calculateDailyAverage(trend), 1);
  });

  it('has no daily average while a month has had only a weekend', () => {
    assert.equal(calculateDailyAverage(buildSampleTrend('month', '2027-01-02', {})), null);
  });
});

describe("a reviewer's scope", () => {
  const listScopeIds = (ownAreaIds, areaId) =>
    resolveAreaScope(SAMPLE_AREAS, ownAreaIds, areaId).filter.areaIds;

  it('counts an area once when another of their areas contains it', () => {
    assert.deepEqual(listScopeIds(['savar', 'dhaka', 'jashore'], null), ['dhaka', 'jashore']);
  });

  it('returns to their own areas when the selected one is no longer theirs', () => {
    assert.deepEqual(listScopeIds(['jashore'], 'savar'), ['jashore']);
  });

  it('offers one filter step for each area down to the selected one, and one below it', () => {
    const steps = listAreaFilterSteps(SAMPLE_AREAS, ['dhaka-division', 'khulna-division'], 'dhaka');
    assert.deepEqual(
      steps.map(({ selectedId }) => selectedId),
      ['dhaka-division', 'dhaka', null],
    );
  });

  it('offers no area filter for a single upazila', () => {
    assert.deepEqual(listAreaFilterSteps(SAMPLE_AREAS, ['savar'], null), []);
  });
});

describe('a ranking of schools', () => {
  function rankSchools(...countPairs) {
    const schools = countPairs.map(([activeMmc, mmcCount]) =>
      buildSchoolStats({
        id: `${activeMmc} of ${mmcCount}`,
        mmcCount,
        ...buildStats({ activeMmc }),
      }),
    );
    return rankRows(buildSchoolRows(schools, null)).map(({ rank, id }) => `${rank}: ${id}`);
  }

  it('orders by the share of active classrooms, not by their number', () => {
    assert.deepEqual(rankSchools([3, 9], [1, 1]), ['1: 1 of 1', '2: 3 of 9']);
  });

  it('gives equal shares one rank and skips the next', () => {
    assert.deepEqual(rankSchools([0, 2], [1, 2], [2, 4]), ['1: 1 of 2', '1: 2 of 4', '3: 0 of 2']);
  });

  it('puts a school without registered classrooms last and unranked', () => {
    assert.deepEqual(rankSchools([2, 0], [0, 2]), ['1: 0 of 2', 'null: 2 of 0']);
  });
});

describe('the last 7 days', () => {
  it('start at midnight in Bangladesh six days before today', () => {
    const filter = buildFollowUpFilter({ listName: 'last7Days', todayKey: '2027-01-10' });
    assert.equal(filter.noReportSinceMs, Date.parse('2027-01-04T00:00+06:00'));
  });
});
