import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { beforeEach, describe, it } from 'node:test';

import { buildReportDocuments, HOUR_MS, PHOTO_SIZES } from '@pathchitra/functions/domain';

import { DATA_DIRECTORY } from '../../dev/environment.js';
import { createContextAt, writeDocuments } from '../../dev/seed/send-report.js';
import { createDirectoryPhotoStorage } from '../../dev/stand-ins/directory-photo-storage.js';
import {
  JOURNAL_RETENTION_MS,
  removeAbandonedUploads,
  removeOrphanedPhotos,
  UPLOAD_RETENTION_MS,
} from '../../functions/src/photos/clean-up.js';
import { createPhotoFunctions } from '../../functions/src/photos/functions.js';
import {
  getUploadReference,
  readPhoto,
  removePhoto,
  storePhoto,
} from '../../functions/src/photos/store-photo.js';
import { submitReport } from '../../functions/src/reports/submit-report.js';
import { createUser } from '../support/factories.js';
import { createSchoolWithTeacher } from '../support/reporting-school.js';
import { buildReport, getTestPhoto } from '../support/reports.js';
import { serverContext } from '../support/server.js';

// Before the uploads of every other test file, which the clean-up must not delete.
const UPLOADED_AT_MS = Date.parse('1960-01-01');
const EXPIRED_AT_MS = UPLOADED_AT_MS + UPLOAD_RETENTION_MS + 1;

const { db } = serverContext;
const { upazila, school, teacher } = await createSchoolWithTeacher();
const officer = await createUser({ role: 'officer', areaIds: [upazila.id] });
const bytes = await getTestPhoto();
let photoStorage;
let reportCount = 0;

const createContext = (nowMs, storageOverrides) => ({
  ...createContextAt(nowMs),
  photoStorage: { ...photoStorage, ...storageOverrides },
});

const failRequest = () => Promise.reject(new Error('The request was interrupted.'));

/** Returns the phone's three sending steps for a new report, and readers of what is stored. */
function prepareReport({ kind = 'class', author = teacher, reportId = randomUUID() } = {}) {
  const capturedAtMs = Date.now() - 3 * HOUR_MS * ++reportCount;
  const documents = buildReportDocuments(
    buildReport({ kind, author, school, reportId, capturedAtMs }),
  );
  const upload = { uid: author.id, reportId };
  const references = [
    getUploadReference(db, author.id, reportId),
    ...documents.map((document) => db.doc(document.path)),
  ];
  const uploadPhoto = (storageOverrides) =>
    storePhoto(createContext(UPLOADED_AT_MS, storageOverrides), { ...upload, bytes });

  return {
    upload,
    uploadPhoto,
    uploadAndWrite: () => uploadPhoto().then(() => writeDocuments(documents)),
    submitReport: () =>
      submitReport(serverContext, author, { kind, reportId, deviceSentAtMs: Date.now() }),
    hasPhoto: async () =>
      Boolean(await readPhoto({ db, photoStorage }, { ...upload, size: 'full' })),
    listStoredCollections: async () =>
      (await db.getAll(...references))
        .filter(({ exists }) => exists)
        .map(({ ref }) => ref.parent.id),
  };
}

async function createUnreceivedReport(options) {
  const report = prepareReport(options);
  await report.uploadAndWrite();
  return report;
}

