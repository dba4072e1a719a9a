import { DAY_MS, MINUTE_MS } from '@pathchitra/functions/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';

import Dashboard from '../../../app/screens/reviewer/dashboard.js';
import { buildDailyStats, buildStats } from '../../support/sample-statistics.js';
import { buildReceivedReport, serveReports } from '../capture/received-reports.js';
import { OFFLINE_ERROR } from '../support/errors.js';
import { pressButton, selectFilter, selectOption } from '../support/queries.js';
import { NOW_MS } from '../support/records.js';
import { renderForReviewer } from './reviewer-driver.js';

const SEVEN_REPORT_STATS = [buildStats({ activeMmc: 4, classReports: 7 })];

/** Renders the dashboard on a server that holds `totalStats` and `dailyStats` for every period. */
async function renderDashboard({
  totalStats = [],
  dailyStats = [],
  nowMs = NOW_MS,
  services,
  ...options
} = {}) {
  const server = { totalStats, nowMs, isReachable: true };
  function subscribeToStats(filter, period, onData, onError) {
    server.publishStats = () =>
      server.isReachable
        ? onData({ period, dailyStats, totalStats: server.totalStats })
        : onError(OFFLINE_ERROR);
    server.publishStats();
    return () => {};
  }
  const fakes = {
    stats: { subscribeToStats: jest.fn(subscribeToStats) },
    clock: { now: () => server.nowMs },
  };
  const result = await renderForReviewer(Dashboard, {
    services: { ...fakes, ...services },
    ...options,
  });
  // The listeners start once the areas have loaded, which the title shows.
  await screen.findByRole('heading', { name: /district|জেলা/ });

  return {
    ...result,
    publishChange: (changes) => act(async () => Object.assign(server, changes).publishStats()),
    async changeInBackground(changes) {
      await act(async () => result.services.appState.setState(false));
      Object.assign(server, changes);
      await act(async () => result.services.appState.setState(true));
    },
  };
}

function expectTile(label) {
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

describe('the statistics', () => {
  it('show zeros and "No reports today" on an empty day', async () => {
    await renderDashboard();
    [
      'Active classrooms: 0 of 40',
      'Teacher reports: 0',
      'Officer visits: 0',
      'Average score: 0',
    ].forEach(expectTile);
    expect(screen.getByText('No reports today')).toBeOnTheScreen();
  });

  it('have no average score when no report has an evaluation', async () => {
    await renderDashboard({ totalStats: [buildStats({ classReports: 3 })] });
    expectTile('Average score: –');
  });

  it('count a flagged report in the total, with a caption', async () => {
    await renderDashboard({
      totalStats: [buildStats({ activeMmc: 2, classReports: 3, flaggedClassReports: 1 })],
    });
    expectTile('Active classrooms: 2 of 40');
    expect(screen.getByText('3 reports (1 flagged)')).toBeOnTheScreen();
  });

  it("show the daily average beside a week's active classrooms", async () => {
    const countsByDateKey = {
      '2027-01-10': 2,
      '2027-01-11': 1,
      '2027-01-12': 3,
      '2027-01-13': 2,
      '2027-01-14': 1,
    };
    const totalStats = [buildStats({ activeMmc: 5 })];
    await renderDashboard({
      totalStats,
      dailyStats: buildDailyStats(countsByDateKey),
      nowMs: NOW_MS + 6 * DAY_MS,
    });
    await selectOption('This week');
    expectTile('Active classrooms: 5 of 40 Daily average 1.8');
  });

  it('average the scores of several areas from their sums', async () => {
    const totalStats = [
      buildStats({ scoreSum: 40, evaluationCount: 1 }),
      buildStats({ scoreSum: 216, evaluationCount: 9 }),
    ];
    await renderDashboard({ areaIds: ['dhaka', 'jashore'], totalStats });
    expectTile('Average score: 3.2 of 5');
  });

  it('count an area once when another of the reviewer’s areas contains it', async () => {
    await renderDashboard({ areaIds: ['dhaka', 'savar', 'jashore'] });
    expectTile('Active classrooms: 0 of 100');
  });

  it('update when the server publishes a change', async () => {
    const { publishChange } = await renderDashboard();
    await publishChange({ totalStats: SEVEN_REPORT_STATS });
    expectTile('Teacher reports: 7');
  });

  it('use Bangla digits in Bangla', async () => {
    await renderDashboard({ totalStats: SEVEN_REPORT_STATS, language: 'bn' });
    expectTile('শিক্ষকের প্রতিবেদন: ৭');
  });

  it('describe their chart in words', async () => {
    await renderDashboard({ dailyStats: buildDailyStats({ '2027-01-05': 9, '2027-01-10': 2 }) });
    expect(screen.getByRole('img', { name: /Highest: 9 on Tuesday, 5 January/ })).toBeOnTheScreen();
  });

  it('show the count of a touched bar', async () => {
    await renderDashboard({ dailyStats: buildDailyStats({ '2026-12-29': 99 }) });
    const chart = screen.getByRole('img', { name: /^Active classrooms by day/ });
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 280 } } });
    fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 30 } });
    expect(screen.getByText('99', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('list the days of their chart as a table', async () => {
    await renderDashboard({ dailyStats: buildDailyStats({ '2027-01-05': 99 }) });
    await pressButton('Show as a table');
    expect(screen.getByText('99')).toBeOnTheScreen();
  });
});

