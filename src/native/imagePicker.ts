import { launchImageLibrary } from 'react-native-image-picker';
import type { ImagePicker } from '../services/images';
import { files } from './files';
import { toFilePath } from './fileUri';

export const imagePicker: ImagePicker = {
  async pickImage() {
    // With a size or quality option, or when it converts HEIC, Android decodes
    // the full bitmap and may never settle.
    const { didCancel, errorCode, assets } = await launchImageLibrary({
      mediaType: 'photo',
      assetRepresentationMode: 'current',
    });
    if (didCancel) {
      return null;
    }
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with errorCode ${errorCode}`);
    }
    const { uri, width = 0, height = 0 } = assets?.[0] ?? {};
    // iOS returns a URI even if it could not write the file.
    if (!uri || !(await files.hasFile(toFilePath(uri)))) {
      throw new Error('launchImageLibrary returned no image file');
    }
    return { uri, width, height };
  },
};
