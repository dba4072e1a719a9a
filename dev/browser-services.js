import { browserLocalPersistence } from 'firebase/auth';

import { createServices } from '../app/services/create-services.js';
import { createSystemDevices } from '../app/services/device/system.js';
import { showToast } from '../app/utils/toast.js';
import { createEmulatorClient } from './emulator-client.js';
import { getPorts } from './project.js';
import { createBrowserCaptureDevices } from './stand-ins/browser-capture.js';
import { createBrowserDocuments } from './stand-ins/browser-documents.js';
import { createBrowserFilePicker } from './stand-ins/browser-file-picker.js';
import { createBrowserFiles } from './stand-ins/browser-files.js';
import { trackBrowserFontScale } from './stand-ins/browser-font-scale.js';
import { createBrowserNetwork } from './stand-ins/browser-network.js';
import BrowserDatePicker from './stand-ins/BrowserDatePicker.js';
import BrowserMapView from './stand-ins/BrowserMapView.js';

const { hostname, searchParams } = new URL(window.location.href);

// `?basePort=` lets one Expo server serve several sets of emulators.
const basePort = searchParams.get('basePort') ?? process.env.EXPO_PUBLIC_BASE_PORT;

const firebase = createEmulatorClient({
  host: hostname,
  ports: getPorts(Number(basePort)),
  persistence: browserLocalPersistence,
});

const device = {
  ...createSystemDevices(),
  ...createBrowserCaptureDevices(),
  animationOptions: { useNativeDriver: false },
  documents: createBrowserDocuments(),
  filePicker: createBrowserFilePicker(),
  files: createBrowserFiles(),
  network: createBrowserNetwork(),
  openSystemSettings: async () =>
    showToast('In a browser, use the site settings in the address bar.', 'info'),
  DatePicker: BrowserDatePicker,
  MapView: BrowserMapView,
};

trackBrowserFontScale();

export const services = createServices({ firebase, device });

// For the browser's console, the browser tests and the screenshots.
globalThis.devServices = services;
