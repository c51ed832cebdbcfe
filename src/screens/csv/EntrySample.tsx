import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { ENTRY_TYPE_STYLES } from '../../components/entryTypeStyles';
import { RowGroup } from '../../components/list/RowGroup';
import type { EntryFields } from '../../domain/entry';
import { useLocale } from '../../hooks/locale/useLocale';
import { useMoney } from '../../hooks/locale/useMoney';
import { SINGLE_LINE_MAX_FONT_SCALE, spacing } from '../../styles/metrics';

const SAMPLE_SIZE = 5;
/** Below this title width, the amount moves to a line of its own. */
const MIN_TITLE_WIDTH = 104;

interface EntrySampleProps {
  entries: readonly EntryFields[];
}

export function EntrySample({ entries }: EntrySampleProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useLocale();
  const hiddenCount = entries.length - SAMPLE_SIZE;
  return (
    <RowGroup
      title={t('csv.review.sample')}
      footnote={
        hiddenCount > 0
          ? t('csv.review.sampleRest', { countText: formatCount(hiddenCount) })
          : undefined
      }>
      {entries.slice(0, SAMPLE_SIZE).map((entry, index) => (
        <SampleRow key={index} entry={entry} />
      ))}
    </RowGroup>
  );
}

function SampleRow({ entry }: { entry: EntryFields }): ReactNode {
  const { formatDate } = useLocale();
  const { formatEntryAmount } = useMoney();
  const { fontScale } = useWindowDimensions();
  const details = [formatDate(entry.date, 'monthDayYear'), entry.note]
    .filter(Boolean)
    .join(' · ');
  return (
    <View accessible style={styles.row}>
      <Avatar title={entry.title} />
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <AppText weight="medium" numberOfLines={2}>
            {entry.title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {details}
          </AppText>
        </View>
        <AppText
          variant="bodyStrong"
          color={ENTRY_TYPE_STYLES[entry.type].amountColor}
          maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
          style={styles.amount}>
          {formatEntryAmount(entry)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  text: { flexGrow: 1, maxWidth: '100%' },
  amount: { maxWidth: '100%' },
});
