import { DAY_MS, HOUR_MS } from '@pathchitra/functions/domain';

import { drawClassroomPicture } from '../../../dev/seed/classroom-picture.js';
import { TEST_SCHOOL_EIIN } from '../../../dev/seed/school-data.js';
import { openTab, pressButton, pressFirstButton } from '../../e2e/pages/controls.js';
import { addOutboxItem } from '../../e2e/pages/outbox.js';
import { signIn } from '../../support/chromium.js';
import { createUser, fetchMatchingRecords } from '../../support/factories.js';
import {
  SAMPLE_CLASS_FIELDS,
  SAMPLE_VISIT_FIELDS,
} from '../../support/outbox-fakes/sample-report.js';
import { captureSheet } from '../contact-sheet.js';
import { openApp } from '../phone.js';
import { failService, stallService } from '../service-faults.js';

const LONG_SCHOOL_NAMES = {
  name: 'Bir Shreshtha Munshi Abdur Rouf Government Girls Model School and College',
  nameBn: 'বীরশ্রেষ্ঠ মুন্সী আব্দুর রউফ সরকারি বালিকা মডেল স্কুল অ্যান্ড কলেজ',
};

/** Opens the app for a new user, so that no seeded report trips a limit. */
async function openPhone(role) {
  const [school] = await fetchMatchingRecords('schools', 'eiin', TEST_SCHOOL_EIIN);
  const assignment = role === 'teacher' ? { schoolId: school.id } : { areaIds: [school.areaId] };
  const app = await openApp({
    user: await createUser({ role, name: 'Nasrin Akter', ...assignment }),
  });
  const { page } = app;
  let itemCount = 0;
  await openTab(page, 'Outbox');

  return {
    ...app,
    school,
    async addItem({ ageMs, ...item }) {
      const { lat, lng } = school;
      await addOutboxItem(page, {
        kind: 'class',
        school,
        photoBytes: await drawClassroomPicture({ seed: ++itemCount, width: 320 }),
        capture: { capturedAtMs: Date.now() - ageMs, lat, lng, accuracyM: 8, mockLocation: false },
        ...item,
      });
    },
  };
}

async function playQueue() {
  const { page, setOffline, addItem, closeApp } = await openPhone('teacher');
  await captureSheet(page, 'outbox-empty', 'Your outbox is empty');
  await setOffline(true);
  await captureSheet(page, 'no-internet-dropped', 'No internet connection');
  await pressButton(page, 'Close');

  await addItem({ ageMs: 3 * HOUR_MS, submittedFields: SAMPLE_CLASS_FIELDS });
  await addItem({
    ageMs: 2 * HOUR_MS,
    submittedFields: { ...SAMPLE_CLASS_FIELDS, grade: '7', subject: 'science' },
  });
  await addItem({ ageMs: HOUR_MS });
  await captureSheet(page, 'outbox-offline', 'Drafts');

  await failService(page, 'mediaStore.put', 'timeout');
  await setOffline(false);
  await page.evaluate(async () => {
    for (let index = 0; index < 9; index += 1)
      await globalThis.devServices.outbox.sendForCurrentUser();
  });
  await captureSheet(page, 'outbox-needs-attention', 'Needs attention');

  await stallService(page, 'mediaStore.put');
  await pressButton(page, 'Retry');
  await captureSheet(page, 'outbox-uploading', 'Needs attention');
  await closeApp();
}

async function playFaultyItems() {
  const { page, school, restartApp, addItem, closeApp } = await openPhone('officer');
  const visit = { kind: 'visit', school: { ...school, ...LONG_SCHOOL_NAMES } };
  await addItem({
    ...visit,
    ageMs: DAY_MS,
    submittedFields: { ...SAMPLE_VISIT_FIELDS, activeMmcCount: 9 },
  });
  await page.getByText('The active count is more').last().waitFor();
  await page.evaluate(() => {
    const { session, storage } = globalThis.devServices;
    return storage.setItem(`outbox:v1:${session.getState().user.id}:item:corrupt`, '{');
  });
  await restartApp();
  await openTab(page, 'Outbox');
  await captureSheet(page, 'outbox-rejected-and-damaged', 'Drafts');
  await pressFirstButton(page, /^Delete draft/);
  await captureSheet(page, 'outbox-delete', 'Delete this draft?');
  await closeApp();

  for (const [name, injectFault] of [
    ['outbox-loading', stallService],
    ['outbox-error', failService],
  ]) {
    const app = await openApp();
    await injectFault(app.page, 'storage.getAllKeys');
    await signIn(app.page, { username: 'teacher' });
    await openTab(app.page, 'Outbox');
    await captureSheet(app.page, name);
    await app.closeApp();
  }
}

async function playConfirmation() {
  const { page, setOffline, addItem } = await openPhone('teacher');
  // A confirmation returns Home by itself, sooner than its four pictures are taken.
  await page.evaluate(() => {
    const setTimer = globalThis.setTimeout;
    globalThis.setTimeout = (callback, delayMs, ...parameters) =>
      setTimer(callback, delayMs >= 2500 ? delayMs * 10 : delayMs, ...parameters);
  });

  async function submitNewDraft(ageMs) {
    await openTab(page, 'Outbox');
    await addItem({ ageMs, fields: { ...SAMPLE_CLASS_FIELDS, note: '' } });
    await pressFirstButton(page, /^Class 8 · Mathematics/);
    await pressButton(page, 'Submit');
  }

  await setOffline(true);
  await pressButton(page, 'Close');
  await submitNewDraft(2 * HOUR_MS);
  await captureSheet(page, 'confirmation-no-internet', 'No internet connection');
  await pressButton(page, 'Save for later');
  await captureSheet(page, 'confirmation-queued', 'Saved to the outbox');
  await setOffline(false);
  await captureSheet(page, 'confirmation-sent', 'Report sent');
  await pressButton(page, 'Back to Home');

  await failService(page, 'mediaStore.put', 'duplicate_report');
  await submitNewDraft(HOUR_MS);
  await captureSheet(page, 'confirmation-rejected', 'Report not sent');

  await stallService(page, 'mediaStore.put');
  await pressButton(page, 'Open the draft');
  await captureSheet(page, 'class-details-rejected', 'Class details');
  await pressButton(page, 'Submit');
  await captureSheet(page, 'confirmation-sending', 'Sending your report');
}

export default async function playOutboxScenes() {
  await playQueue();
  await playFaultyItems();
  await playConfirmation();
}
