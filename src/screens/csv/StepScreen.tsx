import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BackHeader } from '../../components/layout/BackHeader';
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
      <View
        aria-hidden={isBusy}
        style={[
          styles.content,
          isCentered && styles.centered,
          isBusy && styles.busy,
        ]}>
        {children}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
  centered: { justifyContent: 'center', gap: spacing.xl },
  busy: { opacity: 0.4, pointerEvents: 'none' },
});
