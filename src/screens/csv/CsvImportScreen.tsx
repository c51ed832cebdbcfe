import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCsvImport } from '../../hooks/csv/useCsvImport';
import { ColumnsStep } from './ColumnsStep';
import { DoneStep } from './DoneStep';
import { PickStep } from './PickStep';
import { QuestionStep } from './QuestionStep';
import { RefusedStep } from './RefusedStep';
import { ReviewStep } from './ReviewStep';

export function CsvImportScreen(): ReactNode {
  const csvImport = useCsvImport();
  const { step, stepIndex, isReading, isSaving } = csvImport;

  usePreventRemove(isSaving || (stepIndex > 0 && !isReading), () => {
    if (!isSaving) {
      csvImport.closeStep();
    }
  });

  switch (step.kind) {
    case 'pick':
      return <PickStep csvImport={csvImport} />;
    case 'refused':
      return <RefusedStep csvImport={csvImport} error={step.error} />;
    case 'columns':
      return <ColumnsStep csvImport={csvImport} draft={step.draft} />;
    case 'question':
      return <QuestionStep key={stepIndex} csvImport={csvImport} {...step} />;
    case 'review':
      return <ReviewStep csvImport={csvImport} {...step} />;
    case 'done':
      return <DoneStep csvImport={csvImport} totals={step.totals} />;
  }
}
