import { screen, waitFor } from '@testing-library/react-native';

import AreasScreen from '../../../app/screens/admin/areas.js';
import AuditLogScreen from '../../../app/screens/admin/audit-log.js';
import DiagnosticsScreen from '../../../app/screens/admin/diagnostics.js';
import AdminHomeScreen from '../../../app/screens/admin/home.js';
import SchoolRecordScreen from '../../../app/screens/admin/school-record.js';
import SchoolsScreen from '../../../app/screens/admin/schools.js';
import UserRecordScreen from '../../../app/screens/admin/user-record.js';
import UsersScreen from '../../../app/screens/admin/users.js';
import { createPageFake } from '../fakes/admin.js';
import { fillFields, renderAdminScreen } from '../support/admin.js';
import { findAndPressButton } from '../support/queries.js';
import { NOW_MS } from '../support/records.js';

function expectLastFilter(fetchPage, expectedFields) {
  return waitFor(() => expect(fetchPage.mock.lastCall[0]).toMatchObject(expectedFields));
}

describe("the admin's home", () => {
  it('opens the schools without a teacher from their count', async () => {
    const { navigation } = await renderAdminScreen(AdminHomeScreen);
    await findAndPressButton(/12 schools without a teacher/);
    expect(navigation.navigate).toHaveBeenCalledWith('FilteredSchools', {
      status: 'withoutTeacher',
    });
  });

  it('shows no zeros when the counts cannot be fetched', async () => {
    const fetchOverview = jest.fn().mockRejectedValue({ code: 'network_unavailable' });
    await renderAdminScreen(AdminHomeScreen, { methods: { fetchOverview } });
    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText(/^0|No schools yet/)).toBeNull();
  });
});

describe('the school list', () => {
  it('shows "Nothing matches" for a search without results', async () => {
    await renderAdminScreen(SchoolsScreen, { methods: { fetchSchoolPage: createPageFake([]) } });
    await screen.findByText('No schools yet');
    await fillFields({ 'EIIN or school name': 'padma' });
    expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
  });
});

describe('the user list', () => {
  it('offers the teachers of a school whose name is typed', async () => {
    const methods = { fetchUserPage: createPageFake([]) };
    const { admin } = await renderAdminScreen(UsersScreen, { methods });
    await fillFields({ 'Name, phone or school': 'shapla' });
    await findAndPressButton(/Shapla Model High School/);
    await expectLastFilter(admin.fetchUserPage, { text: '', schoolId: 'school-1' });
  });
});

describe('closing a school', () => {
  async function openConfirmation() {
    const { admin } = await renderAdminScreen(SchoolRecordScreen, {
      params: { schoolId: 'school-1' },
    });
    await findAndPressButton('Close this school');
    return admin;
  }

  it('warns that a teacher is still assigned', async () => {
    await openConfirmation();
    expect(screen.getByText(/1 teacher is still assigned/)).toBeOnTheScreen();
  });

  it('sends its request only after the confirmation', async () => {
    const admin = await openConfirmation();
    expect(admin.setSchoolClosed).not.toHaveBeenCalled();
    await findAndPressButton('Close school');
    expect(admin.setSchoolClosed).toHaveBeenCalledWith({ schoolId: 'school-1', isClosed: true });
  });
});

describe('deactivating a user', () => {
  const params = { userId: 'teacher-1' };

  it('changes nothing when it is cancelled', async () => {
    const { admin } = await renderAdminScreen(UserRecordScreen, { params });
    await findAndPressButton('Deactivate account');
    await findAndPressButton('Cancel');
    expect(admin.setUserActive).not.toHaveBeenCalled();
  });

  it('explains that the last admin cannot be deactivated', async () => {
    const setUserActive = jest.fn().mockRejectedValue({ code: 'last_admin' });
    await renderAdminScreen(UserRecordScreen, { params, methods: { setUserActive } });
    await findAndPressButton('Deactivate account');
    await findAndPressButton('Deactivate');
    expect(await screen.findByText(/only active administrator/)).toBeOnTheScreen();
  });
});

describe('the areas screen', () => {
  it("lists a district's upazilas with their counts", async () => {
    await renderAdminScreen(AreasScreen, { params: { areaId: 'dhaka' } });
    const row = await screen.findByRole('button', { name: /Savar/ });
    expect(row).toHaveTextContent(/1 school · 2 classrooms/);
  });
});

describe('the audit log', () => {
  it('shows roles and areas by name, before and after', async () => {
    const entry = {
      id: 'entry-1',
      action: 'transferred',
      actorName: 'Farzana Haque',
      subjectType: 'user',
      subjectId: 'teacher-1',
      subjectName: 'Rahima Khatun',
      createdAtMs: NOW_MS,
      changes: [
        { field: 'role', from: 'teacher', to: 'officer' },
        { field: 'areaIds', from: [], to: ['savar'] },
      ],
    };
    await renderAdminScreen(AuditLogScreen, {
      methods: { fetchAuditPage: createPageFake([entry]) },
    });
    expect(await screen.findByText('Role: Teacher → Field officer')).toBeOnTheScreen();
    expect(await screen.findByText('Areas: none → Savar, Dhaka')).toBeOnTheScreen();
  });
});

describe('the diagnostics screen', () => {
  it('shows permissions and errors in words, never as codes', async () => {
    const diagnostics = {
      id: 'diagnostics-1',
      userName: 'Rahima Khatun',
      role: 'teacher',
      appVersion: '1.0.0',
      platform: 'android',
      permissions: { camera: 'granted', location: 'approximate' },
      queueCounts: { draft: 0, queued: 2, needsAttention: 1 },
      errorCodes: ['timeout', 'phone_taken', 'code_of_a_newer_version'],
      createdAtMs: NOW_MS,
    };
    const methods = { fetchDiagnosticsPage: createPageFake([diagnostics]) };
    await renderAdminScreen(DiagnosticsScreen, { methods });
    expect(await screen.findByText('Location: only approximate')).toBeOnTheScreen();
    expect(screen.getByText(/connection is too slow/)).toBeOnTheScreen();
    expect(screen.queryByText(/_|{{/)).toBeNull();
  });
});
