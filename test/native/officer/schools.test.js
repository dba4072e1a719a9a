import { DAY_MS, HOUR_MS } from '@pathchitra/functions/domain';
import { act, screen } from '@testing-library/react-native';

import OfficerHome from '../../../app/screens/officer/home.js';
import SchoolDetail from '../../../app/screens/officer/school-detail.js';
import SchoolList from '../../../app/screens/officer/school-list.js';
import { SCHOOL } from '../fakes/officer.js';
import { enterText, findAndPressButton } from '../support/queries.js';
import { NOW_MS, OFFICER, REVIEWER } from '../support/records.js';
import { renderScreen } from '../support/render.js';
import { createVisitDraft, queueVisit } from './visits.js';

const VISITED_AT_MS = NOW_MS - 45 * DAY_MS;
const VISITED_SCHOOL = {
  ...SCHOOL,
  id: 'school-2',
  eiin: '108480',
  name: 'Jonaki High School',
  nameBn: 'জোনাকি উচ্চ বিদ্যালয়',
  lastVisitAtMs: VISITED_AT_MS,
  lastVisit: {
    visitId: 'visit-1',
    capturedAtMs: VISITED_AT_MS,
    officerName: 'Nasrin Akter',
    activeMmcCount: 1,
    equipmentStatus: 'partly_working',
    average: 3.5,
    suggestions: 'Repair the second projector',
  },
};
const OUTSIDE_SCHOOL = {
  ...VISITED_SCHOOL,
  id: 'school-3',
  eiin: '130001',
  name: 'Meghdoot College',
  areaId: 'dhamrai',
  areaPath: ['dhaka-division', 'dhaka', 'dhamrai'],
};

/** Renders a screen with a school cache that was refreshed two hours ago. */
function renderWithCache(Component, { isOffline = false, prepareServices, ...options } = {}) {
  async function fillSchoolCache(services) {
    const { schools, schoolCache, clock } = services;
    [VISITED_SCHOOL, OUTSIDE_SCHOOL].forEach(schools.writeSchool);
    const cache = schoolCache.getUserCache(OFFICER.id);
    jest.spyOn(clock, 'now').mockReturnValueOnce(NOW_MS - 2 * HOUR_MS);
    await cache.openAreas(OFFICER.areaIds);
    await cache.refreshSchools();
    if (isOffline) schools.usage.requestLimit = 0;
    await prepareServices?.(services);
  }
  return renderScreen(Component, { user: OFFICER, prepareServices: fillSchoolCache, ...options });
}

async function searchEiin(text) {
  await enterText('Find a school by EIIN', text);
  await findAndPressButton('Search');
}

const listSchoolNames = () =>
  screen.queryAllByText(/High School$/).map((text) => text.props.children);

describe('EIIN search', () => {
  it.each(['12345', '1084720', '10847a'])('rejects the input %s', async (text) => {
    await renderWithCache(OfficerHome);
    await searchEiin(text);
    expect(screen.getByText('Enter a 6-digit number.')).toBeOnTheScreen();
  });

  it('opens a saved school offline by Bangla digits with outer spaces', async () => {
    const { navigation } = await renderWithCache(OfficerHome, { isOffline: true });
    await searchEiin(' ১০৮৪৭২ ');
    expect(navigation.navigate).toHaveBeenCalledWith('SchoolDetail', { schoolId: SCHOOL.id });
  });

  it('does not match 108472 for the input 108473', async () => {
    await renderWithCache(OfficerHome);
    await searchEiin('108473');
    expect(await screen.findByText('No school with this number')).toBeOnTheScreen();
  });

  it('finds on Retry a school that has been registered since', async () => {
    const { navigation, services } = await renderWithCache(OfficerHome);
    await searchEiin('108473');
    services.schools.writeSchool({ ...SCHOOL, id: 'new', eiin: '108473' });
    await findAndPressButton(/Retry/);
    expect(navigation.navigate).toHaveBeenCalledWith('SchoolDetail', { schoolId: 'new' });
  });

  it('does not report an uncached EIIN as unknown while offline', async () => {
    await renderWithCache(OfficerHome, { isOffline: true });
    await searchEiin(OUTSIDE_SCHOOL.eiin);
    await findAndPressButton('Close');
    expect(await screen.findByText(/not saved on this phone/)).toBeOnTheScreen();
    expect(screen.queryByText('No school with this number')).toBeNull();
  });
});

