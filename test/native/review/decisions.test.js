import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import ReportDetail from '../../../app/screens/common/report-detail.js';
import ReviewQueue from '../../../app/screens/reviewer/review-queue.js';
import { serveReports } from '../capture/received-reports.js';
import { enterText, pressButton, selectFilter, selectOption } from '../support/queries.js';
import { NOW_MS, REVIEWER } from '../support/records.js';
import { renderScreen } from '../support/render.js';
import { buildClassReport, createReviewReportsFake } from './reports.js';

const REPORT = buildClassReport();
const SECOND_REPORT = buildClassReport({ id: 'report-2' });
const MOCK_LOCATION_REPORT = buildClassReport({ id: 'report-3', badges: ['mock_location'] });
const QUEUE_FILTER = { ownAreaIds: ['dhaka'], status: 'sent', badge: null };

describe('deciding on one report', () => {
  function renderDetail({ reviewReports = createReviewReportsFake('reviewed'), queue } = {}) {
    return renderScreen(ReportDetail, {
      user: REVIEWER,
      services: { reviews: { reviewReports }, reports: serveReports(queue ?? []) },
      params: {
        kind: 'class',
        reportId: REPORT.id,
        report: REPORT,
        queueFilter: queue && QUEUE_FILTER,
      },
    });
  }

  async function flagWithReason(reason) {
    await pressButton('Flag');
    await enterText('Reason', reason);
    await pressButton('Flag report');
  }

  test('rejects a flag whose reason is three spaces', async () => {
    const { services } = await renderDetail();

    await flagWithReason('   ');

    expect(screen.getByRole('alert')).toHaveTextContent('Give a reason for the flag.');
    expect(services.reviews.reviewReports).not.toHaveBeenCalled();
  });

  test('fills in a common reason with one tap', async () => {
    const { services } = await renderDetail();

    await pressButton('Flag');
    await pressButton('Photo is unclear');
    await pressButton('Flag report');

    expect(services.reviews.reviewReports).toHaveBeenCalledWith({
      reports: [REPORT],
      status: 'flagged',
      reason: 'Photo is unclear',
    });
  });

  test('keeps the typed reason when the request fails', async () => {
    await renderDetail({ reviewReports: () => Promise.reject({ code: 'server_error' }) });

    await flagWithReason('The room is empty');
    await pressButton('Flag');

    expect(screen.getByDisplayValue('The room is empty')).toBeVisible();
  });

  test('opens the next report of the queue', async () => {
    const { navigation } = await renderDetail({ queue: [SECOND_REPORT] });

    await pressButton('Accept');

    expect(navigation.replace).toHaveBeenCalledWith(
      'ReportDetail',
      expect.objectContaining({ reportId: 'report-2' }),
    );
  });

  test('returns to the queue after its last report', async () => {
    const { navigation } = await renderDetail({ queue: [] });

    await pressButton('Accept');

    expect(navigation.goBack).toHaveBeenCalled();
  });

  test('stays on the report when another reviewer decided first', async () => {
    const reviewReports = createReviewReportsFake('conflict');
    const { navigation } = await renderDetail({ reviewReports, queue: [SECOND_REPORT] });

    await pressButton('Accept');

    expect(navigation.replace).not.toHaveBeenCalled();
  });

  test('names another reviewer who decides while the report is open', async () => {
    const { services } = await renderDetail();
    const [, publishReport] = services.reports.subscribeToReport.mock.lastCall;
    const decision = {
      status: 'accepted',
      reviewerId: 'reviewer-2',
      reviewerName: 'Selina Akter',
      decidedAtMs: NOW_MS,
    };

    await act(async () =>
      publishReport({ ...REPORT, status: 'accepted', reviewHistory: [decision] }),
    );

    expect(screen.getByText('Selina Akter decided first and accepted this report.')).toBeVisible();
  });
});

describe('the Review tab', () => {
  function renderQueue(reports, reviewReports) {
    return renderScreen(ReviewQueue, {
      user: REVIEWER,
      services: { reports: serveReports(reports), reviews: { reviewReports } },
    });
  }

  async function acceptReportsWithoutBadges(...outcomes) {
    const reviewReports = createReviewReportsFake(...outcomes);
    await renderQueue([REPORT, MOCK_LOCATION_REPORT, SECOND_REPORT], reviewReports);
    await selectOption('Photo grid');
    await pressButton('Select without warnings');
    await pressButton('Accept 2 reports');
    return reviewReports;
  }

  test('shows the empty state when every report is reviewed', async () => {
    await renderQueue([buildClassReport({ status: 'accepted' })]);

    expect(await screen.findByText('All caught up')).toBeVisible();
  });

  test('filters by badge', async () => {
    const { services } = await renderQueue([REPORT]);

    await selectFilter('Show: All reports', 'Mock location');

    expect(services.reports.fetchPage.mock.lastCall[0]).toEqual({
      ...QUEUE_FILTER,
      badge: 'mock_location',
    });
  });

  test('accepts the reports without a badge together', async () => {
    const reviewReports = await acceptReportsWithoutBadges('reviewed', 'reviewed');

    expect(reviewReports).toHaveBeenCalledWith({
      reports: [REPORT, SECOND_REPORT],
      status: 'accepted',
    });
  });

  test('counts the selected reports that another reviewer decided first', async () => {
    await acceptReportsWithoutBadges('reviewed', 'conflict');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '1 report accepted. Another reviewer decided 1 first.',
    );
  });
});
