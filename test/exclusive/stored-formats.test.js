import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { FORMAT_VERSION, PHOTO_SIZES } from '@pathchitra/functions/domain';

import { getFlagId, readOwnSchool, readSeenFlagIds } from '../../app/services/teacher-storage.js';
import { selectSavedResult } from '../../app/store/saved-results-slice.js';
import { createUserStore } from '../../app/store/user-store.js';
import { createContextAt } from '../../dev/seed/send-report.js';
import { updateUserAccount } from '../../functions/src/accounts/user-accounts.js';
import { readPhoto } from '../../functions/src/photos/store-photo.js';
import { submitReport } from '../../functions/src/reports/submit-report.js';
import { updateSchool } from '../../functions/src/schools/schools.js';
import { verifyLoginCode } from '../../functions/src/sign-in/verify-login-code.js';
import { verifyPhonePassword } from '../../functions/src/sign-in/verify-phone-password.js';
import {
  loadServerFixture,
  openPhoneFixture,
  PHONE_FIXTURE,
  SERVER_FIXTURE,
} from '../formats/fixtures.js';
import { createSchool, createUser, fetchStoredRecord } from '../support/factories.js';
import { listCollectionNames } from '../support/production-source.js';
import { fetchStatValues, sendCapture } from '../support/reporting-school.js';
import { fetchReport, getTestPhoto, parseLocalTime, reviewReport } from '../support/reports.js';
import { serverContext, waitUntil } from '../support/server.js';
import { fetchAllDocuments } from '../support/stored-state.js';

await loadServerFixture();
const school = await fetchStoredRecord('schools', 'school-1');
const teacher = await fetchStoredRecord('users', 'teacher-1');
const reviewer = await fetchStoredRecord('users', 'reviewer-1');
const flaggedReport = await fetchReport({ kind: 'class', reportId: 'class-1' });

async function openPhoneAs(uid) {
  const phone = await openPhoneFixture();
  const customToken = await serverContext.auth.createCustomToken(uid);
  await phone.session.signInWithToken({ customToken });
  return phone;
}

function assertIncludes(actual, expectedFields) {
  assert.deepEqual(actual, { ...actual, ...expectedFields });
}

describe('a phone of format version 1', () => {
  let phone;
  before(async () => {
    phone = await openPhoneFixture();
  });

  it('has the version in every key and file', () => {
    for (const key of Object.keys(PHONE_FIXTURE.storage)) assert.match(key, /^\w+:v1\b/);
    for (const file of Object.values(PHONE_FIXTURE.files)) assert.equal(file.formatVersion, 1);
  });

  it('opens signed in', async () => {
    await phone.session.ensureStarted();
    const { user } = PHONE_FIXTURE.storage['session:v1:profile'];
    assertIncludes(phone.session.getState(), { status: 'signedIn', user });
  });

  it('keeps its language and theme', async () => {
    await phone.preferences.loadChoices();
    assert.deepEqual(phone.preferences.getState(), { language: 'bn', themeMode: 'dark' });
  });

  it('keeps a saved report in the form that the server gives today', async () => {
    const { store, persistor } = createUserStore(phone, teacher);
    await waitUntil(() => persistor.getState().bootstrapped);
    const { data } = selectSavedResult(store.getState(), '["report","class","class-1"]');
    assert.deepEqual({ ...data, reportId: data.id }, flaggedReport);
  });

  it("keeps the teacher's school", async () => {
    const ownSchool = await readOwnSchool(phone.storage, { uid: teacher.id, schoolId: school.id });
    assert.deepEqual(ownSchool, PHONE_FIXTURE.storage['teacher:v1:teacher-1:school']);
  });

  it('keeps the ids of the flags that the teacher has seen', async () => {
    assert.deepEqual(await readSeenFlagIds(phone.storage, teacher.id), [getFlagId(flaggedReport)]);
  });

  it('counts sent reports in the limits', async () => {
    const outbox = phone.outbox.getUserOutbox(teacher.id);
    assert.equal(await outbox.getLimitViolation(flaggedReport.capturedAtMs), 'duplicate_report');
  });

  it("opens the officer's schools without the server", async () => {
    const cache = phone.schoolCache.getUserCache('officer-1');
    await cache.openAreas(['savar']);
    assertIncludes(cache.getState(), {
      schools: PHONE_FIXTURE.files['schools/officer-1/savar.schools.json'].content,
      recentSchoolIds: [school.id],
      refreshedAtMs: parseLocalTime('2027-01-06 09:30'),
    });
  });

  it("opens a school's last visit without the server", async () => {
    const { lastVisit } = await fetchStoredRecord('schoolActivity', school.id);
    const cache = phone.schoolCache.getUserCache('officer-1');
    assert.deepEqual(await cache.loadLastVisit(school), lastVisit);
  });

  for (const [uid, kind] of [
    ['teacher-1', 'class'],
    ['officer-1', 'visit'],
  ]) {
    it(`sends its queued ${kind} report with every field`, async () => {
      const { reportId, payloadJson } =
        PHONE_FIXTURE.storage[`outbox:v1:${uid}:item:queued-${kind}`];
      const { capture, fields } = JSON.parse(payloadJson);
      const { evaluation, ...reportFields } = fields;

      await (await openPhoneAs(uid)).outbox.sendForCurrentUser();

      const report = await fetchReport({ kind, reportId });
      assertIncludes(report, { status: 'sent', schoolId: school.id, ...capture, ...reportFields });
      if (evaluation) assertIncludes(await fetchStoredRecord('evaluations', reportId), evaluation);
    });
  }

  it('sends its draft once it is completed', async () => {
    const outbox = (await openPhoneAs(teacher.id)).outbox.getUserOutbox(teacher.id);
    const item = await outbox.submitDraft('draft-class', {
      subject: 'english',
      contentType: 'video',
    });
    await outbox.sendNow();
    assertIncludes(await fetchReport(item), { status: 'sent', grade: '9', topic: 'Phot' });
  });
});

