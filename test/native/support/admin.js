import { enterText } from './queries.js';
import { ADMIN } from './records.js';
import { renderScreen } from './render.js';

/** Renders a screen for an admin. `methods` replace those of the fake admin service. */
export async function renderAdminScreen(Component, { methods = {}, ...options } = {}) {
  const { services, navigation } = await renderScreen(Component, {
    ...options,
    user: ADMIN,
    services: { admin: methods },
  });
  return { admin: services.admin, navigation };
}

/** Types into several fields. `textByLabel` maps a field's label to its text. */
export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await enterText(label, text);
  }
}
