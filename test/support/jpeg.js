import sharp from 'sharp';

/** Returns a white JPEG whose stored top-left quarter is black. `orientation` is its EXIF tag. */
export function createJpeg({ width = 640, height = 480, orientation } = {}) {
  const quarter = { width: width / 2, height: height / 2, channels: 3, background: 'black' };
  const image = sharp({ create: quarter })
    .extend({ right: width / 2, bottom: height / 2, background: 'white' })
    .jpeg({ quality: 70 });
  return (orientation ? image.withMetadata({ orientation }) : image).toBuffer();
}
