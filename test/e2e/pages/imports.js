import { buildCsv } from '../../support/import-lists.js';
import { pressButton } from './controls.js';

/** Chooses a CSV file that has `lines` in the Import screen's file picker. */
export async function chooseList(page, lines, name = 'list.csv') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, /^Choose (another )?file$/),
  ]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: buildCsv(...lines) });
}

/** Answers the questions about defaults. */
export async function submitDefaults(page, { mmcCount, level }) {
  await page.getByRole('textbox', { name: 'Multimedia classrooms' }).fill(mmcCount);
  await pressButton(page, level);
  await pressButton(page, 'Continue');
}
