import { listSentLoginCodes } from '../../../dev/stand-ins/sms-log.js';

/** Fills in the sign-in form and presses Sign in. */
export async function submitPassword(page, { identifier, password }) {
  await page.getByRole('textbox', { name: 'Phone number or username' }).fill(identifier);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** On the first step of a code sign-in, requests a code and returns the one that the SMS holds. */
export async function requestLoginCode(page, phone) {
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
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
  await page.getByRole('button', { name: 'Save password' }).click();
}

/** From any tab, opens the sign-out dialog. */
export async function openSignOutDialog(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
}
