import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { openApp } from '../support/browser.js';
import { createAreaTree, createSchool, createUser } from '../support/factories.js';
import { serverContext } from '../support/server.js';
import { takePhoto } from './pages/capture.js';
import { pressButton } from './pages/controls.js';
import {
  continueToEvaluation,
  rateCriteria,
  searchEiin,
  startVisit,
  waitForSavedSchools,
} from './pages/officer.js';

const { district, upazila } = await createAreaTree();
const school = await createSchool(upazila, { eiin: '108472', mmcCount: 2 });
const officer = await createUser({ role: 'officer', areaIds: [upazila.id] });
const reviewer = await createUser({ role: 'reviewer', areaIds: [district.id] });
const { page, setOffline, restartApp } = await openApp({ user: officer });

// One visit goes through these steps in order.
describe('an officer’s day', () => {
  it('is asked for six digits after entering 12345', async () => {
    await searchEiin(page, '12345');
    await page.getByRole('alert').getByText('Enter a 6-digit number.', { exact: true }).waitFor();
  });

  it('opens school 108472 offline, with its name and classroom count', async () => {
    await waitForSavedSchools(page);
    await setOffline(true);
    await restartApp();
    await searchEiin(page, '108472');
    await page.getByText(/^Registered classrooms\s*2$/).waitFor();
    await page.getByText(school.name).filter({ visible: true }).waitFor();
  });

  it('is blocked from reporting 3 active classrooms of 2', async () => {
    await startVisit(page);
    await takePhoto(page);
    await continueToEvaluation(page, { activeCount: 3 });
    await page.getByRole('alert').getByText('more than the school’s registered').waitFor();
    assert.equal(await page.getByRole('heading', { name: 'Evaluation' }).count(), 0);
  });

  it('keeps the scores when the app is killed during the lesson', async () => {
    await continueToEvaluation(page, { activeCount: 2 });
    await rateCriteria(page, [5, 4, 4, 3, 5, 4]);
    await restartApp();
    await page.getByRole('button', { name: /Draft/ }).click();
    await pressButton(page, 'Continue to evaluation');
    await page.getByText('6 of 8 rated').waitFor();
  });

  it('is taken to the first missing score by Submit', async () => {
    await pressButton(page, 'Submit');
    const heading = await page.getByRole('heading', { name: 'Equipment handling' }).elementHandle();
    await page.waitForFunction((element) => {
      const { top } = element.getBoundingClientRect();
      return top > 0 && top < window.innerHeight / 2;
    }, heading);
  });

  it('still has the submitted visit queued after another restart', async () => {
    await rateCriteria(page, [4, 3], 6);
    await pressButton(page, 'Submit');
    await pressButton(page, 'Save for later');
    await restartApp();
    await page.getByRole('button', { name: 'Waiting to send: 1' }).waitFor();
  });

  it('has the visit on the reviewer’s open dashboard after reconnecting', async () => {
    const { page: dashboard } = await openApp({ user: reviewer });
    await dashboard.getByLabel('Officer visits: 0').waitFor();
    await setOffline(false);
    await dashboard.getByLabel('Officer visits: 1').waitFor();
    await dashboard.getByRole('button', { name: school.name }).first().waitFor();
  });

  it('has an average of 4.0 saved for the scores 5, 4, 4, 3, 5, 4, 4, 3', async () => {
    const query = serverContext.db.collection('evaluations').where('officerId', '==', officer.id);
    assert.deepEqual(
      (await query.get()).docs.map((evaluation) => evaluation.get('average')),
      [4],
    );
  });

  it('has the received visit in the saved schools, ready for the next offline day', async () => {
    await page.waitForFunction((uid) => {
      const { schools, isRefreshing } = globalThis.devServices.schoolCache
        .getUserCache(uid)
        .getState();
      return !isRefreshing && schools[0].lastVisitAtMs !== null;
    }, officer.id);
    await setOffline(true);
    await restartApp();
    await searchEiin(page, '108472');
    await page.getByText('4.0 out of 5').waitFor();
  });
});
