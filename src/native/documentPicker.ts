import { stat } from '@dr.pogodin/react-native-fs';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import type { DocumentPicker, PickedDocument } from '../services/documents';
import { toFilePath } from './fileUri';

/** The library gives each copy its own directory. */
const COPY_FILE_NAME = 'document';

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      // No type filter: providers label CSV and backup files inconsistently.
      const [response] = await pick();
      return await toPickedDocument(response);
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};

async function toPickedDocument({
  uri,
  name,
  size,
}: DocumentPickerResponse): Promise<PickedDocument> {
  const fileName = name ?? COPY_FILE_NAME;
  if (size !== null) {
    return { fileName, byteCount: size, copyToCache: () => copyToCache(uri) };
  }
  // Some Android providers report no size, so the copy is measured.
  const copyPath = await copyToCache(uri);
  const { size: byteCount } = await stat(copyPath);
  return { fileName, byteCount, copyToCache: async () => copyPath };
}

async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  // `keepLocalCopy` resolves on failure too.
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return toFilePath(copy.localUri);
}
