/** Searches for a school by its institution number. */
export async function searchEiin(page, text) {
  await page.getByRole('searchbox', { name: 'Find a school by EIIN' }).fill(text);
  await page.getByRole('button', { name: 'Search', exact: true }).click();
}

/** Waits on the officer's Home until the schools are saved on the phone. */
export async function waitForSavedSchools(page) {
  await page.getByRole('button', { name: /My schools.*Saved for offline use/ }).waitFor();
}

/** Opens the camera from School detail. */
export async function startVisit(page) {
  await page.getByRole('button', { name: 'Record visit' }).click();
}

/** Fills in the Visit report for a class in progress, and presses its button. */
export async function continueToEvaluation(page, { activeCount }) {
  await page.getByRole('textbox', { name: 'Classrooms found active' }).fill(String(activeCount));
  await page.getByRole('radio', { name: 'Partly working' }).click();
  await page.getByRole('radio', { name: 'Yes' }).click();
  await page.getByRole('button', { name: 'Continue to evaluation' }).click();
}

/** Gives `scoreList` to the criteria in order, from the criterion at `startIndex`. */
export async function rateCriteria(page, scoreList, startIndex = 0) {
  for (const [index, score] of scoreList.entries()) {
    const scores = page.getByRole('radiogroup').nth(startIndex + index);
    await scores.getByRole('radio', { name: `: ${score}` }).click();
  }
}
