import { createRequiredContext } from '../../services/requiredContext';
import type { JournalScope } from '../../workflows/journal';

export const [JournalContext, useJournalScope] =
  createRequiredContext<JournalScope>('JournalContext');
