import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveButton } from '../../components/form/SaveButton';
import type { EntryFields } from '../../domain/entry';
import { useCreateEntry } from '../../hooks/entries/useEntry';
import { useCalendar } from '../../hooks/locale/useCalendar';
import { useMoney } from '../../hooks/locale/useMoney';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { entryLogged } from '../../store/periodSlice';
import { EntryForm } from './EntryForm';

/** One element for all renders, so that `EntryFormLayout` stays memoised. */
const ACTIONS = <SaveButton />;

export function AddEntryScreen({
  route,
}: StackScreenProps<'AddEntry'>): ReactNode {
  const { t } = useTranslation();
  const { formatEntryAmount } = useMoney();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const creation = useCreateEntry();
  // New initial values at midnight would reset the form.
  const [openingDate] = useState(useCalendar().today);

  async function saveEntry(fields: EntryFields): Promise<boolean> {
    await creation.mutateAsync(fields);
    dispatch(entryLogged(fields.date));
    const amount = formatEntryAmount(fields);
    showSnackbar(t('entry.saved', { title: fields.title, amount }));
    return true;
  }

  return (
    <EntryForm
      heading={t('entry.addTitle')}
      initialFields={{ ...route.params, date: openingDate }}
      onSave={saveEntry}>
      {ACTIONS}
    </EntryForm>
  );
}
