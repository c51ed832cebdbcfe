import type { PageSize } from '../../domain/region';
import type { Services } from '../../services/Services';

interface PdfDocument {
  html: string;
  pageSize: PageSize;
  /** ASCII, with the extension. */
  fileName: string;
}

/** Renders `html` to a PDF file and opens the share sheet with it. */
export async function sharePdf(
  { pdfRenderer, sharing }: Services,
  { html, pageSize, fileName }: PdfDocument,
): Promise<void> {
  const filePath = await pdfRenderer.renderPdf(html, pageSize);
  await sharing.shareFile({ filePath, fileName, mimeType: 'application/pdf' });
}
