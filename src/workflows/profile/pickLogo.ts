import pTimeout from 'p-timeout';
import { v4 as createUuid } from 'uuid';
import { type Logo, MAX_LOGO_SIDE_LENGTH } from '../../domain/businessProfile';
import type { Services } from '../../services/Services';

const RESIZE_TIMEOUT_MS = 20_000;

/** Picks a photo and downscales it to a PNG. Resolves to null on cancel. */
export async function pickLogo({
  imagePicker,
  imageResizer,
  files,
}: Services): Promise<Logo | null> {
  const image = await imagePicker.pickImage();
  if (image === null) {
    return null;
  }
  const { filePath, width, height } = await pTimeout(
    imageResizer.resizeImage(image, {
      maxSideLength: MAX_LOGO_SIDE_LENGTH,
      format: 'png',
    }),
    { milliseconds: RESIZE_TIMEOUT_MS },
  );
  const pngBase64 = await files.readFile(filePath, 'base64');
  await files.deletePath(filePath);
  if (
    Math.max(width, height) > MAX_LOGO_SIDE_LENGTH ||
    Math.min(width, height) < 1
  ) {
    throw new RangeError(
      `Resized logo is ${width} x ${height} px; each side must be 1 to ${MAX_LOGO_SIDE_LENGTH} px`,
    );
  }
  return { id: createUuid(), width, height, pngBase64 };
}
