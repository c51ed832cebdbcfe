import type { DocumentPicker } from '../../../src/services/documents';
import type { ImagePicker } from '../../../src/services/images';
import type { FakeFiles } from '../../standIns/files';
import { loadImage } from '../canvas';
import { switches } from '../previewSwitches';

export function createFileImagePicker(): ImagePicker {
  return {
    async pickImage() {
      await switches.simulateOperation('imagePick');
      const file = await chooseFile('image/*');
      if (file === null) {
        return null;
      }
      const uri = URL.createObjectURL(file);
      const { width, height } = await loadImage(uri);
      return { uri, width, height };
    },
  };
}

export function createFileDocumentPicker(files: FakeFiles): DocumentPicker {
  return {
    async pickDocument() {
      await switches.simulateOperation('documentPick');
      const file = await chooseFile('');
      if (file === null) {
        return null;
      }
      return {
        fileName: file.name,
        byteCount: file.size,
        copyToCache: async () =>
          files.writeCacheFile('tmp', new Uint8Array(await file.arrayBuffer())),
      };
    },
  };
}

function chooseFile(accept: string): Promise<File | null> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, hidden: true });
  // A detached input can be garbage-collected while its dialog is open.
  document.body.append(input);
  return new Promise<File | null>(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}
