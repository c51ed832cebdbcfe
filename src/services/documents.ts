import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { PageSize } from '../domain/region';

export interface ViewCapture {
  /** Writes the view as a PNG to the cache and returns the file's path. */
  captureView(viewRef: RefObject<View | null>): Promise<string>;
}

export interface PdfRenderer {
  /**
   * Writes a PDF to the cache and returns the file's path. It adds no page
   * margins: `html` sets `@page { margin: 0 }` and pads its own pages.
   */
  renderPdf(html: string, pageSize: PageSize): Promise<string>;
}

export interface SharedFile {
  filePath: string;
  /** The ASCII name that the recipient sees, with its extension. */
  fileName: string;
  mimeType: string;
}

export interface Sharing {
  /**
   * Moves the file away from `filePath` and opens the share sheet. Resolves
   * alike whether the user sends the file or cancels.
   */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the files that earlier `shareFile` calls left in the cache. */
  deleteSharedFiles(): Promise<void>;
}

export interface PickedDocument {
  fileName: string;
  byteCount: number;
  /** Copies the document to the cache and returns the copy's path. */
  copyToCache(): Promise<string>;
}

export interface DocumentPicker {
  /** Resolves to null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
