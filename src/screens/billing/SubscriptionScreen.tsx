import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { GradientFill } from '../../components/GradientFill';
import { IconBadge } from '../../components/IconBadge';
import { BackHeader } from '../../components/layout/BackHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { RowGroup } from '../../components/list/RowGroup';
import { LoadError } from '../../components/LoadError';
import { Shimmer } from '../../components/Shimmer';
import { useEntitlement } from '../../hooks/billing/useEntitlement';
import { useProActivation } from '../../hooks/billing/useProActivation';
import type { StackScreenProps } from '../../navigation/routes';
import { radius, spacing } from '../../styles/metrics';
import { BenefitList } from './BenefitList';
import { OutcomeBanner } from './OutcomeBanner';
import { type PlanSummary, usePlanSummary } from './usePlanSummary';

const STATUS_CARD_HEIGHT = 156;

export function SubscriptionScreen({
  navigation,
}: StackScreenProps<'Subscription'>): ReactNode {
  const { t } = useTranslation();
  const { isPending, isLoadingError, refetch } = useEntitlement();
  const plan = usePlanSummary();
  const { isRestoring, outcome, requestActivation } = useProActivation();

  const actions = (
    <>
      {outcome && <OutcomeBanner outcome={outcome} />}
      {plan?.isPro === false && (
        <Button
          icon="bolt"
          label={t('billing.goPro')}
          onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
        />
      )}
      <Button
        variant="secondary"
        label={t('billing.subscription.restore')}
        isBusy={isRestoring}
        onPress={() => requestActivation('restore')}
      />
    </>
  );

  return (
    <ScrollScreen
      header={<BackHeader title={t('billing.subscription.title')} />}
      actions={actions}>
      {isPending && (
        <Shimmer height={STATUS_CARD_HEIGHT} borderRadius={radius.sheet} />
      )}
      {isLoadingError && (
        <LoadError
          title={t('billing.subscription.loadFailed')}
          onRetry={refetch}
        />
      )}
      {plan && <PlanDetails plan={plan} />}
    </ScrollScreen>
  );
}

function PlanDetails({ plan }: { plan: PlanSummary }): ReactNode {
  const { t } = useTranslation();
  const { isPro, name, detail, expiryDateText } = plan;
  return (
    <>
      <View style={styles.statusCard}>
        <GradientFill variant="header" />
        <IconBadge
          icon={isPro ? 'bolt' : 'seedling'}
          size={44}
          color="inverseAccent"
          backgroundColor="onFill"
        />
        <View>
          <AppText role="heading" variant="title">
            {name}
          </AppText>
          <AppText weight="medium">{detail}</AppText>
        </View>
      </View>
      {!isPro && expiryDateText !== null && (
        <Banner
          tone="warning"
          message={t('billing.subscription.expired', { date: expiryDateText })}
        />
      )}
      <RowGroup
        title={t(
          isPro
            ? 'billing.subscription.included'
            : 'billing.subscription.proAdds',
        )}
        footnote={t(
          isPro
            ? 'billing.subscription.proNote'
            : 'billing.subscription.freeNote',
        )}>
        <View style={styles.benefits}>
          <BenefitList />
        </View>
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  statusCard: {
    gap: spacing.lg,
    minHeight: STATUS_CARD_HEIGHT,
    padding: spacing.gutter,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  benefits: { paddingVertical: spacing.lg },
});
