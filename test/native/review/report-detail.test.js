import { DAY_MS } from '@pathchitra/functions/domain';
import { screen } from '@testing-library/react-native';

import ReportDetail from '../../../app/screens/common/report-detail.js';
import { serveReports } from '../capture/received-reports.js';
import { pressButton } from '../support/queries.js';
import { NOW_MS, REVIEWER } from '../support/records.js';
import { renderScreen } from '../support/render.js';
import { buildClassReport, buildVisitReport, EVALUATION } from './reports.js';

const ADOPT_LABEL = "Use as the school's location";

function renderDetail(report, { user = REVIEWER, services } = {}) {
  const params = { kind: report.kind, reportId: report.id, report };
  return renderScreen(ReportDetail, { user, services, params });
}

function createFailingReportsService(code) {
  return {
    subscribeToReport(reportKey, onData, onError) {
      onError({ code });
      return () => {};
    },
  };
}

test('shows the capture time and the receive time', async () => {
  await renderDetail(buildClassReport());

  expect(screen.getByText('10 Jan 2027, 9:05')).toBeVisible();
  expect(screen.getByText('10 Jan 2027, 9:06')).toBeVisible();
});

test('draws the accuracy circle around the capture point', async () => {
  await renderDetail(buildClassReport());

  expect(screen.getByTestId('map').props.circles).toMatchObject([{ lat: 23.85831, accuracyM: 8 }]);
});

test('shows the coordinates and the distance in a build without a map', async () => {
  await renderDetail(buildClassReport(), { services: { MapView: null } });

  expect(screen.getByText('23.85831, 90.26672')).toBeVisible();
  expect(screen.getByText('20 m')).toBeVisible();
});

test.each([
  [{ badges: ['away_from_school'], distanceFromSchoolM: 2000 }, /taken 2.0 km from the school/],
  [{ badges: ['weak_gps'], accuracyM: 250 }, /accurate only to 250 m/],
  [{ badges: ['late_clock'], capturedAtMs: NOW_MS - 3 * DAY_MS }, /arrived 3 days after/],
  [{ badges: ['late_clock'], deviceSentAtMs: NOW_MS + DAY_MS }, /clock was off by 1 day/],
  [{ badges: ['no_location'], lat: null, lng: null, accuracyM: null }, /found no location/],
])('explains the badge of %j', async (fields, explanation) => {
  await renderDetail(buildClassReport(fields));

  expect(screen.getByText(explanation)).toBeVisible();
});

test("shows a visit's eight scores and their average", async () => {
  const reports = { fetchEvaluation: async () => EVALUATION };
  await renderDetail(buildVisitReport({ classInProgress: true }), { services: { reports } });

  expect(await screen.findByLabelText('Average score: 4.0 of 5')).toBeVisible();
  expect(screen.getAllByText(/^\d of 5$/)).toHaveLength(8);
});

test("shows a reviewer the teacher's earlier photos", async () => {
  const earlierReport = buildClassReport({ id: 'report-0', capturedAtMs: NOW_MS - DAY_MS });
  await renderDetail(buildClassReport(), { services: { reports: serveReports([earlierReport]) } });

  expect(await screen.findByRole('button', { name: 'Yesterday, 10:05' })).toBeVisible();
});

test('shows a teacher no Accept button', async () => {
  await renderDetail(buildClassReport(), { user: { role: 'teacher' } });

  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});

test("keeps the list's copy of the report while offline", async () => {
  const report = buildClassReport();
  await renderDetail(report, {
    services: { reports: createFailingReportsService('network_unavailable') },
  });

  expect(screen.getByText(report.topic)).toBeVisible();
});

test('hides a report that the user may no longer read', async () => {
  const report = buildClassReport();
  await renderDetail(report, { services: { reports: createFailingReportsService('forbidden') } });

  expect(screen.queryByText(report.topic)).toBeNull();
});

describe('a visit to a school without a position', () => {
  function renderVisit({ badges = [], schoolLat = null } = {}) {
    const schools = { fetchSchool: async () => ({ lat: schoolLat }) };
    return renderDetail(buildVisitReport({ badges }), { services: { schools } });
  }

  test('shows "Location not checked"', async () => {
    await renderVisit();

    expect(screen.getByText('Location not checked')).toBeVisible();
  });

  test("becomes the school's location after a confirmation", async () => {
    const { services } = await renderVisit();

    await pressButton(ADOPT_LABEL);
    await pressButton('Save');

    expect(services.reviews.adoptVisitLocation).toHaveBeenCalledWith('report-1');
  });

  test('is not offered as the location when it has a location badge', async () => {
    await renderVisit({ badges: ['mock_location'] });

    expect(screen.queryByRole('button', { name: ADOPT_LABEL })).toBeNull();
  });

  test('is not offered as the location once the school has a position', async () => {
    await renderVisit({ schoolLat: 23.9 });

    expect(screen.queryByRole('button', { name: ADOPT_LABEL })).toBeNull();
  });
});
