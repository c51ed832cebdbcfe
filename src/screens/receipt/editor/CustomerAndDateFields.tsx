import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { TextField } from '../../../components/form/TextField';
import { useFormField } from '../../../components/form/useFormField';
import { useCustomerSearch } from '../../../hooks/receipt/useSuggestions';
import { spacing } from '../../../styles/metrics';
import { EntryDateField, FutureDateWarning } from '../../entry/EntryDateField';

const MIN_CUSTOMER_WIDTH = 150;

export function CustomerAndDateFields(): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { value, error, onChange } = useFormField<string>('customerName');
  const searchCustomers = useCustomerSearch();
  const suggestions = searchCustomers(value);
  const isKnownCustomer = suggestions.some(({ text }) => text === value);

  return (
    <>
      <View style={styles.row}>
        <TextField
          label={t('receipt.editor.customer')}
          isOptional
          placeholder={t('receipt.editor.customerPlaceholder')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          value={value}
          error={error}
          onChangeText={onChange}
          style={[
            styles.customer,
            { flexBasis: MIN_CUSTOMER_WIDTH * fontScale },
          ]}
        />
        <EntryDateField />
      </View>
      {suggestions.length > 0 && !isKnownCustomer && (
        <ChipRow>
          {suggestions.map(({ text }) => (
            <Chip key={text} label={text} onPress={() => onChange(text)} />
          ))}
        </ChipRow>
      )}
      <FutureDateWarning />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  customer: { flexGrow: 1, maxWidth: '100%' },
});