describe('the clean-up of uploads', () => {
  beforeEach(async () => {
    photoStorage = createDirectoryPhotoStorage(path.join(DATA_DIRECTORY, randomUUID()));
    await removeAbandonedUploads(createContext(EXPIRED_AT_MS));
  });

  for (const [kind, author] of Object.entries({ class: teacher, visit: officer })) {
    it(`deletes every document of a ${kind} report that was never submitted`, async () => {
      const report = await createUnreceivedReport({ kind, author });
      await removeAbandonedUploads(createContext(EXPIRED_AT_MS));
      assert.deepEqual(await report.listStoredCollections(), []);
    });
  }

  it('keeps an upload for the whole retention period', async () => {
    const report = await createUnreceivedReport();
    await removeAbandonedUploads(createContext(EXPIRED_AT_MS - 1));
    assert.equal((await report.submitReport()).status, 'sent');
  });

  it('does not read the uploads of received reports', async () => {
    await (await createUnreceivedReport()).submitReport();
    await createUnreceivedReport();
    assert.equal(await removeAbandonedUploads(createContext(EXPIRED_AT_MS)), 1);
  });

  it('keeps a report that is received while it runs', async () => {
    const report = await createUnreceivedReport();
    const submitAndPut = (...args) =>
      report.submitReport().then(() => photoStorage.putObject(...args));
    await removeAbandonedUploads(createContext(EXPIRED_AT_MS, { putObject: submitAndPut }));
    await removeOrphanedPhotos(createContext(Date.now()));
    assert.deepEqual(await report.listStoredCollections(), ['photoUploads', 'classReports']);
    assert.ok(await report.hasPhoto());
  });

  it('receives a report that is sent again after its upload was deleted', async () => {
    const report = await createUnreceivedReport({ kind: 'visit', author: officer });
    await removeAbandonedUploads(createContext(EXPIRED_AT_MS));
    await assert.rejects(report.submitReport(), { code: 'report_missing' });

    await report.uploadAndWrite();
    assert.equal((await report.submitReport()).status, 'sent');
    assert.ok(await report.hasPhoto());
  });

  it("deletes a rejected report's document when the phone removes its photo", async () => {
    const report = await createUnreceivedReport();
    await removePhoto(createContext(UPLOADED_AT_MS), report.upload);
    assert.deepEqual(await report.listStoredCollections(), []);
  });

  it("keeps another user's document that has the id of a removed upload", async () => {
    const report = await createUnreceivedReport();
    const otherReport = prepareReport({ author: officer, reportId: report.upload.reportId });
    await otherReport.uploadPhoto();
    await removePhoto(createContext(UPLOADED_AT_MS), otherReport.upload);
    assert.deepEqual(await report.listStoredCollections(), ['photoUploads', 'classReports']);
  });

  async function interruptUpload() {
    let storedImageCount = 0;
    const putObject = async (key, object) => {
      await photoStorage.putObject(key, object);
      if (key.endsWith('.jpg')) storedImageCount += 1;
      if (storedImageCount === PHOTO_SIZES.length) await failRequest();
    };
    await assert.rejects(prepareReport().uploadPhoto({ putObject }), /interrupted/);
  }

  it('deletes the objects of an upload that was interrupted before its marker', async () => {
    await interruptUpload();
    await removeOrphanedPhotos(createContext(EXPIRED_AT_MS));
    assert.deepEqual(await photoStorage.listKeys(''), []);
  });

  it('keeps the objects of an upload that may still be in progress', async () => {
    await interruptUpload();
    await removeOrphanedPhotos(createContext(UPLOADED_AT_MS + JOURNAL_RETENTION_MS));
    assert.notDeepEqual(await photoStorage.listKeys(teacher.id), []);
  });

  it('keeps the objects of an upload that was interrupted after its marker', async () => {
    const report = prepareReport();
    await assert.rejects(report.uploadPhoto({ removeObject: failRequest }), /interrupted/);
    await removeOrphanedPhotos(createContext(EXPIRED_AT_MS));
    assert.ok(await report.hasPhoto());
  });

  it('deletes the objects of a removal that was interrupted after its marker', async () => {
    const { upload } = await createUnreceivedReport();
    const failingContext = createContext(UPLOADED_AT_MS, { removeObject: failRequest });
    await assert.rejects(removePhoto(failingContext, upload), /interrupted/);
    await removeOrphanedPhotos(createContext(EXPIRED_AT_MS));
    assert.deepEqual(await photoStorage.listKeys(''), []);
  });

  it('leaves no abandoned or orphaned object after one scheduled run', async () => {
    await createUnreceivedReport();
    await interruptUpload();
    await createPhotoFunctions(createContext(EXPIRED_AT_MS)).cleanUpUploads.run();
    assert.deepEqual(await photoStorage.listKeys(''), []);
  });
});
