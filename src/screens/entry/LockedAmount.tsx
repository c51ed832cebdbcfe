import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FittedText } from '../../components/FittedText';
import { Icon } from '../../components/Icon';
import { formatReceiptNumber } from '../../domain/receiptNumber';
import { useMoney } from '../../hooks/locale/useMoney';
import { spacing } from '../../styles/metrics';

interface LockedAmountProps {
  amountMinor: number;
  /** Null for a draft. */
  receiptNumber: number | null;
}

/** The amount of a sale whose receipt has items. */
export function LockedAmount({
  amountMinor,
  receiptNumber,
}: LockedAmountProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useMoney();
  return (
    <View style={styles.container}>
      <FittedText variant="amountInput" align="center">
        {formatMoney(amountMinor)}
      </FittedText>
      <AppText variant="caption" color="textSecondary" align="center">
        <Icon name="lock" size={12} color="textSecondary" />
        {'  '}
        {receiptNumber === null
          ? t('entry.amountLockedByDraft')
          : t('entry.amountLocked', {
              number: formatReceiptNumber(receiptNumber),
            })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.sm },
});
