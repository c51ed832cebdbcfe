export interface ImageFile {
  filePath: string;
  width: number;
  height: number;
}

export interface PickedImage {
  /** Opaque: pass the image to `ImageResizer`. */
  uri: string;
  width: number;
  height: number;
}

export interface ImagePicker {
  /** Opens the photo library. Resolves to null if the user cancels. */
  pickImage(): Promise<PickedImage | null>;
}

export interface ResizeOptions {
  /** Limit of the longest side in pixels. A smaller image keeps its size. */
  maxSideLength: number;
  format: 'png' | 'jpeg';
}

export interface ImageResizer {
  /** Writes a new file to the cache. May never settle: use a timeout. */
  resizeImage(image: PickedImage, options: ResizeOptions): Promise<ImageFile>;
}
