import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import { formatItemLine } from '../../../documents/receipt/receiptViewModel';
import type { LineItem } from '../../../domain/receipt/receipt';
import { useMoney } from '../../../hooks/locale/useMoney';
import { spacing } from '../../../styles/metrics';
import { ReceiptLineRow } from '../ReceiptLineRow';

interface ItemSummaryProps {
  item: LineItem;
  onPress(): void;
}

/** A collapsed item, which a press opens for editing. */
export function ItemSummary({ item, onPress }: ItemSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, amountFormat } = useMoney();
  const line = formatItemLine(item, formatMoney, amountFormat.decimalSeparator);
  return (
    <AppPressable
      accessibilityHint={t('receipt.item.editHint')}
      onPress={onPress}
      style={styles.summary}>
      <ReceiptLineRow line={line} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.md },
});
