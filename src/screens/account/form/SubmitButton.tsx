import {
  type ComponentProps,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import { useForm, useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useIsOnline } from '../../../hooks/device/useIsOnline';

const SLOW_REQUEST_MS = 4000;

/**
 * Submits the surrounding `RequestForm`, below the status of its request. It
 * stays enabled offline, because the system's network state can be outdated.
 */
export function SubmitButton(
  buttonProps: Omit<ComponentProps<typeof Button>, 'isBusy' | 'onPress'>,
): ReactNode {
  const form = useForm();
  const { submitting } = useFormState({ subscription: { submitting: true } });
  return (
    <>
      {submitting ? <SlowRequestBanner /> : <FailureBanner />}
      <Button {...buttonProps} isBusy={submitting} onPress={form.submit} />
    </>
  );
}

function SlowRequestBanner(): ReactNode {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_REQUEST_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    isSlow && (
      <Banner
        tone="info"
        icon="hourglass-half"
        message={t('account.request.slow')}
      />
    )
  );
}

function FailureBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { submitError, dirtySinceLastSubmit } = useFormState({
    subscription: { submitError: true, dirtySinceLastSubmit: true },
  });

  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="wifi"
        message={t('account.request.offline')}
      />
    );
  }
  if (submitError && !dirtySinceLastSubmit) {
    return <Banner tone="danger" message={submitError} />;
  }
  return null;
}
