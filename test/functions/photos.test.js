import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, describe, it } from 'node:test';

import { formatDateKey, getPhotoKey, HOUR_MS, PHOTO_LIMITS } from '@pathchitra/functions/domain';
import { WriteBatch } from 'firebase-admin/firestore';
import sharp from 'sharp';

import { createContextAt } from '../../dev/seed/send-report.js';
import { removePhoto, storePhoto } from '../../functions/src/photos/store-photo.js';
import '../support/client.js';
import { createJpeg } from '../support/jpeg.js';
import { defineMediaStoreContract } from '../support/media-store-contract.js';
import { openOutbox } from '../support/outbox.js';
import { createSampleDraft, SAMPLE_CLASS_FIELDS } from '../support/outbox-fakes/sample-report.js';
import { createSchoolWithTeacher } from '../support/reporting-school.js';
import { serverContext } from '../support/server.js';

const { school, teacher } = await createSchoolWithTeacher();
const { mediaStore, device, outbox } = await openOutbox(teacher);
let draftCount = 0;

async function uploadPhoto(bytes, photoKey = getPhotoKey(teacher.id, randomUUID())) {
  await device.files.writeBytes('photo.jpg', bytes);
  await mediaStore.put(photoKey, 'photo.jpg');
  return photoKey;
}

async function downloadImage(photoKey, size) {
  return sharp(await mediaStore.get(photoKey, size));
}

/** Returns a report with a 640 px photo, which `sendReport` takes through the whole send path. */
async function prepareReport() {
  const capturedAtMs = Date.now() - 3 * HOUR_MS * ++draftCount;
  const { id } = await createSampleDraft(outbox, { school, capturedAtMs });
  const sendReport = () => outbox.submitDraft(id, SAMPLE_CLASS_FIELDS).then(outbox.sendNow);
  return {
    upload: { uid: teacher.id, reportId: id },
    photoKey: getPhotoKey(teacher.id, id),
    sendReport,
  };
}

describe('the MediaStore on the photos function', () => {
  defineMediaStoreContract(() => ({ mediaStore, files: device.files, uid: teacher.id }));
});

describe('an upload', () => {
  const invalidUploads = [
    ['is empty', 'invalid_photo', async () => new Uint8Array(0)],
    ['is truncated', 'invalid_photo', async () => (await createJpeg()).subarray(0, -500)],
    [
      'is a PNG',
      'invalid_photo',
      async () =>
        sharp(await createJpeg())
          .png()
          .toBuffer(),
    ],
    ['has too many pixels', 'photo_too_large', () => createJpeg({ width: 2400, height: 1800 })],
    [
      'has too many bytes',
      'photo_too_large',
      async () => Buffer.concat([await createJpeg()], PHOTO_LIMITS.maxBytes + 1),
    ],
  ];
  for (const [description, code, createBytes] of invalidUploads) {
    it(`is rejected when it ${description}`, async () => {
      await assert.rejects(uploadPhoto(await createBytes()), { code });
    });
  }

  it('is rejected under a malformed key', async () => {
    await assert.rejects(uploadPhoto(await createJpeg(), `${teacher.id}/a/b`), {
      code: 'invalid_input',
    });
  });

  it('is accepted up to the daily quota and no further', async () => {
    const context = createContextAt(0);
    const quotaReference = context.db.doc(`photoQuotas/${teacher.id}_${formatDateKey(0)}`);
    await quotaReference.set({ uploadCount: PHOTO_LIMITS.maxDailyUploads - 1 });
    const bytes = await createJpeg();
    const storeNewPhoto = () =>
      storePhoto(context, { uid: teacher.id, reportId: randomUUID(), bytes });
    await storeNewPhoto();
    await assert.rejects(storeNewPhoto(), { code: 'rate_limited' });
  });

  it('takes two reads and two writes, besides the read of its caller', async (t) => {
    const readMethod = t.mock.method(serverContext.db, 'getAll');
    const commitMethod = t.mock.method(WriteBatch.prototype, 'commit');
    await storePhoto(serverContext, {
      uid: teacher.id,
      reportId: randomUUID(),
      bytes: await createJpeg(),
    });
    assert.deepEqual([readMethod.mock.callCount(), commitMethod.mock.callCount()], [2, 2]);
  });

  // Quarters in reading order; the stored top-left quarter is the black one.
  const orientations = [
    { orientation: 3, expectedQuarterIndex: 3, isPortrait: false },
    { orientation: 6, expectedQuarterIndex: 1, isPortrait: true },
    { orientation: 8, expectedQuarterIndex: 2, isPortrait: true },
  ];
  for (const { orientation, expectedQuarterIndex, isPortrait } of orientations) {
    it(`with EXIF orientation ${orientation} gives an upright photo and thumbnail`, async () => {
      const photoKey = await uploadPhoto(await createJpeg({ orientation }));
      for (const size of ['full', 'thumbnail']) {
        const image = await downloadImage(photoKey, size);
        const { width, height } = await image.metadata();
        const quarters = await image.resize(2, 2, { fit: 'fill' }).greyscale().raw().toBuffer();
        const blackQuarterIndex = quarters.indexOf(Math.min(...quarters));
        assert.deepEqual([blackQuarterIndex, height > width], [expectedQuarterIndex, isPortrait]);
      }
    });
  }

  it('is stored without its EXIF metadata', async () => {
    const photoKey = await uploadPhoto(await createJpeg({ orientation: 1 }));
    assert.equal((await (await downloadImage(photoKey)).metadata()).exif, undefined);
  });

  it('gets a 320 px thumbnail', async () => {
    const thumbnail = await downloadImage(await uploadPhoto(await createJpeg()), 'thumbnail');
    assert.equal((await thumbnail.metadata()).width, 320);
  });
});

describe("a received report's photo", () => {
  let report;
  before(async () => {
    report = await prepareReport();
    await report.sendReport();
  });

  const getStoredWidth = async ({ photoKey }) =>
    (await (await downloadImage(photoKey)).metadata()).width;

  /** Returns a context whose storage `methodName` waits until the report has been received. */
  function createRacingContext(methodName, { sendReport }) {
    const { photoStorage } = serverContext;
    let receiptPromise;
    async function callAfterReceipt(...parameters) {
      await (receiptPromise ??= sendReport());
      return photoStorage[methodName](...parameters);
    }
    return { ...serverContext, photoStorage: { ...photoStorage, [methodName]: callAfterReceipt } };
  }

  it('is not replaced by a later upload', async () => {
    await uploadPhoto(await createJpeg({ width: 100 }), report.photoKey);
    assert.equal(await getStoredWidth(report), 640);
  });

  it('cannot be removed', async () => {
    await assert.rejects(mediaStore.remove(report.photoKey), { code: 'photo_locked' });
  });

  it('is not replaced by an upload that began before the receipt', async () => {
    const racingReport = await prepareReport();
    const bytes = await createJpeg({ width: 100 });
    await storePhoto(createRacingContext('putObject', racingReport), {
      ...racingReport.upload,
      bytes,
    });
    assert.equal(await getStoredWidth(racingReport), 640);
  });

  it('is not removed by a removal that began before the receipt', async () => {
    const racingReport = await prepareReport();
    await uploadPhoto(await createJpeg(), racingReport.photoKey);
    await removePhoto(createRacingContext('removeObject', racingReport), racingReport.upload);
    assert.equal(await getStoredWidth(racingReport), 640);
  });

  it('is denied with 401 to a request with a malformed ID token', async () => {
    const headers = { Authorization: 'Bearer token' };
    assert.equal((await fetch(mediaStore.urlFor(report.photoKey), { headers })).status, 401);
  });
});
