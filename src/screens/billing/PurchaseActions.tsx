import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import type { ProActivation } from '../../hooks/billing/useProActivation';
import type { Product } from '../../services/billing';
import { BAR_MAX_FONT_SCALE, spacing } from '../../styles/metrics';
import { OutcomeBanner } from './OutcomeBanner';
import { usePriceFormat } from './usePriceFormat';

interface PurchaseActionsProps {
  /** Undefined while the prices load. */
  product: Product | undefined;
  activation: ProActivation;
}

export function PurchaseActions({
  product,
  activation: { isPurchasing, isRestoring, outcome, requestActivation },
}: PurchaseActionsProps): ReactNode {
  const { t } = useTranslation();
  const formatPrices = usePriceFormat();
  const subscribeLabel = product
    ? t(`billing.products.${product.id}.subscribe`, formatPrices(product))
    : t('billing.paywall.subscribe');

  return (
    <>
      {outcome && <OutcomeBanner outcome={outcome} />}
      <Button
        label={subscribeLabel}
        isBusy={isPurchasing}
        isDisabled={!product || isRestoring}
        onPress={() => product && requestActivation(product.id)}
      />
      <View style={styles.footer}>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.renewal}>
          {t('billing.paywall.renewal')}
        </AppText>
        <Button
          variant="text"
          label={t('billing.paywall.restore')}
          isBusy={isRestoring}
          isDisabled={isPurchasing}
          onPress={() => requestActivation('restore')}
          style={styles.restore}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.xs,
  },
  renewal: { flex: 1 },
  restore: { marginRight: -spacing.md },
});
