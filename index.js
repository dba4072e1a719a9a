import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import App from './app/App.js';
import { createServices } from './app/services/create-services.js';
import { registerBackgroundSending } from './app/services/device/background-task.js';
import { createDevice } from './app/services/device/index.js';
import { createFirebaseClient } from './app/services/firebase/client.js';
import { parseSettings } from './app/services/settings.js';

// Expo substitutes a variable only where its name is written out like this.
const { firebaseOptions, functionsUrl } = parseSettings({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
});

const device = createDevice();
const firebase = createFirebaseClient({
  app: initializeApp(firebaseOptions),
  persistence: getReactNativePersistence(device.storage),
  functionsUrl,
});
const services = createServices({ firebase, device });

registerBackgroundSending(services);
registerRootComponent(() => <App services={services} />);
