import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { MessageScreen } from '../../components/layout/MessageScreen';
import { useServices } from '../../services/ServicesContext';

/** Reports a render error, and offers to mount `children` again. */
export function CrashBoundary({ children }: PropsWithChildren): ReactNode {
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={error => crashReporter.reportError(error)}>
      {children}
    </ErrorBoundary>
  );
}

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageScreen
      tone="warning"
      icon="screwdriver-wrench"
      title={t('crash.title')}
      message={t('crash.message')}>
      <Button
        label={t('crash.restart')}
        icon="rotate-right"
        onPress={resetErrorBoundary}
      />
    </MessageScreen>
  );
}
