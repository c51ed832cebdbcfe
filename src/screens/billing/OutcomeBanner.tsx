import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, type BannerTone } from '../../components/Banner';
import type { ActivationOutcome } from '../../hooks/billing/useProActivation';

const TONES: Record<ActivationOutcome, BannerTone> = {
  activated: 'success',
  cancelled: 'info',
  nothingToRestore: 'info',
  offline: 'warning',
  timedOut: 'warning',
  purchaseFailed: 'danger',
  restoreFailed: 'danger',
  saveFailed: 'danger',
};

export function OutcomeBanner({
  outcome,
}: {
  outcome: ActivationOutcome;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner tone={TONES[outcome]} message={t(`billing.outcomes.${outcome}`)} />
  );
}