describe('a database of format version 1', () => {
  const signInContext = createContextAt(parseLocalTime('2027-01-06 09:01'));

  it('has a document of every collection', () => {
    const names = Object.keys(SERVER_FIXTURE.documents).map((path) => path.split('/')[0]);
    assert.deepEqual([...new Set(names)].sort(), listCollectionNames());
  });

  it("serves a report's photo in each size", async () => {
    for (const size of PHOTO_SIZES) {
      const bytes = await readPhoto(serverContext, { uid: teacher.id, reportId: 'class-1', size });
      assert.deepEqual(bytes, await getTestPhoto());
    }
  });

  it('receives a report that was written but not yet submitted', async () => {
    const submission = { kind: 'class', reportId: 'class-3', deviceSentAtMs: Date.now() };
    assert.equal((await submitReport(serverContext, teacher, submission)).status, 'sent');
  });

  describe('once its flagged report is accepted', () => {
    before(() => reviewReport({ reviewer, report: flaggedReport, status: 'accepted' }));

    it('has both decisions in the history', async () => {
      const statuses = (await fetchReport(flaggedReport)).reviewHistory.map(({ status }) => status);
      assert.deepEqual(statuses, ['flagged', 'accepted']);
    });

    it('counts the report again', async () => {
      const values = await fetchStatValues({ id: 'savar' }, '2027-01-05');
      assertIncludes(values, { activeMmc: 2, classReports: 2, flaggedClassReports: 0 });
    });
  });

  it("adds a new report to the stored statistics, up to the division's", async () => {
    await sendCapture({ teacher, school }, '2027-01-05 14:00', { fields: { grade: '8' } });
    await waitUntil(async () => {
      const values = await fetchStatValues({ id: 'dhaka-division' }, '2027-01-05');
      assertIncludes(values, { classReports: 3, visits: 1, scoreSum: 32 });
    });
  });

  for (const [description, localTime] of [
    ['a report', '2027-01-05 10:06'],
    ['a redated report', '2027-01-07 11:01'],
  ]) {
    it(`rejects a duplicate of ${description}`, async () => {
      await assert.rejects(sendCapture({ teacher, school }, localTime), {
        code: 'duplicate_report',
      });
    });
  }

  it("rejects a new school with a stored school's EIIN", async () => {
    await assert.rejects(createSchool({ id: 'savar' }, { eiin: school.eiin }), {
      code: 'eiin_taken',
    });
  });

  it("updates an area's counts after a school's change", async () => {
    await updateSchool(serverContext, null, { schoolId: school.id, mmcCount: 5 });
    assert.equal((await fetchStoredRecord('areas', 'dhaka')).registeredMmcCount.secondary, 5);
  });

  it("adds a transfer to a user's history", async () => {
    const transfer = { userId: 'officer-1', areaIds: ['dhaka-division'] };
    const { assignmentHistory } = await updateUserAccount(serverContext, null, transfer);
    assert.deepEqual(
      assignmentHistory.flatMap(({ areaIds }) => areaIds),
      ['dhaka', 'savar'],
    );
  });

  it('accepts a login code that was already sent', async () => {
    const reply = await verifyLoginCode(signInContext, { phone: teacher.phone, code: '123456' });
    assert.ok(reply.customToken);
  });

  it('applies the stored count of failed password attempts', async () => {
    const attempt = verifyPhonePassword(signInContext, { phone: teacher.phone, password: 'wrong' });
    await assert.rejects(attempt, { code: 'too_many_attempts' });
  });

  it('lists its audit entries for an admin', async () => {
    const { admin } = await openPhoneAs((await createUser({ role: 'admin' })).id);
    const auditPage = await admin.fetchAuditPage({ subjectId: 'officer-1' });
    assert.ok(auditPage.items.some(({ id }) => id === 'entry-1'));
  });

  it('lists its diagnostics for an admin', async () => {
    const { admin } = await openPhoneAs((await createUser({ role: 'admin' })).id);
    const diagnosticsPage = await admin.fetchDiagnosticsPage({});
    const { createdAt, ...diagnostics } = SERVER_FIXTURE.documents['diagnostics/diagnostics-1'];
    assertIncludes(diagnosticsPage.items[0], diagnostics);
  });

  // Last, so that it sees what the tests above wrote.
  it('has the fields and the version that documents are written with today', async () => {
    const describeFormat = (path, data) => `${path.split('/')[0]}: ${Object.keys(data).sort()}`;
    const fixtureFormats = Object.entries(SERVER_FIXTURE.documents).map((entry) =>
      describeFormat(...entry),
    );
    for (const document of await fetchAllDocuments()) {
      const format = describeFormat(document.ref.path, document.data());
      assert.ok(fixtureFormats.includes(format), `No fixture has the fields of ${format}.`);
      assert.equal(document.get('formatVersion'), FORMAT_VERSION, document.ref.path);
    }
  });
});
