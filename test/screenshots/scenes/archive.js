import { openTab, pressButton, selectRadio } from '../../e2e/pages/controls.js';
import { searchEiin } from '../../e2e/pages/officer.js';
import { signIn } from '../../support/chromium.js';
import { captureSheet } from '../contact-sheet.js';
import { openApp } from '../phone.js';
import { failService, stallService } from '../service-faults.js';

function waitForThumbnails(page) {
  return page.getByRole('button').locator('img').nth(2).waitFor({ state: 'attached' });
}

function stubEmptyReports(page) {
  return page.evaluate(() => {
    Object.assign(globalThis.devServices.reports, {
      countReports: async () => 0,
      fetchPage: async () => ({ items: [], nextCursor: null }),
      subscribeToLatest(filter, count, onData) {
        onData([]);
        return () => {};
      },
    });
  });
}

function stubSchool(page, changes) {
  return page.evaluate((fields) => {
    const { schools } = globalThis.devServices;
    const { fetchSchool } = schools;
    schools.fetchSchool = async (id) => fields && { ...(await fetchSchool(id)), ...fields };
  }, changes);
}

async function playTeacherStates() {
  const methodPaths = [
    'schools.fetchSchool',
    'reports.subscribeToLatest',
    'reports.countReports',
    'reports.fetchPage',
  ];
  const states = [
    {
      name: 'loading',
      hasArchive: true,
      preparePage: (page) => Promise.all(methodPaths.map((path) => stallService(page, path))),
    },
    {
      name: 'error',
      hasArchive: true,
      preparePage: (page) =>
        Promise.all(methodPaths.map((path) => failService(page, path, 'network_unavailable'))),
    },
    { name: 'empty', hasArchive: true, preparePage: stubEmptyReports },
    { name: 'closed-school', preparePage: (page) => stubSchool(page, { closedAtMs: Date.now() }) },
    { name: 'missing-school', preparePage: (page) => stubSchool(page, null) },
  ];
  for (const { name, hasArchive, preparePage } of states) {
    const { page, closeApp } = await openApp();
    await preparePage(page);
    await signIn(page, { username: 'teacher' });
    await page.waitForTimeout(1000);
    await captureSheet(page, `teacher-home-${name}`);
    if (hasArchive) {
      await openTab(page, 'Archive');
      await captureSheet(page, `archive-${name}`);
    }
    await closeApp();
  }
}

async function playTeacherArchive() {
  const { page, setOffline, restartApp, closeApp } = await openApp({
    user: { username: 'teacher' },
  });
  await page.getByRole('button', { name: /^Sent this month: \d/ }).waitFor();
  await waitForThumbnails(page);
  await captureSheet(page, 'teacher-home');
  await openTab(page, 'Archive');
  await waitForThumbnails(page);
  await captureSheet(page, 'archive-teacher');
  await pressButton(page, 'Dates: Any date');
  await captureSheet(page, 'archive-dates');

  await setOffline(true);
  await restartApp();
  await openTab(page, 'Archive');
  await page
    .getByText(/Showing data saved/)
    .last()
    .waitFor();
  await captureSheet(page, 'archive-offline');
  await closeApp();
}

async function playOfficerArchive() {
  const { page, closeApp } = await openApp({ user: { username: 'officer' } });
  await searchEiin(page, '108472');
  await pressButton(page, 'Archive');
  await waitForThumbnails(page);
  await captureSheet(page, 'archive-school');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTab(page, 'Archive');
  await waitForThumbnails(page);
  await captureSheet(page, 'archive-officer');
  await selectRadio(page, 'My area');
  await pressButton(page, 'Status: Any status');
  await selectRadio(page, 'Flagged');
  await waitForThumbnails(page);
  await captureSheet(page, 'archive-area-flagged');
  await stubEmptyReports(page);
  await selectRadio(page, 'My visits');
  await captureSheet(page, 'archive-no-match');
  await closeApp();
}

export default async function playArchiveScenes() {
  await playTeacherArchive();
  await playOfficerArchive();
  await playTeacherStates();
}
