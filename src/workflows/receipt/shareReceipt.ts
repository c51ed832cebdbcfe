import type { ReceiptViewModel } from '../../documents/receipt/receiptViewModel';
import { renderReceiptHtml } from '../../documents/receipt/renderReceiptHtml';
import type { Locale } from '../../domain/locale';
import { sharePdf } from '../documents/sharePdf';
import type { JournalScope } from '../journal';
import { loadReceiptViewModel } from './loadReceiptViewModel';

export type ShareFormat = 'image' | 'pdf';

/** Writes the issued receipt to a PNG file and returns the file's path. */
export type CaptureImage = () => Promise<string>;

interface ShareRequest {
  entryId: string;
  format: ShareFormat;
  locale: Locale;
  captureImage: CaptureImage;
}

/** Opens the share sheet with an issued receipt. Writes nothing to the journal. */
export async function shareReceipt(
  scope: JournalScope,
  { entryId, format, locale, captureImage }: ShareRequest,
): Promise<void> {
  const receipt = await loadReceiptViewModel(scope, entryId, locale);
  if (receipt === null || receipt.isDraft) {
    throw new Error(`Entry ${entryId} has no issued receipt`);
  }
  if (format === 'pdf') {
    await sharePdf(scope.services, {
      html: renderReceiptHtml(receipt, locale.pageSize),
      pageSize: locale.pageSize,
      fileName: getFileName(receipt, 'pdf'),
    });
  } else {
    await scope.services.sharing.shareFile({
      filePath: await captureImage(),
      fileName: getFileName(receipt, 'png'),
      mimeType: 'image/png',
    });
  }
}

function getFileName({ number }: ReceiptViewModel, extension: string): string {
  return `Receipt-${number}.${extension}`;
}
