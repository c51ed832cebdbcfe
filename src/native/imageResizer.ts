import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import type { ImageResizer } from '../services/images';

const JPEG_QUALITY = 85;
const ROTATION_DEGREES = 0;
/** Metadata can hold the location at which a photo was taken. */
const KEEP_METADATA = false;

export const imageResizer: ImageResizer = {
  async resizeImage({ uri, width, height }, { maxSideLength, format }) {
    // The shorter side would round to 0 pixels.
    if (Math.max(width, height) > Math.min(width, height) * maxSideLength) {
      throw new RangeError(
        `Aspect ratio ${width}:${height} exceeds ${maxSideLength}:1`,
      );
    }
    const result = await NativeImageResizer.createResizedImage(
      uri,
      maxSideLength,
      maxSideLength,
      format === 'png' ? 'PNG' : 'JPEG',
      JPEG_QUALITY,
      ROTATION_DEGREES,
      null,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return {
      filePath: result.path,
      width: result.width,
      height: result.height,
    };
  },
};
