import { searchEiin } from '../../e2e/pages/officer.js';

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

function waitForThumbnails(page) {
  return page.getByRole('button').locator('img').nth(2).waitFor({ state: 'attached' });
}

function returnNoReports(page) {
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

function changeSchool(page, changes) {
  return page.evaluate((fields) => {
    const { schools } = globalThis.devServices;
    const { fetchSchool } = schools;
    schools.fetchSchool = async (id) => fields && { ...(await fetchSchool(id)), ...fields };
  }, changes);
}

async function playTeacherStates({ openApp, signIn, capture, stallService, failService }) {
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
      prepare: (page) => Promise.all(methodPaths.map((path) => stallService(page, path))),
    },
    {
      name: 'error',
      hasArchive: true,
      prepare: (page) =>
        Promise.all(methodPaths.map((path) => failService(page, path, 'network_unavailable'))),
    },
    { name: 'empty', hasArchive: true, prepare: returnNoReports },
    { name: 'closed-school', prepare: (page) => changeSchool(page, { closedAtMs: Date.now() }) },
    { name: 'missing-school', prepare: (page) => changeSchool(page, null) },
  ];
  for (const { name, hasArchive, prepare } of states) {
    const { page, close } = await openApp();
    await prepare(page);
    await signIn(page, { username: 'teacher' });
    await page.waitForTimeout(1000);
    await capture(page, `teacher-home-${name}`);
    if (hasArchive) {
      await openTab(page, 'Archive');
      await capture(page, `archive-${name}`);
    }
    await close();
  }
}

async function playTeacherArchive({ openApp, capture }) {
  const { page, setOffline, restart, close } = await openApp({ user: { username: 'teacher' } });
  await page.getByRole('button', { name: /^Sent this month: \d/ }).waitFor();
  await waitForThumbnails(page);
  await capture(page, 'teacher-home');
  await openTab(page, 'Archive');
  await waitForThumbnails(page);
  await capture(page, 'archive-teacher');
  await page.getByRole('button', { name: 'Dates: Any date' }).click();
  await capture(page, 'archive-dates');

  await setOffline(true);
  await restart();
  await openTab(page, 'Archive');
  await page
    .getByText(/Showing data saved/)
    .last()
    .waitFor();
  await capture(page, 'archive-offline');
  await close();
}

async function playOfficerArchive({ openApp, capture }) {
  const { page, close } = await openApp({ user: { username: 'officer' } });
  await searchEiin(page, '108472');
  await page.getByRole('button', { name: 'Archive' }).click();
  await waitForThumbnails(page);
  await capture(page, 'archive-school');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Archive');
  await waitForThumbnails(page);
  await capture(page, 'archive-officer');
  await page.getByRole('radio', { name: 'My area' }).click();
  await page.getByRole('button', { name: 'Status: Any status' }).click();
  await page.getByRole('radio', { name: 'Flagged' }).click();
  await waitForThumbnails(page);
  await capture(page, 'archive-area-flagged');
  await returnNoReports(page);
  await page.getByRole('radio', { name: 'My visits' }).click();
  await capture(page, 'archive-no-match');
  await close();
}

export default async function playArchiveScenes(tools) {
  await playTeacherArchive(tools);
  await playOfficerArchive(tools);
  await playTeacherStates(tools);
}
