import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { BottomSheet } from '../../components/overlay/BottomSheet';
import { toLocalDate } from '../../domain/localDate';
import type { DatePickerProps } from '../../services/nativeViews';
import { useTheme } from '../../styles/ThemeContext';
import { getDatePickerOptions } from './datePickerOptions';

/** iOS's picker is a calendar view without buttons of its own. */
export function DatePickerSheet({
  title,
  value,
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { isDark, colors } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <BottomSheet title={title} onClose={onDismiss}>
      <DateTimePicker
        {...getDatePickerOptions(selectedDate)}
        display="inline"
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.moneyInText}
        onValueChange={(_event, date) => setSelectedDate(toLocalDate(date))}
        style={styles.calendar}
      />
      <Button
        label={t('shared.done')}
        onPress={() => onConfirm(selectedDate)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
