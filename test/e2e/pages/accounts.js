import { listSentLoginCodes } from '../../../dev/stand-ins/sms-log.js';
import { openTab, pressButton } from './controls.js';

/** Fills in the sign-in form and presses Sign in. */
export async function submitPassword(page, { identifier, password }) {
  await page.getByRole('textbox', { name: 'Phone number or username' }).fill(identifier);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await pressButton(page, 'Sign in');
}

/** On the first step of a code sign-in, requests a code and returns the one that the SMS holds. */
export async function requestLoginCode(page, phone) {
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(phone);
  await pressButton(page, 'Send code');
  await page.getByRole('textbox', { name: '6-digit code' }).waitFor();
  return (await listSentLoginCodes(phone)).at(-1);
}

/** Enters a whole code, which submits it. */
export async function enterLoginCode(page, code) {
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}

/** Fills in the New password field and presses Save password. */
export async function submitNewPassword(page, newPassword) {
  await page.getByRole('textbox', { name: 'New password' }).fill(newPassword);
  await pressButton(page, 'Save password');
}

/** From any tab, opens the sign-out dialog. */
export async function openSignOutDialog(page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
}
