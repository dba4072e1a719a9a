/** Returns the one visible button that has exactly this name, or matches this pattern. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Presses the button that `getButton` returns. */
export function pressButton(page, name) {
  return getButton(page, name).click();
}

/** Presses the first of several buttons that match, such as the rows of a list. */
export function pressFirstButton(page, name) {
  return getButton(page, name).first().click();
}

/** Selects the radio button that has exactly this name, or matches this pattern. */
export function selectRadio(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Opens a tab of the tab bar. */
export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Types into the text fields that the keys of `textByLabel` label. */
export async function fillFields(page, textByLabel) {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

/** Returns the first visible element with `text`. Screens lower in the stack stay in the page. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

/** Scrolls `text` to the top of its scroll view. */
export function scrollToText(page, text) {
  return getVisibleText(page, text).evaluate((element) => element.scrollIntoView());
}
