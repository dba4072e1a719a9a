const BRAND_COLOR = '#FFD700';
const APPLICATION_ID = 'org.pathchitra.app';
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

export default {
  name: 'Pathchitra',
  slug: 'pathchitra',
  scheme: 'pathchitra',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    // A backup would copy photos of children to the account of the phone's owner.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-background-task',
    [
      'expo-camera',
      {
        cameraPermission: 'Pathchitra uses the camera to photograph the class in your report.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['bn', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Pathchitra records where each class photo is taken.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
};
