import { createCamera } from '../../app/services/device/camera.js';
import { createLocation, toFix } from '../../app/services/device/location.js';
import { createPhotoProcessor } from '../../app/services/device/photo-processor.js';

const FIX_INTERVAL_MS = 1000;
const FRAME_RETRY_DELAY_MS = 100;
const MAX_FRAME_ATTEMPT_COUNT = 50;

/** A browser reports its camera as ready before the first video frame has arrived. */
function createBrowserCamera() {
  const camera = createCamera();

  async function takePicture(preview, attemptCount = 1) {
    try {
      return await camera.takePicture(preview);
    } catch (error) {
      if (error.code !== 'ERR_CAMERA_NOT_READY' || attemptCount === MAX_FRAME_ATTEMPT_COUNT)
        throw error;
      await new Promise((resolve) => setTimeout(resolve, FRAME_RETRY_DELAY_MS));
      return takePicture(preview, attemptCount + 1);
    }
  }

  return { ...camera, takePicture };
}

/**
 * A browser reports a position only when it changes, and has no mock flag. Set
 * `devServices.location.isMocked = true` in the console to see the mock-location badge.
 */
function createBrowserLocation() {
  const location = { ...createLocation(), isMocked: false, watchFixes };

  function watchFixes(onFix) {
    let coords = null;
    const reportFix = () =>
      coords && onFix(toFix({ coords, timestamp: Date.now(), mocked: location.isMocked }));
    const timer = setInterval(reportFix, FIX_INTERVAL_MS);
    const watchId = navigator.geolocation.watchPosition((position) => {
      coords = position.coords;
      reportFix();
    });

    return function stopWatching() {
      clearInterval(timer);
      navigator.geolocation.clearWatch(watchId);
    };
  }

  return location;
}

/** Returns the phone's capture adapters, completed where a browser lacks something. */
export function createBrowserCaptureDevices() {
  return {
    camera: createBrowserCamera(),
    location: createBrowserLocation(),
    // In a browser, view-shot draws an image at its size in CSS pixels, and cannot write a file.
    photoProcessor: createPhotoProcessor({ pixelRatio: 1, snapshotResult: 'data-uri' }),
  };
}
