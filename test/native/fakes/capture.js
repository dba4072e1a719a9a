import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

const PHOTO_SIZE = { width: 1600, height: 1200 };

function FakeCameraPreview({ ref, onReady, onError }) {
  const reportReady = useEffectEvent(onReady);
  useEffect(() => {
    reportReady();
  }, []);
  return <View ref={ref} testID="camera" onError={onError} />;
}

function createPermissionFakes() {
  return {
    getPermission: jest.fn(async () => 'granted'),
    requestPermission: jest.fn(async () => 'granted'),
  };
}

function createFakeLocation() {
  const listeners = new Set();
  return {
    ...createPermissionFakes(),
    isWatching: () => listeners.size > 0,
    emitFix: (fix) => listeners.forEach((listener) => listener(fix)),
    watchFixes(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Returns fakes of the capture devices, and a reports service that holds no reports. */
export function createCaptureFakes() {
  return {
    camera: {
      ...createPermissionFakes(),
      Preview: FakeCameraPreview,
      takePicture: jest.fn(async () => 'cache:picture'),
    },
    location: createFakeLocation(),
    photoProcessor: {
      resizePicture: jest.fn(async () => ({ uri: 'cache:resized', ...PHOTO_SIZE })),
      getViewSize: ({ width, height }) => ({ width, height }),
      saveSnapshot: jest.fn(async () => ({ uri: 'cache:stamped', ...PHOTO_SIZE })),
    },
    reports: {
      fetchPage: jest.fn(async () => ({ items: [], nextCursor: null })),
      subscribeToLatest: jest.fn((filter, count, onData) => {
        onData([]);
        return () => {};
      }),
      subscribeToReport: jest.fn(() => () => {}),
      fetchEvaluation: jest.fn(async () => null),
      countReports: jest.fn(async () => 0),
    },
  };
}
