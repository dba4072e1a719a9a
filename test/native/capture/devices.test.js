import { render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import * as Location from 'expo-location';
import { PixelRatio } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { createCaptureDevices } from '../../../app/services/device/capture.js';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  enableNetworkProviderAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const { camera, location } = createCaptureDevices();

afterEach(() => jest.useRealTimers());

describe('camera', () => {
  it('reports the status of its permission', async () => {
    Camera.getCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
    expect(await camera.getPermission()).toBe('denied');
  });

  it('follows the device orientation while the screen orientation is locked', () => {
    render(<camera.Preview />);
    expect(screen.root).toHaveProp('responsiveOrientationWhenOrientationLocked', true);
  });

  it('sets no option that stops Android from rotating the picture', async () => {
    const takePictureAsync = async ({ exif, skipProcessing }) => ({
      uri: exif || skipProcessing ? 'unrotated' : 'upright',
    });
    expect(await camera.takePicture({ takePictureAsync })).toBe('upright');
  });

  it('times out when the picture never arrives', async () => {
    jest.useFakeTimers();
    const picturePromise = camera.takePicture({ takePictureAsync: () => new Promise(() => {}) });
    jest.advanceTimersByTime(20_000);
    await expect(picturePromise).rejects.toThrow('timed out');
  });
});

describe('location permission', () => {
  it.each([
    ['granted', { status: 'granted', android: { accuracy: 'fine' } }, true],
    ['approximate', { status: 'granted', android: { accuracy: 'coarse' } }, true],
    ['approximate', { status: 'granted', ios: { accuracy: 'reduced' } }, true],
    ['disabled', { status: 'granted', ios: { accuracy: 'full' } }, false],
    ['denied', { status: 'denied', android: { accuracy: 'none' } }, true],
  ])(
    'is %s for %j when location services are enabled: %s',
    async (expectedState, response, isEnabled) => {
      Location.getForegroundPermissionsAsync.mockResolvedValue(response);
      Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
      expect(await location.getPermission()).toBe(expectedState);
    },
  );

  it('asks the system to enable location services', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    Location.enableNetworkProviderAsync.mockImplementation(async () => {
      Location.hasServicesEnabledAsync.mockResolvedValue(true);
    });
    expect(await location.requestPermission()).toBe('granted');
  });
});

describe('location watch', () => {
  function startWatch() {
    const fixes = [];
    const remove = jest.fn();
    Location.watchPositionAsync.mockResolvedValue({ remove });
    const stopWatching = location.watchFixes((fix) => fixes.push(fix));
    const onPosition = Location.watchPositionAsync.mock.lastCall[1];
    const emitPosition = ({ latitude = 23.8, accuracy = 8, ageMs = 0, mocked }) =>
      onPosition({
        coords: { latitude, longitude: 90.2, accuracy },
        timestamp: Date.now() - ageMs,
        mocked,
      });
    return { fixes, remove, stopWatching, emitPosition };
  }

  it('ignores a stale first fix', () => {
    const { fixes, emitPosition } = startWatch();
    emitPosition({ latitude: 22.3, ageMs: 600_000 });
    emitPosition({ latitude: 23.8 });
    expect(fixes).toMatchObject([{ lat: 23.8, lng: 90.2, accuracyM: 8 }]);
  });

  it('ignores a fix of unknown accuracy', () => {
    const { fixes, emitPosition } = startWatch();
    [0, -1, null].forEach((accuracy) => emitPosition({ accuracy }));
    expect(fixes).toEqual([]);
  });

  it('forwards the mock flag, which iOS omits', () => {
    const { fixes, emitPosition } = startWatch();
    [true, undefined].forEach((mocked) => emitPosition({ mocked }));
    expect(fixes.map((fix) => fix.mockLocation)).toEqual([true, false]);
  });

  it('stops GPS even when stopped before the watch has started', async () => {
    const { remove, stopWatching } = startWatch();
    stopWatching();
    await new Promise((resolve) => setTimeout(resolve));
    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe('photo processor', () => {
  const imagesByUri = new Map();
  const unreleasedObjects = new Set();

  function createNativeObject(fields) {
    const nativeObject = { ...fields, release: () => unreleasedObjects.delete(nativeObject) };
    unreleasedObjects.add(nativeObject);
    return nativeObject;
  }

  // Both platforms apply the EXIF orientation while decoding.
  function manipulateImage(uri) {
    const { width, height, orientation = 1 } = imagesByUri.get(uri);
    let size = orientation > 4 ? { width: height, height: width } : { width, height };
    async function saveAsync(options) {
      imagesByUri.set('saved', { ...size, ...options });
      return { uri: 'saved', ...size };
    }
    return createNativeObject({
      resize(nextSize) {
        size = nextSize;
        return this;
      },
      renderAsync: async () => createNativeObject({ ...size, saveAsync }),
    });
  }

  // A snapshot has the view's size in pixels. iOS multiplies the size options by the ratio too.
  function createProcessor(pixelRatio = 2) {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
    ImageManipulator.manipulate.mockImplementation(manipulateImage);
    captureRef.mockImplementation(async (view, { width = view.width, height = view.height }) => {
      imagesByUri.set('snapshot', {
        width: Math.round(width * pixelRatio),
        height: Math.round(height * pixelRatio),
      });
      return 'snapshot';
    });
    return createCaptureDevices().photoProcessor;
  }

  const photo = { width: 1600, height: 1200 };

  it.each([
    [3, { width: 1600, height: 1200 }],
    [6, { width: 1200, height: 1600 }],
    [8, { width: 1200, height: 1600 }],
  ])(
    'sizes a picture of EXIF orientation %i by its upright shape',
    async (orientation, expectedSize) => {
      imagesByUri.set('picture', { width: 4000, height: 3000, orientation });
      expect(await createProcessor().resizePicture('picture')).toMatchObject(expectedSize);
    },
  );

  it.each([1, 2.75, 3])(
    'takes the snapshot at the size of the photo at a pixel ratio of %d',
    async (pixelRatio) => {
      const processor = createProcessor(pixelRatio);
      await processor.saveSnapshot(processor.getViewSize(photo), photo);
      expect(imagesByUri.get('snapshot')).toEqual(photo);
    },
  );

  it('saves a snapshot that rounding made larger at the exact size and quality 0.7', async () => {
    await createProcessor().saveSnapshot({ width: 800.5, height: 600 }, photo);
    expect(imagesByUri.get('saved')).toEqual({ ...photo, format: 'jpeg', compress: 0.7 });
  });

  it('rejects a snapshot that is smaller than the photo', async () => {
    await expect(
      createProcessor().saveSnapshot({ width: 360, height: 270 }, photo),
    ).rejects.toThrow('The snapshot is 720×540 px; expected 1600×1200 px.');
  });

  it('releases its bitmaps and the snapshot file', async () => {
    releaseCapture.mockClear();
    await createProcessor().saveSnapshot({ width: 800, height: 600 }, photo);
    expect(unreleasedObjects.size).toBe(0);
    expect(releaseCapture).toHaveBeenCalledWith('snapshot');
  });
});
