// A phone uses every real adapter. Only the server differs: the emulators beside Expo.
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import { createServices } from '../app/services/create-services.js';
import { registerBackgroundSending } from '../app/services/device/background-task.js';
import { createDevice } from '../app/services/device/index.js';
import { createEmulatorClient } from './emulator-client.js';
import { getPorts } from './project.js';

const device = createDevice();
const firebase = createEmulatorClient({
  host: Constants.expoConfig.hostUri.split(':')[0],
  ports: getPorts(Number(process.env.EXPO_PUBLIC_BASE_PORT)),
  persistence: getReactNativePersistence(device.storage),
});

export const services = createServices({ firebase, device });
registerBackgroundSending(services);
