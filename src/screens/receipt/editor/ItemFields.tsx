import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  type TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import { AppText } from '../../../components/AppText';
import { FieldMessage } from '../../../components/form/FieldMessage';
import {
  TextField,
  type TextFieldProps,
} from '../../../components/form/TextField';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import {
  isBlankItem,
  type ItemFormErrors,
  type ItemFormValues,
} from '../../../domain/receipt/itemForm';
import type { ItemSuggestion } from '../../../domain/receipt/suggestions';
import { useMoney } from '../../../hooks/locale/useMoney';
import { spacing } from '../../../styles/metrics';
import { describeItemErrors } from './errorMessages';
import { ItemSuggestions } from './ItemSuggestions';

const QUANTITY_TEXT_WIDTH = 44;
const MIN_PRICE_TEXT_WIDTH = 64;
const AVERAGE_DIGIT_WIDTH = 9.5;
const FIELD_PADDING = 2 * spacing.lg;

interface ItemFieldsProps {
  /** Counts from 1. */
  itemNumber: number;
  values: ItemFormValues;
  totalMinor?: number;
  errors?: ItemFormErrors;
  suggestions: ItemSuggestion[];
  onChange(values: ItemFormValues): void;
  onFocus(): void;
  onRemove(): void;
}

/** An expanded item: its description, quantity and unit price. */
export function ItemFields({
  itemNumber,
  values,
  totalMinor = 0,
  errors = {},
  suggestions,
  onChange,
  onFocus,
  onRemove,
}: ItemFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useMoney();
  const { fontScale } = useWindowDimensions();
  const quantityRef = useRef<TextInput>(null);
  const priceRef = useRef<TextInput>(null);
  const messages = describeItemErrors(errors, t);
  // A long price widens its field, which wraps the total to the next line.
  const priceTextWidth = Math.max(
    MIN_PRICE_TEXT_WIDTH,
    values.priceText.length * AVERAGE_DIGIT_WIDTH,
  );

  function bindField(name: keyof ItemFormValues): Partial<TextFieldProps> {
    return {
      isLabelHidden: true,
      isErrorHidden: true,
      autoComplete: 'off',
      value: values[name],
      error: messages[name],
      onChangeText: text => onChange({ ...values, [name]: text }),
      onFocus,
    };
  }

  return (
    <View style={styles.fields}>
      <View style={styles.row}>
        <TextField
          {...bindField('description')}
          label={t('receipt.item.description', { itemNumber })}
          placeholder={t('receipt.item.descriptionPlaceholder')}
          autoFocus={isBlankItem(values)}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => quantityRef.current?.focus()}
          style={styles.description}
        />
        <IconButton
          icon="trash"
          label={t('receipt.item.remove', { itemNumber })}
          color="textSecondary"
          onPress={onRemove}
        />
      </View>
      {messages.description && <FieldMessage message={messages.description} />}
      <ItemSuggestions
        suggestions={suggestions}
        values={values}
        onChange={onChange}
      />
      <View style={[styles.row, styles.amountRow]}>
        <TextField
          {...bindField('quantityText')}
          ref={quantityRef}
          label={t('receipt.item.quantity', { itemNumber })}
          placeholder={t('receipt.item.quantityPlaceholder')}
          inputMode="decimal"
          selectTextOnFocus
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => priceRef.current?.focus()}
          style={{ width: QUANTITY_TEXT_WIDTH * fontScale + FIELD_PADDING }}
        />
        <Icon name="xmark" size={11} color="textSecondary" />
        <TextField
          {...bindField('priceText')}
          ref={priceRef}
          label={t('receipt.item.unitPrice', { itemNumber })}
          placeholder={t('receipt.item.unitPricePlaceholder')}
          inputMode="decimal"
          enterKeyHint="done"
          style={[
            styles.price,
            { flexBasis: priceTextWidth * fontScale + FIELD_PADDING },
          ]}
        />
        <AppText variant="bodyStrong" align="right" style={styles.total}>
          {formatMoney(totalMinor)}
        </AppText>
      </View>
      {messages.quantityText && (
        <FieldMessage message={messages.quantityText} />
      )}
      {messages.priceText && <FieldMessage message={messages.priceText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  amountRow: { flexWrap: 'wrap' },
  description: { flex: 1 },
  price: { flexGrow: 1, maxWidth: '100%' },
  total: { minWidth: 88, maxWidth: '100%', marginLeft: 'auto' },
});
