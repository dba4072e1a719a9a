import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a button and waits for the promises that its handler settles at once. */
export function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

/** Types into the field that has `label`. */
export function enterText(label, text) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Returns a heading, or null. */
export function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}
