import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import { MINUTE_MS } from '@pathchitra/functions/domain';

import { openApp } from '../support/browser.js';
import { createUser } from '../support/factories.js';
import { createSchoolWithTeacher } from '../support/reporting-school.js';
import { fetchReport, sendClassReport } from '../support/reports.js';
import { openTab, pressButton, selectRadio } from './pages/controls.js';
import { flagReport, openReport } from './pages/review.js';

const REASON = 'The screen is switched off';

describe('a reviewer works through three reports', () => {
  const reports = [];
  let teacher;
  let page;

  async function fetchStatuses() {
    return (await Promise.all(reports.map(fetchReport))).map(({ status }) => status);
  }

  before(async () => {
    const { district, school, ...fixture } = await createSchoolWithTeacher();
    teacher = fixture.teacher;
    for (const [index, topic] of ['Tenses', 'Articles', 'Voice'].entries()) {
      const capturedAtMs = Date.now() - index * 10 * MINUTE_MS;
      reports.push(await sendClassReport({ teacher, school, capturedAtMs, fields: { topic } }));
    }
    ({ page } = await openApp({
      user: await createUser({ role: 'reviewer', areaIds: [district.id] }),
    }));
    await openReport(page, 'Review', /English.*Sent/);
  });

  test('a flag with an empty reason is refused', async () => {
    await flagReport(page, '');
    await page.getByText('Give a reason for the flag.').waitFor();
    await pressButton(page, 'Close');

    assert.deepEqual(await fetchStatuses(), ['sent', 'sent', 'sent']);
  });

  test('a flag with a reason is stored, and the next report opens', async () => {
    await flagReport(page, REASON);
    await page.getByRole('heading', { name: 'Articles' }).waitFor();

    assert.deepEqual(await fetchStatuses(), ['flagged', 'sent', 'sent']);
  });

  test('the other two are accepted together in the photo grid', async () => {
    await pressButton(page, 'Back');
    await selectRadio(page, 'Photo grid');
    await pressButton(page, 'Select without warnings');
    await pressButton(page, 'Accept 2 reports');
    await page.getByText('All caught up').waitFor();

    assert.deepEqual(await fetchStatuses(), ['flagged', 'accepted', 'accepted']);
  });

  test("the teacher's archive shows the reason", async () => {
    const { page: teacherPage } = await openApp({ user: teacher });
    await openTab(teacherPage, 'Archive');

    const rowText = await teacherPage.getByRole('button', { name: /English.*Flagged/ }).innerText();

    assert.ok(rowText.includes(REASON), rowText);
  });
});
