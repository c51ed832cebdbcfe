import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { useIsPro } from '../../../hooks/billing/useEntitlement';
import { useReceiptQuota } from '../../../hooks/receipt/useReceiptQuota';
import {
  BAR_MAX_FONT_SCALE,
  minHeight,
  spacing,
} from '../../../styles/metrics';

/** On the free plan, the receipts left this month. A press opens the Paywall. */
export function QuotaLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const quota = useReceiptQuota();
  if (isPro || quota === undefined) {
    return null;
  }
  const { remainingCount, limit } = quota;
  const quotaText =
    remainingCount === 0
      ? t('receipt.preview.quotaUsed')
      : t('receipt.preview.quotaLeft', { remainingCount, limit });

  return (
    <AppPressable
      onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
      style={styles.link}>
      <AppText
        variant="caption"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {`${quotaText} · `}
        <AppText
          variant="caption"
          weight="semiBold"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {t('billing.goPro')}
        </AppText>
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  link: {
    justifyContent: 'center',
    minHeight: minHeight.touchTarget,
    marginVertical: -spacing.sm,
  },
});
