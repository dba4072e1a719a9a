import sharp from 'sharp';

import { drawClassroomPicture } from '../../../dev/seed/classroom-picture.js';
import {
  openCamera,
  pressShutter,
  replaceCameraPicture,
  submitClassDetails,
  takePhoto,
} from '../../e2e/pages/capture.js';
import { pressButton } from '../../e2e/pages/controls.js';
import { captureSheet } from '../contact-sheet.js';
import { openApp } from '../phone.js';
import { failService } from '../service-faults.js';

const TEACHER = { username: 'teacher' };
const SCHOOL_POSITION = { latitude: 23.85831, longitude: 90.26672 };

async function playPermissions() {
  const { page, context, closeApp } = await openApp({
    user: TEACHER,
    permissions: ['geolocation'],
  });
  await openCamera(page);
  await page.getByRole('button', { name: 'Open settings' }).waitFor();
  await captureSheet(page, 'capture-permission');

  await page.evaluate(() => {
    globalThis.devServices.camera.Preview = function FailingPreview({ onError }) {
      setTimeout(onError);
      return null;
    };
  });
  await context.grantPermissions(['camera']);
  await pressButton(page, 'Try again');
  await captureSheet(page, 'capture-camera-failed', 'The camera did not start');
  await closeApp();
}

async function playLocationPermission() {
  const { page, closeApp } = await openApp({ user: TEACHER, permissions: ['camera'] });
  await openCamera(page);
  await captureSheet(page, 'capture-location-permission', 'Open settings');
  await closeApp();
}

async function playGpsStates() {
  const { page, context, closeApp } = await openApp({ user: TEACHER });
  await replaceCameraPicture(page, await drawClassroomPicture({ width: 1600 }));
  await context.setGeolocation(null);
  await page.clock.install();
  await openCamera(page);
  await pressShutter(page);
  await captureSheet(page, 'capture-waiting');
  await page.clock.fastForward(30_000);
  await captureSheet(page, 'capture-no-location');

  await page.evaluate(() => Object.assign(globalThis.devServices.location, { isMocked: true }));
  await context.setGeolocation({ ...SCHOOL_POSITION, latitude: 23.8763, accuracy: 250 });
  await page.getByRole('button', { name: 'Save with weak GPS' }).waitFor();
  await captureSheet(page, 'capture-weak-gps');
  await pressButton(page, 'Back');
  await captureSheet(page, 'capture-discard');
  await closeApp();
}

async function playClassReport() {
  const { page, setOffline, closeApp } = await openApp({ user: TEACHER });
  const picture = await drawClassroomPicture({ width: 1600 });
  await replaceCameraPicture(page, await sharp(picture).resize(900, 1200).toBuffer());
  await openCamera(page);
  await captureSheet(page, 'capture-camera', '± 8 m');
  await setOffline(true);

  const restoreProcessor = await failService(page, 'photoProcessor.resizePicture');
  await pressShutter(page);
  await captureSheet(page, 'capture-error');
  await restoreProcessor();
  await pressButton(page, 'Retry');
  await page.getByRole('button', { name: 'Continue', disabled: false }).waitFor();
  await captureSheet(page, 'capture-preview');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Submit');
  await captureSheet(page, 'class-details-invalid');
  await page
    .getByRole('button', { name: /^\d+ · / })
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Topic' }).fill('Fractions on a pie chart');
  await captureSheet(page, 'class-details');
  await pressButton(page, 'Submit');
  await pressButton(page, 'Save for later');
  await pressButton(page, 'Back to Home');
  await captureSheet(page, 'teacher-home-queued');

  await openCamera(page);
  await captureSheet(page, 'capture-limit-warning');
  await takePhoto(page);
  await submitClassDetails(page);
  await captureSheet(page, 'class-details-duplicate');
  await closeApp();
}

export default async function playCaptureScenes() {
  await playPermissions();
  await playLocationPermission();
  await playGpsStates();
  await playClassReport();
}
