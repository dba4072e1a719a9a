/** Opens a tab and the first report in it whose row matches `name`. */
export async function openReport(page, tabName, name) {
  await page.getByRole('tab', { name: tabName }).click();
  await page.getByRole('button', { name }).first().click();
}

/** On Report detail, enters `reason` in the flag sheet and confirms it. */
export async function flagReport(page, reason) {
  await page.getByRole('button', { name: 'Flag', exact: true }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await page.getByRole('button', { name: 'Flag report' }).click();
}
