import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { MINUTE_MS } from '@pathchitra/functions/domain';

import { openApp } from '../support/browser.js';
import { createAreaTree, createSchool, createUser } from '../support/factories.js';
import { serverContext } from '../support/server.js';
import { openCamera, submitClassDetails, takePhoto } from './pages/capture.js';
import { openTab, pressButton } from './pages/controls.js';

const school = await createSchool((await createAreaTree()).upazila);
const teacher = await createUser({ role: 'teacher', schoolId: school.id });
const { page, setOffline, restartApp } = await openApp({ user: teacher });

async function fetchReportStatuses() {
  const reports = serverContext.db.collection('classReports').where('teacherId', '==', teacher.id);
  return (await reports.get()).docs.map((report) => report.get('status'));
}

// One report goes through these steps in order.
describe('a class report in airplane mode', () => {
  it('has its form interrupted by no dialog when the connection drops', async () => {
    await openCamera(page);
    await takePhoto(page);
    await page.getByRole('textbox', { name: 'Topic' }).fill('Fractions');
    await setOffline(true);
    await page.getByRole('status').getByText('You are offline').waitFor();
    assert.equal(await page.getByRole('heading', { name: 'No internet connection' }).count(), 0);
  });

  it('is resumed with its typed topic after the app is killed', async () => {
    await restartApp();
    await openTab(page, 'Outbox');
    await pressButton(page, /^Details not added yet/);
    assert.equal(await page.getByRole('textbox', { name: 'Topic' }).inputValue(), 'Fractions');
  });

  it('appears in the Outbox as queued after Submit and another restart', async () => {
    await submitClassDetails(page);
    await pressButton(page, 'Save for later');
    await restartApp();
    await openTab(page, 'Outbox');
    await page.getByRole('heading', { name: 'Queued' }).waitFor();
    assert.deepEqual(await fetchReportStatuses(), []);
  });

  it('is sent within a minute after airplane mode is turned off', async () => {
    await setOffline(false);
    await page
      .getByRole('heading', { name: 'Your outbox is empty' })
      .waitFor({ timeout: MINUTE_MS });
    assert.deepEqual(await fetchReportStatuses(), ['sent']);
  });

  it('is readable with its thumbnail when the app next starts offline', async () => {
    const thumbnail = page
      .getByRole('button', { name: /Class 8 · Mathematics.*Sent/ })
      .locator('img');
    await openTab(page, 'Home');
    await thumbnail.waitFor({ state: 'attached' });
    await page.waitForFunction(() =>
      Object.entries(localStorage).some(
        ([key, text]) => key.startsWith('results:') && text.includes('Fractions'),
      ),
    );
    await setOffline(true);
    await restartApp();
    assert.equal(
      await thumbnail.evaluate((image) => image.decode().then(() => image.naturalWidth)),
      320,
    );
  });
});
