import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useFormExit } from '../../components/form/useFormExit';
import { useFormField } from '../../components/form/useFormField';
import type { EntryType, EntryWithReceipt } from '../../domain/entry';
import { useConfirmedDeletion } from '../activity/useConfirmedDeletion';
import { useIsCompactWindow } from './useIsCompactWindow';

export function EditEntryActions({
  entry,
}: {
  entry: EntryWithReceipt;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactWindow();
  const { isSubmitting, submitAndExit, discardAndExit } = useFormExit();
  const deleteWithConfirmation = useConfirmedDeletion();
  const type = useFormField<EntryType>('type').value;

  async function deleteEntry(): Promise<void> {
    if (await deleteWithConfirmation([entry.id])) {
      discardAndExit(navigation.goBack);
    }
  }

  // The receipt editor can change the entry, so this form must not stay open.
  function openReceipt(): void {
    const routeName = entry.receipt ? 'ReceiptPreview' : 'ReceiptEditor';
    navigation.dispatch(StackActions.replace(routeName, { entryId: entry.id }));
  }

  return (
    <ButtonRow>
      <Button
        label={t('shared.delete')}
        variant="dangerSoft"
        onPress={deleteEntry}
      />
      {type === 'in' && (
        <Button
          label={t('entry.sendReceipt')}
          variant="secondary"
          // With the icon, Save wraps on a small phone and covers the fields.
          icon={isCompact ? undefined : 'receipt'}
          onPress={() => submitAndExit(openReceipt)}
        />
      )}
      <Button
        label={t('shared.save')}
        isBusy={isSubmitting}
        onPress={() => submitAndExit(navigation.goBack)}
      />
    </ButtonRow>
  );
}
