import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import Screen from '../../../app/components/Screen.js';
import { renderScreen } from '../support/render.js';

/** Renders a screen with a focused 100-point input at `inputY`. Returns the `scrollTo` mock. */
async function renderFocusedInput(inputY) {
  await renderScreen(() => <Screen title="Form" />);
  const measureLayout = (ancestor, onSuccess) => onSuccess(0, inputY, 320, 100);
  TextInput.State.currentlyFocusedInput = () => ({ measureLayout });
  setViewportHeight(700);
  return screen.UNSAFE_getByType(ScrollView).instance.scrollTo.mockClear();
}

function setViewportHeight(height) {
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout: { height } } });
}

function emitKeyboardEvent(eventName) {
  return act(async () => DeviceEventEmitter.emit(eventName, {}));
}

afterEach(() => emitKeyboardEvent('keyboardDidHide'));

describe('when the viewport shrinks before the keyboard event, as on iOS', () => {
  it('scrolls a covered input into view', async () => {
    const scrollTo = await renderFocusedInput(500);
    setViewportHeight(300);
    await emitKeyboardEvent('keyboardDidShow');
    expect(scrollTo).toHaveBeenCalledWith({ y: 348 });
  });

  it('does not scroll for a visible input', async () => {
    const scrollTo = await renderFocusedInput(50);
    setViewportHeight(300);
    await emitKeyboardEvent('keyboardDidShow');
    expect(scrollTo).not.toHaveBeenCalled();
  });
});

describe('when the viewport shrinks after the keyboard event, as on Android', () => {
  it('scrolls a covered input into view', async () => {
    const scrollTo = await renderFocusedInput(500);
    await emitKeyboardEvent('keyboardDidShow');
    setViewportHeight(300);
    expect(scrollTo).toHaveBeenCalledWith({ y: 348 });
  });

  it('keeps the first line visible of an input that is taller than the viewport', async () => {
    const scrollTo = await renderFocusedInput(500);
    await emitKeyboardEvent('keyboardDidShow');
    setViewportHeight(90);
    expect(scrollTo).toHaveBeenCalledWith({ y: 500 });
  });
});
