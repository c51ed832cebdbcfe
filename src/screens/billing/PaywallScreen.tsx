import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { MessageScreen } from '../../components/layout/MessageScreen';
import { useIsPro } from '../../hooks/billing/useEntitlement';
import type { StackScreenProps } from '../../navigation/routes';
import { ProOffer } from './ProOffer';

export function PaywallScreen({
  navigation,
  route: { params },
}: StackScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();

  function closePaywall(): void {
    if (params.reason === 'statement') {
      navigation.replace('StatementExport', { range: params.range });
    } else {
      navigation.goBack();
    }
  }

  if (!isPro) {
    return <ProOffer reason={params.reason} onClose={navigation.goBack} />;
  }
  return (
    <MessageScreen
      icon="bolt"
      title={t('billing.success.title')}
      message={t(`billing.success.${params.reason}.message`)}>
      <Button
        label={t(`billing.success.${params.reason}.action`)}
        onPress={closePaywall}
      />
    </MessageScreen>
  );
}
