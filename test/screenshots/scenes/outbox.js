import { DAY_MS, HOUR_MS, toRecord } from '@pathchitra/functions/domain';

import { drawClassroomPicture } from '../../../dev/seed/classroom-picture.js';
import { addOutboxItem, openOutboxTab } from '../../e2e/pages/outbox.js';
import { createUser } from '../../support/factories.js';
import {
  SAMPLE_CLASS_FIELDS,
  SAMPLE_VISIT_FIELDS,
} from '../../support/outbox-fakes/sample-report.js';
import { serverContext } from '../../support/server.js';

const LONG_SCHOOL_NAMES = {
  name: 'Bir Shreshtha Munshi Abdur Rouf Government Girls Model School and College',
  nameBn: 'বীরশ্রেষ্ঠ মুন্সী আব্দুর রউফ সরকারি বালিকা মডেল স্কুল অ্যান্ড কলেজ',
};

/** Opens the app for a new user, so that no seeded report trips a limit. */
async function openPhone({ openApp, capture }, role) {
  const { docs } = await serverContext.db.collection('schools').where('eiin', '==', '108472').get();
  const school = toRecord(docs[0]);
  const assignment = role === 'teacher' ? { schoolId: school.id } : { areaIds: [school.areaId] };
  const app = await openApp({
    user: await createUser({ role, name: 'Nasrin Akter', ...assignment }),
  });
  const { page } = app;
  let itemCount = 0;
  await openOutboxTab(page);

  return {
    ...app,
    school,
    pressButton: (name) => page.getByRole('button', { name }).first().click(),
    async captureOnHeading(heading, name) {
      await page.getByRole('heading', { name: heading }).waitFor();
      await capture(page, name);
    },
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

async function playQueue(tools) {
  const { failService, stallService } = tools;
  const { page, setOffline, addItem, pressButton, captureOnHeading, close } = await openPhone(
    tools,
    'teacher',
  );
  await captureOnHeading('Your outbox is empty', 'outbox-empty');
  await setOffline(true);
  await captureOnHeading('No internet connection', 'no-internet-dropped');
  await pressButton('Close');

  await addItem({ ageMs: 3 * HOUR_MS, submittedFields: SAMPLE_CLASS_FIELDS });
  await addItem({
    ageMs: 2 * HOUR_MS,
    submittedFields: { ...SAMPLE_CLASS_FIELDS, grade: '7', subject: 'science' },
  });
  await addItem({ ageMs: HOUR_MS });
  await captureOnHeading('Drafts', 'outbox-offline');

  await failService(page, 'mediaStore.put', 'timeout');
  await setOffline(false);
  await page.evaluate(async () => {
    for (let index = 0; index < 9; index += 1)
      await globalThis.devServices.outbox.sendForCurrentUser();
  });
  await captureOnHeading('Needs attention', 'outbox-needs-attention');

  await stallService(page, 'mediaStore.put');
  await pressButton('Retry');
  await captureOnHeading('Needs attention', 'outbox-uploading');
  await close();
}

async function playDamage(tools) {
  const { capture, failService, stallService } = tools;
  const { page, school, restart, addItem, pressButton, captureOnHeading, close } = await openPhone(
    tools,
    'officer',
  );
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
  await restart();
  await openOutboxTab(page);
  await captureOnHeading('Drafts', 'outbox-rejected-and-damaged');
  await pressButton('Delete draft');
  await captureOnHeading('Delete this draft?', 'outbox-delete');
  await close();

  for (const [name, injectFault] of [
    ['outbox-loading', stallService],
    ['outbox-error', failService],
  ]) {
    const app = await tools.openApp();
    await injectFault(app.page, 'storage.getAllKeys');
    await tools.signIn(app.page, { username: 'teacher' });
    await openOutboxTab(app.page);
    await capture(app.page, name);
    await app.close();
  }
}

async function playConfirmation(tools) {
  const { failService, stallService } = tools;
  const { page, setOffline, addItem, pressButton, captureOnHeading } = await openPhone(
    tools,
    'teacher',
  );
  // A confirmation returns Home by itself, sooner than its four pictures are taken.
  await page.evaluate(() => {
    const setTimer = globalThis.setTimeout;
    globalThis.setTimeout = (callback, delayMs, ...parameters) =>
      setTimer(callback, delayMs >= 2500 ? delayMs * 10 : delayMs, ...parameters);
  });

  async function submitNewDraft(ageMs) {
    await openOutboxTab(page);
    await addItem({ ageMs, fields: { ...SAMPLE_CLASS_FIELDS, note: '' } });
    await pressButton('Class 8 · Mathematics');
    await pressButton('Submit');
  }

  await setOffline(true);
  await pressButton('Close');
  await submitNewDraft(2 * HOUR_MS);
  await captureOnHeading('No internet connection', 'confirmation-no-internet');
  await pressButton('Save for later');
  await captureOnHeading('Saved to the outbox', 'confirmation-queued');
  await setOffline(false);
  await captureOnHeading('Report sent', 'confirmation-sent');
  await pressButton('Back to Home');

  await failService(page, 'mediaStore.put', 'duplicate_report');
  await submitNewDraft(HOUR_MS);
  await captureOnHeading('Report not sent', 'confirmation-rejected');

  await stallService(page, 'mediaStore.put');
  await pressButton('Open the draft');
  await captureOnHeading('Class details', 'class-details-rejected');
  await pressButton('Submit');
  await captureOnHeading('Sending your report', 'confirmation-sending');
}

export default async function playOutboxScenes(tools) {
  await playQueue(tools);
  await playDamage(tools);
  await playConfirmation(tools);
}
