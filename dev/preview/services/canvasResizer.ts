import type { ImageResizer } from '../../../src/services/images';
import { toBytes } from '../../standIns/encoding';
import type { FakeFiles } from '../../standIns/files';
import { scaleDownSize } from '../../standIns/images';
import { drawImageBase64, loadImage } from '../canvas';
import { switches } from '../previewSwitches';

export function createCanvasResizer(files: FakeFiles): ImageResizer {
  return {
    async resizeImage({ uri }, { maxSideLength, format }) {
      await switches.simulateOperation('imageResize');
      const image = await loadImage(uri);
      const size = scaleDownSize(image, maxSideLength);
      const base64 = drawImageBase64(size, format, context => {
        context.imageSmoothingQuality = 'high';
        context.drawImage(image, 0, 0, size.width, size.height);
      });
      const bytes = toBytes(base64, 'base64');
      return { ...size, filePath: await files.writeCacheFile(format, bytes) };
    },
  };
}
