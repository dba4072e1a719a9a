import { Camera, CameraView } from 'expo-camera';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';

const PICTURE_TIMEOUT_MS = 20_000;

// `exif` and `skipProcessing` stay off: either makes Android return the sensor's unrotated pixels.
// The shutter sound would disturb the lesson.
const PICTURE_OPTIONS = { quality: 0.9, shutterSound: false };

// Android decodes the whole picture in memory, so it is limited to the nearest size of 5 megapixels
// or less. iOS accepts only its own presets here.
const PICTURE_SIZE = Platform.select({ android: '2560x1920' });

/** The live picture of the back camera. The camera is open only while this is mounted. */
function CameraPreview({ ref, style, onReady, onError }) {
  return (
    <CameraView
      ref={ref}
      facing="back"
      pictureSize={PICTURE_SIZE}
      responsiveOrientationWhenOrientationLocked
      style={style}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

/** Returns the camera. A permission is 'granted', 'undetermined' or 'denied'. */
export function createCamera() {
  return {
    Preview: CameraPreview,
    getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
    requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,

    /** Resolves to the URI of a temporary file. `preview` is the ref value of a ready `Preview`. */
    async takePicture(preview) {
      const picture = await pTimeout(preview.takePictureAsync(PICTURE_OPTIONS), {
        milliseconds: PICTURE_TIMEOUT_MS,
      });
      return picture.uri;
    },
  };
}
