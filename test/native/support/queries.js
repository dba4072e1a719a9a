import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a button and waits for the promises that its handler settles at once. */
export function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

/** Returns a heading, or null. */
export function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}
