import {
  deactivateUser,
  fillFields,
  pickFromSheet,
  pressButton,
  transferTeacher,
} from '../../e2e/pages/admin.js';
import { createPhone } from '../../support/factories.js';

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

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

function findText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

function scrollToText(page, text) {
  return findText(page, text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

async function playSchools(page, captureAt) {
  await openTab(page, 'Schools');
  await captureAt(/EIIN \d/, 'schools');
  await pressButton(page, /^Area:/);
  await pressButton(page, 'Dhaka division');
  await captureAt('All of Dhaka', 'area-sheet');
  await pressButton(page, 'All of Dhaka division');
  await page.getByRole('searchbox').fill('nowhere');
  await captureAt('Nothing matches', 'schools-no-matches');
  await page.getByRole('searchbox').fill('শাপলা');
  await pressButton(page, /^Shapla Model/);
  await captureAt('Rahima Khatun', 'school');
  await pressButton(page, 'Close this school');
  await captureAt('Close this school?', 'school-close');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Edit school');
  await captureAt('Name in English', 'school-form');
  await fillFields(page, { 'Multimedia classrooms': '0', Latitude: '90.2' });
  await pressButton(page, 'Save');
  await captureAt('Enter a latitude', 'school-form-errors');
  await pressButton(page, 'Back');
  await captureAt('Discard your changes?', 'discard');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Back');
}

async function playUsers(page, captureAt) {
  await openTab(page, 'Users');
  await captureAt(/Teacher ·/, 'users');
  await page.getByRole('searchbox').fill('sha');
  await captureAt('Show the teachers of', 'users-search');
  await pressButton(page, 'Add user');
  await fillFields(page, { Name: LONG_NAME, 'Mobile number': '01712345678' });
  await pressButton(page, 'School');
  await captureAt(/EIIN \d/, 'school-sheet');
  await pressButton(page, 'Close');
  await pickFromSheet(page, 'School', 'Doel');
  await pressButton(page, 'Save');
  await captureAt('already belongs to', 'user-form-error');
  await fillFields(page, { 'Mobile number': createPhone() });
  await pressButton(page, 'Save');
  await captureAt('Edit details', 'user');
  await pressButton(page, 'Edit details');
  await captureAt('Sign-in codes', 'user-details');
  await pressButton(page, 'Back');
  await pressButton(page, 'Reset password');
  await captureAt('New password', 'password-reset');
  await pressButton(page, 'Back');
  await transferTeacher(page, 'Shiuli');
  await pressButton(page, 'Transfer or change role');
  await page.getByRole('radio', { name: 'Field officer' }).click();
  await pickFromSheet(page, 'Add an area', 'Savar');
  await pickFromSheet(page, 'Add an area', 'Gazipur');
  await captureAt('Gazipur', 'transfer');
  await pressButton(page, 'Confirm change');
  await deactivateUser(page);
  await scrollToText(page, 'Earlier postings');
  await captureAt('Earlier postings', 'user-deactivated');
  await pressButton(page, 'Back');
}

async function playAreas(page, captureAt) {
  await pressButton(page, 'Areas');
  await captureAt('Barishal', 'areas');
  await page.getByRole('searchbox').fill('Bhola');
  await pressButton(page, /^Bhola district/);
  await captureAt('No upazilas yet', 'areas-empty');
  await pressButton(page, 'Back');
  await page.getByRole('searchbox').fill('Savar');
  await pressButton(page, /^Savar/);
  await captureAt('See its schools', 'upazila');
  await pressButton(page, 'Rename upazila');
  await fillFields(page, { 'Name in English': 'Dhamrai' });
  await pressButton(page, 'Save');
  await captureAt('already has that upazila', 'upazila-form');
}

async function playLogs(page, captureAt) {
  await pressButton(page, 'Audit log');
  await captureAt('Account deactivated', 'audit-log');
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
  await captureAt('App version', 'diagnostics');
  await pressButton(page, 'Back');
}

async function playStates(page, captureAt, { failService, signIn, stallService }) {
  await stallService(page, 'admin.fetchSchoolPage');
  await failService(page, 'admin.fetchUserPage');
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
  await captureAt('No schools yet', 'home-empty');
  await pressButton(page, /Received in the last/);
  await captureAt('No diagnostics received', 'diagnostics-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Audit log');
  await captureAt('No changes yet', 'audit-log-empty');
  await pressButton(page, 'Back');
  await openTab(page, 'Schools');
  await captureAt('All levels', 'schools-loading');
  await openTab(page, 'Users');
  await captureAt('could not be loaded', 'users-error');
}

async function playNationalHome(page, captureAt, { signIn }) {
  await page.evaluate((overview) => {
    globalThis.devServices.admin.fetchOverview = async () => overview;
  }, NATIONAL_OVERVIEW);
  await signIn(page, ADMIN);
  await captureAt('To follow up', 'home-national');
  await pressButton(page, /without a position/);
  await captureAt(/EIIN \d/, 'schools-filtered');
  await pressButton(page, /^Baluchar/);
  await captureAt('No teacher is assigned', 'school-incomplete');
}

export default async function playAdminScenes(tools) {
  const { capture, openApp } = tools;
  const createCapturer = (page) => async (expectedText, name) => {
    await findText(page, expectedText).waitFor();
    await capture(page, `admin-${name}`);
  };

  const { page, restart, setOffline, close } = await openApp({ user: ADMIN });
  const captureAt = createCapturer(page);
  await captureAt('To follow up', 'home');
  await scrollToText(page, 'To follow up');
  await captureAt('Recent changes', 'home-scrolled');
  await playSchools(page, captureAt);
  await playUsers(page, captureAt);
  await openTab(page, 'Home');
  await playLogs(page, captureAt);
  await playAreas(page, captureAt);
  await setOffline(true);
  await restart();
  await captureAt('Showing data saved', 'home-offline');
  await close();

  for (const playScene of [playStates, playNationalHome]) {
    const app = await openApp();
    await playScene(app.page, createCapturer(app.page), tools);
    await app.close();
  }
}
