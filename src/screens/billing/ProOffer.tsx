import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { ActionBar } from '../../components/layout/ActionBar';
import { EdgeToEdgeScrollView } from '../../components/layout/EdgeToEdgeScrollView';
import { useProActivation } from '../../hooks/billing/useProActivation';
import { useProducts } from '../../hooks/billing/useProducts';
import type { PaywallReason } from '../../navigation/routes';
import type { ProductId } from '../../services/billing';
import { spacing } from '../../styles/metrics';
import { BenefitList } from './BenefitList';
import { PaywallHeader } from './PaywallHeader';
import { ProductOptions, ProductOptionsShimmer } from './ProductOptions';
import { PurchaseActions } from './PurchaseActions';
import { StoreNotice } from './StoreNotice';

/** In a shorter window, the benefits would push the prices out of view. */
const MIN_BENEFITS_FIRST_HEIGHT = 700;

interface ProOfferProps {
  reason: PaywallReason;
  onClose(): void;
}

export function ProOffer({ reason, onClose }: ProOfferProps): ReactNode {
  const { t } = useTranslation();
  const { status, products, refetch } = useProducts();
  const activation = useProActivation();
  const [selectedId, setSelectedId] = useState<ProductId>('yearly');
  const product = products.find(({ id }) => id === selectedId) ?? products[0];
  const hasNotice = status !== 'loading' && status !== 'available';
  const { height, fontScale } = useWindowDimensions();
  const areBenefitsFirst = height / fontScale >= MIN_BENEFITS_FIRST_HEIGHT;

  return (
    <View style={styles.screen}>
      <EdgeToEdgeScrollView backgroundColor="surface">
        <PaywallHeader reason={reason} onClose={onClose} />
        <View style={styles.content}>
          {areBenefitsFirst && <BenefitList />}
          {hasNotice && <StoreNotice status={status} />}
          {status === 'loading' && <ProductOptionsShimmer />}
          {product && (
            <ProductOptions
              products={products}
              selectedId={product.id}
              isDisabled={activation.isPurchasing}
              onSelect={setSelectedId}
            />
          )}
          {!areBenefitsFirst && <BenefitList />}
        </View>
      </EdgeToEdgeScrollView>
      <ActionBar backgroundColor="surface">
        {status === 'failed' && (
          <Button label={t('shared.retry')} onPress={refetch} />
        )}
        {hasNotice ? (
          <Button
            variant="secondary"
            label={t('billing.paywall.notNow')}
            onPress={onClose}
          />
        ) : (
          <PurchaseActions product={product} activation={activation} />
        )}
      </ActionBar>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: spacing.xl, padding: spacing.gutter },
});
