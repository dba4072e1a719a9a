import { act, fireEvent, screen } from '@testing-library/react-native';

import { submitSampleReport } from '../../support/outbox-fakes/sample-report.js';
import { getOutbox } from '../support/outbox.js';
import { advanceTime, getButton, pressButton } from '../support/queries.js';
import { NOW_MS } from '../support/records.js';
import { loadStampImage, renderCapture, takePhoto } from './capture-driver.js';

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

async function renderPreview(fix, options) {
  const capture = await renderCapture(options);
  if (fix) await capture.emitFix(fix);
  await takePhoto();
  return capture;
}

describe('permissions', () => {
  const renderWithPermission = (deviceName, state) =>
    renderCapture({ services: { [deviceName]: { requestPermission: async () => state } } });

  it.each([
    ['camera', 'denied', /allow Camera/],
    ['location', 'denied', /allow Location/],
    ['location', 'approximate', /turn on Precise location/],
    ['location', 'disabled', /Location is off/],
  ])('blocks capture and explains it while %s is %s', async (deviceName, state, expectedText) => {
    await renderWithPermission(deviceName, state);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByTestId('camera')).toBeNull();
  });

  it('opens the system settings from the explanation', async () => {
    const { services } = await renderWithPermission('location', 'approximate');
    await pressButton('Open settings');
    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  it('opens the camera when the permission was granted in the system settings', async () => {
    const { services, setAppActive } = await renderWithPermission('location', 'approximate');
    await pressButton('Open settings');
    services.location.getPermission.mockResolvedValue('granted');
    await setAppActive(true);
    expect(getButton('Take photo')).toBeEnabled();
  });
});

describe('camera', () => {
  it('takes one photo, with one vibration, on a double tap', async () => {
    const { services } = await renderCapture();
    const shutter = getButton('Take photo');
    await act(async () => [shutter, shutter].forEach((button) => fireEvent.press(button)));
    expect(services.camera.takePicture).toHaveBeenCalledTimes(1);
    expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
  });

  it('stops the camera and GPS in the background', async () => {
    const { services, setAppActive } = await renderCapture();
    expect(services.location.isWatching()).toBe(true);
    await setAppActive(false);
    expect(screen.queryByTestId('camera')).toBeNull();
    expect(services.location.isWatching()).toBe(false);
  });

  it('stops GPS when the screen is left', async () => {
    const { services } = await renderCapture();
    screen.unmount();
    expect(services.location.isWatching()).toBe(false);
  });

  it('restarts a camera that did not start', async () => {
    await renderCapture();
    fireEvent(screen.getByTestId('camera'), 'error');
    await pressButton(/The camera did not start/);
    expect(getButton('Take photo')).toBeEnabled();
  });

  it('explains a camera that never becomes ready', async () => {
    await renderCapture({ services: { camera: { Preview: () => null } } });
    await advanceTime(20_000);
    expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
  });

  it('explains a failed capture', async () => {
    const { services } = await renderCapture();
    services.camera.takePicture.mockRejectedValue(new Error('The camera is closed.'));
    await pressButton('Take photo');
    expect(screen.getByText(/The photo could not be taken/)).toBeOnTheScreen();
  });

  it('warns of a duplicate without blocking the capture', async () => {
    const prepareServices = (services) =>
      submitSampleReport(getOutbox(services), { capturedAtMs: NOW_MS - 120_000 });
    await renderCapture({ prepareServices });
    expect(screen.getByText(/less than 5 minutes ago/)).toBeOnTheScreen();
    expect(getButton('Take photo')).toBeEnabled();
  });
});

describe('photo', () => {
  it('stamps the capture time and the EIIN', async () => {
    await renderCapture();
    await pressButton('Take photo');
    expect(
      screen.getByText('2027-01-10 10:05 +06 · EIIN 108472', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('takes the snapshot only after the stamped image has loaded', async () => {
    const { services } = await renderCapture();
    await pressButton('Take photo');
    await advanceTime(1000);
    expect(services.photoProcessor.saveSnapshot).not.toHaveBeenCalled();
    await loadStampImage();
    expect(services.photoProcessor.saveSnapshot).toHaveBeenCalledTimes(1);
  });

  it('saves the time of the capture in the draft, not the time of Continue', async () => {
    const { listDrafts } = await renderPreview({});
    await advanceTime(600_000);
    await pressButton('Continue');
    expect(listDrafts()).toMatchObject([{ capture: { capturedAtMs: NOW_MS, accuracyM: 8 } }]);
  });

  it.each([
    ['class', 'teacher', 'ClassDetails'],
    ['visit', 'officer', 'VisitReport'],
  ])('opens the form of a new %s draft on Continue', async (kind, role, routeName) => {
    const { navigation, listDrafts } = await renderPreview({}, { kind, user: { role } });
    await pressButton('Continue');
    expect(listDrafts()).toMatchObject([{ kind }]);
    expect(navigation.replace).toHaveBeenCalledWith(routeName, { itemId: listDrafts()[0].id });
  });

  it('removes every temporary file on Retake', async () => {
    const removeUri = jest.fn(async () => {});
    await renderPreview({}, { services: { files: { removeUri } } });
    await pressButton('Retake');
    expect(removeUri.mock.calls.flat()).toEqual([
      'cache:picture',
      'cache:resized',
      'cache:stamped',
    ]);
  });

  it('keeps the picture when stamping fails, and stamps it on Retry', async () => {
    const removeUri = jest.fn(async () => {});
    const { services, emitFix } = await renderCapture({ services: { files: { removeUri } } });
    services.photoProcessor.saveSnapshot.mockRejectedValueOnce(new Error('Out of memory.'));
    await emitFix();
    await takePhoto();
    await pressButton('Retry');
    await loadStampImage();
    expect(removeUri).not.toHaveBeenCalled();
    expect(getButton('Continue')).toBeEnabled();
  });

  it('keeps the photo when the disk is full, and saves it on Retry', async () => {
    const { services, listDrafts } = await renderPreview({});
    jest.spyOn(services.files, 'copyFromUri').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Continue');
    expect(screen.getByText(/The photo is not saved yet/)).toBeOnTheScreen();
    await pressButton('Retry');
    expect(listDrafts()).toHaveLength(1);
  });
});

describe('position', () => {
  it('offers to save with weak GPS after 30 s, and no sooner', async () => {
    const { listDrafts } = await renderPreview({ accuracyM: 250 });
    await advanceTime(29_000);
    expect(getButton('Continue')).toBeDisabled();
    await advanceTime(1000);
    await pressButton('Save with weak GPS');
    expect(listDrafts()[0].capture.accuracyM).toBe(250);
  });

  it('offers to save without a location when the provider never responds', async () => {
    const { listDrafts } = await renderPreview(null);
    await advanceTime(30_000);
    await pressButton('Save without a location');
    expect(listDrafts()[0].capture).toMatchObject({ lat: null, lng: null, accuracyM: null });
  });

  it('uses a more accurate fix that arrives after Keep waiting', async () => {
    const { emitFix, listDrafts } = await renderPreview({ accuracyM: 250 });
    await advanceTime(30_000);
    await pressButton('Keep waiting');
    expect(screen.getByText('Waiting for GPS · 30 s')).toBeOnTheScreen();
    await emitFix({ accuracyM: 100 });
    await pressButton('Continue');
    expect(listDrafts()[0].capture.accuracyM).toBe(100);
  });

  it('can still save a photo when location is disabled after the capture', async () => {
    const { services, setAppActive } = await renderPreview(null);
    services.location.getPermission.mockResolvedValue('disabled');
    await setAppActive(true);
    await advanceTime(30_000);
    expect(getButton('Save without a location')).toBeEnabled();
  });

  it('stops waiting two minutes after the capture', async () => {
    const { services } = await renderPreview({ accuracyM: 250 });
    await advanceTime(121_000);
    expect(screen.queryByRole('button', { name: 'Keep waiting' })).toBeNull();
    expect(services.location.isWatching()).toBe(false);
  });

  it('shows the warnings that the reviewer will see', async () => {
    await renderPreview({ lat: 23.8763, mockLocation: true });
    expect(screen.getByText('Mock location')).toBeOnTheScreen();
    expect(screen.getByText('Away from school · 2.0 km')).toBeOnTheScreen();
  });
});
