import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from './queries.js';
import { renderScreen } from './render.js';

const ADMIN = { id: 'admin-1', name: 'Farzana Haque', role: 'admin', schoolId: null };

/** Renders a screen for an admin. `methods` replace those of the fake admin service. */
export async function renderAdminScreen(Component, { methods = {}, ...options } = {}) {
  const { services, navigation } = await renderScreen(Component, {
    ...options,
    user: ADMIN,
    services: { admin: methods },
  });
  return { admin: services.admin, navigation };
}

/** Waits for the button whose name matches, and presses it. */
export async function findAndPressButton(name) {
  await screen.findByRole('button', { name });
  await pressButton(name);
}

/** Types into the fields that the keys of `textByLabel` label. */
export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await enterText(label, text);
  }
}
