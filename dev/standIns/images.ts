import type {
  ImagePicker,
  ImageResizer,
  PickedImage,
} from '../../src/services/images';
import { toBytes } from './encoding';
import type { FakeFiles } from './files';
import type { SwitchStore } from './switches';

/** A PNG of one pixel: the content of every image that Jest produces. */
export const PIXEL_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

type ImageSize = Pick<PickedImage, 'width' | 'height'>;

export interface FakeImagePicker extends ImagePicker {
  /** What the user picks. Null cancels. */
  pickedImage: PickedImage | null;
}

export function createFakeImagePicker(switches: SwitchStore): FakeImagePicker {
  const imagePicker: FakeImagePicker = {
    pickedImage: { uri: 'file:///photos/photo.jpg', width: 4000, height: 3000 },
    async pickImage() {
      await switches.simulateOperation('imagePick');
      return imagePicker.pickedImage;
    },
  };
  return imagePicker;
}

export function createFakeImageResizer(
  switches: SwitchStore,
  files: FakeFiles,
): ImageResizer {
  return {
    async resizeImage(image, { maxSideLength, format }) {
      await switches.simulateOperation('imageResize');
      const bytes = toBytes(PIXEL_PNG_BASE64, 'base64');
      return {
        ...scaleDownSize(image, maxSideLength),
        filePath: await files.writeCacheFile(format, bytes),
      };
    },
  };
}

export function scaleDownSize(
  { width, height }: ImageSize,
  maxSideLength: number,
): ImageSize {
  const scale = Math.min(1, maxSideLength / Math.max(width, height));
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}
