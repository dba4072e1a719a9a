import { act, fireEvent, screen } from '@testing-library/react-native';

import FindSchool from '../../../app/screens/reviewer/find-school.js';
import FollowUp from '../../../app/screens/reviewer/follow-up.js';
import LatestReports from '../../../app/screens/reviewer/latest-reports.js';
import MonthlyReport from '../../../app/screens/reviewer/monthly-report.js';
import Ranking from '../../../app/screens/reviewer/ranking.js';
import { buildSchoolStats, buildStats } from '../../support/sample-statistics.js';
import { buildReceivedReport, serveReports } from '../capture/received-reports.js';
import { rejectWithOfflineError } from '../support/errors.js';
import { getButton, pressButton, selectFilter, selectOption } from '../support/queries.js';
import { NOW_MS } from '../support/records.js';
import { renderForReviewer } from './reviewer-driver.js';

const SCHOOL = buildSchoolStats();
const SCHOOL_ROUTE = ['SchoolDetail', { schoolId: SCHOOL.id }];

describe('the ranking', () => {
  it('orders areas by share and includes one without reports', async () => {
    const fetchSubAreaStats = async () => [
      buildStats({ activeMmc: 6, classReports: 9 }, { areaId: 'savar' }),
      buildStats({ activeMmc: 3, classReports: 3 }, { areaId: 'dhamrai' }),
    ];
    await renderForReviewer(Ranking, { services: { stats: { fetchSubAreaStats } } });
    const rows = await screen.findAllByRole('button', { name: /classrooms active/ });
    [/Dhamrai75%/, /Savar20%/, /Dohar0%.*No reports/].forEach((text, index) =>
      expect(rows[index]).toHaveTextContent(text),
    );
  });

  it('opens an area with the same period and level', async () => {
    const selection = { periodType: 'month', monthKey: '2026-11', level: 'secondary' };
    const { navigation } = await renderForReviewer(Ranking, { selection });
    fireEvent.press(await screen.findByText('Savar'));
    expect(navigation.push).toHaveBeenCalledWith('Ranking', {
      selection: { ...selection, areaId: 'savar' },
    });
  });

  it('opens a school of an upazila', async () => {
    const services = { stats: { fetchSchoolStats: async () => [SCHOOL] } };
    const { navigation } = await renderForReviewer(Ranking, {
      selection: { areaId: 'savar' },
      services,
    });
    fireEvent.press(await screen.findByText(SCHOOL.name));
    expect(navigation.navigate).toHaveBeenCalledWith(...SCHOOL_ROUTE);
  });

  it('does not rank areas at zero without a connection', async () => {
    await renderForReviewer(Ranking, {
      services: { stats: { fetchSubAreaStats: rejectWithOfflineError } },
    });
    await screen.findByText('This needs the internet');
    expect(screen.queryByText('0%')).toBeNull();
  });
});

describe('the non-reporting schools', () => {
  const renderFollowUp = (fetchFollowUpPage) =>
    renderForReviewer(FollowUp, {
      services: { stats: { fetchFollowUpPage, countFollowUps: async () => 38 } },
    });

  it('are counted above their list', async () => {
    await renderFollowUp(async () => ({ items: [SCHOOL], nextCursor: null }));
    expect(await screen.findByText('38 schools have not reported in 7 days')).toBeOnTheScreen();
    expect(await screen.findByText('EIIN 108472 · Savar, Dhaka')).toBeOnTheScreen();
  });

  it('continue with the next page at the end of the list', async () => {
    await renderFollowUp(async (filter, { cursor }) =>
      cursor
        ? { items: [{ ...SCHOOL, id: 'school-2', name: 'Padma School' }], nextCursor: null }
        : { items: [SCHOOL], nextCursor: { id: SCHOOL.id } },
    );
    const firstRow = await screen.findByText(SCHOOL.name);
    await act(async () => fireEvent(firstRow, 'endReached'));
    expect(await screen.findByText('Padma School')).toBeOnTheScreen();
  });

  it('show the date on which equipment was not working', async () => {
    await renderFollowUp(async ({ equipmentStatus }) => ({
      items: [{ ...SCHOOL, lastVisit: { equipmentStatus, capturedAtMs: NOW_MS } }],
      nextCursor: null,
    }));
    await selectOption('Equipment');
    expect(await screen.findByText('Not working on 10 Jan 2027')).toBeOnTheScreen();
  });

  it('do not show the empty state without a connection', async () => {
    await renderFollowUp(rejectWithOfflineError);
    await screen.findByText('This needs the internet');
    expect(screen.queryByText('No schools to follow up')).toBeNull();
  });
});

