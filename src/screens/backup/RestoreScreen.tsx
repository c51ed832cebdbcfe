import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRestore } from '../../hooks/backup/useRestore';
import { CheckingStep } from './restore/CheckingStep';
import { DoneStep } from './restore/DoneStep';
import { PickStep } from './restore/PickStep';
import { PreviewStep } from './restore/PreviewStep';
import { RefusedStep } from './restore/RefusedStep';

export function RestoreScreen(): ReactNode {
  const { step, isRestoring, pickFile, restoreFile } = useRestore();
  usePreventRemove(isRestoring, () => {});

  switch (step.kind) {
    case 'pick':
      return <PickStep onPick={pickFile} />;
    case 'checking':
      return <CheckingStep />;
    case 'refused':
      return <RefusedStep errorCode={step.errorCode} onPick={pickFile} />;
    case 'preview':
      return (
        <PreviewStep
          preview={step.preview}
          isRestoring={isRestoring}
          onPick={pickFile}
          onRestore={receiptNumber => restoreFile(step.preview, receiptNumber)}
        />
      );
    case 'done':
      return <DoneStep {...step} />;
  }
}
