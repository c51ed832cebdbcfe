import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BackHeader } from '../../components/layout/BackHeader';
import { BusyContent } from '../../components/layout/BusyContent';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ProgressCard } from '../../components/ProgressCard';
import type { CsvImport } from '../../hooks/csv/useCsvImport';
import { spacing } from '../../styles/metrics';

export interface StepProps {
  csvImport: CsvImport;
}

interface StepScreenProps extends StepProps {
  actions: ReactNode;
  isCentered?: boolean;
  children: ReactNode;
}

/** The frame of an import step. Progress replaces `actions` while it is busy. */
export function StepScreen({
  csvImport: { isReading, isSaving, percent },
  actions,
  isCentered = false,
  children,
}: StepScreenProps): ReactNode {
  const { t } = useTranslation();
  const isBusy = isReading || isSaving;
  const progressLabel = t(
    isSaving ? 'csv.import.saving' : 'csv.import.reading',
  );
  return (
    <ScrollScreen
      header={<BackHeader title={t('csv.import.title')} />}
      actions={
        isBusy ? (
          <ProgressCard label={progressLabel} percent={percent} />
        ) : (
          actions
        )
      }>
      <BusyContent isBusy={isBusy} style={isCentered && styles.centered}>
        {children}
      </BusyContent>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center', gap: spacing.xl },
});
