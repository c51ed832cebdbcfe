import type { FakeSharing } from '../../standIns/documents';
import type { FakeFiles } from '../../standIns/files';

/** Downloads each shared file. A PDF's HTML opens in a tab, ready to print. */
export function addDownloads(
  sharing: FakeSharing,
  files: FakeFiles,
): FakeSharing {
  return {
    ...sharing,
    async shareFile(file) {
      const bytes = new Uint8Array(await files.readBytes(file.filePath));
      await sharing.shareFile(file);

      if (file.mimeType === 'application/pdf') {
        const html = new Blob([bytes], { type: 'text/html;charset=utf-8' });
        window.open(URL.createObjectURL(html));
      } else {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob([bytes]));
        link.download = file.fileName;
        link.click();
      }
    },
  };
}
