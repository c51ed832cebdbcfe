import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../services/documents';
import { toFilePath } from './fileUri';

export const viewCapture: ViewCapture = {
  async captureView(viewRef) {
    const uri = await captureRef(viewRef, {
      format: 'png',
      result: 'tmpfile',
      // Otherwise iOS can return a blank image for a tall view.
      useRenderInContext: true,
    });
    return toFilePath(uri);
  },
};
