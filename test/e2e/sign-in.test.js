import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { toBanglaDigits } from '@pathchitra/functions/domain';

import { verifyPhonePassword } from '../../functions/src/sign-in/verify-phone-password.js';
import { openApp } from '../support/browser.js';
import { createAreaTree, createSchool, createUser } from '../support/factories.js';
import { serverContext } from '../support/server.js';
import {
  enterLoginCode,
  openSignOutDialog,
  requestLoginCode,
  submitNewPassword,
  submitPassword,
} from './pages/accounts.js';
import { reportClass } from './pages/capture.js';
import { pressButton } from './pages/controls.js';

const school = await createSchool((await createAreaTree()).upazila);

/** Opens the app on a new phone until the test ends, and creates a teacher for it. */
async function openTeacherPhone(testContext, { isSignedIn = false, ...userFields } = {}) {
  const teacher = await createUser({ role: 'teacher', schoolId: school.id, ...userFields });
  const app = await openApp({ user: isSignedIn ? teacher : null });
  testContext.after(app.closeApp);
  return { ...app, teacher };
}

function waitForTeacherHome(page) {
  return page.getByRole('button', { name: 'Report ongoing class', disabled: false }).waitFor();
}

describe('signing in', () => {
  it("shows a wrong password inline, then opens the teacher's Home with the right one", async (testContext) => {
    const { page, teacher } = await openTeacherPhone(testContext);
    await submitPassword(page, { identifier: teacher.username, password: 'wrong-password' });
    assert.match(
      await page.getByRole('alert').innerText(),
      /Wrong phone number, username or password/,
    );

    await submitPassword(page, { identifier: teacher.username, password: teacher.password });
    await waitForTeacherHome(page);
  });

  it('completes a sign-in by phone number from Retry in the no-internet dialog', async (testContext) => {
    const { page, teacher, setOffline } = await openTeacherPhone(testContext);
    await setOffline(true);
    await submitPassword(page, {
      identifier: toBanglaDigits(teacher.phone),
      password: teacher.password,
    });
    await page.getByRole('heading', { name: 'No internet connection' }).waitFor();

    await setOffline(false);
    await pressButton(page, 'Retry');
    await waitForTeacherHome(page);
  });

  it('lets an imported user sign in by code and set a first password', async (testContext) => {
    const { page, teacher } = await openTeacherPhone(testContext, { password: null });
    await pressButton(page, 'Get a code by SMS');
    await enterLoginCode(page, await requestLoginCode(page, teacher.phone));
    await submitNewPassword(page, 'first-password');
    await waitForTeacherHome(page);

    const credentials = { phone: teacher.phone, password: 'first-password' };
    assert.ok((await verifyPhonePassword(serverContext, credentials)).customToken);
  });
});

describe('a signed-in phone that restarts offline', () => {
  async function restartOffline(testContext) {
    const app = await openTeacherPhone(testContext, { isSignedIn: true });
    await app.page.getByText(school.name).waitFor();
    await app.setOffline(true);
    await app.restartApp();
    return app;
  }

  it('opens Home without a sign-in', async (testContext) => {
    const { page } = await restartOffline(testContext);
    await waitForTeacherHome(page);
    assert.equal(await page.getByText('Sign in again').count(), 0);
  });

  it('warns of a queued report at sign-out, and sends it when its owner returns', async (testContext) => {
    const { page, teacher, setOffline } = await restartOffline(testContext);
    await reportClass(page);
    await pressButton(page, 'Save for later');
    await pressButton(page, 'Back to Home');
    await openSignOutDialog(page);
    assert.match(await page.getByRole('dialog').innerText(), /1 report is not sent yet/);
    await pressButton(page, 'Sign out anyway');
    await page.getByRole('heading', { name: 'Sign in' }).waitFor();

    await setOffline(false);
    await submitPassword(page, { identifier: teacher.username, password: teacher.password });
    await page.getByText('Sent', { exact: true }).waitFor();
  });
});
