import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, type BannerTone } from '../../components/Banner';
import type { RetryableNotice } from '../../hooks/session/useSignOutNotice';

const NOTICE_TONES: Record<RetryableNotice['reason'], BannerTone> = {
  unauthorized: 'info',
  password_changed: 'info',
  password_reset: 'info',
  account_deleted: 'info',
  journal_deleted: 'success',
  journal_deletion_failed: 'warning',
  keystore_read_failed: 'warning',
  keystore_removal_failed: 'warning',
};

export function SignOutBanner({
  notice: { reason, retryOperation },
}: {
  notice: RetryableNotice;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone={NOTICE_TONES[reason]}
      message={t(`auth.notices.${reason}`)}
      action={
        retryOperation && { label: t('shared.retry'), onPress: retryOperation }
      }
    />
  );
}
