import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import Archive from '../../../app/screens/common/archive.js';
import { SAMPLE_SCHOOL } from '../../support/outbox-fakes/sample-report.js';
import { rejectWithOfflineError } from '../support/errors.js';
import { findAndPressButton, pressButton, selectFilter, selectOption } from '../support/queries.js';
import { OFFICER, REVIEWER } from '../support/records.js';
import { renderScreen } from '../support/render.js';
import { buildReceivedReport, FLAG_FIELDS, serveReports } from './received-reports.js';

async function renderArchive(reports, options) {
  const reportsService = serveReports(reports);
  await renderScreen(Archive, { services: { reports: reportsService }, ...options });
  return { getLastFilter: () => reportsService.fetchPage.mock.lastCall[0] };
}

it.each([
  ['a teacher’s own reports', {}, { teacherId: 'user-1' }],
  ['an officer’s own visits', { user: OFFICER }, { officerId: 'officer-1' }],
  ['a reviewer’s area', { user: REVIEWER }, { ownAreaIds: ['dhaka'] }],
  [
    'one school',
    { user: OFFICER, params: { school: SAMPLE_SCHOOL } },
    { ownAreaIds: ['savar'], schoolId: 'school-1' },
  ],
])('lists %s', async (scopeName, options, expectedFilter) => {
  const { getLastFilter } = await renderArchive([], options);
  await screen.findByText('No reports yet');
  expect(getLastFilter()).toEqual(expectedFilter);
});

it('shows a report’s type, time, status and flag reason', async () => {
  await renderArchive([buildReceivedReport(FLAG_FIELDS)]);
  const row = await screen.findByRole('button', { name: /Class 8 · Mathematics/ });
  expect(row).toHaveTextContent(/Slides.*Today, 9:05.*Flagged.*Reason: No screen is visible/);
});

it('downloads thumbnails only', async () => {
  const get = jest.fn(async () => Uint8Array.of(0xff, 0xd8));
  await renderScreen(Archive, {
    services: { reports: serveReports([buildReceivedReport()]), mediaStore: { get } },
  });
  await waitFor(() => expect(get.mock.calls).toEqual([['user-1/report-1', 'thumbnail']]));
});

it('does not show "No reports yet" when the server cannot be reached', async () => {
  await renderScreen(Archive, { services: { reports: { fetchPage: rejectWithOfflineError } } });
  await screen.findByText('This needs the internet');
  expect(screen.queryByText('No reports yet')).toBeNull();
});

it('loads the next page at the end of the list', async () => {
  const fetchPage = async (filter, { cursor }) =>
    cursor
      ? { items: [buildReceivedReport({ id: 'report-2', subject: 'science' })], nextCursor: null }
      : { items: [buildReceivedReport()], nextCursor: { timeMs: 1, id: 'report-1' } };
  await renderScreen(Archive, { services: { reports: { fetchPage } } });
  fireEvent(await screen.findByText('Class 8 · Mathematics'), 'endReached');
  expect(await screen.findByText('Class 8 · Science')).toBeOnTheScreen();
});

it('filters an officer’s area by type', async () => {
  const { getLastFilter } = await renderArchive([], { user: OFFICER });
  await selectOption('My area');
  await selectFilter('Type: All types', 'Visit report');
  await screen.findByText('No matching reports');
  expect(getLastFilter()).toEqual({ ownAreaIds: ['savar'], kind: 'visit' });
});

it('filters a teacher’s reports by content type', async () => {
  const { getLastFilter } = await renderArchive([]);
  await selectFilter('Type: All types', 'Video');
  await screen.findByText('No matching reports');
  expect(getLastFilter()).toEqual({ teacherId: 'user-1', contentType: 'video' });
});

it('moves the end of a date range that would come before its start', async () => {
  const { getLastFilter } = await renderArchive([]);
  await pressButton('Dates: Any date');
  for (const [fieldName, dateKey] of [
    [/^To\b/, '2027-01-03'],
    [/^From\b/, '2027-01-05'],
  ]) {
    await pressButton(fieldName);
    await act(async () => fireEvent(screen.getByTestId('date-picker'), 'select', dateKey));
    await pressButton('Done');
  }
  await screen.findByText('No matching reports');
  expect(getLastFilter()).toMatchObject({
    fromMs: Date.parse('2027-01-05T00:00+06:00'),
    toMs: Date.parse('2027-01-06T00:00+06:00'),
  });
});

it('clears the filters from an empty result', async () => {
  await renderArchive([buildReceivedReport()]);
  await selectFilter('Status: Any status', 'Flagged');
  await findAndPressButton('Clear filters');
  expect(await screen.findByText('Class 8 · Mathematics')).toBeOnTheScreen();
});
