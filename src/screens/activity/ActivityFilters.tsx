import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { SearchField } from '../../components/form/SearchField';
import { PeriodSheet } from '../../components/overlay/PeriodSheet';
import type { FilterValues } from '../../domain/activity/filterValues';
import type { Period } from '../../domain/periods';
import { useLocale } from '../../hooks/locale/useLocale';
import { spacing } from '../../styles/metrics';

const TYPE_OPTIONS = [undefined, 'in', 'out'] as const;

interface ActivityFiltersProps {
  values: FilterValues;
  onChange(values: FilterValues): void;
}

export function ActivityFilters({
  values,
  onChange,
}: ActivityFiltersProps): ReactNode {
  const { t } = useTranslation();
  const [isPeriodSheetOpen, setIsPeriodSheetOpen] = useState(false);

  function selectPeriod(period: Period): void {
    onChange({ ...values, period });
    setIsPeriodSheetOpen(false);
  }

  return (
    <View style={styles.container}>
      <SearchField
        label={t('activity.search')}
        value={values.searchQuery ?? ''}
        onChangeText={searchQuery => onChange({ ...values, searchQuery })}
      />
      <ChipRow>
        {TYPE_OPTIONS.map(type => (
          <Chip
            key={String(type)}
            label={t(
              type ? `shared.entryTypes.${type}` : 'activity.filters.allTypes',
            )}
            isSelected={values.type === type}
            onPress={() => onChange({ ...values, type })}
          />
        ))}
        <Chip
          label={t('activity.filters.dates')}
          trailingIcon="chevron-down"
          onPress={() => setIsPeriodSheetOpen(true)}
        />
      </ChipRow>
      <RemovableFilters values={values} onChange={onChange} />
      {isPeriodSheetOpen && (
        <PeriodSheet
          title={t('activity.filters.dates')}
          period={values.period}
          onSelect={selectPeriod}
          onClose={() => setIsPeriodSheetOpen(false)}
        />
      )}
    </View>
  );
}

function RemovableFilters({
  values,
  onChange,
}: ActivityFiltersProps): ReactNode {
  const { t } = useTranslation();
  const { formatRange } = useLocale();
  const { period, title } = values;

  function renderChip(key: keyof FilterValues, filterName: string): ReactNode {
    return (
      <Chip
        label={filterName}
        accessibilityLabel={t('activity.filters.remove', { filterName })}
        trailingIcon="xmark"
        onPress={() => onChange({ ...values, [key]: undefined })}
      />
    );
  }

  if (period === undefined && title === undefined) {
    return null;
  }
  return (
    <ChipRow>
      {period !== undefined &&
        renderChip(
          'period',
          period.kind === 'custom'
            ? formatRange(period.range)
            : t(`shared.periods.${period.kind}`),
        )}
      {title !== undefined && renderChip('title', title)}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});
