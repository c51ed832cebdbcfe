import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FittedText } from '../../../components/FittedText';
import { FieldMessage } from '../../../components/form/FieldMessage';
import { SubmitErrorBanner } from '../../../components/form/SubmitErrorBanner';
import {
  calculateLiveTotal,
  type ReceiptFormContext,
  type ReceiptFormValues,
} from '../../../domain/receipt/receiptForm';
import { useMoney } from '../../../hooks/locale/useMoney';
import { BAR_MAX_FONT_SCALE, spacing } from '../../../styles/metrics';

/** The live total and the Preview button, which submits the surrounding form. */
export function TotalBar({
  context,
}: {
  context: ReceiptFormContext;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useMoney();
  const form = useForm();
  const { values, error, submitFailed, submitting } =
    useFormState<ReceiptFormValues>({
      subscription: {
        values: true,
        error: true,
        submitFailed: true,
        submitting: true,
      },
    });

  async function submitForm(): Promise<void> {
    Keyboard.dismiss();
    await form.submit();
  }

  return (
    <>
      <SubmitErrorBanner />
      {submitFailed && typeof error === 'string' && (
        <FieldMessage message={error} />
      )}
      <View style={styles.row}>
        <View accessible style={styles.total}>
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {t('receipt.editor.total')}
          </AppText>
          <FittedText variant="title">
            {formatMoney(calculateLiveTotal(values, context))}
          </FittedText>
        </View>
        <Button
          label={t('receipt.editor.preview')}
          isBusy={submitting}
          onPress={submitForm}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  total: { flex: 1 },
  button: { width: '48%' },
});
