import type { PageSize } from '../../domain/region';
import type { Services } from '../../services/Services';

interface PdfDocument {
  html: string;
  pageSize: PageSize;
  /** ASCII, with the extension. */
  fileName: string;
}

/**
 * Renders `html` to a PDF file and opens the share sheet with it, unless
 * `signal` is aborted by then.
 */
export async function sharePdf(
  { files, pdfRenderer, sharing }: Services,
  { html, pageSize, fileName }: PdfDocument,
  signal?: AbortSignal,
): Promise<void> {
  const filePath = await pdfRenderer.renderPdf(html, pageSize);
  if (signal?.aborted) {
    await files.deletePath(filePath);
    return;
  }
  await sharing.shareFile({ filePath, fileName, mimeType: 'application/pdf' });
}
