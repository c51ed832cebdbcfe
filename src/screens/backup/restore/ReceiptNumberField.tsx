import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TextField } from '../../../components/form/TextField';
import { useFormField } from '../../../components/form/useFormField';
import { Tag } from '../../../components/Tag';
import { parseNextReceiptNumber } from '../../../domain/backup/nextReceiptNumber';
import { formatReceiptNumber } from '../../../domain/receiptNumber';
import { spacing } from '../../../styles/metrics';

interface ReceiptNumberFieldProps {
  minReceiptNumber: number;
}

export function ReceiptNumberField({
  minReceiptNumber,
}: ReceiptNumberFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, error, onChange } = useFormField<string>('nextReceiptNumber');
  const result = parseNextReceiptNumber(value, minReceiptNumber);
  const printedNumber = 'receiptNumber' in result && (
    <View style={styles.printedNumber}>
      <Tag label={formatReceiptNumber(result.receiptNumber)} />
    </View>
  );

  return (
    <View style={styles.field}>
      <TextField
        label={t('backup.receiptNumber.label')}
        value={value}
        error={error}
        accessory={printedNumber}
        inputMode="numeric"
        enterKeyHint="done"
        autoComplete="off"
        selectTextOnFocus
        onChangeText={onChange}
      />
      <AppText variant="caption" color="textSecondary">
        {t('backup.receiptNumber.hint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginTop: spacing.xs },
  printedNumber: { paddingRight: spacing.sm },
});
