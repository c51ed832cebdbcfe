import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type DateRange, isRangeOrdered } from '../../domain/localDate';
import { spacing } from '../../styles/metrics';
import { DateField } from './DateField';
import { FieldMessage } from './FieldMessage';

interface DateRangeFieldsProps {
  range: DateRange;
  onChange(range: DateRange): void;
}

/** From and To fields, with a message while the start is after the end. */
export function DateRangeFields({
  range,
  onChange,
}: DateRangeFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <DateField
          label={t('shared.dateRange.from')}
          value={range.start}
          onChange={start => onChange({ ...range, start })}
          style={styles.field}
        />
        <DateField
          label={t('shared.dateRange.to')}
          value={range.end}
          onChange={end => onChange({ ...range, end })}
          style={styles.field}
        />
      </View>
      {!isRangeOrdered(range) && (
        <FieldMessage message={t('shared.dateRange.reversed')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
});