describe('the school search', () => {
  it('opens the school with an EIIN', async () => {
    const services = { schools: { fetchSchoolByEiin: async () => SCHOOL } };
    const { navigation } = await renderForReviewer(FindSchool, { services });
    fireEvent.changeText(screen.getByRole('searchbox'), '১০৮৪৭২');
    await pressButton('Search');
    expect(navigation.navigate).toHaveBeenCalledWith(...SCHOOL_ROUTE);
  });
});

describe('the full list of reports', () => {
  it("keeps the dashboard's filter", async () => {
    const params = {
      selection: { level: 'primary' },
      filter: { ownAreaIds: ['dhaka'], level: 'primary' },
    };
    const reports = serveReports([buildReceivedReport()]);
    await renderForReviewer(LatestReports, { params, services: { reports } });
    expect(await screen.findByText('Dhaka district · Primary')).toBeOnTheScreen();
    expect(reports.fetchPage.mock.lastCall[0]).toEqual(params.filter);
  });
});

describe('the monthly report', () => {
  async function renderMonthlyReport({ stats, documents, areaIds } = {}) {
    const fetchSchoolStats = jest.fn(async () => [SCHOOL]);
    const result = await renderForReviewer(MonthlyReport, {
      areaIds,
      services: { stats: { fetchSchoolStats, ...stats }, documents: { ...documents } },
    });
    await screen.findByText('Teacher reports');
    return result.services;
  }

  it('shares a PDF named after the area and the chosen month', async () => {
    const { documents } = await renderMonthlyReport();
    await selectFilter('January 2027', 'December');
    await pressButton('Share PDF');
    expect(documents.sharePdf.mock.lastCall[0].fileName).toBe('pathchitra-dhaka-district-2026-12');
  });

  it('is generated in Bangla while the app stays in English', async () => {
    const { documents } = await renderMonthlyReport();
    await selectOption('বাংলা');
    await pressButton('Share CSV');
    expect(documents.shareCsv.mock.lastCall[0].csv).toContain(SCHOOL.nameBn);
  });

  it('generates the PDF and the CSV from one download', async () => {
    const { documents, stats } = await renderMonthlyReport();
    await pressButton('Share PDF');
    await pressButton('Share CSV');
    expect(documents.shareCsv).toHaveBeenCalled();
    expect(stats.fetchSchoolStats).toHaveBeenCalledTimes(1);
  });

  it('downloads again after a change of area', async () => {
    const { documents, stats } = await renderMonthlyReport();
    await pressButton('Share PDF');
    await selectFilter('Area: All upazilas', 'Savar upazila');
    await pressButton('Share PDF');
    expect(stats.fetchSchoolStats).toHaveBeenCalledTimes(2);
    expect(documents.sharePdf.mock.lastCall[0].fileName).toContain('savar');
  });

  it('shares nothing and offers Retry without a connection', async () => {
    const { documents } = await renderMonthlyReport({
      stats: { fetchSchoolStats: rejectWithOfflineError },
    });
    await pressButton('Share PDF');
    expect(getButton('Retry')).toBeOnTheScreen();
    expect(documents.sharePdf).not.toHaveBeenCalled();
  });

  it('shows an error when the file cannot be generated', async () => {
    await renderMonthlyReport({
      documents: { sharePdf: () => Promise.reject({ code: 'document_failed' }) },
    });
    await pressButton('Share PDF');
    expect(screen.getByText(/^The file could not be made/)).toBeOnTheScreen();
  });

  it('disables the CSV for an area with too many schools', async () => {
    await renderMonthlyReport({ areaIds: ['khulna-division'] });
    expect(getButton('Share CSV')).toBeDisabled();
    expect(screen.getByText(/Choose a district/)).toBeOnTheScreen();
  });
});
