import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BusinessViewModel } from '../../../documents/businessViewModel';
import { spacing } from '../../../styles/metrics';
import { ReceiptImage, type ReceiptImageProps } from './ReceiptImage';
import { ReceiptText } from './ReceiptText';

interface BusinessHeaderProps {
  business: BusinessViewModel;
  onLogoLoad: ReceiptImageProps['onLoad'];
}

export function BusinessHeader({
  business: { name, detailLines, logo },
  onLogoLoad,
}: BusinessHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isLogoBeside = logo?.position === 'beside';
  return (
    <View style={[styles.header, isLogoBeside && styles.row]}>
      {logo && (
        <ReceiptImage
          {...logo}
          label={t('receipt.document.logo')}
          onLoad={onLogoLoad}
        />
      )}
      <View style={isLogoBeside && styles.textBesideLogo}>
        <ReceiptText variant="heading" style={styles.name}>
          {name}
        </ReceiptText>
        {detailLines.map((line, index) => (
          <ReceiptText key={index} variant="caption" color="textSecondary">
            {line}
          </ReceiptText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  textBesideLogo: { flex: 1 },
  name: { fontSize: 18, lineHeight: 24 },
});
