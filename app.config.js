const BRAND_COLOR = '#FFD700';
const APPLICATION_ID = 'org.pathchitra.app';
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const BANGLA_NAME = 'পাঠচিত্র';
const BANGLA_METADATA = {
  android: { app_name: BANGLA_NAME },
  ios: {
    CFBundleDisplayName: BANGLA_NAME,
    NSCameraUsageDescription: 'প্রতিবেদনের জন্য ক্লাসের ছবি তুলতে পাঠচিত্র ক্যামেরা ব্যবহার করে।',
    NSLocationWhenInUseUsageDescription:
      'ক্লাসের প্রতিটি ছবি কোথায় তোলা হয়েছে, পাঠচিত্র তা সংরক্ষণ করে।',
    NSMotionUsageDescription: 'পাঠচিত্র আপনার চলাফেরা বা ফিটনেসের তথ্য ব্যবহার করে না।',
  },
};

export default {
  name: 'Pathchitra',
  slug: 'pathchitra',
  scheme: 'pathchitra',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { bn: BANGLA_METADATA },
  extra: {
    hasGoogleMapsKey: Boolean(googleMapsApiKey),
    eas: { projectId: process.env.EAS_PROJECT_ID },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
  },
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
      'android.permission.ACCESS_WIFI_STATE',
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
        // Never shown. expo-location links Core Motion, so the App Store rejects a build without it.
        motionUsagePermission: 'Pathchitra does not use your motion or fitness data.',
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
};
