import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type DateRange, isSameRange } from '../../domain/localDate';
import { getPeriodRange } from '../../domain/periods';
import { useCalendar } from '../../hooks/locale/useCalendar';
import { spacing } from '../../styles/metrics';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { DateRangeFields } from './DateRangeFields';

const PRESETS = ['thisMonth', 'lastMonth', 'thisYear'] as const;

interface PresetRangeFieldsProps {
  range: DateRange;
  onChange(range: DateRange): void;
  /** More chips, shown before the presets. */
  children?: ReactNode;
}

/** From and To fields under chips that fill in the common ranges. */
export function PresetRangeFields({
  range,
  onChange,
  children,
}: PresetRangeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const calendar = useCalendar();
  return (
    <View style={styles.container}>
      <ChipRow>
        {children}
        {PRESETS.map(kind => {
          const presetRange = getPeriodRange({ kind }, calendar);
          return (
            <Chip
              key={kind}
              label={t(`shared.periods.${kind}`)}
              isSelected={isSameRange(range, presetRange)}
              onPress={() => onChange(presetRange)}
            />
          );
        })}
      </ChipRow>
      <DateRangeFields range={range} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg },
});
