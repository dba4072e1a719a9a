import { isFreshFix } from '@pathchitra/functions/domain';
import * as Location from 'expo-location';

import { ignoreError } from '../../utils/ignore-error.js';

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  // A user who stands still must still receive each better fix.
  distanceInterval: 0,
  // Declining Android's dialog about network location would also stop GPS from starting.
  mayShowUserSettingsDialog: false,
};

async function toPermissionState({ status, android, ios }) {
  if (status !== 'granted') return status;
  if (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced') return 'approximate';
  return (await Location.hasServicesEnabledAsync()) ? 'granted' : 'disabled';
}

async function getPermission() {
  return toPermissionState(await Location.getForegroundPermissionsAsync());
}

async function requestPermission() {
  const state = await toPermissionState(await Location.requestForegroundPermissionsAsync());
  if (state !== 'disabled') return state;
  // Android offers to turn location on, and rejects if the user declines. iOS does nothing.
  await Location.enableNetworkProviderAsync().catch(ignoreError);
  return getPermission();
}

/** Converts a position of expo-location or of the Geolocation API, received just now, to a `Fix`. */
export function toFix({ coords, timestamp, mocked }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: Math.ceil(coords.accuracy),
    mockLocation: mocked === true,
    measuredAtMs: timestamp,
    receivedAtMs: Date.now(),
  };
}

function watchFixes(onFix) {
  let previousFix = null;
  let isStopped = false;

  function handlePosition(position) {
    // An unknown accuracy is 0 on Android and negative on iOS.
    if (isStopped || !(position.coords.accuracy > 0)) return;
    const fix = toFix(position);
    if (isFreshFix(fix, previousFix)) onFix(fix);
    previousFix = fix;
  }

  // A watch that cannot start gives no fix, which the caller's own timeout handles.
  const subscriptionPromise = Location.watchPositionAsync(WATCH_OPTIONS, handlePosition).catch(
    () => null,
  );

  return function stopWatching() {
    isStopped = true;
    subscriptionPromise.then((subscription) => subscription?.remove());
  };
}

/**
 * Returns the location provider. A permission is 'granted', 'undetermined', 'denied', 'approximate'
 * or 'disabled'. `watchFixes(onFix)` reports fresh fixes and returns the function that stops GPS.
 */
export function createLocation() {
  return { getPermission, requestPermission, watchFixes };
}
