import { pressButton, selectRadio } from './controls.js';

/** Searches for a school by its institution number. */
export async function searchEiin(page, text) {
  await page.getByRole('searchbox', { name: 'Find a school by EIIN' }).fill(text);
  await pressButton(page, 'Search');
}

/** Waits on the officer's Home until the schools are saved on the phone. */
export async function waitForSavedSchools(page) {
  await page.getByRole('button', { name: /My schools.*Saved for offline use/ }).waitFor();
}

/** Opens the camera from School detail. */
export async function startVisit(page) {
  await pressButton(page, 'Record visit');
}

/** Fills in the Visit report for a class in progress, and presses its button. */
export async function continueToEvaluation(page, { activeCount }) {
  await page.getByRole('textbox', { name: 'Classrooms found active' }).fill(String(activeCount));
  await selectRadio(page, 'Partly working');
  await selectRadio(page, 'Yes');
  await pressButton(page, 'Continue to evaluation');
}

/** Gives `scoreList` to the criteria in order, from the criterion at `startIndex`. */
export async function rateCriteria(page, scoreList, startIndex = 0) {
  for (const [index, score] of scoreList.entries()) {
    const scores = page.getByRole('radiogroup').nth(startIndex + index);
    await scores.getByRole('radio', { name: `: ${score}` }).click();
  }
}
