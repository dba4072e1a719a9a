import { act, fireEvent, screen } from '@testing-library/react-native';

import Capture from '../../../app/screens/common/capture.js';
import { SAMPLE_SCHOOL } from '../../support/outbox-fakes/sample-report.js';
import { DEFAULT_USER } from '../support/records.js';
import { renderScreen } from '../support/render.js';

/** Advances Jest's fake timers, and lets the resulting updates render. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function pressButton(name) {
  // The handler's promise is not awaited: the shutter's ends only after `loadStampImage`.
  return act(async () => {
    fireEvent.press(getButton(name));
  });
}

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
    listDrafts: () => services.outbox.getUserOutbox(DEFAULT_USER.id).getState().items,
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
