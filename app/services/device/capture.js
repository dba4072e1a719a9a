import { createCamera } from './camera.js';
import { createLocation } from './location.js';
import { createPhotoProcessor } from './photo-processor.js';

/** Returns the phone's adapters for taking a report's photo. */
export function createCaptureDevices() {
  return {
    camera: createCamera(),
    location: createLocation(),
    photoProcessor: createPhotoProcessor(),
  };
}
