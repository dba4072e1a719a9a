import { openTab, pressButton } from './controls.js';

/** Opens a tab and the first report in it whose row matches `name`. */
export async function openReport(page, tabName, name) {
  await openTab(page, tabName);
  await page.getByRole('button', { name }).first().click();
}

/** On Report detail, enters `reason` in the flag sheet and confirms it. */
export async function flagReport(page, reason) {
  await pressButton(page, 'Flag');
  await page.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await pressButton(page, 'Flag report');
}
