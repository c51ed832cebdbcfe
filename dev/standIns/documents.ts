import type {
  DocumentPicker,
  PdfRenderer,
  Sharing,
  ViewCapture,
} from '../../src/services/documents';
import { fromBytes, toBytes } from './encoding';
import type { FakeFiles } from './files';
import { PIXEL_PNG_BASE64 } from './images';
import type { SwitchStore } from './switches';

export interface RecordedShare {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
  /** `bytes` as UTF-8. For a PDF, this is the HTML that was rendered. */
  text: string;
}

export interface FakeSharing extends Sharing {
  sharedFiles: RecordedShare[];
}

export interface FakeDocumentPicker extends DocumentPicker {
  /** What the user picks. Null cancels. */
  pickedDocument: { fileName: string; content: string | Uint8Array } | null;
}

export function createFakeViewCapture(
  switches: SwitchStore,
  files: FakeFiles,
): ViewCapture {
  return {
    async captureView() {
      await switches.simulateOperation('render');
      return files.writeCacheFile('png', toBytes(PIXEL_PNG_BASE64, 'base64'));
    },
  };
}

/** The file holds the HTML itself, which a test reads or a browser prints. */
export function createFakePdfRenderer(
  switches: SwitchStore,
  files: FakeFiles,
): PdfRenderer {
  return {
    async renderPdf(html) {
      await switches.simulateOperation('render');
      return files.writeCacheFile('pdf', toBytes(html, 'utf8'));
    },
  };
}

export function createFakeSharing(
  switches: SwitchStore,
  files: FakeFiles,
): FakeSharing {
  const sharedFiles: RecordedShare[] = [];
  return {
    sharedFiles,
    async shareFile({ filePath, fileName, mimeType }) {
      const bytes = await files.readBytes(filePath);
      await files.deletePath(filePath);
      await switches.simulateOperation('share');
      const text = fromBytes(bytes, 'utf8');
      sharedFiles.push({ fileName, mimeType, bytes, text });
    },
    // `shareFile` leaves no file behind.
    async deleteSharedFiles() {},
  };
}

export function createFakeDocumentPicker(
  switches: SwitchStore,
  files: FakeFiles,
): FakeDocumentPicker {
  const documentPicker: FakeDocumentPicker = {
    pickedDocument: null,
    async pickDocument() {
      await switches.simulateOperation('documentPick');
      if (documentPicker.pickedDocument === null) {
        return null;
      }
      const { fileName, content } = documentPicker.pickedDocument;
      const bytes =
        typeof content === 'string' ? toBytes(content, 'utf8') : content;
      return {
        fileName,
        byteCount: bytes.length,
        copyToCache: () => files.writeCacheFile('tmp', bytes),
      };
    },
  };
  return documentPicker;
}
