import { moveFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';
import type { Sharing } from '../services/documents';
import { files } from './files';
import { toFileUri } from './fileUri';

/** On Android the library can serve files only from the internal cache. */
const SHARE_DIRECTORY = `${files.cacheDirectory}/share`;

export const sharing: Sharing = {
  async shareFile({ filePath, fileName, mimeType }) {
    // Another app may still be reading an earlier file of the same name.
    const directory = `${SHARE_DIRECTORY}/${createUuid()}`;
    // The library's `filename` option does not rename a file.
    const sharedPath = `${directory}/${fileName}`;
    await files.createDirectory(directory);
    await moveFile(filePath, sharedPath);
    await Share.open({
      url: toFileUri(sharedPath),
      type: mimeType,
      failOnCancel: false,
    });
  },
  deleteSharedFiles: () => files.deletePath(SHARE_DIRECTORY),
};
