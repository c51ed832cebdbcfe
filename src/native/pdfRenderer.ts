import { stat } from '@dr.pogodin/react-native-fs';
import { Mutex } from 'async-mutex';
import pTimeout from 'p-timeout';
import { generatePDF } from 'react-native-html-to-pdf';
import type { PageSize } from '../domain/region';
import type { PdfRenderer } from '../services/documents';
import { LIGHT_THEME } from '../styles/themes';

/** The library has no timeout on iOS. */
const MIN_TIMEOUT_MS = 60_000;
/** Allows a statement of 1,000 pages about four minutes. */
const TIMEOUT_MS_PER_CHARACTER = 0.05;

/** A concurrent call fails on Android and loses the first promise on iOS. */
const renderMutex = new Mutex();

export const pdfRenderer: PdfRenderer = {
  renderPdf: (html, pageSize) =>
    renderMutex.runExclusive(() =>
      pTimeout(writePdf(html, pageSize), { milliseconds: getTimeoutMs(html) }),
    ),
};

function getTimeoutMs(html: string): number {
  return Math.max(MIN_TIMEOUT_MS, html.length * TIMEOUT_MS_PER_CHARACTER);
}

async function writePdf(html: string, pageSize: PageSize): Promise<string> {
  const { filePath } = await generatePDF({
    html,
    ...pageSize,
    // By default iOS pads pages, paints them beige and drops CSS backgrounds.
    padding: 0,
    bgColor: LIGHT_THEME.colors.surface,
    shouldPrintBackgrounds: true,
  });
  if ((await stat(filePath)).size === 0) {
    throw new Error('generatePDF wrote an empty file');
  }
  return filePath;
}