describe('the filters', () => {
  it('treat each school level as a separate bucket', async () => {
    const levels = {
      primary: { classReports: 4 },
      secondary: { classReports: 10 },
      higher_secondary: { classReports: 3 },
      combined: { classReports: 5 },
    };
    await renderDashboard({ totalStats: [{ levels }] });
    expectTile('Teacher reports: 22');
    await selectFilter('Level: All levels', 'Secondary');
    ['Teacher reports: 10', 'Active classrooms: 0 of 30'].forEach(expectTile);
  });

  it('apply to the statistics, the non-reporting count and the latest reports', async () => {
    const {
      services: { reports, stats },
    } = await renderDashboard();
    await selectFilter('Area: All upazilas', 'Savar upazila');
    await selectFilter('Level: All levels', 'Primary');

    const expectedFilter = { area: { id: 'savar' }, level: 'primary' };
    expect(stats.subscribeToStats.mock.lastCall[0].areaIds).toEqual(['savar']);
    expect(stats.countFollowUps.mock.lastCall[0]).toMatchObject(expectedFilter);
    expect(reports.subscribeToLatest.mock.lastCall[0]).toMatchObject(expectedFilter);
  });

  it("label an earlier month's registered classrooms as today's", async () => {
    await renderDashboard();
    await selectFilter('Earlier month', 'November');
    expect(screen.getByText(/^40 is .* registered today, not in November 2026/)).toBeOnTheScreen();
  });

  it('list the reports of a month in any earlier year', async () => {
    const { services } = await renderDashboard();
    await pressButton('Earlier month');
    await selectFilter('Previous year', 'March');
    expect(services.reports.subscribeToLatest.mock.lastCall[0]).toMatchObject({
      fromMs: Date.parse('2025-03-01T00:00+06:00'),
      toMs: Date.parse('2025-04-01T00:00+06:00'),
    });
  });
});

describe('the map', () => {
  it('opens the report of a pin', async () => {
    const reports = serveReports([
      buildReceivedReport({ id: 'unlocated', lat: null, lng: null }),
      buildReceivedReport({ id: 'located', lat: 23.85, lng: 90.26 }),
    ]);
    const { navigation } = await renderDashboard({ services: { reports } });
    await pressButton(/School, Class 8 · Mathematics$/);
    expect(navigation.navigate).toHaveBeenCalledWith(
      'ReportDetail',
      expect.objectContaining({ reportId: 'located' }),
    );
  });
});

describe('without a connection, the dashboard', () => {
  it('shows neither zeros nor "No reports" when nothing is saved', async () => {
    const subscribeWithError = (filter, periodOrCount, onData, onError) => onError(OFFLINE_ERROR);
    await renderDashboard({
      services: {
        stats: { subscribeToStats: subscribeWithError },
        reports: { subscribeToLatest: subscribeWithError },
      },
    });
    expect(screen.getByText('This needs the internet')).toBeOnTheScreen();
    expect(screen.queryByText(/^0$|No reports/)).toBeNull();
  });

  it('shows the last statistics and their age', async () => {
    const { publishChange } = await renderDashboard({ totalStats: SEVEN_REPORT_STATS });
    await publishChange({ isReachable: false, nowMs: NOW_MS + 5 * MINUTE_MS });
    expectTile('Teacher reports: 7');
    expect(screen.getByText('Showing data saved 5 minutes ago')).toBeOnTheScreen();
    expect(screen.queryByText(/^Live/)).toBeNull();
  });

  it("keeps yesterday's statistics after midnight and names their day", async () => {
    const { changeInBackground } = await renderDashboard({ totalStats: SEVEN_REPORT_STATS });
    await changeInBackground({ isReachable: false, nowMs: NOW_MS + DAY_MS });
    expectTile('Teacher reports: 7');
    expect(screen.getByText('These are the figures of Sunday, 10 January')).toBeOnTheScreen();
  });
});

describe('a dashboard that stays open', () => {
  afterEach(() => jest.useRealTimers());

  it('updates on its return from the background', async () => {
    const { changeInBackground } = await renderDashboard();
    await changeInBackground({ totalStats: SEVEN_REPORT_STATS });
    expectTile('Teacher reports: 7');
  });

  it('switches to the new day at midnight', async () => {
    jest.useFakeTimers({ now: Date.parse('2027-01-10T23:59:50+06:00') });
    await renderDashboard({ services: { clock: { now: () => Date.now() } } });
    await act(async () => jest.advanceTimersByTime(20_000));
    expect(screen.getByText('Live · Monday, 11 January')).toBeOnTheScreen();
  });
});
