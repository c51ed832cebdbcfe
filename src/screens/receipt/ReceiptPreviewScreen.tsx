import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/layout/BackHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Tag } from '../../components/Tag';
import { useReceiptViewModel } from '../../hooks/receipt/useReceiptViewModel';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../styles/metrics';
import { ReceiptFrame } from './preview/ReceiptFrame';
import { ReceiptView } from './preview/ReceiptView';
import { ShareActions } from './preview/ShareActions';
import { useReceiptCapture } from './preview/useReceiptCapture';
import { ReceiptFallback } from './ReceiptFallback';
import { PreviewShimmer } from './ReceiptShimmers';
import { useEditorRemoval } from './useEditorRemoval';
import { useReceiptNavigation } from './useReceiptNavigation';

export function ReceiptPreviewScreen({
  route,
}: StackScreenProps<'ReceiptPreview'>): ReactNode {
  const { entryId } = route.params;
  const { t } = useTranslation();
  const query = useReceiptViewModel(entryId);
  const { openTarget } = useReceiptNavigation('ReceiptEditor');
  const { viewKey, viewRef, onReadyChange, captureImage } = useReceiptCapture();
  const receipt = query.isError ? undefined : query.data;
  useEditorRemoval(receipt?.isDraft === false);

  if (!receipt) {
    return <ReceiptFallback query={query} shimmer={<PreviewShimmer />} />;
  }
  return (
    <ScrollScreen
      header={
        <BackHeader title={t('receipt.preview.title')}>
          <Button
            label={t('receipt.preview.edit')}
            variant="text"
            onPress={() => openTarget(entryId)}
            style={styles.editButton}
          />
        </BackHeader>
      }
      actions={<ShareActions entryId={entryId} captureImage={captureImage} />}>
      {receipt.isDraft && <DraftLabel />}
      <ReceiptFrame>
        <ReceiptView
          key={viewKey}
          ref={viewRef}
          receipt={receipt}
          onReadyChange={onReadyChange}
        />
      </ReceiptFrame>
    </ScrollScreen>
  );
}

function DraftLabel(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.draftLabel}>
      <Tag
        label={t('receipt.preview.draft')}
        color="warningText"
        backgroundColor="warningBackground"
      />
      <AppText variant="caption" color="textSecondary" style={styles.draftHint}>
        {t('receipt.preview.draftHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  editButton: { marginRight: -spacing.md },
  draftLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  draftHint: { flex: 1 },
});
