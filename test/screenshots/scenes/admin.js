import { deactivateUser, pickFromSheet, transferTeacher } from '../../e2e/pages/admin.js';
import {
  fillFields,
  openTab,
  pressButton,
  scrollToText,
  selectRadio,
} from '../../e2e/pages/controls.js';
import { signIn } from '../../support/chromium.js';
import { createPhone } from '../../support/factories.js';
import { captureSheet } from '../contact-sheet.js';
import { openApp } from '../phone.js';

const ADMIN = { username: 'admin' };
const LONG_NAME = 'Mosammat Jannatul Ferdous Chowdhury Mousumi';
const NATIONAL_OVERVIEW = {
  schoolCount: 100_248,
  mmcCount: 186_530,
  teacherCount: 398_764,
  officialCount: 4_210,
  withoutTeacherCount: 12_480,
  withoutPositionCount: 64_902,
  diagnosticsCount: 37,
};

async function playSchools(page) {
  await openTab(page, 'Schools');
  await captureSheet(page, 'admin-schools', /EIIN \d/);
  await pressButton(page, /^Area:/);
  await pressButton(page, 'Dhaka division');
  await captureSheet(page, 'admin-area-sheet', 'All of Dhaka');
  await pressButton(page, 'All of Dhaka division');
  await page.getByRole('searchbox').fill('nowhere');
  await captureSheet(page, 'admin-schools-no-matches', 'Nothing matches');
  await page.getByRole('searchbox').fill('শাপলা');
  await pressButton(page, /^Shapla Model/);
  await captureSheet(page, 'admin-school', 'Rahima Khatun');
  await pressButton(page, 'Close this school');
  await captureSheet(page, 'admin-school-close', 'Close this school?');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Edit school');
  await captureSheet(page, 'admin-school-form', 'Name in English');
  await fillFields(page, { 'Multimedia classrooms': '0', Latitude: '90.2' });
  await pressButton(page, 'Save');
  await captureSheet(page, 'admin-school-form-errors', 'Enter a latitude');
  await pressButton(page, 'Back');
  await captureSheet(page, 'admin-discard', 'Discard your changes?');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Back');
}

async function playUsers(page) {
  await openTab(page, 'Users');
  await captureSheet(page, 'admin-users', /Teacher ·/);
  await page.getByRole('searchbox').fill('sha');
  await captureSheet(page, 'admin-users-search', 'Show the teachers of');
  await pressButton(page, 'Add user');
  await fillFields(page, { Name: LONG_NAME, 'Mobile number': '01712345678' });
  await pressButton(page, 'School');
  await captureSheet(page, 'admin-school-sheet', /EIIN \d/);
  await pressButton(page, 'Close');
  await pickFromSheet(page, 'School', 'Doel');
  await pressButton(page, 'Save');
  await captureSheet(page, 'admin-user-form-error', 'already belongs to');
  await fillFields(page, { 'Mobile number': createPhone() });
  await pressButton(page, 'Save');
  await captureSheet(page, 'admin-user', 'Edit details');
  await pressButton(page, 'Edit details');
  await captureSheet(page, 'admin-user-details', 'Sign-in codes');
  await pressButton(page, 'Back');
  await pressButton(page, 'Reset password');
  await captureSheet(page, 'admin-password-reset', 'New password');
  await pressButton(page, 'Back');
  await transferTeacher(page, 'Shiuli');
  await pressButton(page, 'Transfer or change role');
  await selectRadio(page, 'Field officer');
  await pickFromSheet(page, 'Add an area', 'Savar');
  await pickFromSheet(page, 'Add an area', 'Gazipur');
  await captureSheet(page, 'admin-transfer', 'Gazipur');
  await pressButton(page, 'Confirm change');
  await deactivateUser(page);
  await scrollToText(page, 'Earlier postings');
  await captureSheet(page, 'admin-user-deactivated', 'Earlier postings');
  await pressButton(page, 'Back');
}

async function playAreas(page) {
  await pressButton(page, 'Areas');
  await captureSheet(page, 'admin-areas', 'Barishal');
  await page.getByRole('searchbox').fill('Bhola');
  await pressButton(page, /^Bhola district/);
  await captureSheet(page, 'admin-areas-empty', 'No upazilas yet');
  await pressButton(page, 'Back');
  await page.getByRole('searchbox').fill('Savar');
  await pressButton(page, /^Savar/);
  await captureSheet(page, 'admin-upazila', 'See its schools');
  await pressButton(page, 'Rename upazila');
  await fillFields(page, { 'Name in English': 'Dhamrai' });
  await pressButton(page, 'Save');
  await captureSheet(page, 'admin-upazila-form', 'already has that upazila');
}

async function playLogs(page) {
  await pressButton(page, 'Audit log');
  await captureSheet(page, 'admin-audit-log', 'Account deactivated');
  await pressButton(page, 'Back');
  await page.evaluate(() => {
    const { diagnostics, session } = globalThis.devServices;
    return diagnostics.sendDiagnostics({
      user: session.getState().user,
      permissions: { camera: 'granted', location: 'approximate' },
      queueCounts: { draft: 1, queued: 4, needsAttention: 2 },
      errorCodes: ['timeout', 'storage_failed'],
    });
  });
  await pressButton(page, /Received in the last/);
  await captureSheet(page, 'admin-diagnostics', 'App version');
  await pressButton(page, 'Back');
}

async function playEmptyProject(page) {
  await page.evaluate(() => {
    const { admin } = globalThis.devServices;
    const fetchEmptyPage = async () => ({ items: [], nextCursor: null });
    admin.fetchAuditPage = fetchEmptyPage;
    admin.fetchDiagnosticsPage = fetchEmptyPage;
    admin.fetchOverview = async () => ({
      schoolCount: 0,
      withoutTeacherCount: 0,
      withoutPositionCount: 0,
      diagnosticsCount: 0,
    });
  });
  await signIn(page, ADMIN);
  await captureSheet(page, 'admin-home-empty', 'No schools yet');
  await pressButton(page, /Received in the last/);
  await captureSheet(page, 'admin-diagnostics-empty', 'No diagnostics received');
  await pressButton(page, 'Back');
  await pressButton(page, 'Audit log');
  await captureSheet(page, 'admin-audit-log-empty', 'No changes yet');
}

async function playNationalHome(page) {
  await page.evaluate((overview) => {
    globalThis.devServices.admin.fetchOverview = async () => overview;
  }, NATIONAL_OVERVIEW);
  await signIn(page, ADMIN);
  await captureSheet(page, 'admin-home-national', 'To follow up');
  await pressButton(page, /without a position/);
  await captureSheet(page, 'admin-schools-filtered', /EIIN \d/);
  await pressButton(page, /^Baluchar/);
  await captureSheet(page, 'admin-school-incomplete', 'No teacher is assigned');
}

export default async function playAdminScenes() {
  const { page, restartApp, setOffline, closeApp } = await openApp({ user: ADMIN });
  await captureSheet(page, 'admin-home', 'To follow up');
  await scrollToText(page, 'To follow up');
  await captureSheet(page, 'admin-home-scrolled', 'Recent changes');
  await playSchools(page);
  await playUsers(page);
  await openTab(page, 'Home');
  await playLogs(page);
  await playAreas(page);
  await setOffline(true);
  await restartApp();
  await captureSheet(page, 'admin-home-offline', 'Showing data saved');
  await closeApp();

  for (const playScene of [playEmptyProject, playNationalHome]) {
    const app = await openApp();
    await playScene(app.page);
    await app.closeApp();
  }
}
