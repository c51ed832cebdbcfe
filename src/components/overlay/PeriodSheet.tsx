import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type DateRange, isRangeOrdered } from '../../domain/localDate';
import {
  getPeriodRange,
  type Period,
  PERIOD_PRESETS,
} from '../../domain/periods';
import { useCalendar } from '../../hooks/locale/useCalendar';
import { useLocale } from '../../hooks/locale/useLocale';
import { Button } from '../Button';
import { DateRangeFields } from '../form/DateRangeFields';
import { DividedList } from '../list/DividedList';
import { OptionRow } from '../list/OptionRow';
import { BottomSheet } from './BottomSheet';

interface PeriodSheetProps {
  title: string;
  period: Period | undefined;
  /** The caller closes the sheet. */
  onSelect(period: Period): void;
  onClose(): void;
}

/** Lists the preset periods. Custom range replaces them with date fields. */
export function PeriodSheet({
  title,
  period,
  onSelect,
  onClose,
}: PeriodSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatRange } = useLocale();
  const calendar = useCalendar();
  const [customRange, setCustomRange] = useState<DateRange | null>(null);
  const currentRange = getPeriodRange(
    period ?? { kind: 'thisMonth' },
    calendar,
  );
  const isCustom = period?.kind === 'custom';

  if (customRange) {
    return (
      <BottomSheet title={t('shared.periods.custom')} onClose={onClose}>
        <DateRangeFields range={customRange} onChange={setCustomRange} />
        <Button
          label={t('shared.dateRange.apply')}
          isDisabled={!isRangeOrdered(customRange)}
          onPress={() => onSelect({ kind: 'custom', range: customRange })}
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title={title} onClose={onClose}>
      <DividedList>
        {PERIOD_PRESETS.map(kind => (
          <OptionRow
            key={kind}
            title={t(`shared.periods.${kind}`)}
            subtitle={formatRange(getPeriodRange({ kind }, calendar))}
            isSelected={period?.kind === kind}
            onPress={() => onSelect({ kind })}
          />
        ))}
        <OptionRow
          title={t('shared.periods.custom')}
          subtitle={isCustom ? formatRange(currentRange) : undefined}
          isSelected={isCustom}
          onPress={() => setCustomRange(currentRange)}
        />
      </DividedList>
    </BottomSheet>
  );
}