describe('officer home', () => {
  it('lists the longest unvisited school first', async () => {
    await renderWithCache(OfficerHome);
    expect(listSchoolNames()).toEqual([SCHOOL.name, VISITED_SCHOOL.name]);
  });

  it('does not list a school as due while its visit is queued', async () => {
    await renderWithCache(OfficerHome, { prepareServices: queueVisit });
    expect(listSchoolNames()).toEqual([VISITED_SCHOOL.name]);
  });

  it('counts a queued visit as waiting and as one of this month’s', async () => {
    const services = { reports: { countReports: async () => 4 } };
    await renderWithCache(OfficerHome, { services, prepareServices: queueVisit });
    expect(await screen.findByLabelText('Visits this month: 5')).toBeOnTheScreen();
    expect(screen.getByLabelText('Waiting to send: 1')).toBeOnTheScreen();
  });

  it('shows the age of the saved schools offline', async () => {
    await renderWithCache(OfficerHome, { isOffline: true });
    expect(screen.getByText('Saved for offline use 2 hours ago')).toBeOnTheScreen();
  });

  it('drops a school that closed while the app was in the background', async () => {
    const { services } = await renderWithCache(OfficerHome);
    services.schools.writeSchool({ id: SCHOOL.id, closedAtMs: NOW_MS });
    await act(async () => services.appState.setState(true));
    expect(listSchoolNames()).toEqual([VISITED_SCHOOL.name]);
  });

  it('does not show the empty state when the first download fails', async () => {
    const prepareServices = ({ schools }) => Object.assign(schools.usage, { requestLimit: 0 });
    await renderScreen(OfficerHome, { user: OFFICER, prepareServices });
    expect(screen.getByText('This needs the internet')).toBeOnTheScreen();
    expect(screen.queryByText('No schools in your areas')).toBeNull();
  });
});

describe('school list', () => {
  it.each(['jonakee', 'জোনাকি', '১০৮৪৮০'])('finds a school offline by %s', async (text) => {
    await renderWithCache(SchoolList, { isOffline: true });
    await enterText('Name or EIIN', text);
    expect(listSchoolNames()).toEqual([VISITED_SCHOOL.name]);
  });
});

describe('school detail', () => {
  const renderDetail = (school, options) =>
    renderWithCache(SchoolDetail, { params: { schoolId: school.id }, ...options });
  const listActions = () =>
    ['Archive', 'Record visit'].filter((name) => screen.queryByRole('button', { name }));

  it('shows the last visit’s suggestions offline', async () => {
    await renderDetail(VISITED_SCHOOL, { isOffline: true });
    expect(await screen.findByText('Repair the second projector')).toBeOnTheScreen();
  });

  it('shows the findings of a visit that is still queued', async () => {
    await renderDetail(SCHOOL, { prepareServices: queueVisit });
    expect(screen.getByText('Power cut')).toBeOnTheScreen();
  });

  it('offers to resume the school’s unfinished visit', async () => {
    await renderDetail(SCHOOL, { prepareServices: createVisitDraft });
    expect(screen.getByText('Unfinished visits')).toBeOnTheScreen();
  });

  it('shows only the entry of a school outside the officer’s areas', async () => {
    await renderDetail(OUTSIDE_SCHOOL);
    expect(await screen.findByText(OUTSIDE_SCHOOL.name)).toBeOnTheScreen();
    expect(listActions()).toEqual([]);
  });

  it('removes the actions of a cached school that has moved to another area', async () => {
    const prepareServices = ({ schools }) =>
      schools.writeSchool({ ...OUTSIDE_SCHOOL, id: SCHOOL.id });
    await renderDetail(SCHOOL, { prepareServices });
    await screen.findByText(/outside your areas/);
    expect(listActions()).toEqual([]);
  });

  it('offers no visit to a closed school', async () => {
    const prepareServices = ({ schools }) =>
      schools.writeSchool({ id: SCHOOL.id, closedAtMs: NOW_MS });
    await renderDetail(SCHOOL, { prepareServices });
    await screen.findByText(/marked closed on 10 Jan 2027/);
    expect(listActions()).toEqual(['Archive']);
  });

  it('offers a reviewer only the archive', async () => {
    await renderScreen(SchoolDetail, {
      user: REVIEWER,
      params: { schoolId: SCHOOL.id },
    });
    await screen.findByText(SCHOOL.name);
    expect(listActions()).toEqual(['Archive']);
  });
});
