import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import Button from '../../../app/components/Button.js';
import Screen from '../../../app/components/Screen.js';
import Sheet from '../../../app/components/Sheet.js';
import { useNoInternetDialog } from '../../../app/hooks/useNoInternetDialog.js';
import { pressButton, queryHeading } from '../support/queries.js';
import { renderScreen } from '../support/render.js';

describe('the no-internet dialog, while a sheet is open', () => {
  function SheetScreen() {
    const showNoInternetDialog = useNoInternetDialog();
    const [isOpen, setIsOpen] = useState(true);
    return (
      <Sheet isVisible={isOpen} title="Dates" onClose={() => setIsOpen(false)}>
        <Button label="Send" onPress={() => showNoInternetDialog({})} />
      </Sheet>
    );
  }

  it('does not open when the connection drops', async () => {
    const { services } = await renderScreen(SheetScreen);

    await act(async () => services.network.setState(false));

    expect(queryHeading('No internet connection')).toBeNull();
  });

  it('opens for a failed action only after the sheet has closed', async () => {
    await renderScreen(SheetScreen);
    await pressButton('Send');
    expect(queryHeading('No internet connection')).toBeNull();

    await pressButton('Close');

    expect(queryHeading('No internet connection')).toBeOnTheScreen();
  });
});

describe('the keyboard', () => {
  /** Shows it with a 300-point viewport and a 100-point input at `inputY`. Returns `scrollTo`. */
  async function openKeyboard({ inputY }) {
    await renderScreen(() => <Screen title="Form" />);
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    const measureLayout = (ancestor, onSuccess) => onSuccess(0, inputY, 320, 100);
    TextInput.State.currentlyFocusedInput = () => ({ measureLayout });
    scrollView.instance.scrollTo.mockClear();

    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });
    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', {}));
    return scrollView.instance.scrollTo;
  }

  afterEach(() => act(async () => DeviceEventEmitter.emit('keyboardDidHide', {})));

  it('scrolls a covered input into view', async () => {
    expect(await openKeyboard({ inputY: 500 })).toHaveBeenCalledWith({ y: 348 });
  });

  it('does not scroll for a visible input', async () => {
    expect(await openKeyboard({ inputY: 50 })).not.toHaveBeenCalled();
  });
});
