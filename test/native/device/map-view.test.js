import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { LIGHT_COLORS } from '../../../app/constants/colors.js';
import { createDevice } from '../../../app/services/device/index.js';
import MapView from '../../../app/services/device/MapView.js';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMapView',
  Circle: 'Circle',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));
jest.mock('../../../app/services/device/capture.js', () => ({ createCaptureDevices: jest.fn() }));
jest.mock('../../../app/services/device/documents.js', () => ({ createDocuments: jest.fn() }));
jest.mock('../../../app/services/device/files.js', () => ({ createFiles: jest.fn() }));
jest.mock('../../../app/services/device/system.js', () => ({ createSystemDevices: jest.fn() }));

const PIN = { id: 'capture', lat: 23.8583, lng: 90.2667, accuracyM: 40, label: 'Photo' };
const COORDINATE = { latitude: 23.8583, longitude: 90.2667 };

function renderMap({ markers = [], circles = [], line }) {
  render(
    <MapView markers={markers} circles={circles} line={line} theme={{ colors: LIGHT_COLORS }} />,
  );
}

function createDeviceForBuild({ platform, hasGoogleMapsKey }) {
  jest.replaceProperty(Platform, 'OS', platform);
  Constants.expoConfig.extra = { hasGoogleMapsKey };
  return createDevice();
}

afterEach(() => jest.restoreAllMocks());

test('has no map on Android without a Google Maps key', () => {
  expect(createDeviceForBuild({ platform: 'android', hasGoogleMapsKey: false }).MapView).toBeNull();
});

test('has a map on Android with a key', () => {
  expect(createDeviceForBuild({ platform: 'android', hasGoogleMapsKey: true }).MapView).toBe(
    MapView,
  );
});

test('has a map on iOS without a key', () => {
  expect(createDeviceForBuild({ platform: 'ios', hasGoogleMapsKey: false }).MapView).toBe(MapView);
});

test('converts the position of a marker', () => {
  renderMap({ markers: [PIN] });

  expect(screen.getByLabelText('Photo')).toHaveProp('coordinate', COORDINATE);
});

test('draws the accuracy as a radius in metres', () => {
  renderMap({ circles: [PIN] });

  expect(screen.UNSAFE_getByType('Circle').props).toMatchObject({ center: COORDINATE, radius: 40 });
});

test('converts the positions of a line', () => {
  renderMap({ line: [PIN, { lat: 23.9, lng: 90.3 }] });

  expect(screen.UNSAFE_getByType('Polyline').props.coordinates).toEqual([
    COORDINATE,
    { latitude: 23.9, longitude: 90.3 },
  ]);
});

test('calls onPress of a pressed marker', () => {
  const onPress = jest.fn();
  renderMap({ markers: [{ ...PIN, onPress }] });

  fireEvent.press(screen.getByLabelText('Photo'));

  expect(onPress).toHaveBeenCalledTimes(1);
});
