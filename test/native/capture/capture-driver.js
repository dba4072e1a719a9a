import { act, fireEvent, screen } from '@testing-library/react-native';

import Capture from '../../../app/screens/common/capture.js';
import { SAMPLE_SCHOOL } from '../../support/outbox-fakes/sample-report.js';
import { getOutbox } from '../support/outbox.js';
import { advanceTime, pressButton } from '../support/queries.js';
import { renderScreen } from '../support/render.js';

/** Reports the hidden stamp view's image as loaded, and waits for the next frame. */
export async function loadStampImage() {
  fireEvent(screen.getByTestId('stamp-image', { includeHiddenElements: true }), 'load');
  await advanceTime(20);
}

export async function takePhoto() {
  await pressButton('Take photo');
  await loadStampImage();
}

/** Renders Capture on a clock that follows the fake timers. Other options are `renderScreen`'s. */
export async function renderCapture({ kind = 'class', services: overrides, ...options } = {}) {
  const { services, navigation } = await renderScreen(Capture, {
    params: { kind, school: SAMPLE_SCHOOL },
    services: { clock: { now: () => Date.now() }, ...overrides },
    ...options,
  });
  const { lat, lng } = SAMPLE_SCHOOL;

  return {
    services,
    navigation,
    listDrafts: () => getOutbox(services).getState().items,
    setAppActive: (isActive) => act(async () => services.appState.setState(isActive)),
    emitFix: (fields) =>
      act(async () =>
        services.location.emitFix({
          lat,
          lng,
          accuracyM: 8,
          mockLocation: false,
          receivedAtMs: Date.now(),
          ...fields,
        }),
      ),
  };
}
