import { CodedError, PHOTO_LIMITS } from '../../domain/index.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
// The phone's own quality: encoding again with equal quantization tables loses almost nothing.
const JPEG_QUALITY = 70;
const THUMBNAIL_EDGE_PX = 320;

/**
 * Decodes an uploaded JPEG and returns `{ full, thumbnail }`, both upright and without metadata.
 * Throws `invalid_photo` or `photo_too_large`.
 */
export async function encodePhoto(bytes) {
  const { maxBytes, maxPixels } = PHOTO_LIMITS;
  if (bytes.length > maxBytes) {
    throw new CodedError(
      'photo_too_large',
      `The photo has ${bytes.length} bytes, over ${maxBytes}.`,
    );
  }
  // Checked first, so that an upload never reaches the decoders of other formats.
  if (!JPEG_SIGNATURE.equals(bytes.subarray(0, JPEG_SIGNATURE.length))) {
    throw new CodedError('invalid_photo', 'The photo does not start with the JPEG signature.');
  }

  const { default: sharp } = await import('sharp');
  const image = sharp(bytes, { autoOrient: true, failOn: 'warning' });
  const { width, height } = await image.metadata().catch(throwInvalidPhoto);
  if (width * height > maxPixels) {
    throw new CodedError(
      'photo_too_large',
      `The photo is ${width}x${height}, over ${maxPixels} pixels.`,
    );
  }

  const encodeJpeg = (pipeline) =>
    pipeline.jpeg({ quality: JPEG_QUALITY }).toBuffer().catch(throwInvalidPhoto);
  const [full, thumbnail] = await Promise.all([
    encodeJpeg(image.clone()),
    encodeJpeg(
      image
        .clone()
        .resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX, { fit: 'inside', withoutEnlargement: true }),
    ),
  ]);
  return { full, thumbnail };
}

function throwInvalidPhoto(error) {
  throw new CodedError('invalid_photo', `The JPEG cannot be decoded: ${error.message}`);
}
