import { expect, type Page } from '@playwright/test';
import { extractText } from 'unpdf';

/**
 * Prints a shared document's `html` to a PDF with Chromium, and returns the
 * text of each page. With `outputPath`, it also saves the PDF there.
 */
export async function printPdfPages(
  page: Page,
  html: string,
  outputPath?: string,
): Promise<string[]> {
  const documentPage = await page.context().newPage();
  await documentPage.setContent(html);
  const pdf = await documentPage.pdf({
    path: outputPath,
    preferCSSPageSize: true,
  });
  await documentPage.close();
  const { text } = await extractText(new Uint8Array(pdf));
  // Fonts map ligatures and some ideographs to compatibility characters.
  return text.map(pageText => pageText.normalize('NFKC'));
}

/** A page that overflows would move its footer to an additional PDF page. */
export function expectNoPageOverflow(pageTexts: string[]) {
  pageTexts.forEach((pageText, index) => {
    expect(pageText).toContain(`Page ${index + 1} of ${pageTexts.length}`);
  });
}
