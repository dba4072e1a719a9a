import { SAMPLE_AREAS } from '../../support/sample-statistics.js';
import { REVIEWER } from '../support/records.js';
import { renderScreen } from '../support/render.js';

/** Renders a screen for a reviewer of `areaIds`, opened with the filters of `selection`. */
export function renderForReviewer(
  Component,
  { areaIds = ['dhaka'], selection, services, ...options } = {},
) {
  return renderScreen(Component, {
    user: { ...REVIEWER, name: 'Mahbub Alam', areaIds },
    services: { areas: { fetchAreas: async () => SAMPLE_AREAS }, ...services },
    params: { selection },
    ...options,
  });
}
