import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextProps, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { ReceiptLine } from '../../documents/receipt/receiptViewModel';
import { spacing } from '../../styles/metrics';

interface ReceiptLineRowProps extends Pick<TextProps, 'maxFontSizeMultiplier'> {
  line: ReceiptLine;
}

/** A description with its total, which moves below it if space is short. */
export function ReceiptLineRow({
  line,
  ...textProps
}: ReceiptLineRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.description}>
        <AppText {...textProps} weight="medium" align="left">
          {line.description}
        </AppText>
        {line.pricing && (
          <AppText {...textProps} variant="caption" color="textSecondary">
            {t('receipt.pricing', line.pricing)}
          </AppText>
        )}
      </View>
      <AppText {...textProps} variant="bodyStrong" style={styles.total}>
        {line.total}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  description: { flexGrow: 1, flexBasis: '50%' },
  total: { maxWidth: '100%' },
});
