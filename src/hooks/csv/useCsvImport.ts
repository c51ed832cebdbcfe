import { useState } from 'react';
import { type NewImport, saveImport } from '../../db/csv/csvImport';
import type { ImportSelection } from '../../domain/csv/importPlan';
import type { CsvOptions } from '../../domain/csv/sheetEntries';
import {
  findNextStep,
  type ImportDraft,
  type ImportStep,
  startImport,
  updateDraft,
} from '../../workflows/csv/importSteps';
import { reportProgress } from '../../workflows/progress';
import { useJournalScope } from '../journal/JournalContext';
import { useJournalMutation } from '../journal/useJournalMutation';
import { useMoney } from '../locale/useMoney';
import { useProgress } from '../useProgress';

/** No method rejects: a failure shows in `step` or in `hasSaveFailed`. */
export interface CsvImport {
  step: ImportStep;
  /** The number of steps to which `closeStep` can return. */
  stepIndex: number;
  isReading: boolean;
  isSaving: boolean;
  hasSaveFailed: boolean;
  /** The progress of reading or of saving. */
  percent: number;
  pickFile(): Promise<void>;
  /** Reads the sheet again with `changes` to the options of `draft`. */
  submitOptions(
    draft: ImportDraft,
    changes: Partial<CsvOptions>,
  ): Promise<void>;
  saveSelection(fileName: string, selection: ImportSelection): Promise<void>;
  openStep(step: ImportStep): void;
  closeStep(): void;
}

const PICK_STEP: ImportStep = { kind: 'pick' };

export function useCsvImport(): CsvImport {
  const scope = useJournalScope();
  const { clock, crashReporter, documentPicker } = scope.services;
  const { fractionDigitCount } = useMoney().currency;
  const [history, setHistory] = useState([PICK_STEP]);
  const [isReading, setIsReading] = useState(false);
  const [percent, onProgress] = useProgress();
  const save = useJournalMutation(({ database }, newImport: NewImport) =>
    saveImport(database, newImport, clock.getNow(), fraction =>
      reportProgress(onProgress, fraction),
    ),
  );

  /** Only a question keeps the steps before it, for the back button. */
  function openStep(step: ImportStep): void {
    const isQuestion = step.kind === 'question' || step.kind === 'columns';
    setHistory(steps => (isQuestion ? [...steps, step] : [step]));
    save.reset();
  }

  function refuseFile(error: unknown): void {
    crashReporter.reportError(error);
    openStep({ kind: 'refused', error: { code: 'unreadable' } });
  }

  async function loadStep(findStep: () => Promise<ImportStep>): Promise<void> {
    setIsReading(true);
    await reportProgress(onProgress, 0);
    await findStep().then(openStep, refuseFile);
    setIsReading(false);
  }

  return {
    step: history.at(-1) ?? PICK_STEP,
    stepIndex: history.length - 1,
    isReading,
    isSaving: save.isPending,
    hasSaveFailed: save.isError,
    percent,
    async pickFile() {
      const pickedDocument = await documentPicker
        .pickDocument()
        .catch(refuseFile);
      if (pickedDocument) {
        const options = { fractionDigitCount };
        await loadStep(() =>
          startImport(scope, pickedDocument, options, onProgress),
        );
      }
    },
    submitOptions: (draft, changes) =>
      loadStep(() =>
        findNextStep(scope.database, updateDraft(draft, changes), onProgress),
      ),
    saveSelection(fileName, selection) {
      onProgress(0);
      return save.mutateAsync({ fileName, entries: selection.entries }).then(
        () => openStep({ kind: 'done', totals: selection.totals }),
        () => undefined,
      );
    },
    openStep,
    closeStep: () => setHistory(steps => steps.slice(0, -1)),
  };
}
