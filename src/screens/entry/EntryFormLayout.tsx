import { memo, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FormTextField } from '../../components/form/FormTextField';
import { SubmitErrorBanner } from '../../components/form/SubmitErrorBanner';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import type { EntryWithReceipt } from '../../domain/entry';
import { useAppDispatch } from '../../store/hooks';
import { snackbarDismissed } from '../../store/snackbarSlice';
import { spacing } from '../../styles/metrics';
import { AmountField } from './AmountField';
import { AmountKeypad } from './AmountKeypad';
import { EntryDateField, FutureDateWarning } from './EntryDateField';
import { EntryHeader } from './EntryHeader';
import { LockedAmount } from './LockedAmount';
import { TitleField } from './TitleField';
import { TypeToggle } from './TypeToggle';
import { useDefaultDateSync } from './useDefaultDateSync';
import { useIsCompactWindow } from './useIsCompactWindow';

/** Below this width, the note moves under the date. */
const MIN_NOTE_WIDTH = 160;

interface EntryFormLayoutProps {
  heading: string;
  storedEntry?: EntryWithReceipt;
  actions: ReactNode;
}

/** Memoised, because the form renders again on mounting and during a save. */
export const EntryFormLayout = memo(EntryFormContent);

/** The fields, with the keypad below the actions unless text is being typed. */
function EntryFormContent({
  heading,
  storedEntry,
  actions,
}: EntryFormLayoutProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isCompact = useIsCompactWindow();
  const { fontScale } = useWindowDimensions();
  const isNewEntry = storedEntry === undefined;
  const [isKeypadOpen, setIsKeypadOpen] = useState(isNewEntry);
  useDefaultDateSync(isNewEntry);

  // The snackbar of the previous entry would cover the keypad.
  useEffect(() => {
    dispatch(snackbarDismissed());
  }, [dispatch]);

  return (
    <ScrollScreen
      backgroundColor="surface"
      contentStyle={isCompact && styles.compactContent}
      header={<EntryHeader title={heading} />}
      actions={
        <>
          <SubmitErrorBanner />
          {actions}
          {isKeypadOpen && <AmountKeypad />}
        </>
      }>
      <View style={!isCompact && styles.amountGroup}>
        <TypeToggle />
        {storedEntry?.receipt?.hasLineItems ? (
          <LockedAmount
            amountMinor={storedEntry.amountMinor}
            receiptNumber={storedEntry.receipt.number}
          />
        ) : (
          <AmountField
            autoFocus={isNewEntry}
            isActive={isKeypadOpen}
            onFocus={() => setIsKeypadOpen(true)}
          />
        )}
      </View>
      <TitleField
        onFocus={() => setIsKeypadOpen(false)}
        onAmountMissing={() => setIsKeypadOpen(true)}
      />
      <View style={styles.detailRow}>
        <EntryDateField isLabelHidden />
        <FormTextField
          name="note"
          label={t('entry.note')}
          isLabelHidden
          placeholder={t('entry.notePlaceholder')}
          icon="note-sticky"
          multiline
          onFocus={() => setIsKeypadOpen(false)}
          style={[styles.note, { flexBasis: MIN_NOTE_WIDTH * fontScale }]}
        />
      </View>
      <FutureDateWarning />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  compactContent: { gap: spacing.sm, paddingTop: 0 },
  amountGroup: { gap: spacing.md },
  detailRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
  note: { flexGrow: 1, maxWidth: '100%' },
});
