import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/list/Divider';
import { LinkRow } from '../../components/list/LinkRow';
import { RowGroup } from '../../components/list/RowGroup';
import { BottomSheet } from '../../components/overlay/BottomSheet';
import { Tag } from '../../components/Tag';
import type { OmittedRow } from '../../domain/csv/sheetEntries';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../../domain/entry';
import { useCountOptions } from '../../hooks/locale/useCountOptions';
import { spacing } from '../../styles/metrics';

const PREVIEW_ROW_COUNT = 3;
/** Below this width, the reason moves under the line number. */
const MIN_REASON_WIDTH = 200;

interface OmittedRowsProps {
  kind: 'rowErrors' | 'skippedRows';
  rows: readonly OmittedRow[];
}

/** The first of the rows that yield no entry, and a sheet with all of them. */
export function OmittedRows({ kind, rows }: OmittedRowsProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const getCountOptions = useCountOptions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (rows.length === 0) {
    return null;
  }
  const title = t(`csv.review.${kind}`);

  return (
    <>
      <RowGroup title={title}>
        {rows.slice(0, PREVIEW_ROW_COUNT).map(row => (
          <OmittedRowItem key={row.lineNumber} row={row} />
        ))}
        {rows.length > PREVIEW_ROW_COUNT && (
          <LinkRow
            title={t('csv.review.showAll', getCountOptions(rows.length))}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </RowGroup>
      {isSheetOpen && (
        <BottomSheet
          isFullHeight
          title={title}
          onClose={() => setIsSheetOpen(false)}>
          <FlashList
            data={rows}
            keyExtractor={row => String(row.lineNumber)}
            renderItem={({ item }) => <OmittedRowItem row={item} />}
            ItemSeparatorComponent={Divider}
            contentContainerStyle={{
              paddingHorizontal: spacing.gutter,
              paddingBottom: insets.bottom + spacing.md,
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}

function OmittedRowItem({ row }: { row: OmittedRow }): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <View accessible style={styles.row}>
      <View style={styles.lineNumber}>
        <Tag label={t('csv.line', { lineNumber: row.lineNumber })} />
      </View>
      <View style={[styles.text, { flexBasis: MIN_REASON_WIDTH * fontScale }]}>
        <AppText variant="label">
          {t(`csv.reasons.${row.reason}`, {
            maxTitleLength: MAX_TITLE_LENGTH,
            maxNoteLength: MAX_NOTE_LENGTH,
          })}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {row.text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingVertical: spacing.md,
  },
  // Aligns the reasons, since the font's digits differ in width.
  lineNumber: { minWidth: 60, flexDirection: 'row' },
  text: { flexGrow: 1, maxWidth: '100%' },
});
