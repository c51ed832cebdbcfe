import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ENTRY_TYPE_STYLES } from '../../components/entryTypeStyles';
import { FittedText } from '../../components/FittedText';
import { BottomSheet } from '../../components/overlay/BottomSheet';
import type {
  DeletedEntry,
  DeletedEntryFilter,
} from '../../domain/activity/deletedEntry';
import { useDeletedEntryCount } from '../../hooks/activity/useDeletedEntries';
import { useLocale } from '../../hooks/locale/useLocale';
import { useMoney } from '../../hooks/locale/useMoney';

type FilterAction = (filter: DeletedEntryFilter) => Promise<void>;

interface DeletedEntrySheetProps {
  entry: DeletedEntry;
  onRestore: FilterAction;
  onPurge: FilterAction;
  onClose(): void;
}

export function DeletedEntrySheet({
  entry,
  onRestore,
  onPurge,
  onClose,
}: DeletedEntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatDate } = useLocale();
  const { formatEntryAmount } = useMoney();
  const { id: entryId, deletionId } = entry;
  const entryFilter: DeletedEntryFilter = { kind: 'entry', entryId };
  const deletionFilter: DeletedEntryFilter = { kind: 'deletion', deletionId };
  const deletionEntryCount = useDeletedEntryCount(deletionFilter) ?? 0;

  function runAction(
    action: FilterAction,
    filter: DeletedEntryFilter,
  ): Promise<void> {
    onClose();
    return action(filter);
  }

  return (
    <BottomSheet title={entry.title} onClose={onClose}>
      <View>
        <FittedText
          variant="title"
          color={ENTRY_TYPE_STYLES[entry.type].amountColor}>
          {formatEntryAmount(entry)}
        </FittedText>
        <AppText color="textSecondary">
          {formatDate(entry.date, 'monthDayYear')}
        </AppText>
      </View>
      {entry.note !== null && <AppText>{entry.note}</AppText>}
      <Button
        icon="rotate-left"
        label={t('recentlyDeleted.restore')}
        onPress={() => runAction(onRestore, entryFilter)}
      />
      {deletionEntryCount > 1 && (
        <Button
          variant="secondary"
          label={t('recentlyDeleted.restoreDeletion', {
            countText: formatCount(deletionEntryCount),
          })}
          onPress={() => runAction(onRestore, deletionFilter)}
        />
      )}
      <Button
        variant="dangerSoft"
        label={t('recentlyDeleted.purge')}
        onPress={() => runAction(onPurge, entryFilter)}
      />
    </BottomSheet>
  );
}
