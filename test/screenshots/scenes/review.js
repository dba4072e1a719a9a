function tapButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

async function scrollToHeading(page, name) {
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

async function waitForPhotos(page) {
  await page.locator('img:visible').first().waitFor();
  await page.waitForTimeout(2000);
}

async function captureQueue(page, { capture, failService, stallService }) {
  const restoreService = await stallService(page, 'reports.fetchPage');
  await page.getByRole('tab', { name: 'Review' }).click();
  await capture(page, 'review-loading');

  await tapButton(page, /^Show:/);
  await capture(page, 'review-filter');
  await failService(page, 'reports.fetchPage');
  await page.getByRole('radio', { name: 'Weak GPS' }).click();
  await capture(page, 'review-error');

  await page.evaluate(() => {
    globalThis.devServices.reports.fetchPage = async () => ({ items: [], nextCursor: null });
  });
  await tapButton(page, /^Show:/);
  await page.getByRole('radio', { name: 'No location' }).click();
  await capture(page, 'review-empty');

  await restoreService();
  await tapButton(page, /^Show:/);
  await page.getByRole('radio', { name: 'Any warning' }).click();
  await waitForPhotos(page);
  await capture(page, 'review-list');

  await page.getByRole('radio', { name: 'Photo grid' }).click();
  await page.getByRole('checkbox').first().click();
  await capture(page, 'review-grid');
  await page.getByRole('radio', { name: 'One by one' }).click();
}

async function captureDecision(page, { capture }) {
  await tapButton(page, /Class \d.*Weak GPS/);
  await waitForPhotos(page);
  await capture(page, 'report-detail');

  await tapButton(page, 'Enlarge the photo');
  await tapButton(page, 'Zoom in');
  await capture(page, 'photo-viewer');
  await tapButton(page, 'Back');

  await tapButton(page, /^Flag$/);
  await tapButton(page, 'Flag report');
  await capture(page, 'report-flag');
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
}

async function captureFlaggedReport(page, { capture }) {
  await page.getByRole('tab', { name: 'Archive' }).click();
  await tapButton(page, /^Status:/);
  await page.getByRole('radio', { name: 'Flagged' }).click();
  await tapButton(page, /Class \d.*Away from school/);
  await waitForPhotos(page);
  await capture(page, 'report-detail-flagged');
  await scrollToHeading(page, 'Warnings');
  await capture(page, 'report-detail-evidence');
  await tapButton(page, 'Back');
}

async function captureVisitReport(page, { capture }) {
  await tapButton(page, /^Status:/);
  await page.getByRole('radio', { name: 'Accepted' }).click();
  await tapButton(page, /All types/);
  await page.getByRole('radio', { name: /Visit/ }).click();
  await tapButton(page, /Visit report.*Accepted/);
  await waitForPhotos(page);
  await capture(page, 'report-detail-visit');
  await scrollToHeading(page, 'Evaluation');
  await capture(page, 'report-detail-evaluation');
  await scrollToHeading(page, 'Review history');
  await capture(page, 'report-detail-history');
  await tapButton(page, 'Back');
}

async function captureCalendar(page, { capture }) {
  await tapButton(page, /^Dates:/);
  await tapButton(page, /^From$/);
  await capture(page, 'calendar');
  await page.getByRole('button', { name: 'Close' }).last().click();
  await tapButton(page, 'Close');
}

async function captureFailures(page, { capture, failService }) {
  const restoreService = await failService(page, 'reports.subscribeToReport', 'forbidden');
  await page
    .getByRole('button', { name: /Visit report.*Accepted/ })
    .nth(1)
    .click();
  await capture(page, 'report-detail-error');
  await tapButton(page, 'Back');
  await restoreService();

  await page.evaluate(() => {
    // The dev build would cover the screen with the error that React logs.
    console.error = () => {};
    globalThis.devServices.MapView = () => {
      throw new Error('MapView failed to render.');
    };
  });
  await tapButton(page, /Visit report.*Accepted/);
  await capture(page, 'crash');
}

export default async function playReviewScenes(tools) {
  const { page } = await tools.openApp({ user: { username: 'reviewer' } });
  await captureQueue(page, tools);
  await captureDecision(page, tools);
  await captureFlaggedReport(page, tools);
  await captureVisitReport(page, tools);
  await captureCalendar(page, tools);
  await captureFailures(page, tools);
}
