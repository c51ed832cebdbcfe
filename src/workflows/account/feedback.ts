import { cleanMultilineText } from '../../domain/userText';
import type { ResizeOptions } from '../../services/images';
import type { Services } from '../../services/Services';
import { pickResizedImage } from '../pickResizedImage';

/** Keeps a screenshot legible, and far below the server's limit of 5 MiB. */
const RESIZE_OPTIONS: ResizeOptions = { maxSideLength: 1280, format: 'jpeg' };

/** A JPEG in the cache. */
export interface FeedbackImage {
  filePath: string;
  uri: string;
}

/** Resolves to null if the user cancels. */
export async function pickFeedbackImage(
  services: Services,
): Promise<FeedbackImage | null> {
  const image = await pickResizedImage(services, RESIZE_OPTIONS);
  if (image === null) {
    return null;
  }
  const { filePath } = image;
  return { filePath, uri: await services.files.getFileUri(filePath) };
}

export function sendFeedback(
  { accountsApi }: Services,
  message: string,
  image: FeedbackImage | null,
): Promise<void> {
  return accountsApi.sendFeedback(
    cleanMultilineText(message),
    image && { uri: image.uri, name: 'picture.jpg', type: 'image/jpeg' },
  );
}
