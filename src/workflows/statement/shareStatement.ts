import { renderStatementHtml } from '../../documents/statement/renderStatementHtml';
import type { DateRange } from '../../domain/localDate';
import type { Locale } from '../../domain/locale';
import { sharePdf } from '../documents/sharePdf';
import type { JournalScope } from '../journal';
import {
  createPhaseListener,
  type ProgressListener,
  runTask,
} from '../progress';
import { type ExportRefusal, loadStatement } from './loadStatement';

/** The progress at which the entries have been read. */
const READ_END_FRACTION = 0.3;

interface ShareRequest {
  range: DateRange;
  locale: Locale;
  /** Reaches 1 before the PDF renderer starts, which reports no progress. */
  onProgress: ProgressListener;
  /** Once aborted, no share sheet opens. */
  signal: AbortSignal;
}

/** Opens the share sheet with the statement's PDF, or returns why it cannot. */
export async function shareStatement(
  scope: JournalScope,
  { range, locale, onProgress, signal }: ShareRequest,
): Promise<ExportRefusal | null> {
  const result = await loadStatement(
    scope,
    range,
    createPhaseListener(onProgress, 0, READ_END_FRACTION),
  );
  if ('refusal' in result) {
    return result.refusal;
  }
  const html = await runTask(
    renderStatementHtml(result.statement, locale),
    createPhaseListener(onProgress, READ_END_FRACTION, 1),
  );
  onProgress(1);
  if (!signal.aborted) {
    const fileName = `Statement-${range.start}-to-${range.end}.pdf`;
    const { pageSize } = locale;
    await sharePdf(scope.services, { html, pageSize, fileName }, signal);
  }
  return null;
}
