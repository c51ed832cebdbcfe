import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PressHandler } from '../../../components/AppPressable';
import { Button } from '../../../components/Button';
import { SubmitErrorBanner } from '../../../components/form/SubmitErrorBanner';
import { BusyContent } from '../../../components/layout/BusyContent';
import type { RestorePreview } from '../../../domain/backup/backup';
import { BackupFileGroup } from './BackupFileGroup';
import { ReceiptNumberField } from './ReceiptNumberField';
import { ReplacedJournal } from './ReplacedJournal';
import { RestoreForm } from './RestoreForm';
import { RestoreLayout } from './RestoreLayout';

interface PreviewStepProps {
  preview: RestorePreview;
  isRestoring: boolean;
  onPick: PressHandler;
  onRestore(nextReceiptNumber: number): Promise<void>;
}

export function PreviewStep({
  preview,
  isRestoring,
  onPick,
  onRestore,
}: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { journal, missingEntryCount, minReceiptNumber } = preview;
  const title = t('backup.preview.backup');
  const busyLabel = isRestoring ? t('backup.preview.busy') : undefined;

  return (
    <RestoreForm preview={preview} onRestore={onRestore}>
      {({ form }) => (
        <RestoreLayout
          announcement={busyLabel ?? title}
          actions={
            <>
              <SubmitErrorBanner />
              <Button
                icon="clock-rotate-left"
                label={busyLabel ?? t('backup.preview.submit')}
                isBusy={isRestoring}
                onPress={form.submit}
              />
            </>
          }>
          <BusyContent isBusy={isRestoring}>
            <BackupFileGroup title={title} preview={preview} />
            {journal && (
              <ReplacedJournal
                journal={journal}
                missingEntryCount={missingEntryCount}
              />
            )}
            <ReceiptNumberField minReceiptNumber={minReceiptNumber} />
            <Button
              variant="text"
              label={t('shared.chooseAnotherFile')}
              onPress={onPick}
            />
          </BusyContent>
        </RestoreLayout>
      )}
    </RestoreForm>
  );
}
