import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import { DAY_MS, MINUTE_MS } from '@pathchitra/functions/domain';
import sharp from 'sharp';

import { readPhoto } from '../../functions/src/photos/store-photo.js';
import { openApp, signIn } from '../support/browser.js';
import { createAreaTree, createSchool, createUser } from '../support/factories.js';
import { createJpeg } from '../support/jpeg.js';
import { reviewReport, sendClassReport } from '../support/reports.js';
import { serverContext } from '../support/server.js';
import {
  openCamera,
  pressShutter,
  replaceCameraPicture,
  reportClass,
  submitClassDetails,
  takePhoto,
} from './pages/capture.js';
import { openTab, pressButton } from './pages/controls.js';

const SCHOOL_POSITION = { latitude: 23.8583, longitude: 90.2667, accuracy: 8 };

const school = await createSchool((await createAreaTree()).upazila);
const { page, context, setOffline, restartApp } = await openApp();
let teacher;

async function setPermissions(permissions) {
  await context.clearPermissions();
  await context.grantPermissions([...permissions, 'local-network-access']);
}

function setLocationMocked(isMocked) {
  return page.evaluate((value) => {
    globalThis.devServices.location.isMocked = value;
  }, isMocked);
}

/** Waits until the report is sent and Home is back, and returns the text of the report's row. */
function readSentRow() {
  return page.getByRole('button', { name: /Class 8 · Mathematics.*Sent/ }).innerText();
}

async function measureRegion(jpeg, region) {
  const { channels } = await sharp(await sharp(jpeg).extract(region).toBuffer()).stats();
  return channels[0];
}

// Each test has a teacher of its own, on one shared phone.
async function signInNewTeacher() {
  teacher = await createUser({ role: 'teacher', schoolId: school.id });
  await setPermissions(['camera', 'geolocation']);
  await context.setGeolocation(SCHOOL_POSITION);
  await page.evaluate(() => globalThis.devServices.session.signOut());
  await page.getByRole('tablist').waitFor({ state: 'detached' });
  await signIn(page, teacher);
}

describe('the camera', () => {
  beforeEach(signInNewTeacher);

  it('offers no gallery, and previews a photo with its time and coordinates', async () => {
    await openCamera(page);
    await page.getByText('± 8 m').waitFor();
    const buttonNames = await page
      .getByRole('button')
      .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));
    assert.deepEqual(buttonNames, ['Close camera', 'Take photo']);

    await pressShutter(page);
    assert.ok(await page.getByText(/^\d+ \w+ \d{4}, \d+:\d\d$/).isVisible());
    assert.ok(await page.getByText('23.85830, 90.26670').isVisible());
  });

  it('is replaced by the explainer when its permission is denied', async () => {
    await setPermissions(['geolocation']);
    await openCamera(page);
    await page.getByRole('button', { name: 'Open settings' }).waitFor();
    assert.equal(await page.getByRole('button', { name: 'Take photo' }).count(), 0);
  });

  it('asks before Back discards a photo', async () => {
    await openCamera(page);
    await pressShutter(page);
    await pressButton(page, 'Back');
    await pressButton(page, 'Keep photo');
    assert.ok(await page.getByRole('button', { name: 'Retake' }).isEnabled());
  });
});

