import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useReceiptSharing } from '../../../hooks/receipt/useReceiptSharing';
import type {
  CaptureImage,
  ShareFormat,
} from '../../../workflows/receipt/shareReceipt';
import { QuotaLink } from './QuotaLink';

interface ShareActionsProps {
  entryId: string;
  captureImage: CaptureImage;
}

export function ShareActions({
  entryId,
  captureImage,
}: ShareActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sharing = useReceiptSharing(entryId, captureImage);
  const pendingFormat = sharing.isPending ? sharing.variables : null;

  async function shareInFormat(format: ShareFormat): Promise<void> {
    // The banner shows a rejection.
    const result = await sharing.mutateAsync(format).catch(() => null);
    if (result === 'quotaExceeded') {
      navigation.navigate('Paywall', { reason: 'receiptQuota' });
    }
  }

  return (
    <>
      {sharing.isError ? (
        <Banner
          tone="danger"
          message={t('receipt.preview.shareFailed')}
          action={{
            label: t('shared.retry'),
            onPress: () => shareInFormat(sharing.variables),
          }}
        />
      ) : (
        <QuotaLink />
      )}
      <ButtonRow>
        <Button
          label={t('receipt.preview.shareImage')}
          icon="image"
          isBusy={pendingFormat === 'image'}
          isDisabled={pendingFormat === 'pdf'}
          onPress={() => shareInFormat('image')}
        />
        <Button
          label={t('receipt.preview.sharePdf')}
          variant="secondary"
          icon="file-pdf"
          isBusy={pendingFormat === 'pdf'}
          isDisabled={pendingFormat === 'image'}
          onPress={() => shareInFormat('pdf')}
        />
      </ButtonRow>
    </>
  );
}
