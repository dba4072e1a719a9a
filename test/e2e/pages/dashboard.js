import { readFile } from 'node:fs/promises';

import { formatDateKey, getPeriodKey } from '@pathchitra/functions/domain';

import { resolvePeriod } from '../../../app/utils/dashboard/periods.js';
import { pressButton } from './controls.js';

/** Returns the dashboard's tile whose label and value start with `text`. */
export function getStatTile(page, text) {
  return page.getByLabel(new RegExp(`^${text}`)).last();
}

/** Waits until the statistics of `periodName`, or of any period, come live from the server. */
export async function waitUntilLive(page, periodName = '') {
  await page.getByText(`Live · ${periodName}`).waitFor();
}

/** Selects the month before the current one, and returns its name with the year. */
export async function selectPreviousMonth(page) {
  const options = { month: 'long', year: 'numeric', timeZone: 'Asia/Dhaka' };
  const periodName = new Date(getPreviousMonth().fromMs).toLocaleDateString('en-US', options);
  await pressButton(page, 'Earlier month');
  await page.getByRole('radio', { name: periodName.split(' ')[0] }).click();
  return periodName;
}

/** Returns the period of the month before the current one. */
export function getPreviousMonth() {
  const todayKey = formatDateKey(Date.now());
  const { fromMs } = resolvePeriod({ periodType: 'month' }, todayKey);
  const monthKey = getPeriodKey('month', formatDateKey(fromMs - 1));
  return resolvePeriod({ periodType: 'month', monthKey }, todayKey);
}

/** Opens the area or school of the ranking that has `name`. */
export async function openRankingRow(page, name) {
  await page.getByRole('button', { name: new RegExp(`${name}.* active`) }).click();
}

/** On the Monthly report screen, shares the CSV and returns its bytes. */
export async function downloadCsv(page) {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Share CSV');
  return readFile(await (await downloadPromise).path());
}
