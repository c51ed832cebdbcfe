import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { FieldLabel } from '../../../components/form/FieldLabel';
import { FormTextField } from '../../../components/form/FormTextField';
import { useFormField } from '../../../components/form/useFormField';
import { SwitchIndicator } from '../../../components/SwitchIndicator';
import { minHeight, spacing } from '../../../styles/metrics';

/** The entry's note, which is private unless its switch is on. */
export function NoteField(): ReactNode {
  const { t } = useTranslation();
  const { value: showNote, onChange } = useFormField<boolean>('showNote');

  return (
    <View>
      <View style={styles.header}>
        <FieldLabel label={t('receipt.editor.note')} />
        <AppPressable
          role="switch"
          aria-checked={showNote}
          onPress={() => onChange(!showNote)}
          style={styles.switch}>
          <AppText variant="label" style={styles.switchLabel}>
            {t('receipt.editor.showNote')}
          </AppText>
          <SwitchIndicator isOn={showNote} />
        </AppPressable>
      </View>
      <FormTextField
        name="note"
        label={t('receipt.editor.note')}
        isLabelHidden
        placeholder={
          showNote
            ? t('receipt.editor.printedNotePlaceholder')
            : t('receipt.editor.privateNotePlaceholder')
        }
        multiline
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
    marginTop: -spacing.sm,
  },
  switch: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: minHeight.touchTarget,
  },
  switchLabel: { flexShrink: 1, textAlign: 'right' },
});
