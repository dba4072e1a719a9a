import { openRankingRow, selectPreviousMonth, waitUntilLive } from '../../e2e/pages/dashboard.js';

const METHOD_PATHS = [
  'reports.subscribeToLatest',
  'stats.countFollowUps',
  'stats.fetchFollowUpPage',
  'stats.fetchSubAreaStats',
  'stats.subscribeToStats',
];

function createActions(page, capture) {
  return {
    pressButton: (name) => page.getByRole('button', { name }).last().click(),
    selectOption: (name) => page.getByRole('radio', { name, exact: true }).click(),
    scrollToText: (text) => page.getByText(text).evaluate((element) => element.scrollIntoView()),
    async captureWithText(text, name) {
      await page.getByText(text).filter({ visible: true }).first().waitFor();
      await capture(page, name);
    },
  };
}

async function playDashboard({ openApp, capture }) {
  const { page, setOffline, restart, close } = await openApp({ user: { username: 'reviewer' } });
  const { pressButton, selectOption, scrollToText, captureWithText } = createActions(page, capture);
  await waitUntilLive(page);
  await captureWithText('not reported in 7 days', 'dashboard-today');
  await page.locator('img').nth(4).waitFor({ state: 'attached' });
  await scrollToText('not reported in 7 days');
  await capture(page, 'dashboard-latest');
  await scrollToText('On the map');
  await capture(page, 'dashboard-map');
  await pressButton('See all');
  await captureWithText(/^Class \d/, 'dashboard-all-reports');
  await pressButton('Back');

  await selectPreviousMonth(page);
  await page.getByText('registered today').waitFor();
  await page.getByRole('img', { name: 'Active classrooms by day' }).click();
  await capture(page, 'dashboard-earlier-month');
  await pressButton('Earlier month');
  await capture(page, 'dashboard-month-sheet');
  await pressButton('Close');
  await pressButton('Show as a table');
  await capture(page, 'dashboard-trend-table');
  await pressButton('Close');
  await pressButton('How the figures are counted');
  await capture(page, 'dashboard-definitions');
  await pressButton('Close');

  await selectOption('Today');
  await pressButton('Area: All upazilas');
  await selectOption('Dohar upazila');
  await captureWithText('No reports today', 'dashboard-empty');
  await setOffline(true);
  await restart();
  await captureWithText('Showing data saved', 'dashboard-offline');
  await close();
}

async function playNationalScreens({ openApp, capture }) {
  const { page, close } = await openApp({ user: { username: 'national' } });
  const { pressButton, selectOption, captureWithText } = createActions(page, capture);
  await selectOption('This week');
  await captureWithText('Daily average', 'dashboard-national');
  await selectOption('This month');

  await pressButton('not reported in 7 days');
  await captureWithText('Never reported', 'follow-up');
  await selectOption('Equipment');
  await captureWithText('Not working on', 'follow-up-equipment');
  await pressButton('Area: All divisions');
  await selectOption('Sylhet division');
  await captureWithText('No schools to follow up', 'follow-up-empty');
  await pressButton('Find a school');
  await captureWithText('Look up any school', 'find-school');
  await pressButton('Back');
  await pressButton('Back');

  await pressButton('Monthly report');
  await captureWithText('Daily average', 'monthly-report');
  await pressButton('Back');

  await pressButton('Ranking');
  await captureWithText('classrooms active', 'ranking-divisions');
  await openRankingRow(page, 'Dhaka');
  await openRankingRow(page, 'Dhaka');
  await captureWithText('Savar', 'ranking-upazilas');
  await openRankingRow(page, 'Savar');
  await captureWithText('Shapla Model High School', 'ranking-schools');
  await pressButton('Back');
  await openRankingRow(page, 'Dohar');
  await pressButton('Level: All levels');
  await selectOption('Higher secondary');
  await captureWithText('No schools here', 'ranking-empty');
  await close();
}

async function playFault({ openApp, signIn, capture }, stateName, injectFault) {
  const { page, close } = await openApp();
  const { pressButton, captureWithText } = createActions(page, capture);
  await Promise.all(METHOD_PATHS.map((methodPath) => injectFault(page, methodPath)));
  await signIn(page, { username: 'reviewer' });
  await captureWithText('Dhaka district', `dashboard-${stateName}`);
  await pressButton('Ranking');
  await capture(page, `ranking-${stateName}`);
  await pressButton('Back');
  await pressButton('Non-reporting schools');
  await capture(page, `follow-up-${stateName}`);
  await pressButton('Back');
  await pressButton('Monthly report');
  await pressButton('Share PDF');
  await capture(page, `monthly-report-${stateName}`);
  await close();
}

export default async function playDashboardScenes(tools) {
  await playDashboard(tools);
  await playNationalScreens(tools);
  await playFault(tools, 'loading', tools.stallService);
  await playFault(tools, 'error', tools.failService);
}
