import type { ResizeOptions } from '../../src/services/images';

/** Returns the image file that `drawContent` draws on a canvas of `size`. */
export function drawImageBase64(
  size: { width: number; height: number },
  format: ResizeOptions['format'],
  drawContent: (context: CanvasRenderingContext2D) => void,
): string {
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  if (context === null) {
    throw new Error('The canvas has no 2D context');
  }
  drawContent(context);
  return canvas.toDataURL(`image/${format}`).replace(/^data:.*?,/, '');
}

export async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  await new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = () => reject(new Error(`Image ${uri} did not load`));
    image.src = uri;
  });
  return image;
}