describe('a teacher’s sent reports', () => {
  let report;

  beforeEach(async () => {
    await signInNewTeacher();
    report = await sendClassReport({ teacher, school, capturedAtMs: Date.now() - DAY_MS });
    await page
      .getByRole('button', { name: 'Class 6 · English' })
      .locator('img')
      .waitFor({ state: 'attached' });
  });

  it('can be repeated in five taps, plus the topic', async () => {
    const counter = await page.evaluateHandle(() => {
      const state = { tapCount: 0 };
      document.addEventListener('pointerdown', () => (state.tapCount += 1), true);
      return state;
    });
    await openCamera(page);
    await takePhoto(page);
    await pressButton(page, '6 · English');
    await page.getByRole('textbox', { name: 'Topic' }).fill('Articles');
    await pressButton(page, 'Submit');
    await page
      .getByRole('button', { name: /Class 6 · English.*Sent/ })
      .nth(1)
      .waitFor();
    assert.deepEqual(await counter.jsonValue(), { tapCount: 5 });
  });

  it('show a flag’s reason on return to the archive', async () => {
    await openTab(page, 'Archive');
    await page.getByRole('button', { name: 'Dates: Any date' }).waitFor();
    await page.getByRole('button', { name: /^Class 6 · English.*Sent/ }).waitFor();
    const reviewer = await createUser({ role: 'reviewer', areaIds: [school.areaId] });
    await reviewReport({ reviewer, report, status: 'flagged', reason: 'The room is empty' });
    await openTab(page, 'Home');
    await openTab(page, 'Archive');
    await page.getByRole('heading', { name: 'My reports' }).waitFor({ state: 'detached' });
    const row = page.getByRole('button', { name: /^Class 6 · English.*Flagged/ });
    assert.match(await row.innerText(), /Reason: The room is empty/);
  });

  it('stay readable offline after a restart, with their thumbnails and the school', async (testContext) => {
    await page.waitForFunction(
      (id) => Object.values(localStorage).some((value) => value.includes(id)),
      report.id,
    );
    testContext.after(() => setOffline(false));
    await setOffline(true);
    await restartApp();
    await page.getByText(`EIIN ${school.eiin}`).waitFor();
    await openTab(page, 'Archive');
    const thumbnail = page.getByRole('button', { name: 'Class 6 · English' }).locator('img');
    assert.ok(
      await thumbnail.evaluate(async (image) => image.decode().then(() => image.naturalWidth > 0)),
    );
  });
});

describe('a new class report', () => {
  beforeEach(signInNewTeacher);

  it('stores a sideways picture upright, at 1600 px, with the stamp along its bottom', async (testContext) => {
    testContext.after(
      await replaceCameraPicture(
        page,
        await createJpeg({ width: 2000, height: 1500, orientation: 6 }),
      ),
    );
    await reportClass(page);
    await readSentRow();
    const { docs } = await serverContext.db
      .collection('classReports')
      .where('teacherId', '==', teacher.id)
      .get();
    const jpeg = await readPhoto(serverContext, {
      uid: teacher.id,
      reportId: docs[0].id,
      size: 'full',
    });

    const { width, height } = await sharp(jpeg).metadata();
    assert.deepEqual({ width, height }, { width: 1200, height: 1600 });
    const topRight = await measureRegion(jpeg, { left: 604, top: 0, width: 596, height: 796 });
    assert.ok(topRight.max < 40, 'the black quarter is at the top right, with sharp edges');
    const stamp = await measureRegion(jpeg, { left: 0, top: 1515, width: 1200, height: 80 });
    assert.ok(stamp.mean < 130 && stamp.max > 230, 'white text lies on a dark band');
  });

  it('is marked when captured 2 km from the school', async () => {
    await context.setGeolocation({ ...SCHOOL_POSITION, latitude: 23.8763 });
    await reportClass(page);
    assert.match(await readSentRow(), /Away from school · 2\.0\skm/);
  });

  it('is marked when the phone reports a mock location', async (testContext) => {
    testContext.after(() => setLocationMocked(false));
    await setLocationMocked(true);
    await reportClass(page);
    assert.match(await readSentRow(), /Mock location/);
  });

  it('can be saved with a 250 m fix after 30 s, and is marked', async () => {
    await context.setGeolocation({ ...SCHOOL_POSITION, accuracy: 250 });
    await page.clock.install();
    await openCamera(page);
    await pressShutter(page);
    await page.clock.fastForward(30_000);
    await pressButton(page, 'Save with weak GPS');
    await submitClassDetails(page);
    assert.match(await readSentRow(), /Weak GPS · ± 250\sm/);
  });

  it('is refused as a duplicate 2 minutes after a report from another phone', async () => {
    await sendClassReport({ teacher, school, capturedAtMs: Date.now() - 2 * MINUTE_MS });
    await reportClass(page);
    await page
      .getByText(/^Duplicate report/)
      .filter({ visible: true })
      .waitFor();
    const reports = serverContext.db.collection('classReports');
    const { docs } = await reports.where('teacherId', '==', teacher.id).get();
    assert.equal(docs.filter((report) => report.get('status') === 'sent').length, 1);
  });
});
