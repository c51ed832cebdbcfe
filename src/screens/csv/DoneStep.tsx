import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { StateMessage } from '../../components/StateMessage';
import { TotalsCard } from '../../components/TotalsCard';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { Totals } from '../../domain/totals';
import { useLastImport } from '../../hooks/csv/useLastImport';
import { useCountOptions } from '../../hooks/locale/useCountOptions';
import { useOpenActivity } from '../activity/useOpenActivity';
import { type StepProps, StepScreen } from './StepScreen';
import { useConfirmedImportUndo } from './useConfirmedImportUndo';

interface DoneStepProps extends StepProps {
  totals: Totals;
}

export function DoneStep({ csvImport, totals }: DoneStepProps): ReactNode {
  const { t } = useTranslation();
  const openActivity = useOpenActivity();
  const getCountOptions = useCountOptions();
  const { data: lastImport } = useLastImport();
  const { isUndoing, undoImport } = useConfirmedImportUndo();
  const title = t('csv.done.title', getCountOptions(totals.entryCount));
  useAnnouncement(title);

  async function undoAndRestart(): Promise<void> {
    if (lastImport && (await undoImport(lastImport))) {
      csvImport.openStep({ kind: 'pick' });
    }
  }

  const actions = (
    <>
      <Button
        label={t('csv.done.openActivity')}
        onPress={() => openActivity({})}
      />
      <Button
        variant="text"
        icon="rotate-left"
        label={t('csv.undo.action')}
        isBusy={isUndoing}
        isDisabled={!lastImport}
        onPress={undoAndRestart}
      />
    </>
  );

  return (
    <StepScreen isCentered csvImport={csvImport} actions={actions}>
      <StateMessage
        icon="check"
        title={title}
        message={t('csv.done.message')}
      />
      <TotalsCard totals={totals} />
    </StepScreen>
  );
}
