import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { openApp } from '../support/browser.js';
import { createUser } from '../support/factories.js';
import { parseReportCsv } from '../support/report-documents.js';
import { createSchoolWithTeacher } from '../support/reporting-school.js';
import { reportClass } from './pages/capture.js';
import { pressButton } from './pages/controls.js';
import { downloadCsv, getStatTile, openRankingRow } from './pages/dashboard.js';

describe("after a teacher reports a class, the reviewer's open dashboard", () => {
  let fixture;
  let reviewerApp;
  let page;

  const getReportRow = () => page.getByRole('button', { name: /Class 8 · Mathematics.*Sent/ });

  before(async () => {
    fixture = await createSchoolWithTeacher();
    reviewerApp = await openApp({
      user: await createUser({ role: 'reviewer', areaIds: [fixture.district.id] }),
    });
    ({ page } = reviewerApp);
    await page.getByText('No reports today').waitFor();

    const teacherApp = await openApp({ user: fixture.teacher });
    await reportClass(teacherApp.page);
    await getReportRow().waitFor();
    await teacherApp.closeApp();
  });

  it('lists the report with its photo, without a refresh', async () => {
    const photoWidth = await getReportRow()
      .locator('img')
      .evaluate((image) => image.decode().then(() => image.naturalWidth));
    assert.ok(photoWidth > 0);
  });

  it('counts the report, without a refresh', async () => {
    await getStatTile(page, 'Teacher reports: 1').waitFor();
    assert.equal(await page.getByText('No reports today').count(), 0);
  });

  it('exports the school with its report', async () => {
    await pressButton(page, 'Monthly report');
    const [row] = parseReportCsv(String(await downloadCsv(page)));
    await pressButton(page, 'Back');
    assert.deepEqual([row.School, row['Teacher reports']], [fixture.school.name, 1]);
  });

  it("leads through the ranking to the report in the school's archive", async () => {
    await pressButton(page, 'Ranking');
    await openRankingRow(page, fixture.upazila.name);
    await openRankingRow(page, fixture.school.name);
    await pressButton(page, 'Archive');
    assert.match(await getReportRow().innerText(), new RegExp(fixture.teacher.name));
  });

  it('still has the count, with its age, after a restart without a connection', async () => {
    await reviewerApp.setOffline(true);
    await reviewerApp.restartApp();
    await page.getByText('Showing data saved').waitFor();
    assert.equal(await getStatTile(page, 'Teacher reports: 1').count(), 1);
  });
});
