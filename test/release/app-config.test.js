import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import configPlugins from 'expo/config-plugins.js';

import banglaText from '../../app/locales/bn/base.js';
import { ROOT_DIRECTORY } from '../../dev/environment.js';
import { runExpo } from './support/commands.js';

const MAPS_KEY_NAME = 'com.google.android.geo.API_KEY';
const { Manifest } = configPlugins.AndroidConfig;

async function introspectConfig({ googleMapsApiKey }) {
  const env = { GOOGLE_MAPS_API_KEY: googleMapsApiKey };
  const config = JSON.parse(await runExpo(['config', '--type=introspect', '--json'], env));
  const { android, ios } = config._internal.modResults;
  return { config, androidManifest: android.manifest, infoPlist: ios.infoPlist };
}

// Gradle merges these into the app's manifest, which introspection does not show.
function readLibraryManifests() {
  const { packages } = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'package-lock.json')));
  const manifestPaths = Object.keys(packages)
    .map((directory) =>
      path.join(ROOT_DIRECTORY, directory, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync);
  return Promise.all(manifestPaths.map(Manifest.readAndroidManifestAsync));
}

function mergePermissions(manifests) {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const getName = ({ $ }) => $['android:name'].replace('android.permission.', '');
  const removedNames = entries.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
  return new Set(entries.map(getName).filter((name) => !removedNames.includes(name)));
}

const { config, androidManifest, infoPlist } = await introspectConfig({ googleMapsApiKey: '' });
const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

describe('the Android release', () => {
  it('asks only for the permissions that the app uses, with those of its libraries', async () => {
    assert.deepEqual(
      mergePermissions([androidManifest, ...(await readLibraryManifests())]),
      new Set([
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'ACCESS_NETWORK_STATE',
        'CAMERA',
        'INTERNET',
        'VIBRATE',
      ]),
    );
  });

  it('has backup turned off', () => {
    assert.equal(Manifest.getMainApplication(androidManifest).$['android:allowBackup'], 'false');
  });

  it('has a Bangla name', () => {
    assert.equal(config.locales.bn.android.app_name, banglaText.common.appName);
  });

  it('tells the app when it has no Google Maps key', () => {
    assert.equal(config.extra.hasGoogleMapsKey, false);
  });

  it('enables the map when it has a Google Maps key', async () => {
    const keyedRelease = await introspectConfig({ googleMapsApiKey: 'test-maps-key' });
    const key = Manifest.getMainApplicationMetaDataValue(
      keyedRelease.androidManifest,
      MAPS_KEY_NAME,
    );
    assert.deepEqual([key, keyedRelease.config.extra.hasGoogleMapsKey], ['test-maps-key', true]);
  });
});

describe('the iOS release', () => {
  it('has purpose strings only for the camera, foreground location and Core Motion', () => {
    assert.deepEqual(usageKeys.toSorted(), [
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  it("keeps no library's default purpose string", () => {
    for (const key of usageKeys) assert.match(infoPlist[key], /^Pathchitra /);
  });

  it('has its name and every purpose string in Bangla', () => {
    for (const key of ['CFBundleDisplayName', ...usageKeys]) {
      assert.ok(config.locales.bn.ios[key]?.includes(banglaText.common.appName), key);
    }
  });

  it('runs in the background only to send reports', () => {
    assert.deepEqual(infoPlist.UIBackgroundModes.toSorted(), ['fetch', 'processing']);
  });

  it('allows no unencrypted connection', () => {
    assert.deepEqual(infoPlist.NSAppTransportSecurity, { NSAllowsArbitraryLoads: false });
  });
});
