import { type ReactNode, type Ref, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { APP_MARK_DATA_URI } from '../../../documents/receipt/appMarkImage';
import type {
  ReceiptDetail,
  ReceiptViewModel,
} from '../../../documents/receipt/receiptViewModel';
import { spacing } from '../../../styles/metrics';
import { LIGHT_THEME } from '../../../styles/themes';
import { ReceiptLineRow } from '../ReceiptLineRow';
import { BusinessHeader } from './BusinessHeader';
import { DashedDivider } from './DashedDivider';
import { ReceiptImage, type ReceiptImageProps } from './ReceiptImage';
import { RECEIPT_MAX_FONT_SCALE, ReceiptText } from './ReceiptText';

const APP_MARK_SIZE = 16;
/** A longer total gets a smaller font, so that it fits on one line. */
const MAX_LARGE_TOTAL_LENGTH = 11;

interface ReceiptViewProps {
  ref: Ref<View>;
  receipt: ReceiptViewModel;
  /** Ready means issued and laid out, with every image loaded. */
  onReadyChange(isReady: boolean): void;
}

/** The view that is captured. It may hold only `View`, `Text` and `Image`. */
export function ReceiptView({
  ref,
  receipt,
  onReadyChange,
}: ReceiptViewProps): ReactNode {
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [loadedUris, setLoadedUris] = useState<string[]>([]);
  const isReady =
    !receipt.isDraft &&
    isLaidOut &&
    listImageUris(receipt).every(uri => loadedUris.includes(uri));

  useEffect(() => onReadyChange(isReady), [isReady, onReadyChange]);

  function markImageLoaded(uri: string): void {
    setLoadedUris(uris => (uris.includes(uri) ? uris : [...uris, uri]));
  }

  return (
    <View
      ref={ref}
      collapsable={false}
      onLayout={() => setIsLaidOut(true)}
      style={styles.receipt}>
      <BusinessHeader
        business={receipt.business}
        onLogoLoad={markImageLoaded}
      />
      <DashedDivider />
      <View style={styles.wrappingRow}>
        {receipt.details.map(renderDetail)}
      </View>
      <DashedDivider />
      <View style={styles.lines}>
        {receipt.lines.map((line, index) => (
          <ReceiptLineRow
            key={index}
            line={line}
            maxFontSizeMultiplier={RECEIPT_MAX_FONT_SCALE}
          />
        ))}
      </View>
      <DashedDivider />
      <TotalAndNote total={receipt.total} note={receipt.note} />
      {receipt.hasAppMark && <AppMarkLine onLoad={markImageLoaded} />}
    </View>
  );
}

function listImageUris({ business, hasAppMark }: ReceiptViewModel): string[] {
  return [
    ...(business.logo ? [business.logo.dataUri] : []),
    ...(hasAppMark ? [APP_MARK_DATA_URI] : []),
  ];
}

function renderDetail({ label, value }: ReceiptDetail): ReactNode {
  return (
    <View key={label} accessible style={styles.wrappingCell}>
      <ReceiptText variant="caption" color="textSecondary">
        {label}
      </ReceiptText>
      <ReceiptText variant="label" weight="semiBold">
        {value}
      </ReceiptText>
    </View>
  );
}

function TotalAndNote({
  total,
  note,
}: Pick<ReceiptViewModel, 'total' | 'note'>): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.totalAndNote}>
      <View accessible style={styles.wrappingRow}>
        <ReceiptText variant="bodyStrong">
          {t('receipt.document.total')}
        </ReceiptText>
        <ReceiptText
          variant={total.length > MAX_LARGE_TOTAL_LENGTH ? 'heading' : 'title'}
          style={[styles.wrappingCell, styles.total]}>
          {total}
        </ReceiptText>
      </View>
      {note !== null && (
        <ReceiptText variant="caption" color="textSecondary">
          {note}
        </ReceiptText>
      )}
    </View>
  );
}

function AppMarkLine({ onLoad }: Pick<ReceiptImageProps, 'onLoad'>): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.appMark}>
      <ReceiptImage
        dataUri={APP_MARK_DATA_URI}
        width={APP_MARK_SIZE}
        height={APP_MARK_SIZE}
        label={t('shared.appName')}
        onLoad={onLoad}
      />
      <ReceiptText variant="caption" color="textSecondary">
        {t('receipt.document.appMark')}
      </ReceiptText>
    </View>
  );
}

const styles = StyleSheet.create({
  receipt: {
    gap: spacing.lg,
    padding: spacing.xl,
    backgroundColor: LIGHT_THEME.colors.surface,
  },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
  },
  wrappingCell: { maxWidth: '100%' },
  lines: { gap: spacing.md },
  totalAndNote: { gap: spacing.xs },
  total: { marginLeft: 'auto' },
  appMark: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: spacing.xs,
  },
});
