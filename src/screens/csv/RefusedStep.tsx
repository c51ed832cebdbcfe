import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { StateMessage } from '../../components/StateMessage';
import { useAnnouncement } from '../../components/useAnnouncement';
import { MAX_RECORD_COUNT } from '../../domain/csv/records';
import { useLocale } from '../../hooks/locale/useLocale';
import {
  type CsvFileError,
  MAX_CSV_MEGABYTES,
} from '../../workflows/csv/openCsvFile';
import { type StepProps, StepScreen } from './StepScreen';

interface RefusedStepProps extends StepProps {
  error: CsvFileError;
}

export function RefusedStep({
  csvImport,
  error: { code, lineNumber = 1 },
}: RefusedStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useLocale();
  const title = t(`csv.refusals.${code}.title`, { lineNumber });
  useAnnouncement(title);
  return (
    <StepScreen
      isCentered
      csvImport={csvImport}
      actions={
        <Button
          icon="folder-open"
          label={t('shared.chooseAnotherFile')}
          onPress={csvImport.pickFile}
        />
      }>
      <StateMessage
        tone="warning"
        icon="file-circle-exclamation"
        title={title}
        message={t(`csv.refusals.${code}.message`, {
          maxMegabytes: MAX_CSV_MEGABYTES,
          maxRowCountText: formatCount(MAX_RECORD_COUNT),
        })}
      />
    </StepScreen>
  );
}
