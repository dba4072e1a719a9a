import { getButton, openTab, pressButton, pressFirstButton } from '../../e2e/pages/controls.js';
import { signIn } from '../../support/chromium.js';
import { captureSheet } from '../contact-sheet.js';
import { openApp } from '../phone.js';
import { failService, stallService } from '../service-faults.js';

// The loading, error and offline states of the screens that the other scenes show filled.

const STATES = [
  { name: 'loading', injectFault: stallService },
  { name: 'error', injectFault: failService, expectedText: 'Retry' },
];

async function playAdminLists({ name, injectFault, expectedText }) {
  const { page, closeApp } = await openApp();
  for (const method of ['fetchOverview', 'fetchSchoolPage', 'fetchUserPage', 'fetchAuditPage']) {
    await injectFault(page, `admin.${method}`);
  }
  await injectFault(page, 'areas.fetchAreas');
  await signIn(page, { username: 'admin' });
  await captureSheet(page, `admin-home-${name}`, expectedText);
  await pressButton(page, 'Areas');
  await captureSheet(page, `admin-areas-${name}`, expectedText);
  await pressButton(page, 'Back');
  await pressButton(page, 'Audit log');
  await captureSheet(page, `admin-audit-log-${name}`, expectedText);
  await pressButton(page, 'Back');
  await openTab(page, 'Schools');
  await captureSheet(page, `admin-schools-${name}`, expectedText);
  await openTab(page, 'Users');
  await captureSheet(page, `admin-users-${name}`, expectedText);
  await closeApp();
}

async function playAdminRecords({ name, injectFault, expectedText }) {
  const { page, closeApp } = await openApp({ user: { username: 'admin' } });
  for (const method of ['fetchDiagnosticsPage', 'fetchSchool', 'fetchUser']) {
    await injectFault(page, `admin.${method}`);
  }
  await pressButton(page, /Received in the last/);
  await captureSheet(page, `admin-diagnostics-${name}`, expectedText);
  await pressButton(page, 'Back');
  await openTab(page, 'Schools');
  await pressFirstButton(page, /EIIN \d/);
  await captureSheet(page, `admin-school-${name}`, expectedText);
  await pressButton(page, 'Back');
  await openTab(page, 'Users');
  await pressFirstButton(page, /Teacher ·/);
  await captureSheet(page, `admin-user-${name}`, expectedText);
  await closeApp();
}

async function playReports({ name, injectFault, expectedText }) {
  const { page, closeApp } = await openApp({ user: { username: 'reviewer' } });
  await injectFault(page, 'reports.fetchPage');
  await pressButton(page, 'See all');
  await captureSheet(page, `dashboard-all-reports-${name}`, expectedText);
  await pressButton(page, 'Back');

  await injectFault(page, 'mediaStore.get');
  await pressFirstButton(page, /Class \d/);
  await pressButton(page, 'Enlarge the photo');
  await captureSheet(page, `photo-viewer-${name}`, expectedText);
  await closeApp();
}

async function playOfflineReviewer() {
  const { page, setOffline, closeApp } = await openApp({ user: { username: 'reviewer' } });
  await page.getByText('not reported in 7 days').waitFor();
  await getButton(page, /Class \d/)
    .locator('img')
    .first()
    .waitFor({ state: 'attached' });
  await setOffline(true);
  await pressButton(page, 'Close');
  await pressFirstButton(page, /Class \d/);
  await captureSheet(page, 'report-detail-offline', 'Retry');
  await pressButton(page, 'Back');
  await pressButton(page, 'Ranking');
  await captureSheet(page, 'ranking-offline', 'Retry');
  await pressButton(page, 'Back');
  await pressButton(page, /not reported in 7 days/);
  await captureSheet(page, 'follow-up-offline', 'Retry');
  await pressButton(page, 'Back');
  await pressButton(page, 'Monthly report');
  await captureSheet(page, 'monthly-report-offline', 'Retry');
  await pressButton(page, 'Back');
  await openTab(page, 'Review');
  await captureSheet(page, 'review-offline', 'Retry');
  await closeApp();
}

async function playOfflineAdmin() {
  const { page, setOffline, closeApp } = await openApp({ user: { username: 'admin' } });
  await openTab(page, 'Schools');
  await page
    .getByText(/EIIN \d/)
    .first()
    .waitFor();
  await setOffline(true);
  await pressButton(page, 'Close');
  await captureSheet(page, 'admin-schools-offline');
  await pressFirstButton(page, /EIIN \d/);
  await captureSheet(page, 'admin-school-offline', 'Retry');
  await pressButton(page, 'Back');
  await openTab(page, 'Users');
  await captureSheet(page, 'admin-users-offline', 'Retry');
  await closeApp();
}

export default async function playQueryStateScenes() {
  for (const state of STATES) {
    await playAdminLists(state);
    await playAdminRecords(state);
    await playReports(state);
  }
  await playOfflineReviewer();
  await playOfflineAdmin();
}
