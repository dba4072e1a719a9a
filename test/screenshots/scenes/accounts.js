import { TEST_SCHOOL_EIIN } from '../../../dev/seed/school-data.js';
import { setUserActive } from '../../../functions/src/accounts/user-accounts.js';
import {
  enterLoginCode,
  openSignOutDialog,
  requestLoginCode,
  submitNewPassword,
  submitPassword,
} from '../../e2e/pages/accounts.js';
import { reportClass } from '../../e2e/pages/capture.js';
import { getVisibleText, openTab, pressButton } from '../../e2e/pages/controls.js';
import { createUser, fetchMatchingRecords } from '../../support/factories.js';
import { endFirebaseSession } from '../../support/firebase-session.js';
import { serverContext } from '../../support/server.js';
import { captureSheet } from '../contact-sheet.js';
import { openApp } from '../phone.js';
import { failService, stallService } from '../service-faults.js';

// These scenes reset and deactivate an account, so they leave the seeded ones alone.
async function createTeacher() {
  const [school] = await fetchMatchingRecords('schools', 'eiin', TEST_SCHOOL_EIIN);
  return createUser({
    role: 'teacher',
    schoolId: school.id,
    name: 'Mosammat Jannatul Ferdous Chowdhury',
  });
}

async function playSignIn(teacher) {
  const { page, setOffline, closeApp } = await openApp({ permissions: [] });
  await captureSheet(page, 'sign-in');
  await submitPassword(page, { identifier: teacher.phone, password: 'wrong-password' });
  await page.getByRole('alert').waitFor();
  await captureSheet(page, 'sign-in-error');

  await setOffline(true);
  await pressButton(page, 'Sign in');
  await page.getByRole('dialog').waitFor();
  await captureSheet(page, 'sign-in-offline');
  await pressButton(page, 'Close');
  await pressButton(page, 'Help');
  await pressButton(page, /^No GPS fix/);
  await captureSheet(page, 'help-signed-out');
  await pressButton(page, 'Back');
  await setOffline(false);

  await pressButton(page, 'Forgot password?');
  await captureSheet(page, 'sign-in-phone');
  const code = await requestLoginCode(page, teacher.phone);
  await enterLoginCode(page, code.slice(0, 3));
  await captureSheet(page, 'sign-in-code');
  await pressButton(page, 'Back');
  await captureSheet(page, 'sign-in-code-discard', 'Leave without finishing?');
  await pressButton(page, 'Stay');
  await enterLoginCode(page, '000000');
  await page.getByRole('alert').waitFor();
  await captureSheet(page, 'sign-in-code-error');
  await enterLoginCode(page, code);
  await page.getByRole('heading', { name: 'Set a password' }).waitFor();
  await captureSheet(page, 'sign-in-new-password');
  await stallService(page, 'session.signInWithToken');
  await submitNewPassword(page, 'new-password-2');
  await captureSheet(page, 'sign-in-new-password-saving');
  await closeApp();
}

async function playSettings() {
  const { page, closeApp } = await openApp({ user: { username: 'national' } });
  await openTab(page, 'Settings');
  await page
    .getByText(/Dhaka ·/)
    .first()
    .waitFor({ state: 'attached' });
  await captureSheet(page, 'settings-reviewer');
  await pressButton(page, 'Sign out');
  await captureSheet(page, 'sign-out');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Language/);
  await captureSheet(page, 'settings-language');
  await pressButton(page, 'Close');
  await pressButton(page, /^Theme/);
  await captureSheet(page, 'settings-theme');
  await pressButton(page, 'Close');

  await pressButton(page, 'Change password');
  await page.getByRole('textbox', { name: 'Current password' }).fill('wrong-password');
  await submitNewPassword(page, 'new-password-2');
  await page.getByRole('alert').waitFor();
  await captureSheet(page, 'change-password-error');
  await pressButton(page, 'Back');
  await captureSheet(page, 'change-password-discard', 'Discard');
  await closeApp();
}

async function playHelp(page) {
  await openTab(page, 'Settings');
  await captureSheet(page, 'settings');
  await pressButton(page, 'Help');
  await captureSheet(page, 'help');
  await pressButton(page, /^No GPS fix/);
  await captureSheet(page, 'help-gps', 'GPS works here');
  await pressButton(page, /^No GPS fix/);
  await pressButton(page, /^Wrong school/);
  await pressButton(page, 'Send diagnostics');
  await captureSheet(page, 'help-wrong-school', 'Diagnostics sent.');
  await pressButton(page, 'Back');
}

async function playQueuedSession(page, teacher) {
  await failService(page, 'mediaStore.put', 'timeout');
  await openTab(page, 'Home');
  await reportClass(page);
  await pressButton(page, 'Save for later');
  await openSignOutDialog(page);
  await captureSheet(page, 'sign-out-warning');
  await pressButton(page, 'Stay signed in');
  await pressButton(page, 'Help');
  await pressButton(page, /^Upload stuck/);
  await captureSheet(page, 'help-upload');
  await pressButton(page, 'Back');

  await endFirebaseSession(teacher, () =>
    page.getByRole('button', { name: 'Sign in again' }).waitFor(),
  );
  await captureSheet(page, 'session-notice');
  await pressButton(page, /Sign in again/);
  await captureSheet(page, 'sign-in-again');
  await page.getByRole('textbox', { name: 'Password' }).fill(teacher.password);
  await pressButton(page, 'Sign in');
  // The emulator can withhold a snapshot while it denies a read, so Home must finish loading first.
  await getVisibleText(page, 'Savar, Dhaka').waitFor();

  await setUserActive(serverContext, null, { userId: teacher.id, active: false });
  await captureSheet(page, 'deactivated', 'is kept on this phone');
}

export default async function playAccountScenes() {
  const teacher = await createTeacher();
  await playSignIn(teacher);
  await playSettings();

  const { page, closeApp } = await openApp({ user: teacher });
  await playHelp(page);
  await playQueuedSession(page, teacher);
  await closeApp();
}
