import { calculatePhotoSize, PHOTO_JPEG_QUALITY } from '@pathchitra/functions/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { PixelRatio } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

const INTERMEDIATE_JPEG_QUALITY = 0.95;

// Layout rounds each edge of a view to a whole pixel.
const MAX_ROUNDING_ERROR_PX = 2;

/** Decodes `uri`, which applies its EXIF orientation, and saves it at `getSize(decodedSize)`. */
async function saveScaledJpeg(uri, getSize, quality) {
  const context = ImageManipulator.manipulate(uri);
  const nativeObjects = [context];
  try {
    const decodedImage = await context.renderAsync();
    nativeObjects.push(decodedImage);
    const scaledImage = await context.resize(getSize(decodedImage)).renderAsync();
    nativeObjects.push(scaledImage);
    const saved = await scaledImage.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } finally {
    // A bitmap is tens of megabytes that the garbage collector would free much later.
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

/**
 * Returns the two steps from a camera picture to a report's photo. Each resolves to a new temporary
 * file, `{ uri, width, height }`, and leaves its input in place.
 */
export function createPhotoProcessor({
  pixelRatio = PixelRatio.get(),
  snapshotResult = 'tmpfile',
} = {}) {
  return {
    /** Turns a picture upright and reduces it to the stored size. */
    resizePicture: (uri) => saveScaledJpeg(uri, calculatePhotoSize, INTERMEDIATE_JPEG_QUALITY),

    /** Returns the size in points at which a view shows `photo` pixel for pixel. */
    getViewSize: (photo) => ({
      width: photo.width / pixelRatio,
      height: photo.height / pixelRatio,
    }),

    /** Saves `view`, which shows `photo` at `getViewSize(photo)`, at the photo's exact size. */
    async saveSnapshot(view, { width, height }) {
      function checkSnapshotSize(snapshot) {
        if (Math.max(width - snapshot.width, height - snapshot.height) > MAX_ROUNDING_ERROR_PX) {
          throw new Error(
            `The snapshot is ${snapshot.width}×${snapshot.height} px; expected ${width}×${height} px.`,
          );
        }
        return { width, height };
      }

      // No width or height is passed, since Android reads them as pixels and iOS as points.
      // iOS's default method returns a blank image for a view that is larger than the screen.
      const options = {
        format: 'jpg',
        quality: INTERMEDIATE_JPEG_QUALITY,
        result: snapshotResult,
        useRenderInContext: true,
      };
      const snapshotUri = await captureRef(view, options);
      try {
        return await saveScaledJpeg(snapshotUri, checkSnapshotSize, PHOTO_JPEG_QUALITY);
      } finally {
        releaseCapture(snapshotUri);
      }
    },
  };
}
