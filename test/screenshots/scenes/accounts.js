import { setUserActive } from '../../../functions/src/accounts/user-accounts.js';
import {
  enterLoginCode,
  openSignOutDialog,
  requestLoginCode,
  submitNewPassword,
  submitPassword,
} from '../../e2e/pages/accounts.js';
import { reportClass } from '../../e2e/pages/capture.js';
import { createUser } from '../../support/factories.js';
import { endFirebaseSession } from '../../support/firebase-session.js';
import { serverContext } from '../../support/server.js';

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

// These scenes reset and deactivate an account, so they leave the seeded ones alone.
async function createTeacher() {
  const { docs } = await serverContext.db.collection('schools').where('eiin', '==', '108472').get();
  return createUser({
    role: 'teacher',
    schoolId: docs[0].id,
    name: 'Mosammat Jannatul Ferdous Chowdhury',
  });
}

async function captureSignIn({ openApp, capture, stallService }, teacher) {
  const { page, setOffline, close } = await openApp({ permissions: [] });
  await capture(page, 'sign-in');
  await submitPassword(page, { identifier: teacher.phone, password: 'wrong-password' });
  await page.getByRole('alert').waitFor();
  await capture(page, 'sign-in-error');

  await setOffline(true);
  await pressButton(page, 'Sign in');
  await page.getByRole('dialog').waitFor();
  await capture(page, 'sign-in-offline');
  await pressButton(page, 'Close');
  await pressButton(page, 'Help');
  await pressButton(page, 'No GPS fix');
  await capture(page, 'help-signed-out');
  await pressButton(page, 'Back');
  await setOffline(false);

  await pressButton(page, 'Forgot password?');
  await capture(page, 'sign-in-phone');
  const code = await requestLoginCode(page, teacher.phone);
  await enterLoginCode(page, code.slice(0, 3));
  await capture(page, 'sign-in-code');
  await enterLoginCode(page, '000000');
  await page.getByRole('alert').waitFor();
  await capture(page, 'sign-in-code-error');
  await enterLoginCode(page, code);
  await page.getByRole('heading', { name: 'Set a password' }).waitFor();
  await capture(page, 'sign-in-new-password');
  await stallService(page, 'session.signInWithToken');
  await submitNewPassword(page, 'new-password-2');
  await capture(page, 'sign-in-new-password-saving');
  await close();
}

async function captureSettings({ openApp, capture }) {
  const { page, close } = await openApp({ user: { username: 'national' } });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page
    .getByText(/Dhaka ·/)
    .first()
    .waitFor({ state: 'attached' });
  await capture(page, 'settings-reviewer');
  await pressButton(page, 'Sign out');
  await capture(page, 'sign-out');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Theme');
  await capture(page, 'settings-theme');
  await pressButton(page, 'Close');

  await pressButton(page, 'Change password');
  await page.getByRole('textbox', { name: 'Current password' }).fill('wrong-password');
  await submitNewPassword(page, 'new-password-2');
  await page.getByRole('alert').waitFor();
  await capture(page, 'change-password-error');
  await close();
}

async function captureHelp({ capture }, page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await capture(page, 'settings');
  await pressButton(page, 'Help');
  await capture(page, 'help');
  await pressButton(page, 'No GPS fix');
  await page.getByText('GPS works here').waitFor();
  await capture(page, 'help-gps');
  await pressButton(page, 'No GPS fix');
  await pressButton(page, 'Wrong school');
  await pressButton(page, 'Send diagnostics');
  await page.getByText('Diagnostics sent.').waitFor();
  await capture(page, 'help-wrong-school');
  await pressButton(page, 'Back');
}

async function captureQueuedSession({ capture, failService }, page, teacher) {
  await failService(page, 'mediaStore.put', 'timeout');
  await page.getByRole('tab', { name: 'Home' }).click();
  await reportClass(page);
  await pressButton(page, 'Save for later');
  await openSignOutDialog(page);
  await capture(page, 'sign-out-warning');
  await pressButton(page, 'Stay signed in');
  await pressButton(page, 'Help');
  await pressButton(page, 'Upload stuck');
  await capture(page, 'help-upload');
  await pressButton(page, 'Back');

  await endFirebaseSession(teacher, () =>
    page.getByRole('button', { name: 'Sign in again' }).waitFor(),
  );
  await capture(page, 'session-notice');
  await pressButton(page, 'Sign in again');
  await capture(page, 'sign-in-again');
  await page.getByRole('textbox', { name: 'Password' }).fill(teacher.password);
  await pressButton(page, 'Sign in');
  await page.getByText('Queued').first().waitFor();

  await setUserActive(serverContext, null, { userId: teacher.id, active: false });
  await page.getByText('is kept on this phone').waitFor();
  await capture(page, 'deactivated');
}

export default async function captureAccountScenes(tools) {
  const teacher = await createTeacher();
  await captureSignIn(tools, teacher);
  await captureSettings(tools);

  const { page, close } = await tools.openApp({ user: teacher });
  await captureHelp(tools, page);
  await captureQueuedSession(tools, page, teacher);
  await close();
}
