import { act, fireEvent, screen } from '@testing-library/react-native';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

/** Returns a heading, or null. */
export function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

/**
 * Presses the element that has `role` and `name`, and flushes the pending microtasks. It does not
 * await the handler's promise, which can depend on a later event of the test.
 */
export function pressByRole(role, name) {
  return act(async () => {
    fireEvent.press(screen.getByRole(role, { name }));
  });
}

export function pressButton(name) {
  return pressByRole('button', name);
}

/** Waits for the button whose name matches, and presses it. */
export async function findAndPressButton(name) {
  await screen.findByRole('button', { name });
  await pressButton(name);
}

/** Selects an option of a segmented control, a choice group or an open sheet. */
export function selectOption(name) {
  return pressByRole('radio', name);
}

/** Opens a filter chip and selects one of its options. */
export async function selectFilter(chipName, optionName) {
  await pressButton(chipName);
  await selectOption(optionName);
}

/** Types into the field that has `label`. */
export function enterText(label, text) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Advances Jest's fake timers, and renders the resulting updates. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
