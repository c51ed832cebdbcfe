import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { PeriodSheet } from '../../components/overlay/PeriodSheet';
import type { Period } from '../../domain/periods';
import { useCompactRangeFormat } from '../../hooks/figures/useCompactRangeFormat';
import { usePeriodSelection } from '../../hooks/figures/usePeriodSelection';

interface PeriodPickerProps {
  period: Period;
  tone?: 'raised' | 'onGradient';
}

/** Shows `period` and changes the one that Home and Insights share. */
export function PeriodPicker({ period, tone }: PeriodPickerProps): ReactNode {
  const { t } = useTranslation();
  const formatCompactRange = useCompactRangeFormat();
  const { selectPeriod } = usePeriodSelection();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label =
    period.kind === 'custom'
      ? formatCompactRange(period.range)
      : t(`shared.periods.${period.kind}`);

  function handleSelect(selectedPeriod: Period): void {
    selectPeriod(selectedPeriod);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={t('home.period.label', { period: label })}
        tone={tone}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PeriodSheet
          title={t('home.period.sheetTitle')}
          period={period}
          onSelect={handleSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
