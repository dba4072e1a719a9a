import { openTab, pressButton, pressFirstButton, selectRadio } from '../../e2e/pages/controls.js';
import { createUser } from '../../support/factories.js';
import { captureSheet } from '../contact-sheet.js';
import { openApp } from '../phone.js';
import { failService, stallService } from '../service-faults.js';

async function scrollToHeading(page, name) {
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

async function waitForPhotos(page) {
  await page.locator('img:visible').first().waitFor();
  await page.waitForTimeout(2000);
}

async function playQueue(page) {
  const restoreService = await stallService(page, 'reports.fetchPage');
  await openTab(page, 'Review');
  await captureSheet(page, 'review-loading');

  await pressButton(page, /^Show:/);
  await captureSheet(page, 'review-filter');
  await failService(page, 'reports.fetchPage');
  await selectRadio(page, 'Weak GPS');
  await captureSheet(page, 'review-error');

  await page.evaluate(() => {
    globalThis.devServices.reports.fetchPage = async () => ({ items: [], nextCursor: null });
  });
  await pressButton(page, /^Show:/);
  await selectRadio(page, 'No location');
  await captureSheet(page, 'review-no-match');

  await restoreService();
  await pressButton(page, /^Show:/);
  await selectRadio(page, 'Any warning');
  await waitForPhotos(page);
  await captureSheet(page, 'review-list');

  await selectRadio(page, 'Photo grid');
  await page.getByRole('checkbox').first().click();
  await captureSheet(page, 'review-grid');
  await selectRadio(page, 'One by one');
}

async function playDecision(page) {
  await pressFirstButton(page, /Class \d.*Weak GPS/);
  await waitForPhotos(page);
  await captureSheet(page, 'report-detail');

  await pressButton(page, 'Enlarge the photo');
  await pressButton(page, 'Zoom in');
  await captureSheet(page, 'photo-viewer');
  await pressButton(page, 'Back');

  await pressButton(page, 'Flag');
  await pressButton(page, 'Flag report');
  await captureSheet(page, 'report-flag');
  await pressButton(page, 'Photo is unclear');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await captureSheet(page, 'report-flag-discard', 'Discard your changes?');
  await pressButton(page, 'Discard');
}

async function playFlaggedReport(page) {
  await openTab(page, 'Archive');
  await pressButton(page, /^Status:/);
  await selectRadio(page, 'Flagged');
  await pressFirstButton(page, /Class \d.*Away from school/);
  await waitForPhotos(page);
  await captureSheet(page, 'report-detail-flagged');
  await scrollToHeading(page, 'Warnings');
  await captureSheet(page, 'report-detail-evidence');
  await pressButton(page, 'Back');
}

async function playVisitReport(page) {
  await pressButton(page, /^Status:/);
  await selectRadio(page, 'Accepted');
  await pressButton(page, /All types/);
  await selectRadio(page, /Visit/);
  await pressFirstButton(page, /Visit report.*Accepted/);
  await waitForPhotos(page);
  await captureSheet(page, 'report-detail-visit');
  await scrollToHeading(page, 'Evaluation');
  await captureSheet(page, 'report-detail-evaluation');
  await scrollToHeading(page, 'Review history');
  await captureSheet(page, 'report-detail-history');
  await pressButton(page, 'Back');
}

async function playCalendar(page) {
  await pressButton(page, /^Dates:/);
  await pressButton(page, 'From');
  await captureSheet(page, 'calendar');
  await page.getByRole('button', { name: 'Close' }).last().click();
  await pressButton(page, 'Close');
}

async function playFailures(page) {
  const restoreService = await failService(page, 'reports.subscribeToReport', 'forbidden');
  await page
    .getByRole('button', { name: /Visit report.*Accepted/ })
    .nth(1)
    .click();
  await captureSheet(page, 'report-detail-error');
  await pressButton(page, 'Back');
  await restoreService();

  await page.evaluate(() => {
    // The dev build would cover the screen with the error that React logs.
    console.error = () => {};
    globalThis.devServices.MapView = () => {
      throw new Error('MapView failed to render.');
    };
  });
  await pressFirstButton(page, /Visit report.*Accepted/);
  await captureSheet(page, 'crash');
}

async function playEmptyQueue() {
  const user = await createUser({ role: 'reviewer', name: 'Salma Begum', areaIds: ['bhola'] });
  const { page, closeApp } = await openApp({ user });
  await openTab(page, 'Review');
  await captureSheet(page, 'review-empty', 'All caught up');
  await closeApp();
}

export default async function playReviewScenes() {
  await playEmptyQueue();
  const { page } = await openApp({ user: { username: 'reviewer' } });
  await playQueue(page);
  await playDecision(page);
  await playFlaggedReport(page);
  await playVisitReport(page);
  await playCalendar(page);
  await playFailures(page);
}
