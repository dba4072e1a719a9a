import { createCaptureDevices } from './capture.js';
import DatePicker from './DatePicker.js';
import { createDocuments } from './documents.js';
import { createFilePicker } from './file-picker.js';
import { createFiles } from './files.js';
import MapView, { isMapAvailable } from './MapView.js';
import { createSystemDevices } from './system.js';

/** Returns every adapter for the phone. `MapView` is null in a build that cannot show a map. */
export function createDevice() {
  return {
    ...createSystemDevices(),
    ...createCaptureDevices(),
    documents: createDocuments(),
    filePicker: createFilePicker(),
    files: createFiles(),
    DatePicker,
    MapView: isMapAvailable() ? MapView : null,
  };
}
