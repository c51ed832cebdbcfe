import { v4 as createUuid } from 'uuid';
import { type Logo, MAX_LOGO_SIDE_LENGTH } from '../../domain/businessProfile';
import type { Services } from '../../services/Services';
import { pickResizedImage } from '../pickResizedImage';

/** Picks a photo and downscales it to a PNG. Resolves to null on cancel. */
export async function pickLogo(services: Services): Promise<Logo | null> {
  const { files } = services;
  const image = await pickResizedImage(services, {
    maxSideLength: MAX_LOGO_SIDE_LENGTH,
    format: 'png',
  });
  if (image === null) {
    return null;
  }
  const { filePath, width, height } = image;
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
