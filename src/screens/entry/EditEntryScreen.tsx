import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { LoadError } from '../../components/LoadError';
import { Shimmer } from '../../components/Shimmer';
import { StateMessage } from '../../components/StateMessage';
import type { EntryFields, EntryWithReceipt } from '../../domain/entry';
import { useEntry, useUpdateEntry } from '../../hooks/entries/useEntry';
import type { StackScreenProps } from '../../navigation/routes';
import { minHeight, radius } from '../../styles/metrics';
import { EditEntryActions } from './EditEntryActions';
import { EntryForm } from './EntryForm';
import { EntryHeader } from './EntryHeader';
import { useReceiptChangeConfirmation } from './useReceiptChangeConfirmation';

const SHIMMER_HEIGHTS = [48, 84, minHeight.field, minHeight.chip];

export function EditEntryScreen({
  route,
}: StackScreenProps<'EditEntry'>): ReactNode {
  const { t } = useTranslation();
  const { data, isPending, isError, refetch } = useEntry(route.params.entryId);
  // The form keeps the entry that it opened with, through a save or deletion.
  const [openedEntry, setOpenedEntry] = useState(data);
  if (data && !openedEntry) {
    setOpenedEntry(data);
  }

  if (openedEntry) {
    return <EditEntryForm entry={openedEntry} />;
  }
  return (
    <ScrollScreen
      backgroundColor={isError ? 'background' : 'surface'}
      header={<EntryHeader title={t('entry.editTitle')} />}>
      {isPending &&
        SHIMMER_HEIGHTS.map(height => (
          <Shimmer key={height} height={height} borderRadius={radius.field} />
        ))}
      {isError && <LoadError title={t('entry.loadFailed')} onRetry={refetch} />}
      {data === null && (
        <StateMessage icon="trash" title={t('entry.missing')} />
      )}
    </ScrollScreen>
  );
}

function EditEntryForm({ entry }: { entry: EntryWithReceipt }): ReactNode {
  const { t } = useTranslation();
  const update = useUpdateEntry();
  const confirmReceiptChange = useReceiptChangeConfirmation(entry);

  async function saveEntry(fields: EntryFields): Promise<boolean> {
    const isConfirmed = await confirmReceiptChange(fields);
    if (isConfirmed) {
      await update.mutateAsync({ ...fields, id: entry.id });
    }
    return isConfirmed;
  }

  return (
    <EntryForm
      heading={t('entry.editTitle')}
      initialFields={entry}
      storedEntry={entry}
      onSave={saveEntry}>
      <EditEntryActions entry={entry} />
    </EntryForm>
  );
}
