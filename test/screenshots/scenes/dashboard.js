import { pressButton, scrollToText, selectRadio } from '../../e2e/pages/controls.js';
import { openRankingRow, selectPreviousMonth, waitUntilLive } from '../../e2e/pages/dashboard.js';
import { signIn } from '../../support/chromium.js';
import { captureSheet } from '../contact-sheet.js';
import { openApp } from '../phone.js';
import { failService, stallService } from '../service-faults.js';

const METHOD_PATHS = [
  'reports.subscribeToLatest',
  'stats.countFollowUps',
  'stats.fetchFollowUpPage',
  'stats.fetchSubAreaStats',
  'stats.subscribeToStats',
];

async function playDashboard() {
  const { page, setOffline, restartApp, closeApp } = await openApp({
    user: { username: 'reviewer' },
  });
  await waitUntilLive(page);
  await captureSheet(page, 'dashboard-today', 'not reported in 7 days');
  await page.locator('img').nth(4).waitFor({ state: 'attached' });
  await scrollToText(page, 'not reported in 7 days');
  await captureSheet(page, 'dashboard-latest');
  await scrollToText(page, 'On the map');
  await captureSheet(page, 'dashboard-map');
  await pressButton(page, 'See all');
  await captureSheet(page, 'dashboard-all-reports', /^Class \d/);
  await pressButton(page, 'Back');

  await selectPreviousMonth(page);
  await page.getByText('registered today').waitFor();
  await page.getByRole('img', { name: 'Active classrooms by day' }).click();
  await captureSheet(page, 'dashboard-earlier-month');
  await pressButton(page, 'Earlier month');
  await captureSheet(page, 'dashboard-month-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, 'Show as a table');
  await captureSheet(page, 'dashboard-trend-table');
  await pressButton(page, 'Close');
  await pressButton(page, 'How the figures are counted');
  await captureSheet(page, 'dashboard-definitions');
  await pressButton(page, 'Close');

  await selectRadio(page, 'Today');
  await pressButton(page, 'Area: All upazilas');
  await selectRadio(page, 'Dohar upazila');
  await captureSheet(page, 'dashboard-empty', 'No reports today');
  await setOffline(true);
  await restartApp();
  await captureSheet(page, 'dashboard-offline', 'Showing data saved');
  await closeApp();
}

async function playNationalScreens() {
  const { page, closeApp } = await openApp({ user: { username: 'national' } });
  await selectRadio(page, 'This week');
  await captureSheet(page, 'dashboard-national', 'Daily average');
  await selectRadio(page, 'This month');

  await pressButton(page, /not reported in 7 days/);
  await captureSheet(page, 'follow-up', 'Never reported');
  await selectRadio(page, 'Equipment');
  await captureSheet(page, 'follow-up-equipment', 'Not working on');
  await pressButton(page, 'Area: All divisions');
  await selectRadio(page, 'Sylhet division');
  await captureSheet(page, 'follow-up-empty', 'No schools to follow up');
  await pressButton(page, 'Find a school');
  await captureSheet(page, 'find-school', 'Look up any school');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, 'Monthly report');
  await captureSheet(page, 'monthly-report', 'Daily average');
  await failService(page, 'documents.shareCsv');
  await pressButton(page, 'Share CSV');
  await captureSheet(page, 'monthly-report-share-error', 'Something went wrong');
  await stallService(page, 'documents.sharePdf');
  await pressButton(page, 'Share PDF');
  await captureSheet(page, 'monthly-report-sharing');
  await pressButton(page, 'Back');

  await pressButton(page, 'Ranking');
  await captureSheet(page, 'ranking-divisions', 'classrooms active');
  await openRankingRow(page, 'Dhaka');
  await openRankingRow(page, 'Dhaka');
  await captureSheet(page, 'ranking-upazilas', 'Savar');
  await openRankingRow(page, 'Savar');
  await captureSheet(page, 'ranking-schools', 'Shapla Model High School');
  await pressButton(page, 'Back');
  await openRankingRow(page, 'Dohar');
  await pressButton(page, 'Level: All levels');
  await selectRadio(page, 'Higher secondary');
  await captureSheet(page, 'ranking-empty', 'No schools here');
  await closeApp();
}

async function playFault(stateName, injectFault) {
  const { page, closeApp } = await openApp();
  await Promise.all(METHOD_PATHS.map((methodPath) => injectFault(page, methodPath)));
  await signIn(page, { username: 'reviewer' });
  await captureSheet(page, `dashboard-${stateName}`, 'Dhaka district');
  await pressButton(page, 'Ranking');
  await captureSheet(page, `ranking-${stateName}`);
  await pressButton(page, 'Back');
  await pressButton(page, 'Non-reporting schools');
  await captureSheet(page, `follow-up-${stateName}`);
  await pressButton(page, 'Back');
  await pressButton(page, 'Monthly report');
  await captureSheet(page, `monthly-report-${stateName}`);
  await closeApp();
}

export default async function playDashboardScenes() {
  await playDashboard();
  await playNationalScreens();
  await playFault('loading', stallService);
  await playFault('error', failService);
}
