import { fillFields, pressButton, selectRadio } from './controls.js';

/** Opens the sheet of a picker field, searches it and picks the result that shows the text. */
export async function pickFromSheet(page, fieldLabel, text) {
  await pressButton(page, new RegExp(`^${fieldLabel}(:|$)`));
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('searchbox').fill(text);
  await sheet.getByRole('button', { name: text }).first().click();
}

/** From Home, registers a secondary school in an upazila of Dhaka district, and returns. */
export async function addSchool(page, { eiin, name, upazilaName }) {
  await pressButton(page, 'Add school');
  await fillFields(page, { EIIN: eiin, 'Name in English': name });
  await selectRadio(page, 'Secondary');
  await pressButton(page, 'Upazila or thana');
  await pressButton(page, 'Dhaka division');
  await pressButton(page, 'Dhaka district');
  await pressButton(page, `${upazilaName}, Dhaka`);
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Edit school' }).waitFor();
  await pressButton(page, 'Back');
}

/** From Home, adds an upazila to Dhaka district, and returns. */
export async function addUpazila(page, name) {
  await pressButton(page, 'Areas');
  await page.getByRole('searchbox').fill('Dhaka');
  await pressButton(page, /^Dhaka district/);
  await pressButton(page, 'Add upazila');
  await fillFields(page, { 'Name in English': name });
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: `${name} 0 schools` }).waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
}

/** From Home, creates a teacher. It ends on the teacher's account. */
export async function addTeacher(page, { name, phone, password, schoolName }) {
  await pressButton(page, 'Add user');
  await fillFields(page, { Name: name, 'Mobile number': phone, 'Password (optional)': password });
  await pickFromSheet(page, 'School', schoolName);
  await pressButton(page, 'Save');
  await page.getByRole('heading', { name: 'User account' }).waitFor();
}

/** On a teacher's account, transfers them to another school. */
export async function transferTeacher(page, schoolName) {
  await pressButton(page, 'Transfer or change role');
  await pickFromSheet(page, 'School', schoolName);
  await pressButton(page, 'Confirm change');
  await page.getByRole('heading', { name: 'Earlier postings' }).waitFor();
}

/** On a user's account, deactivates it. */
export async function deactivateUser(page) {
  await pressButton(page, 'Deactivate account');
  await pressButton(page, 'Deactivate');
  await page.getByRole('button', { name: 'Reactivate account' }).waitFor();
}

/** On a deactivated user's account, reactivates it. */
export async function reactivateUser(page) {
  await pressButton(page, 'Reactivate account');
  await pressButton(page, 'Reactivate');
  await page.getByRole('button', { name: 'Deactivate account' }).waitFor();
}
