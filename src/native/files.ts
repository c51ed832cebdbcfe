import {
  appendFile,
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileService } from '../services/storage';
import { toFileUri } from './fileUri';

export const files: FileService = {
  documentDirectory: DocumentDirectoryPath,
  cacheDirectory: CachesDirectoryPath,
  readFile,
  writeFile,
  appendText: (path, text) => appendFile(path, text, 'utf8'),
  createDirectory: path => mkdir(path),
  async deletePath(path) {
    // `unlink` rejects for a missing path.
    if (await exists(path)) {
      await unlink(path);
    }
  },
  hasFile: exists,
  getByteCount: async path => (await stat(path)).size,
  getFileUri: async path => toFileUri(path),
};
