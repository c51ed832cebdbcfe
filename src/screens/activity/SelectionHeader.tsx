import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useBackButton } from '../../components/useBackButton';
import type { EntryFilter } from '../../domain/entry';
import { useEntryIdLookup } from '../../hooks/activity/useActivityQueries';
import { useLocale } from '../../hooks/locale/useLocale';
import { useSnackbar } from '../../hooks/useSnackbar';
import { BAR_MAX_FONT_SCALE, minHeight, spacing } from '../../styles/metrics';
import type { EntrySelection } from './useEntrySelection';

interface SelectionHeaderProps {
  filter: EntryFilter;
  selection: EntrySelection;
}

export function SelectionHeader({
  filter,
  selection: { selectedIds, selectEntries, clearSelection },
}: SelectionHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useLocale();
  const showSnackbar = useSnackbar();
  const entryIdLookup = useEntryIdLookup();
  const title = t('activity.selection.count', {
    countText: formatCount(selectedIds.size),
  });
  useAnnouncement(title);
  useBackButton(clearSelection);

  function selectAll(): void {
    // These callbacks do not run if the selection has ended in the meantime.
    entryIdLookup.mutate(filter, {
      onSuccess: selectEntries,
      onError: () => showSnackbar(t('activity.selection.selectAllFailed')),
    });
  }

  return (
    <View style={styles.header}>
      <IconButton
        icon="xmark"
        label={t('activity.selection.cancel')}
        onPress={clearSelection}
      />
      <AppText
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.title}>
        {title}
      </AppText>
      <Button
        variant="text"
        label={t('activity.selection.selectAll')}
        isBusy={entryIdLookup.isPending}
        onPress={selectAll}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    // The height of `TitleHeader`, so that the list does not move.
    minHeight: minHeight.titleHeader,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
});
