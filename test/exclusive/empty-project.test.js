// One scenario from an empty project: each test continues from the one before.
import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { MINUTE_MS } from '@pathchitra/functions/domain';

import { submitPassword } from '../e2e/pages/accounts.js';
import {
  addSchool,
  addTeacher,
  addUpazila,
  deactivateUser,
  reactivateUser,
  transferTeacher,
} from '../e2e/pages/admin.js';
import { reportClass } from '../e2e/pages/capture.js';
import { fillFields, pressButton } from '../e2e/pages/controls.js';
import { addOutboxItem } from '../e2e/pages/outbox.js';
import { runCreateAdmin } from '../support/administration.js';
import { openApp } from '../support/browser.js';
import { fetchMatchingRecords } from '../support/factories.js';
import { SAMPLE_CLASS_FIELDS } from '../support/outbox-fakes/sample-report.js';
import { getTestPhoto } from '../support/reports.js';
import { clearProject, serverContext, waitUntil } from '../support/server.js';

const ADMIN = { username: 'nasrin', password: 'admin-password' };
const TEACHER = { name: 'Rahima Khatun', phone: '০১৭১২-৩৪৫৬৭৮', password: 'teacher-password' };
const OLD_SCHOOL = { eiin: '108472', name: 'Shapla High School', upazilaName: 'Savar' };
const NEW_SCHOOL = { eiin: '108473', name: 'Padma High School', upazilaName: 'Savar' };

let adminPage, teacherApp;

function waitForReceivedReport(topic) {
  return waitUntil(async () => {
    const [report] = await fetchMatchingRecords('classReports', 'topic', topic);
    return report?.status === 'sent' && report;
  });
}

// Reports under 5 minutes apart are duplicates, so these get a capture time instead of the camera.
async function queueReportOffline({ eiin }, topic, capturedAtMs) {
  const [school] = await fetchMatchingRecords('schools', 'eiin', eiin);
  await teacherApp.setOffline(true);
  await pressButton(teacherApp.page, 'Close');
  await addOutboxItem(teacherApp.page, {
    kind: 'class',
    school,
    capture: { capturedAtMs, lat: 23.8583, lng: 90.2667, accuracyM: 8, mockLocation: false },
    photoBytes: await getTestPhoto(),
    submittedFields: { ...SAMPLE_CLASS_FIELDS, topic },
  });
}

async function backdateTeacher(createdAtMs) {
  const [{ id }] = await fetchMatchingRecords('users', 'role', 'teacher');
  await serverContext.db
    .collection('users')
    .doc(id)
    .update({ createdAt: new Date(createdAtMs) });
}

describe('an empty project', () => {
  before(clearProject);

  it('gets its 8 divisions and 64 districts from create-admin', async () => {
    await runCreateAdmin(['--name', 'Nasrin Akter', '--username', ADMIN.username], ADMIN.password);
    assert.equal((await fetchMatchingRecords('areas', 'type', 'division')).length, 8);
    assert.equal((await fetchMatchingRecords('areas', 'type', 'district')).length, 64);
  });

  it('shows the first admin the empty state of the school list', async () => {
    ({ page: adminPage } = await openApp({ user: ADMIN }));
    await adminPage.getByRole('heading', { name: 'No schools yet' }).waitFor();
  });

  it('asks for confirmation before Back discards the school form', async () => {
    await pressButton(adminPage, 'Add school');
    await fillFields(adminPage, { EIIN: '1084' });
    await pressButton(adminPage, 'Back');
    await pressButton(adminPage, 'Keep editing');
    assert.equal(await adminPage.getByRole('textbox', { name: 'EIIN' }).inputValue(), '1084');
    await pressButton(adminPage, 'Back');
    await pressButton(adminPage, 'Discard');
  });

  it('counts the schools that the admin registers as lacking a teacher', async () => {
    await addUpazila(adminPage, 'Savar');
    await addSchool(adminPage, OLD_SCHOOL);
    await addSchool(adminPage, NEW_SCHOOL);
    await adminPage.getByRole('button', { name: 'Schools: 2' }).waitFor();
    await adminPage.getByRole('button', { name: '2 schools without a teacher' }).waitFor();
  });

  it('receives a report from the teacher whom the admin creates', async () => {
    await addTeacher(adminPage, { ...TEACHER, schoolName: OLD_SCHOOL.name });
    teacherApp = await openApp();
    await submitPassword(teacherApp.page, {
      identifier: '01712345678',
      password: TEACHER.password,
    });
    await reportClass(teacherApp.page, { topic: 'First lesson' });
    const report = await waitForReceivedReport('First lesson');
    assert.equal(report.schoolSnapshot.eiin, OLD_SCHOOL.eiin);
  });

  it('stores a report captured before a transfer under the old school', async () => {
    await teacherApp.page.getByRole('button', { name: 'Report ongoing class' }).waitFor();
    await backdateTeacher(Date.now() - 60 * MINUTE_MS);
    await queueReportOffline(OLD_SCHOOL, 'Before the transfer', Date.now() - 30 * MINUTE_MS);
    await transferTeacher(adminPage, NEW_SCHOOL.name);
    await teacherApp.setOffline(false);
    const report = await waitForReceivedReport('Before the transfer');
    assert.equal(report.schoolSnapshot.eiin, OLD_SCHOOL.eiin);
  });

  it("shows a transfer at once on the teacher's open Home", async () => {
    await teacherApp.page.getByText(`EIIN ${NEW_SCHOOL.eiin}`).waitFor();
    await transferTeacher(adminPage, OLD_SCHOOL.name);
    await teacherApp.page.getByText(`EIIN ${OLD_SCHOOL.eiin}`).waitFor();
  });

  it("accepts nothing after a deactivation, and keeps the queue on the teacher's phone", async () => {
    await queueReportOffline(OLD_SCHOOL, 'Before the deactivation', Date.now() - 15 * MINUTE_MS);
    await deactivateUser(adminPage);
    await teacherApp.setOffline(false);
    await teacherApp.page.getByText('1 report is kept on this phone').waitFor();
    assert.deepEqual(
      await fetchMatchingRecords('classReports', 'topic', 'Before the deactivation'),
      [],
    );
  });

  it('receives the kept report after a reactivation', async () => {
    await reactivateUser(adminPage);
    const report = await waitForReceivedReport('Before the deactivation');
    assert.equal(report.authorName, TEACHER.name);
  });

  it("shows a deactivation at once on the teacher's open app", async () => {
    await teacherApp.page.getByRole('tablist').waitFor();
    await deactivateUser(adminPage);
    await teacherApp.page.getByRole('heading', { name: 'Your account is deactivated' }).waitFor();
  });
});
