import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useManualRefresh } from '../../hooks/journal/useManualRefresh';

export function StaleBanner(): ReactNode {
  const { t } = useTranslation();
  const { isRefreshing, startRefresh } = useManualRefresh();
  return (
    <Banner
      tone="warning"
      message={t('home.stale.message')}
      action={{
        label: t('shared.retry'),
        isBusy: isRefreshing,
        onPress: startRefresh,
      }}
    />
  );
}
