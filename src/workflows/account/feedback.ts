import pTimeout from 'p-timeout';
import { cleanMultilineText } from '../../domain/userText';
import type { ResizeOptions } from '../../services/images';
import type { Services } from '../../services/Services';

/** Keeps a screenshot legible, and far below the server's limit of 5 MiB. */
const RESIZE_OPTIONS: ResizeOptions = { maxSideLength: 1280, format: 'jpeg' };
const RESIZE_TIMEOUT_MS = 15_000;

/** A JPEG in the cache. */
export interface FeedbackImage {
  filePath: string;
  uri: string;
}

/** Resolves to null if the user cancels. */
export async function pickFeedbackImage(
  services: Services,
): Promise<FeedbackImage | null> {
  const pickedImage = await services.imagePicker.pickImage();
  if (!pickedImage) {
    return null;
  }
  const { filePath } = await pTimeout(
    services.imageResizer.resizeImage(pickedImage, RESIZE_OPTIONS),
    { milliseconds: RESIZE_TIMEOUT_MS },
  );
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
