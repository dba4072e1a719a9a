import { act, screen } from '@testing-library/react-native';

import Deactivated from '../../../app/screens/auth/deactivated.js';
import Help from '../../../app/screens/common/help.js';
import Settings from '../../../app/screens/common/settings.js';
import { queueReportOffline } from '../support/outbox.js';
import { pressButton, queryHeading, selectOption } from '../support/queries.js';
import { NOW_MS } from '../support/records.js';
import { renderScreen } from '../support/render.js';

describe('Settings', () => {
  it("shows a reviewer's areas", async () => {
    await renderScreen(Settings, {
      user: { role: 'reviewer', schoolId: null, areaIds: ['savar'] },
    });
    expect(await screen.findByText('Savar, Dhaka')).toBeOnTheScreen();
  });

  it.each([
    ['Language', 'বাংলা', { language: 'bn' }],
    ['Theme', 'Dark', { themeMode: 'dark' }],
  ])('changes the setting %s', async (rowName, optionName, expectedPreferences) => {
    const { services } = await renderScreen(Settings);
    await pressButton(rowName);
    await selectOption(optionName);
    expect(services.preferences.getState()).toMatchObject(expectedPreferences);
  });

  it('warns before signing out with a queued report', async () => {
    const { services } = await renderScreen(Settings, { prepareServices: queueReportOffline });
    await pressButton('Sign out');
    expect(queryHeading('1 report is not sent yet')).toBeOnTheScreen();
    expect(services.session.signOut).not.toHaveBeenCalled();
  });

  it('shows an error when the sign-out fails', async () => {
    const { services } = await renderScreen(Settings, { prepareServices: queueReportOffline });
    services.session.signOut.mockRejectedValue({ code: 'storage_failed' });
    await pressButton('Sign out');
    await pressButton('Sign out anyway');
    expect(screen.getByRole('alert')).toHaveTextContent(/Free some space/);
  });

  it('offers a new sign-in when Firebase has dropped the session', async () => {
    const { navigation } = await renderScreen(Settings, {
      prepareServices: ({ session }) =>
        session.setState({ ...session.getState(), needsSignIn: true }),
    });
    await pressButton('Sign in again');
    expect(navigation.navigate).toHaveBeenCalledWith('SignInAgain');
  });
});

describe('Deactivated', () => {
  it('shows that the queued reports are kept', async () => {
    await renderScreen(Deactivated, { prepareServices: queueReportOffline });
    expect(screen.getByText('1 report is kept on this phone')).toBeOnTheScreen();
  });
});

describe('Help', () => {
  function renderWithPermission(deviceName, state) {
    const getPermission = jest.fn(async () => state);
    return renderScreen(Help, { user: null, services: { [deviceName]: { getPermission } } });
  }

  it('opens the system settings when only approximate location is allowed', async () => {
    const { services } = await renderWithPermission('location', 'approximate');
    await pressButton('Only approximate location');
    await pressButton('Open settings');
    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  it('requests the camera permission only when the user presses Allow', async () => {
    const { services } = await renderWithPermission('camera', 'undetermined');
    await pressButton('Camera permission');
    expect(services.camera.requestPermission).not.toHaveBeenCalled();
    await pressButton('Allow camera');
    expect(screen.getByText('Camera is allowed')).toBeOnTheScreen();
  });

  it('checks a permission again on return from the system settings', async () => {
    const { services } = await renderWithPermission('camera', 'denied');
    services.camera.getPermission.mockResolvedValue('granted');
    await act(async () => services.appState.setState(true));
    expect(screen.getByText('Camera is allowed')).toBeOnTheScreen();
  });

  it('shows the live GPS accuracy', async () => {
    const { services } = await renderWithPermission('location', 'granted');
    await pressButton('No GPS fix');
    const fix = {
      lat: 23.8,
      lng: 90.2,
      accuracyM: 250,
      measuredAtMs: NOW_MS,
      receivedAtMs: NOW_MS,
    };
    act(() => services.location.emitFix(fix));
    expect(screen.getByText('GPS is weak here: accurate to 250 m.')).toBeOnTheScreen();
  });

  it('stops GPS when its topic is closed', async () => {
    const { services } = await renderWithPermission('location', 'granted');
    await pressButton('No GPS fix');
    expect(services.location.isWatching()).toBe(true);
    await pressButton('No GPS fix');
    expect(services.location.isWatching()).toBe(false);
  });

  it('stops GPS in the background', async () => {
    const { services } = await renderWithPermission('location', 'granted');
    await pressButton('No GPS fix');
    await act(async () => services.appState.setState(false));
    expect(services.location.isWatching()).toBe(false);
  });

  it('shows why a queued report is not sent', async () => {
    await renderScreen(Help, { prepareServices: queueReportOffline });
    await pressButton('Upload stuck');
    await pressButton('Send now');
    expect(screen.getByText(/The server cannot be reached/)).toBeOnTheScreen();
  });

  it('reports a wrong school to the administrator', async () => {
    const { services } = await renderScreen(Help);
    await pressButton('Wrong school');
    await pressButton('Tell the administrator');
    expect(services.diagnostics.sendDiagnostics.mock.lastCall[0].errorCodes).toContain(
      'wrong_assignment',
    );
  });

  it('sends the permissions, queue counts and error codes as diagnostics', async () => {
    const { services } = await renderScreen(Help, { prepareServices: queueReportOffline });
    await pressButton('Send diagnostics');
    expect(services.diagnostics.sendDiagnostics.mock.lastCall[0]).toMatchObject({
      permissions: { camera: 'granted', location: 'granted' },
      queueCounts: { draft: 0, queued: 1, needsAttention: 0 },
      errorCodes: ['network_unavailable'],
    });
  });

  it('confirms diagnostics that the server stored', async () => {
    await renderScreen(Help);
    await pressButton('Send diagnostics');
    expect(screen.getByText('Diagnostics sent.')).toBeOnTheScreen();
  });

  it('does not confirm diagnostics whose request timed out', async () => {
    const { services } = await renderScreen(Help);
    services.diagnostics.sendDiagnostics.mockRejectedValue({ code: 'timeout' });
    await pressButton('Send diagnostics');
    await pressButton('Close');
    expect(screen.queryByText('Diagnostics sent.')).toBeNull();
  });

  it('asks a signed-out user to sign in before sending diagnostics', async () => {
    await renderScreen(Help, { user: null });
    expect(screen.getByText('Sign in first to send diagnostics.')).toBeOnTheScreen();
  });
});
