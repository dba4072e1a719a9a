import { act, fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_AREAS } from '../../support/sample-statistics.js';
import { pressButton } from '../support/queries.js';
import { renderScreen } from '../support/render.js';

export const OFFLINE_ERROR = { code: 'network_unavailable', details: {} };

/** Renders a screen for a reviewer of `areaIds`, opened with the filters of `selection`. */
export function renderForReviewer(
  Component,
  { areaIds = ['dhaka'], selection, services, ...options } = {},
) {
  return renderScreen(Component, {
    user: { role: 'reviewer', name: 'Mahbub Alam', schoolId: null, areaIds },
    services: { areas: { fetchAreas: async () => SAMPLE_AREAS }, ...services },
    params: { selection },
    ...options,
  });
}

/** Selects an option of a segmented control or of an open sheet. */
export function selectOption(name) {
  return act(async () => fireEvent.press(screen.getByRole('radio', { name })));
}

/** Opens a filter chip and selects one of its options. */
export async function selectFilter(chipName, optionName) {
  await pressButton(chipName);
  await selectOption(optionName);
}
