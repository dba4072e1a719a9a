import { act } from '@testing-library/react-native';
import { useState } from 'react';

import Button from '../../../app/components/Button.js';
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
