import pTimeout from 'p-timeout';
import type { ImageFile, ResizeOptions } from '../services/images';
import type { Services } from '../services/Services';

const RESIZE_TIMEOUT_MS = 20_000;

/** Picks a photo and downscales it into the cache. Null if the user cancels. */
export async function pickResizedImage(
  { imagePicker, imageResizer }: Services,
  options: ResizeOptions,
): Promise<ImageFile | null> {
  const image = await imagePicker.pickImage();
  if (image === null) {
    return null;
  }
  return pTimeout(imageResizer.resizeImage(image, options), {
    milliseconds: RESIZE_TIMEOUT_MS,
  });
}
